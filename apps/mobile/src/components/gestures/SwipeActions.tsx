import { useEffect, useId, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { createStore, useStore } from "zustand";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { NotebookPenIcon, PencilIcon, type IconComponent } from "@/lib/icons";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Glyph } from "../Glyph";
import { Touchable } from "../Touchable";
import { Slot, SlotContext } from "./Slot";

interface SwipeHandlers {
  onLogTasting: (entryId: string) => void;
  onEdit: (entryId: string) => void;
}

interface SwipeFrameProps extends SwipeHandlers {
  /** Null while the actions are hidden, so that recycling the row does not re-render the frame. */
  revealedEntryId: string | null;
  onRevealChange: (isRevealed: boolean) => void;
}

const ACTION_WIDTH = 96;

/** Holds the id of the one row whose actions are showing. */
const revealedRow = createStore(() => "");

function SwipeFrame({
  revealedEntryId,
  onRevealChange,
  onLogTasting,
  onEdit,
}: SwipeFrameProps) {
  const styles = useStyles();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list reuses this row for other entries, which must not inherit its offset.
  useEffect(() => {
    if (revealedEntryId === null) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      // reset() alone leaves the tap-to-close gesture enabled, which cancels presses on the row.
      swipeable?.close();
      onRevealChange(false);
    };
  }, [revealedEntryId, onRevealChange]);

  function renderAction(
    label: string,
    icon: IconComponent,
    onPress: (entryId: string) => void,
    swipeable: SwipeableMethods,
  ) {
    return (
      <View style={styles.slot}>
        {revealedEntryId !== null && (
          <Touchable
            style={styles.action}
            onPress={() => {
              swipeable.close();
              onPress(revealedEntryId);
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
      onSwipeableOpenStartDrag={() => onRevealChange(true)}
      onSwipeableClose={() => onRevealChange(false)}
      renderLeftActions={(_progress, _offset, swipeable) =>
        renderAction("Log tasting", NotebookPenIcon, onLogTasting, swipeable)
      }
      renderRightActions={(_progress, _offset, swipeable) =>
        renderAction("Edit", PencilIcon, onEdit, swipeable)
      }
    >
      <View style={revealedEntryId !== null && styles.inert}>
        <Slot />
      </View>
    </Swipeable>
  );
}

/** A swipe to the right reveals Log tasting, and one to the left reveals Edit. */
export function SwipeActions({
  entryId,
  onLogTasting,
  onEdit,
  children,
}: SwipeHandlers & { entryId: string; children: ReactNode }) {
  const rowId = useId();
  const isRevealed = useStore(
    revealedRow,
    (revealedRowId) => revealedRowId === rowId,
  );

  function setIsRevealed(shouldReveal: boolean): void {
    if (shouldReveal) revealedRow.setState(rowId);
    else if (revealedRow.getState() === rowId) revealedRow.setState("");
  }

  return (
    <SlotContext value={children}>
      <SwipeFrame
        revealedEntryId={isRevealed ? entryId : null}
        onRevealChange={setIsRevealed}
        onLogTasting={onLogTasting}
        onEdit={onEdit}
      />
    </SlotContext>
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
