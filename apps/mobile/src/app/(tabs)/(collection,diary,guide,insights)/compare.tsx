import { useLocalSearchParams } from "expo-router";
import { CompareScreen } from "@/components/compare/CompareScreen";

export default function CompareRoute() {
  return (
    <CompareScreen
      initialEntryId={useLocalSearchParams<{ left?: string }>().left}
    />
  );
}
