import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

export function ListCell({
  index,
  style,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }) {
  // A browser reports layout after a delay, and FlashList throws when that row has been removed since.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  // Recycled cells are out of order in the DOM, so this sets the order in which Tab visits them.
  const orderStyle = { readingOrder: String(index) } as ViewStyle;
  return (
    <View
      style={[style, orderStyle]}
      onLayout={(event) => onLayoutRef.current?.(event)}
      {...viewProps}
    />
  );
}
