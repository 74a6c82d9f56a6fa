import Constants from "expo-constants";
import { router } from "expo-router";
import {
  FileTextIcon,
  GlassWaterIcon,
  InfoIcon,
  ShieldCheckIcon,
} from "@/lib/icons";
import { MenuRow } from "../MenuRow";
import { Notice } from "../Notice";
import { PanelList } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { SectionHeading } from "../SectionHeading";
import { TitleBar } from "../TitleBar";
import { DataSection } from "./DataSection";
import { PlanSection } from "./PlanSection";
import { PreferencesSection } from "./PreferencesSection";

export function SettingsScreen() {
  return (
    <Screen>
      <TitleBar title="Settings" />
      <ScrollBody>
        <PlanSection />
        <DataSection />
        <PreferencesSection />
        <SectionHeading title="About" />
        <PanelList>
          <MenuRow
            icon={ShieldCheckIcon}
            title="Privacy"
            onPress={() => router.navigate("/privacy")}
          />
          <MenuRow
            icon={FileTextIcon}
            title="Terms"
            onPress={() => router.navigate("/terms")}
          />
          <MenuRow
            icon={InfoIcon}
            title="Version"
            value={Constants.expoConfig?.version}
          />
        </PanelList>
        <Notice
          icon={GlassWaterIcon}
          text="Please drink responsibly. Whisky is for tasting slowly: keep pours small, drink water, and never drive afterwards."
        />
      </ScrollBody>
    </Screen>
  );
}
