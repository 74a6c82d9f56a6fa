import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { NotebookPenIcon, PencilIcon, type IconComponent } from "@/lib/icons";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Glyph } from "../Glyph";
import { Touchable } from "../Touchable";

interface SwipeActionsProps {
  entryId: string;
  onLogTasting: (entryId: string) => void;
  onEdit: (entryId: string) => void;
  children: ReactNode;
}

const ACTION_WIDTH = 96;

/** A swipe to the right reveals Log tasting, and one to the left reveals Edit. */
export function SwipeActions({
  entryId,
  onLogTasting,
  onEdit,
  children,
}: SwipeActionsProps) {
  const styles = useStyles();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [entryId]);

  // The list reuses this row for other entries, which must not inherit its offset.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (!isRevealed) return;
    return () => {
      swipeable?.reset();
      // reset() alone leaves the tap-to-close gesture enabled, which cancels presses on the row.
      swipeable?.close();
    };
  }, [isRevealed]);

  function renderAction(
    label: string,
    icon: IconComponent,
    onPress: (entryId: string) => void,
    swipeable: SwipeableMethods,
  ) {
    return (
      <View style={styles.slot}>
        {isRevealed && (
          <Touchable
            style={styles.action}
            onPress={() => {
              swipeable.close();
              onPress(entryId);
            }}
          >
            <Glyph icon={icon} color={colors.onPrimary} />
            <AppText variant="label" isCentered style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderLeftActions={(_progress, _offset, swipeable) =>
        renderAction("Log tasting", NotebookPenIcon, onLogTasting, swipeable)
      }
      renderRightActions={(_progress, _offset, swipeable) =>
        renderAction("Edit", PencilIcon, onEdit, swipeable)
      }
    >
      <View style={isRevealed && styles.inert}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  inert: { pointerEvents: "box-only" },
  slot: { width: ACTION_WIDTH, backgroundColor: colors.primary },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
  },
  label: { color: colors.onPrimary },
}));
