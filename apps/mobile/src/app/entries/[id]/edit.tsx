import { useLocalSearchParams } from "expo-router";
import { EditEntryScreen } from "@/components/entry/EditEntryScreen";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { useInitialEntry } from "@/hooks/use-initial-record";

export default function EditEntryRoute() {
  const entry = useInitialEntry(useLocalSearchParams<{ id: string }>().id);
  return entry ? (
    <EditEntryScreen key={entry.id} entry={entry} />
  ) : (
    <NotFoundScreen subject="Bottle" />
  );
}
