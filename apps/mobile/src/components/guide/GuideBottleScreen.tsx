import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { findSimilarBottles } from "@valinch/catalogue/similarity";
import { groupEntriesByBottle } from "@valinch/collection/catalogue-links";
import { useState } from "react";
import { useAddFromCatalogue } from "@/hooks/use-add-from-catalogue";
import { useFocusedCollection } from "@/hooks/use-collection";
import { useCapacityCheck } from "@/hooks/use-paywall";
import { formatAbv, formatStatedAge, joinFacts } from "@/lib/format-entry";
import { PlusIcon, QuestionIcon } from "@/lib/icons";
import { openAsk, openGuideBottle } from "@/lib/navigation";
import { BottleGraphic } from "../bottle/BottleGraphic";
import { BottleHero, HERO_BOTTLE_HEIGHT } from "../bottle/BottleHero";
import { ButtonPair } from "../ButtonPair";
import { DeferredContent } from "../DeferredContent";
import { describeCopies } from "../entry/describe-copies";
import { StatusSheet } from "../entry/StatusSheet";
import { ClosestToBottle } from "../flavour/ClosestOnShelf";
import { ProfileBars } from "../flavour/ProfileBars";
import { NavigationBar } from "../NavigationBar";
import { Panel, PanelList } from "../Panel";
import { PromptDialog } from "../PromptDialog";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { SectionHeading } from "../SectionHeading";
import { TextPanel } from "../TextPanel";
import { CatalogueRow } from "./CatalogueRow";
import { GuideText } from "./GuideText";
import { ShelfMark } from "./ShelfMark";

const SIMILAR_BOTTLE_COUNT = 3;

export function GuideBottleScreen({ bottle }: { bottle: CatalogueBottle }) {
  const copies = groupEntriesByBottle(useFocusedCollection().entries).get(
    bottle.id,
  );
  const checkCapacity = useCapacityCheck();
  const addFromCatalogue = useAddFromCatalogue();
  const [addStep, setAddStep] = useState<
    "confirm-duplicate" | "pick-status" | null
  >(null);

  async function startAdding(): Promise<void> {
    if (await checkCapacity("entries"))
      setAddStep(copies ? "confirm-duplicate" : "pick-status");
  }

  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>
        <BottleHero
          graphic={
            <BottleGraphic
              status="owned"
              region={bottle.region}
              caskType={bottle.caskType}
              height={HERO_BOTTLE_HEIGHT}
            />
          }
          region={bottle.region}
          name={bottle.name}
          facts={joinFacts([
            formatStatedAge(bottle.ageYears),
            formatAbv(bottle.abv),
          ])}
        >
          <ShelfMark copies={copies} isLink />
        </BottleHero>
        <ButtonPair
          primary={{
            icon: PlusIcon,
            label: "Add to shelf",
            onPress: startAdding,
          }}
          secondary={{
            icon: QuestionIcon,
            label: "Ask the guide",
            onPress: () => openAsk(bottle.id),
          }}
        />
        <Panel>
          <ProfileBars
            columns={[{ title: "intensity", profile: bottle.profile }]}
          />
        </Panel>
        <GuideText bottle={bottle} />
        <DeferredContent>
          <TextPanel
            texts={{
              Distillery: bottle.distillery,
              Cask: bottle.caskType,
              "About its strength": bottle.abvNote,
            }}
          />
          <ClosestToBottle bottle={bottle} />
          <SectionHeading title="Similar bottles" />
          <PanelList>
            {findSimilarBottles(bottle, SIMILAR_BOTTLE_COUNT).map((similar) => (
              <CatalogueRow
                key={similar.bottle.id}
                bottle={similar.bottle}
                description={similar.reason}
                onPress={() => openGuideBottle(similar.bottle.id)}
              />
            ))}
          </PanelList>
        </DeferredContent>
      </ScrollBody>
      {addStep === "confirm-duplicate" && copies && (
        <PromptDialog
          title="Add another bottle?"
          message={describeCopies(copies)}
          actions={[
            { label: "Add another", onPress: () => setAddStep("pick-status") },
          ]}
          onCancel={() => setAddStep(null)}
        />
      )}
      {addStep === "pick-status" && (
        <StatusSheet
          title="Add to shelf as"
          onSelect={(status) => addFromCatalogue(bottle, status)}
          onClosed={() => setAddStep(null)}
        />
      )}
    </Screen>
  );
}
