import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

let hasLatestToastAction = false;

function showToast(
  type: "success" | "error",
  message: string,
  action?: ToastAction,
): void {
  const visibilityTime =
    type === "error" || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  hasLatestToastAction = action !== undefined;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
  // Rejects on devices without a haptic engine.
  notificationAsync(
    type === "error"
      ? NotificationFeedbackType.Error
      : NotificationFeedbackType.Success,
  ).catch(() => undefined);
}

export function showSuccess(message: string, action?: ToastAction): void {
  showToast("success", message, action);
}

export function showError(message: string): void {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  showToast("error", message);
}

/** An action such as Undo belongs to the screen that offered it, so it does not follow the user to a new one. */
export function hideActionToast(): void {
  if (hasLatestToastAction) Toast.hide();
}
