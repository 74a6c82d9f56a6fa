import { Stack } from "expo-router";
import { CARD_OPTIONS } from "@/lib/screen-presentation";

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
