import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "@/lib/keyboard-views";
import { createThemedStyles } from "@/hooks/use-colors";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { Overlay } from "./Overlay";

interface PromptDialogProps {
  title: string;
  message: string;
  actions: readonly ActionButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

export function PromptDialog({
  title,
  message,
  actions,
  cancelLabel = "Cancel",
  onCancel,
  children,
}: PromptDialogProps) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Backdrop onPress={onCancel} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
          {children}
          {/* Cancel is drawn last but comes first in focus order, so Enter never confirms by accident. */}
          <View style={styles.buttons}>
            <ActionButton
              variant="text"
              label={cancelLabel}
              onPress={onCancel}
            />
            <View style={styles.actions}>
              {actions.map((action) => (
                <ActionButton key={action.label} {...action} />
              ))}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  dialog: {
    flexGrow: 0,
    width: "88%",
    maxWidth: 400,
    maxHeight: "85%",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACE.xl, paddingBottom: SPACE.md, gap: SPACE.md },
  buttons: {
    flexDirection: "column-reverse",
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
  },
  actions: { gap: SPACE.sm },
}));
