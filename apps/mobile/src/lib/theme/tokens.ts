export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = {
  badge: 6,
  control: 10,
  card: 12,
  sheet: 24,
  pill: 999,
} as const;
export const ICON_SIZE = { small: 16, medium: 20, large: 24 } as const;
export const TOUCH_TARGET = 44;
/** The text scale limit in fixed bars and narrow columns, where larger text would crowd out the content. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
export const CONTENT_MAX_WIDTH = 640;

/** Centres content in a column of at most CONTENT_MAX_WIDTH. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: "center",
} as const;

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  serif: "Fraunces_600SemiBold",
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 16 },
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Omits `lineHeight`, which misaligns a single-line input on iOS. The field's own border shows focus. */
export const INPUT_TEXT = {
  fontFamily: FONTS.regular,
  fontSize: TYPOGRAPHY.body.fontSize,
  minWidth: 0,
  outlineWidth: 0,
  outlineStyle: "solid",
} as const;
