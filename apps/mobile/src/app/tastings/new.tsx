import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { AddTastingScreen } from "@/components/tasting/AddTastingScreen";
import { useInitialEntry } from "@/hooks/use-initial-record";

export default function AddTastingRoute() {
  const entry = useInitialEntry(
    useLocalSearchParams<{ entryId?: string }>().entryId,
  );
  return entry ? (
    <AddTastingScreen key={entry.id} entry={entry} />
  ) : (
    <NotFoundScreen subject="Bottle" />
  );
}
