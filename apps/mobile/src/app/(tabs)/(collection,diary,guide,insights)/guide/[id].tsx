import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { useLocalSearchParams } from "expo-router";
import { GuideBottleScreen } from "@/components/guide/GuideBottleScreen";
import { NotFoundScreen } from "@/components/NotFoundScreen";

export default function GuideBottleRoute() {
  const bottle = findCatalogueBottle(useLocalSearchParams<{ id: string }>().id);
  return bottle ? (
    <GuideBottleScreen key={bottle.id} bottle={bottle} />
  ) : (
    <NotFoundScreen subject="Bottle" />
  );
}
