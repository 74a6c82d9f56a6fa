import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { createThemedStyles } from "@/hooks/use-colors";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";

export interface FieldFrameProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  /** Set inside a card or dialog, so that the label's background matches. */
  isOnSurface?: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message?: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText
      role="alert"
      variant="secondary"
      tone="error"
      style={styles.errorText}
    >
      {message}
    </AppText>
  );
}

/** The outline, label and error of a form control. The control names itself for screen readers. */
export function FieldFrame({
  label,
  error,
  isFocused,
  isOnSurface,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const hasError = error !== undefined;
  const validTone = isFocused ? "accent" : "muted";
  return (
    <View>
      <AppText
        aria-hidden
        variant="secondary"
        tone={hasError ? "error" : validTone}
        style={[styles.label, isOnSurface && styles.labelOnSurface]}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    zIndex: 1,
    alignSelf: "flex-start",
    marginHorizontal: SPACE.md,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
  labelOnSurface: { backgroundColor: colors.surface },
  outline: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
  focused: {
    borderColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  errorText: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
}));
