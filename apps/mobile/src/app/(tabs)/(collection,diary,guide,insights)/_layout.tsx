import { Stack } from "expo-router";
import { CARD_OPTIONS } from "@/lib/screen-presentation";

// A boundary per tab, so that a crash in a preloaded tab does not replace the visible one.
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

// Each tab has its own stack, and every stack shares the detail routes of this directory.
export const unstable_settings = {
  collection: { anchor: "index" },
  diary: { anchor: "diary" },
  guide: { anchor: "guide/index" },
  insights: { anchor: "insights" },
};

export default function TabStackLayout() {
  return <Stack screenOptions={CARD_OPTIONS} />;
}
