import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { useLocalSearchParams } from "expo-router";
import { AskScreen } from "@/components/ask/AskScreen";
import { useInitialEntry } from "@/hooks/use-initial-record";

export default function AskRoute() {
  const { bottleId } = useLocalSearchParams<{ bottleId?: string }>();
  const bottle =
    useInitialEntry(bottleId) ?? findCatalogueBottle(bottleId ?? null);
  return <AskScreen whiskyName={bottle?.name} />;
}
