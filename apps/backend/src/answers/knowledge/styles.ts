export const STYLES = [
  "singleMalt",
  "blendedMalt",
  "blend",
  "grain",
  "potStill",
  "bourbon",
  "wheatedBourbon",
  "tennessee",
  "rye",
  "worldRye",
] as const;

export type Style = (typeof STYLES)[number];

export const STYLE_DETAILS: Record<Style, { label: string; recipe: string }> = {
  singleMalt: {
    label: "single malt",
    recipe: "malted barley at a single distillery",
  },
  blendedMalt: {
    label: "blended malt",
    recipe: "malt whiskies of more than one distillery, with no grain whisky",
  },
  blend: {
    label: "blend",
    recipe: "fuller-flavoured whiskies married with lighter grain whisky",
  },
  grain: {
    label: "grain whisky",
    recipe: "mostly wheat or maize, in a column still",
  },
  potStill: {
    label: "single pot still whiskey",
    recipe: "both malted and unmalted barley at a single distillery",
  },
  bourbon: {
    label: "bourbon",
    recipe: "at least 51% corn, and aged in new charred oak",
  },
  wheatedBourbon: {
    label: "wheated bourbon",
    recipe: "at least 51% corn, with wheat in place of the usual rye",
  },
  tennessee: {
    label: "Tennessee whiskey",
    recipe:
      "mostly corn, like bourbon, but filtered through maple charcoal before ageing",
  },
  rye: {
    label: "rye whiskey",
    recipe: "at least 51% rye, and aged in new charred oak",
  },
  worldRye: { label: "rye whisky", recipe: "mostly or wholly rye" },
};

export const COUNTRY_ADJECTIVES = {
  Scotland: "Scotch",
  Ireland: "Irish",
  "United States": "American",
  Japan: "Japanese",
  Canada: "Canadian",
  India: "Indian",
  Taiwan: "Taiwanese",
  Australia: "Australian",
  Wales: "Welsh",
  England: "English",
  Sweden: "Swedish",
  Denmark: "Danish",
  Israel: "Israeli",
  France: "French",
} as const;

export type Country = keyof typeof COUNTRY_ADJECTIVES;

export const COUNTRIES = Object.keys(COUNTRY_ADJECTIVES) as Country[];

export function formatCountry(country: Country): string {
  return country === "United States" ? "the United States" : country;
}
