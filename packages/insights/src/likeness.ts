import type {
  FlavourFamily,
  FlavourProfile,
} from "@valinch/catalogue/flavour-families";
import {
  compareProfiles,
  getProfileSimilarity,
} from "@valinch/catalogue/similarity";

/** Below this, two whiskies are different styles: a heavily peated and a sherried malt score about 0.4. */
export const MIN_SIMILARITY = 0.6;

/** Returns the families that make the profiles alike, most marked first, or none when they are different styles. */
export function listLikenesses(
  reference: FlavourProfile,
  other: FlavourProfile,
): FlavourFamily[] {
  return getProfileSimilarity(reference, other) >= MIN_SIMILARITY
    ? compareProfiles(reference, other).shared
    : [];
}
