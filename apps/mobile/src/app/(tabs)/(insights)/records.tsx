import { useLocalSearchParams } from "expo-router";
import { RecordsScreen } from "@/components/insights/RecordsScreen";
import type { RecordSelection } from "@/lib/record-selection";

export default function RecordsRoute() {
  return <RecordsScreen {...useLocalSearchParams<RecordSelection>()} />;
}
