import { useState } from "react";

export function useFocusState(onFocus?: () => void) {
  const [isFocused, setIsFocused] = useState(false);
  const focusHandlers = {
    onFocus: () => {
      setIsFocused(true);
      onFocus?.();
    },
    onBlur: () => setIsFocused(false),
  };
  return { isFocused, focusHandlers };
}
