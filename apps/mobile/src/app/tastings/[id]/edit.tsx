import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { EditTastingScreen } from "@/components/tasting/EditTastingScreen";
import { useInitialEntry, useInitialTasting } from "@/hooks/use-initial-record";

export default function EditTastingRoute() {
  const tasting = useInitialTasting(useLocalSearchParams<{ id: string }>().id);
  const entry = useInitialEntry(tasting?.shelfEntryId);
  return tasting && entry ? (
    <EditTastingScreen key={tasting.id} entry={entry} tasting={tasting} />
  ) : (
    <NotFoundScreen subject="Tasting" />
  );
}
