import { router } from "expo-router";
import { useFocusedCollection } from "@/hooks/use-collection";
import { useEntryActions } from "@/hooks/use-entry-actions";
import { CompareIcon, PlusIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { ShelfIllustration } from "../bottle/ShelfIllustration";
import { DeferredContent } from "../DeferredContent";
import { MenuRow } from "../MenuRow";
import { MessageView } from "../MessageView";
import { PanelList } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { SectionHeading } from "../SectionHeading";
import { TitleBar } from "../TitleBar";
import { ActivitySection } from "./ActivitySection";
import { FigureTiles } from "./FigureTiles";
import { PalatePanel } from "./PalatePanel";
import { RatingsSection } from "./RatingsSection";
import { RecommendationsSection } from "./RecommendationsSection";
import { ShelfRegionsPanel } from "./ShelfRegionsPanel";
import { SpendingPanel } from "./SpendingPanel";
import { StatusBreakdown } from "./StatusBreakdown";

export function InsightsScreen() {
  const entryCount = useFocusedCollection().entries.length;
  const { startEntry } = useEntryActions();
  return (
    <Screen>
      <TitleBar title="Insights" />
      <ScrollBody>
        {entryCount === 0 ? (
          <MessageView
            title="Get to know your palate"
            message="As you add bottles and notes, this page shows the flavours you rate highest and what you may like. It is all worked out on this device."
            illustration={<ShelfIllustration isEmpty maxHeight={120} />}
          >
            <ActionButton
              icon={PlusIcon}
              label="Add a bottle"
              onPress={startEntry}
            />
          </MessageView>
        ) : (
          <>
            <FigureTiles />
            <StatusBreakdown />
            <PalatePanel />
            <DeferredContent>
              <RecommendationsSection />
              <SectionHeading title="Your collection" />
              <ShelfRegionsPanel />
              <SpendingPanel />
              {entryCount > 1 && (
                <PanelList>
                  <MenuRow
                    icon={CompareIcon}
                    title="Compare two bottles"
                    onPress={() => router.navigate("/compare")}
                  />
                </PanelList>
              )}
              <RatingsSection />
              <ActivitySection />
            </DeferredContent>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
