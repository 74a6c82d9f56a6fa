import { Stack, ThemeProvider } from "expo-router";
import { use, useEffect } from "react";
import { preloadModules } from "@/components/lazy-modules";
import { ColorSchemeContext } from "@/contexts/color-scheme-context";
import { useBackgroundTasks } from "@/hooks/use-background-tasks";
import { useCollection } from "@/hooks/use-collection";
import { CARD_OPTIONS, MODAL_OPTIONS } from "@/lib/screen-presentation";
import { createNavigationTheme } from "@/lib/theme/library-themes";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export const unstable_settings = { anchor: "(tabs)" };

const MODAL_ROUTES = [
  "entries/new",
  "entries/[id]/edit",
  "tastings/pick",
  "tastings/new",
  "tastings/[id]/edit",
  "import",
  "paywall",
  "privacy",
  "terms",
];

export default function RootLayout() {
  const isAgeConfirmed = useCollection(
    (state) => state.settings.ageConfirmedAt !== null,
  );
  useBackgroundTasks(isAgeConfirmed);
  useEffect(() => preloadModules(), []);

  return (
    <ThemeProvider value={createNavigationTheme(use(ColorSchemeContext))}>
      <Stack screenOptions={CARD_OPTIONS}>
        <Stack.Protected guard={isAgeConfirmed}>
          <Stack.Screen name="(tabs)" />
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
          ))}
          <Stack.Screen name="[...unmatched]" />
        </Stack.Protected>
        <Stack.Protected guard={!isAgeConfirmed}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
