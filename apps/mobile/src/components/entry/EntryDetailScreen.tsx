import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { getAverageRating } from "@valinch/collection/ratings";
import { findEntry, getEntryTastings } from "@valinch/collection/record-index";
import { formatCount } from "@valinch/text/format-count";
import { router } from "expo-router";
import { useCloseWhenDeleted } from "@/hooks/use-close-when-deleted";
import { useFocusedCollection } from "@/hooks/use-collection";
import { useEntryActions } from "@/hooks/use-entry-actions";
import { formatAbv, formatEntryAge, joinFacts } from "@/lib/format-entry";
import {
  CompareIcon,
  CopyPlusIcon,
  NotebookPenIcon,
  PencilIcon,
  QuestionIcon,
} from "@/lib/icons";
import { openAsk, openEntryEditor } from "@/lib/navigation";
import { BottleHero, HERO_BOTTLE_HEIGHT } from "../bottle/BottleHero";
import { AnimatedEntryBottle } from "../bottle/EntryBottle";
import { ButtonPair } from "../ButtonPair";
import { RatingChart } from "../chart/RatingChart";
import { DeferredContent } from "../DeferredContent";
import { ClosestToEntry } from "../flavour/ClosestOnShelf";
import { EntryProfilePanel } from "../flavour/EntryProfilePanel";
import { GuideText } from "../guide/GuideText";
import { IconAction } from "../IconAction";
import { MenuRow } from "../MenuRow";
import { NavigationBar } from "../NavigationBar";
import { NotFoundScreen } from "../NotFoundScreen";
import { PanelList } from "../Panel";
import { RatingFigure } from "../RatingFigure";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { SectionHeading } from "../SectionHeading";
import { EntryFactsSection } from "./EntryFactsSection";
import { EntryTastingsSection } from "./EntryTastingsSection";
import { StatusPanel } from "./StatusPanel";

const MIN_TASTINGS_FOR_TREND = 3;

export function EntryDetailScreen({ entryId }: { entryId: string }) {
  const state = useFocusedCollection();
  const { startEntry, startTasting } = useEntryActions();
  const entry = findEntry(state.entries, entryId);
  const isClosing = useCloseWhenDeleted(entry !== undefined);
  if (!entry)
    return isClosing ? <Screen /> : <NotFoundScreen subject="Bottle" />;

  const tastings = getEntryTastings(state.tastings, entryId);
  const bottle = findCatalogueBottle(entry.catalogueId);
  return (
    <Screen>
      <NavigationBar
        trailing={
          <IconAction
            icon={PencilIcon}
            label="Edit"
            onPress={() => openEntryEditor(entryId)}
          />
        }
      />
      <ScrollBody>
        <BottleHero
          graphic={
            <AnimatedEntryBottle entry={entry} height={HERO_BOTTLE_HEIGHT} />
          }
          region={entry.region}
          name={entry.name}
          facts={joinFacts([formatEntryAge(entry), formatAbv(entry.abv)])}
        >
          <RatingFigure
            rating={getAverageRating(tastings)}
            caption={
              tastings.length === 0
                ? "no rating yet"
                : `average of ${formatCount(tastings.length, "tasting")}`
            }
          />
        </BottleHero>
        <ButtonPair
          primary={{
            icon: NotebookPenIcon,
            label: "Log tasting",
            onPress: () => startTasting(entryId),
          }}
          secondary={{
            icon: QuestionIcon,
            label: "Ask the guide",
            onPress: () => openAsk(entryId),
          }}
        />
        <StatusPanel entry={entry} />
        <EntryTastingsSection tastings={tastings} />
        <DeferredContent>
          {tastings.length >= MIN_TASTINGS_FOR_TREND && (
            <RatingChart title="Rating trend" tastings={tastings} />
          )}
          <EntryFactsSection entry={entry} />
          <EntryProfilePanel
            tastings={tastings}
            guideProfile={bottle?.profile}
          />
          {(entry.status === "finished" || entry.status === "wishlist") && (
            <ClosestToEntry entry={entry} />
          )}
          {bottle && <SectionHeading title="From the guide" />}
          {bottle && <GuideText bottle={bottle} />}
          <PanelList>
            <MenuRow
              icon={CopyPlusIcon}
              title="Add another bottle"
              onPress={() => startEntry({ copyOf: entryId })}
            />
            {state.entries.length > 1 && (
              <MenuRow
                icon={CompareIcon}
                title="Compare with another"
                onPress={() =>
                  router.navigate({
                    pathname: "/compare",
                    params: { left: entryId },
                  })
                }
              />
            )}
          </PanelList>
        </DeferredContent>
      </ScrollBody>
    </Screen>
  );
}
