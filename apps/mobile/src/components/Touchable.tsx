import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { acceptTap } from "@/lib/double-tap";
import { bindKeys } from "@/lib/key-bindings";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "children"
> {
  onPress: () => void;
  /** Counts both halves of a double tap, as a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  role = "button",
  onPress,
  isRepeatable,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (isRepeatable || acceptTap(event.nativeEvent)) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      // Pressable handles the space key for the button role only.
      {...(role === "button" ? undefined : bindKeys({ " ": onPress }))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
