import { findEntry, findRecord } from "@valinch/collection/record-index";
import { router } from "expo-router";
import { useCloseWhenDeleted } from "@/hooks/use-close-when-deleted";
import { useFocusedCollection } from "@/hooks/use-collection";
import { formatDate } from "@/lib/format-date";
import { BottleWineIcon, PencilIcon } from "@/lib/icons";
import { openEntry } from "@/lib/navigation";
import { BottleHero, HERO_BOTTLE_HEIGHT } from "../bottle/BottleHero";
import { EntryBottle } from "../bottle/EntryBottle";
import { IconAction } from "../IconAction";
import { MenuRow } from "../MenuRow";
import { NavigationBar } from "../NavigationBar";
import { NotFoundScreen } from "../NotFoundScreen";
import { PanelList } from "../Panel";
import { RatingFigure } from "../RatingFigure";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { TextPanel } from "../TextPanel";
import { DeleteTastingAction } from "./DeleteTastingAction";

export function TastingDetailScreen({ tastingId }: { tastingId: string }) {
  const { entries, tastings } = useFocusedCollection();
  const tasting = findRecord(tastings, tastingId);
  const entry = tasting && findEntry(entries, tasting.shelfEntryId);
  const isClosing = useCloseWhenDeleted(entry !== undefined);
  if (!tasting || !entry)
    return isClosing ? <Screen /> : <NotFoundScreen subject="Tasting" />;

  const openEditor = () =>
    router.navigate({
      pathname: "/tastings/[id]/edit",
      params: { id: tastingId },
    });
  return (
    <Screen>
      <NavigationBar
        title="Tasting"
        trailing={
          <IconAction icon={PencilIcon} label="Edit" onPress={openEditor} />
        }
      />
      <ScrollBody>
        <BottleHero
          graphic={<EntryBottle entry={entry} height={HERO_BOTTLE_HEIGHT} />}
          region={entry.region}
          name={entry.name}
          facts={formatDate(tasting.tastedOn)}
        >
          <RatingFigure rating={tasting.rating} caption="out of 100" />
        </BottleHero>
        <TextPanel
          texts={{
            Nose: tasting.nose,
            Palate: tasting.palate,
            Finish: tasting.finish,
            Serving: tasting.serving,
            Notes: tasting.notes,
          }}
        />
        <PanelList>
          <MenuRow
            icon={BottleWineIcon}
            title="View bottle"
            onPress={() => openEntry(entry.id)}
          />
        </PanelList>
        <DeleteTastingAction tasting={tasting} />
      </ScrollBody>
    </Screen>
  );
}
