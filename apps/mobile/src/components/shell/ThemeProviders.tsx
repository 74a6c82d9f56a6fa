import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useSyncExternalStore, type ReactNode } from "react";
import { Appearance } from "react-native";
import { PaperProvider } from "react-native-paper";
import { ColorSchemeContext } from "@/contexts/color-scheme-context";
import { useCollection } from "@/hooks/use-collection";
import {
  CalendarIcon,
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  PencilIcon,
  PlusIcon,
  XIcon,
  type IconComponent,
} from "@/lib/icons";
import { COLORS_BY_SCHEME } from "@/lib/theme/colors";
import { createPaperTheme } from "@/lib/theme/library-themes";
import { applySystemAppearance } from "@/lib/theme/system-appearance";

/** Paper and its date picker ask for icons by their Material names. */
const PAPER_ICONS: Partial<Record<string, IconComponent>> = {
  calendar: CalendarIcon,
  "calendar-blank": CalendarIcon,
  "chevron-left": ChevronLeftIcon,
  "chevron-right": ChevronRightIcon,
  close: XIcon,
  "menu-down": ChevronDownIcon,
  "pencil-outline": PencilIcon,
  plus: PlusIcon,
};

function renderPaperIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}) {
  const Icon = PAPER_ICONS[name];
  return Icon && <Icon aria-hidden color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function ThemeProviders({ children }: { children: ReactNode }) {
  const appearance = useCollection((state) => state.settings.appearance);
  const systemScheme = useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === "dark" ? "dark" : "light",
  );
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => applySystemAppearance(appearance), [appearance]);
  useEffect(() => {
    void setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <PaperProvider theme={createPaperTheme(scheme)} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ColorSchemeContext>
  );
}
