import {
  createProfile,
  FLAVOUR_FAMILIES,
  MAX_FLAVOUR_SCORE,
  type FlavourProfile,
} from "@valinch/catalogue/flavour-families";
import { findEntryBottle } from "@valinch/collection/catalogue-links";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { getMentionCount, readTastingFlavours } from "./tasting-flavours";

export interface KnownProfile {
  profile: FlavourProfile;
  source: "notes" | "catalogue";
}

// A few words say less about a bottle than the catalogue does.
const MIN_MENTIONS_TO_OVERRIDE_CATALOGUE = 8;

/** Returns the counts in FLAVOUR_FAMILIES order. */
function countMentions(entryTastings: readonly Tasting[]): number[] {
  const readings = entryTastings.map(readTastingFlavours);
  return FLAVOUR_FAMILIES.map((_family, familyIndex) =>
    readings.reduce(
      (sum, counts) => sum + getMentionCount(counts, familyIndex),
      0,
    ),
  );
}

/** The square root keeps a family that is mentioned less often on the catalogue's scale. */
function scaleMentions(counts: readonly number[]): FlavourProfile | null {
  const maxCount = Math.max(...counts);
  if (maxCount === 0) return null;
  return createProfile((_family, familyIndex) =>
    Math.round(
      MAX_FLAVOUR_SCORE * Math.sqrt((counts[familyIndex] ?? 0) / maxCount),
    ),
  );
}

/** Returns the profile that one entry's tastings describe, or null when they name no flavour. */
export function getOwnProfile(
  entryTastings: readonly Tasting[],
): FlavourProfile | null {
  return scaleMentions(countMentions(entryTastings));
}

export function getBestKnownProfile(
  entry: ShelfEntry,
  entryTastings: readonly Tasting[],
): KnownProfile | null {
  const counts = countMentions(entryTastings);
  const mentionCount = counts.reduce((sum, count) => sum + count, 0);
  if (mentionCount < MIN_MENTIONS_TO_OVERRIDE_CATALOGUE) {
    const bottle = findEntryBottle(entry);
    if (bottle) return { profile: bottle.profile, source: "catalogue" };
  }
  const profile = scaleMentions(counts);
  return profile && { profile, source: "notes" };
}

/** Returns a name for use in a sentence: the short name, unless the user chose their own. */
export function getEntryShortName(entry: ShelfEntry): string {
  const bottle = findEntryBottle(entry);
  return bottle?.name === entry.name
    ? bottle.shortName
    : entry.name.replace(/^the\s+/i, "");
}
