import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { SPACE } from "@/lib/theme/tokens";

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top whenever this changes. */
  filterKey?: string;
}

const FLOATING_ACTION_CLEARANCE = 96;
// With this on, a row added at the top would stay above the viewport.
const SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Item>({
  filterKey,
  ...listProps
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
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
