/** `driedFruit` is the sherry family; `nutty` covers nuts, chocolate and coffee. */
export const FLAVOUR_FAMILIES = [
  "smoke",
  "coastal",
  "fruit",
  "driedFruit",
  "sweet",
  "spice",
  "oak",
  "malt",
  "floral",
  "nutty",
] as const;

export type FlavourFamily = (typeof FLAVOUR_FAMILIES)[number];

/** Scores from 0 to MAX_FLAVOUR_SCORE. */
export type FlavourProfile = Record<FlavourFamily, number>;

export const MAX_FLAVOUR_SCORE = 5;
export const PROMINENT_FLAVOUR_SCORE = 3;
export const NOTICEABLE_FLAVOUR_SCORE = 2;

export const FLAVOUR_FAMILY_LABELS: Record<FlavourFamily, string> = {
  smoke: "Smoke",
  coastal: "Coastal",
  fruit: "Fruit",
  driedFruit: "Dried fruit",
  sweet: "Sweetness",
  spice: "Spice",
  oak: "Oak",
  malt: "Malt",
  floral: "Floral",
  nutty: "Nutty",
};

/** Mass nouns, so that each reads correctly after "more" or "less". */
export const FLAVOUR_FAMILY_NOUNS: Record<FlavourFamily, string> = {
  smoke: "smoke",
  coastal: "sea salt",
  fruit: "fresh fruit",
  driedFruit: "dried fruit",
  sweet: "sweetness",
  spice: "spice",
  oak: "oak",
  malt: "malt",
  floral: "blossom",
  nutty: "nuttiness",
};

export function createProfile(
  getScore: (family: FlavourFamily, familyIndex: number) => number,
): FlavourProfile {
  const profile = {} as FlavourProfile;
  FLAVOUR_FAMILIES.forEach((family, familyIndex) => {
    profile[family] = getScore(family, familyIndex);
  });
  return profile;
}

/** Returns "smoke and dried fruit" for the first two of `families`. */
export function formatLeadingFamilies(
  families: readonly FlavourFamily[],
): string {
  return families
    .slice(0, 2)
    .map((family) => FLAVOUR_FAMILY_NOUNS[family])
    .join(" and ");
}
