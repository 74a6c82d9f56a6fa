import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "@/lib/keyboard-views";
import { SPACE } from "@/lib/theme/tokens";

/** Room below the focused field for its chips or error. */
const FIELD_CLEARANCE = 72;

/** `footerHeight` is the height of a footer that rises with the keyboard. */
export function KeyboardScrollBody({
  ref,
  footerHeight = 0,
  children,
}: {
  ref?: ComponentProps<typeof KeyboardAwareScrollView>["ref"];
  footerHeight?: number;
  children: ReactNode;
}) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xl,
  },
});
