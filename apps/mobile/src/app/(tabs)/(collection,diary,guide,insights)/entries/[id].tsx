import { useLocalSearchParams } from "expo-router";
import { EntryDetailScreen } from "@/components/entry/EntryDetailScreen";

export default function EntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryDetailScreen key={id} entryId={id} />;
}
