import { StyleSheet, View } from "react-native";
import { XIcon } from "@/lib/icons";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";

export function OverlayHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        isCompact
        style={styles.title}
      >
        {title}
      </AppText>
      <IconAction
        icon={XIcon}
        label="Close"
        variant="subtle"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  title: { flex: 1 },
});
