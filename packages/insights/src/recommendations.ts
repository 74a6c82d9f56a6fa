import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { getCatalogue } from "@valinch/catalogue/bottles";
import { formatLeadingFamilies } from "@valinch/catalogue/flavour-families";
import { getProfileSimilarity } from "@valinch/catalogue/similarity";
import { findEntryBottle } from "@valinch/collection/catalogue-links";
import { MAX_RATING } from "@valinch/collection/field-limits";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { capitalizeText } from "@valinch/text/capitalize";
import { getEntryShortName } from "./entry-profile";
import { listLikenesses } from "./likeness";
import {
  getAffinityScore,
  inferPreferences,
  type Preferences,
} from "./preferences";
import { listRatedEntries } from "./rated-entries";

export interface Recommendation {
  bottle: CatalogueBottle;
  reason: string;
  /** The entry that `reason` names. */
  entryId: string;
  /** For ranking only. */
  score: number;
}

// How far the whole diary can move a bottle, against its likeness to one favourite.
const AFFINITY_WEIGHT = 0.6;

function recommendBottle(
  bottle: CatalogueBottle,
  { favourites, affinities }: Preferences,
): Recommendation | null {
  const candidates = favourites
    .map((favourite) => ({
      favourite,
      score:
        getProfileSimilarity(favourite.profile, bottle.profile) +
        favourite.averageRating / MAX_RATING,
    }))
    .sort((left, right) => right.score - left.score);

  for (const { favourite, score } of candidates) {
    const families = listLikenesses(favourite.profile, bottle.profile);
    if (families.length === 0) continue;
    const flavours = capitalizeText(formatLeadingFamilies(families));
    return {
      bottle,
      reason: `${flavours}, like the ${getEntryShortName(favourite.entry)} you rated ${favourite.averageRating}`,
      entryId: favourite.entry.id,
      score:
        score + AFFINITY_WEIGHT * getAffinityScore(affinities, bottle.profile),
    };
  }
  return null;
}

/** Returns catalogue bottles like those the user rates highly, best first. A bottle that has an entry of any status is excluded. */
export function listRecommendations(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  count: number,
): Recommendation[] {
  const knownBottles = new Set(entries.map(findEntryBottle));
  const preferences = inferPreferences(listRatedEntries(entries, tastings));
  return getCatalogue()
    .filter((bottle) => !knownBottles.has(bottle))
    .flatMap((bottle) => recommendBottle(bottle, preferences) ?? [])
    .sort((left, right) => right.score - left.score)
    .slice(0, count);
}
