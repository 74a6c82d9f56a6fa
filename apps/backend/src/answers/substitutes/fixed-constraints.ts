import type { FlavourFamily } from "@valinch/catalogue/flavour-families";
import { estimateAbv, getIntensity, type Whisky } from "../knowledge/whisky";
import { TERMS } from "../questions/vocabulary";

export interface Constraint {
  /** Follows "something": an adjective ("cheaper") or, with `isQualifier`, a phrase ("from Japan"). */
  label: string;
  isQualifier?: boolean;
  family?: FlavourFamily;
  isAcceptable: (candidate: Whisky, reference: Whisky) => boolean;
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
      isAcceptable: (candidate, reference) =>
        candidate.priceTier < Math.min(reference.priceTier, 4),
    },
    {
      pattern: TERMS.dearer,
      label: "more special",
      isAcceptable: (candidate, reference) =>
        candidate.priceTier > reference.priceTier,
    },
    {
      pattern: TERMS.easierToFind,
      label: "easier to find",
      isAcceptable: ({ availability }) => availability === "wide",
    },
    {
      pattern: TERMS.weaker,
      label: "lower in strength",
      isAcceptable: (candidate, reference) =>
        candidate.abvs.length > 0 && getAbv(candidate) <= getAbv(reference) - 2,
    },
    {
      pattern: TERMS.stronger,
      label: "higher in strength",
      isAcceptable: (candidate, reference) =>
        getAbv(candidate) >= getAbv(reference) + 4,
    },
    {
      pattern: TERMS.gentler,
      label: "on the gentler side",
      isQualifier: true,
      isAcceptable: (candidate, reference) =>
        getIntensity(candidate) < Math.max(1, getIntensity(reference)),
    },
    {
      pattern: TERMS.lighter,
      label: "lighter",
      isAcceptable: (candidate, reference) =>
        getRichness(candidate) < getRichness(reference),
    },
    {
      pattern: TERMS.richer,
      label: "richer",
      isAcceptable: (candidate, reference) =>
        getRichness(candidate) > getRichness(reference) + 1,
    },
    {
      pattern: TERMS.drier,
      label: "drier",
      family: "sweet",
      isAcceptable: (candidate, reference) =>
        candidate.profile.sweet < reference.profile.sweet,
    },
    {
      pattern: TERMS.older,
      label: "older",
      isAcceptable: (candidate, reference) =>
        (candidate.ageYears ?? 0) > (reference.ageYears ?? 10),
    },
  ];
