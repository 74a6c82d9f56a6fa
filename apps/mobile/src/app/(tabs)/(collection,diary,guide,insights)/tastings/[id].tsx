import { useLocalSearchParams } from "expo-router";
import { TastingDetailScreen } from "@/components/tasting/TastingDetailScreen";

export default function TastingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TastingDetailScreen key={id} tastingId={id} />;
}
