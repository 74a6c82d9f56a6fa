import { formatLeadingFamilies } from "@valinch/catalogue/flavour-families";
import { compareProfiles } from "@valinch/catalogue/similarity";
import { getAverageRating } from "@valinch/collection/ratings";
import { getEntryTastings } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import {
  getBestKnownProfile,
  getEntryShortName,
  type KnownProfile,
} from "./entry-profile";

export interface ComparedEntry {
  entry: ShelfEntry;
  averageRating: number | null;
  tastingCount: number;
  latestTasting: Tasting | null;
  flavours: KnownProfile | null;
}

export interface EntryComparison {
  left: ComparedEntry;
  right: ComparedEntry;
  /** Full sentences. Null unless both sides have a profile. */
  summary: string | null;
}

function summarizeEntry(
  entry: ShelfEntry,
  tastings: readonly Tasting[],
): ComparedEntry {
  const entryTastings = getEntryTastings(tastings, entry.id);
  return {
    entry,
    averageRating: getAverageRating(entryTastings),
    tastingCount: entryTastings.length,
    latestTasting: entryTastings[0] ?? null,
    flavours: getBestKnownProfile(entry, entryTastings),
  };
}

function describeDifferences(
  left: ComparedEntry,
  right: ComparedEntry,
): string | null {
  if (!left.flavours || !right.flavours) return null;
  const { shared, stronger, weaker } = compareProfiles(
    left.flavours.profile,
    right.flavours.profile,
  );
  const leftName = getEntryShortName(left.entry);
  const rightName = getEntryShortName(right.entry);
  const isSameName = leftName === rightName;
  const sentences = [
    { opening: "Both have", families: shared },
    {
      opening: `The ${isSameName ? "first" : leftName} has more`,
      families: weaker,
    },
    {
      opening: `The ${isSameName ? "second" : rightName} has more`,
      families: stronger,
    },
  ];
  return sentences
    .filter(({ families }) => families.length > 0)
    .map(
      ({ opening, families }) =>
        `${opening} ${formatLeadingFamilies(families)}.`,
    )
    .join(" ");
}

export function compareEntries(
  leftEntry: ShelfEntry,
  rightEntry: ShelfEntry,
  tastings: readonly Tasting[],
): EntryComparison {
  const left = summarizeEntry(leftEntry, tastings);
  const right = summarizeEntry(rightEntry, tastings);
  return { left, right, summary: describeDifferences(left, right) };
}
