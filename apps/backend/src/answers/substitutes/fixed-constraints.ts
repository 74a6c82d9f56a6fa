import type { FlavourFamily } from "@valinch/catalogue/flavour-families";
import { estimateAbv, getIntensity, type Whisky } from "../knowledge/whisky";
import { TERMS } from "../questions/vocabulary";

export interface Constraint {
  /** Follows "something": an adjective ("cheaper") or, with `isQualifier`, a phrase ("from Japan"). */
  label: string;
  isQualifier?: boolean;
  family?: FlavourFamily;
  accepts: (candidate: Whisky, reference: Whisky) => boolean;
}

const TYPICAL_ABV = 43;

function getAbv(whisky: Whisky): number {
  return estimateAbv(whisky) ?? TYPICAL_ABV;
}

function getRichness({ profile }: Whisky): number {
  return profile.smoke + profile.driedFruit + profile.oak;
}

export const FIXED_CONSTRAINTS: readonly (Constraint & { pattern: RegExp })[] =
  [
    {
      pattern: TERMS.cheaper,
      label: "cheaper",
      accepts: (candidate, reference) =>
        candidate.priceTier < Math.min(reference.priceTier, 4),
    },
    {
      pattern: TERMS.dearer,
      label: "more special",
      accepts: (candidate, reference) =>
        candidate.priceTier > reference.priceTier,
    },
    {
      pattern: TERMS.easierToFind,
      label: "easier to find",
      accepts: ({ availability }) => availability === "wide",
    },
    {
      pattern: TERMS.weaker,
      label: "lower in strength",
      accepts: (candidate, reference) =>
        candidate.abvs.length > 0 && getAbv(candidate) <= getAbv(reference) - 2,
    },
    {
      pattern: TERMS.stronger,
      label: "higher in strength",
      accepts: (candidate, reference) =>
        getAbv(candidate) >= getAbv(reference) + 4,
    },
    {
      pattern: TERMS.gentler,
      label: "on the gentler side",
      isQualifier: true,
      accepts: (candidate, reference) =>
        getIntensity(candidate) < Math.max(1, getIntensity(reference)),
    },
    {
      pattern: TERMS.lighter,
      label: "lighter",
      accepts: (candidate, reference) =>
        getRichness(candidate) < getRichness(reference),
    },
    {
      pattern: TERMS.richer,
      label: "richer",
      accepts: (candidate, reference) =>
        getRichness(candidate) > getRichness(reference) + 1,
    },
    {
      pattern: TERMS.drier,
      label: "drier",
      family: "sweet",
      accepts: (candidate, reference) =>
        candidate.profile.sweet < reference.profile.sweet,
    },
    {
      pattern: TERMS.older,
      label: "older",
      accepts: (candidate, reference) =>
        (candidate.ageYears ?? 0) > (reference.ageYears ?? 10),
    },
  ];
