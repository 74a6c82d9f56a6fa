import {
  FLAVOUR_FAMILIES,
  type FlavourFamily,
} from "@valinch/catalogue/flavour-families";
import { findFlavourWords } from "@valinch/catalogue/flavour-mentions";
import { memoizeByIdentity } from "@valinch/collection/memoize";
import { sortTastingsNewestFirst } from "@valinch/collection/record-index";
import type { Tasting } from "@valinch/collection/tasting";

/**
 * The number of distinct words of each family, packed into one 30-bit integer
 * so that the cache holds no object per tasting. Read it with `getMentionCount`.
 */
export type MentionCounts = number;

const BITS_PER_FAMILY = 3;
const MAX_MENTION_COUNT = 0b111;

/** `familyIndex` is an index into FLAVOUR_FAMILIES. */
export function getMentionCount(
  counts: MentionCounts,
  familyIndex: number,
): number {
  return (counts >> (familyIndex * BITS_PER_FAMILY)) & MAX_MENTION_COUNT;
}

/** Cached per record. Call it in idle time, so that Insights never has to parse a whole diary. */
export const readTastingFlavours = memoizeByIdentity(
  ({ nose, palate, finish, notes }: Tasting): MentionCounts => {
    let counts = 0;
    for (const { family } of findFlavourWords(
      [nose, palate, finish, notes].join("\n"),
    )) {
      const familyIndex = FLAVOUR_FAMILIES.indexOf(family);
      if (getMentionCount(counts, familyIndex) < MAX_MENTION_COUNT)
        counts += 1 << (familyIndex * BITS_PER_FAMILY);
    }
    return counts;
  },
);

/** Returns the tastings behind a palate figure, newest first. */
export function listTastingsMentioning(
  tastings: readonly Tasting[],
  family: FlavourFamily,
): readonly Tasting[] {
  const familyIndex = FLAVOUR_FAMILIES.indexOf(family);
  return sortTastingsNewestFirst(tastings).filter(
    (tasting) => getMentionCount(readTastingFlavours(tasting), familyIndex) > 0,
  );
}
