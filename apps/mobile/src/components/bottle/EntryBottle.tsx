import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { useAnimatedNumber } from "@/hooks/use-animated-number";
import { BottleGraphic, getDrawnLevel } from "./BottleGraphic";

interface EntryBottleProps {
  entry: Pick<ShelfEntry, "status" | "fillLevel" | "region" | "caskType">;
  height: number;
}

export function EntryBottle({ entry, height }: EntryBottleProps) {
  return (
    <BottleGraphic
      status={entry.status}
      region={entry.region}
      caskType={entry.caskType}
      drawnLevel={getDrawnLevel(entry)}
      height={height}
    />
  );
}

export function AnimatedEntryBottle({ entry, height }: EntryBottleProps) {
  const drawnLevel = useAnimatedNumber(getDrawnLevel(entry));
  return (
    <BottleGraphic
      status={entry.status}
      region={entry.region}
      caskType={entry.caskType}
      drawnLevel={drawnLevel}
      height={height}
    />
  );
}
