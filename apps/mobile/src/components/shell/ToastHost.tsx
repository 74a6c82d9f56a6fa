import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message";
import { create } from "zustand";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import type { ToastAction } from "@/lib/feedback";
import { CheckIcon, CircleAlertIcon } from "@/lib/icons";
import {
  CONTENT_COLUMN,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Glyph } from "../Glyph";
import { Touchable } from "../Touchable";

/** Clears the tab bar, or a form's Save button. */
const BOTTOM_CLEARANCE = 76;
const FLOATING_ACTION_CLEARANCE = 72;

const useRaiseCount = create(() => 0);

/** Keeps toasts above the floating button. Returns the function that lowers them again. */
export function raiseToasts(): () => void {
  useRaiseCount.setState((count) => count + 1);
  return () => useRaiseCount.setState((count) => count - 1);
}

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <View style={styles.card}>
          <Glyph
            icon={type === "error" ? CircleAlertIcon : CheckIcon}
            color={colors.inversePrimary}
          />
          <AppText variant="bodyMedium" style={styles.message}>
            {text1}
          </AppText>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hide();
                action.onPress();
              }}
            >
              <AppText variant="bodyStrong" style={styles.actionLabel}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const clearance =
    BOTTOM_CLEARANCE + (useRaiseCount() > 0 ? FLOATING_ACTION_CLEARANCE : 0);
  const toast = (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={clearance + insets.bottom}
    />
  );
  if (Platform.OS !== "ios") return toast;
  // On iOS a native modal covers the root view, but not this overlay.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  region: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACE.lg,
    pointerEvents: "box-none",
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.cardShadow}`,
  },
  message: {
    flex: 1,
    paddingVertical: SPACE.lg,
    color: colors.inverseOnSurface,
  },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { color: colors.inversePrimary },
}));
