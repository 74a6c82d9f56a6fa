import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/hooks/use-colors";
import { CONTENT_MAX_WIDTH, RADIUS, SPACE } from "@/lib/theme/tokens";
import { Backdrop } from "../Backdrop";
import { Overlay } from "../Overlay";
import { OverlayHeader } from "../OverlayHeader";
import { Slot, SlotContext } from "./Slot";

/** Runs `onChosen` for the first call only, so a double tap chooses once. */
type CloseSheet = (onChosen?: () => void) => void;

export interface SheetProps {
  title: string;
  /** Called after the closing animation; the parent then unmounts the sheet. */
  onClosed: () => void;
  children: (closeSheet: CloseSheet) => ReactNode;
}

const ANIMATION = { duration: 180 };
const MAX_HEIGHT_FRACTION = 0.85;

// The library's own background and handle have the role "adjustable", which hides the content from screen readers.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetContent({
  closeSheet,
  children,
}: Pick<SheetProps, "children"> & { closeSheet: CloseSheet }) {
  return children(closeSheet);
}

export function DraggableSheet({ title, onClosed, children }: SheetProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  function closeSheet(onChosen?: () => void): void {
    if (closeTimerRef.current !== undefined) return;
    sheetRef.current?.forceClose();
    // The library skips onClose when the sheet is closed before it has fully opened.
    closeTimerRef.current = setTimeout(onClosed, ANIMATION.duration);
    onChosen?.();
  }

  const dismissSheet = () => closeSheet();
  useEffect(() => () => clearTimeout(closeTimerRef.current), []);

  return (
    <Overlay label={title} onClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={dismissSheet} />
      </Animated.View>
      <SlotContext
        value={<SheetContent closeSheet={closeSheet}>{children}</SheetContent>}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          enablePanDownToClose

          onClose={onClosed}
          style={{
            marginHorizontal: Math.max(0, (width - CONTENT_MAX_WIDTH) / 2),
          }}
        >
          <BottomSheetScrollView
            stickyHeaderIndices={[0]}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
          >
            <View style={styles.header}>
              <OverlayHeader title={title} onClose={dismissSheet} />
            </View>
            <Slot />
          </BottomSheetScrollView>
        </BottomSheet>
      </SlotContext>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: { backgroundColor: colors.surface },
}));
