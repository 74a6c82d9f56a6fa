import {
  createContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export const OverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Draws sheets and dialogs above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <Portal.Host>
      <View
        aria-hidden={overlayCount > 0}
        collapsable={false}
        style={styles.content}
      >
        <OverlayCountContext value={setOverlayCount}>
          {children}
        </OverlayCountContext>
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
