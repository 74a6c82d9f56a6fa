import type { Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { useFocusState } from "@/hooks/use-focus-state";
import { LockIcon } from "@/lib/icons";
import { INPUT_TEXT, SPACE, TYPOGRAPHY } from "@/lib/theme/tokens";
import { Glyph } from "../Glyph";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

export interface TextFieldProps
  extends
    Omit<TextInputProps, "onFocus" | "style">,
    Pick<FieldFrameProps, "label" | "error" | "isOnSurface"> {
  onFocus?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  isOnSurface,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isFocused, focusHandlers } = useFocusState(onFocus);
  return (
    <FieldFrame
      label={label}
      error={error}
      isFocused={isFocused}
      isOnSurface={isOnSurface}
    >
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoComplete="off"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.whisky.top}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...focusHandlers}
        {...inputProps}
      />
      {inputProps.readOnly && (
        <View style={styles.icon}>
          <Glyph icon={LockIcon} />
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...INPUT_TEXT,
    flex: 1,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingTop: 13,
    paddingBottom: 13,
    color: colors.onSurface,
  },
  multiline: {
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: "top",
  },
  icon: { paddingRight: SPACE.lg },
}));
