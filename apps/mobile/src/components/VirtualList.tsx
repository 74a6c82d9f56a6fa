import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { ListCell } from "./ListCell";

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top whenever this changes. */
  filterKey?: string;
  data: readonly Item[];
}

// Until it is scrolled, a list lays out only this many rows and draws only the visible ones.
const UNSCROLLED_ROW_COUNT = 60;
const SCROLLED_DRAW_DISTANCE = 250;
const FLOATING_ACTION_CLEARANCE = 96;
// With this on, a row added at the top would stay above the viewport.
const SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Item>({
  data,
  filterKey = "",
  ...listProps
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [scrolledFilterKey, setScrolledFilterKey] = useState<string>();
  const isScrolled = scrolledFilterKey === filterKey;
  useScrollToTop(listRef);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      data={isScrolled ? data : data.slice(0, UNSCROLLED_ROW_COUNT)}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent }) =>
        nativeEvent.contentOffset.y > 0 && setScrolledFilterKey(filterKey)
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});
