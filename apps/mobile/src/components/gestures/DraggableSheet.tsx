import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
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

export interface SheetProps {
  title: string;
  /** Called after the closing animation; the parent then unmounts the sheet. */
  onClosed: () => void;
  children: (closeSheet: () => void) => ReactNode;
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

export function DraggableSheet({ title, onClosed, children }: SheetProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));
  const closeSheet = () => setIsClosing(true);
  const notifyClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // The library skips onClose when the sheet is closed before it has fully opened.
    const timer = setTimeout(() => notifyClosed(), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <Overlay label={title} onClose={closeSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={closeSheet} />
      </Animated.View>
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
            <OverlayHeader title={title} onClose={closeSheet} />
          </View>
          <View style={isClosing && styles.inert}>{children(closeSheet)}</View>
        </BottomSheetScrollView>
      </BottomSheet>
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
  inert: { pointerEvents: "box-only" },
}));
