import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ArrowLeftIcon, XIcon } from "@/lib/icons";
import { goBack } from "@/lib/navigation";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";

interface NavigationBarProps {
  title?: string;
  isModal?: boolean;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  isModal,
  trailing,
}: NavigationBarProps) {
  return (
    <View style={styles.bar}>
      <IconAction
        icon={isModal ? XIcon : ArrowLeftIcon}
        label={isModal ? "Close" : "Back"}
        onPress={goBack}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            isCompact
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
