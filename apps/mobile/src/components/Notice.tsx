import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { CircleAlertIcon, InfoIcon, type IconComponent } from "@/lib/icons";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";

interface NoticeProps {
  text: string;
  icon?: IconComponent;
  isError?: boolean;
  action?: ReactNode;
}

export function Notice({ text, icon, isError, action }: NoticeProps) {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(isError ? text : undefined);
  const color = isError ? colors.onErrorContainer : colors.onSurfaceVariant;
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.notice, isError && styles.error]}
    >
      <Glyph
        icon={icon ?? (isError ? CircleAlertIcon : InfoIcon)}
        color={color}
      />
      <View style={styles.content}>
        <AppText variant="secondary" style={[styles.text, { color }]}>
          {text}
        </AppText>
        {action}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: colors.errorContainer },
  // A wide action moves below the text.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
  },
  text: {
    flexGrow: 1,
    flexBasis: "60%",
    minWidth: 0,
    paddingVertical: SPACE.md,
  },
}));
