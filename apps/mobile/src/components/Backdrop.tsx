import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { acceptTap } from "@/lib/double-tap";

/** Not focusable: every sheet and dialog has its own close button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const { backdrop } = useColors();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => acceptTap(event.nativeEvent) && onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    />
  );
}
