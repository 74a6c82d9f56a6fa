import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";

/** Not focusable: every sheet and dialog has its own close button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const { backdrop } = useColors();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    />
  );
}
