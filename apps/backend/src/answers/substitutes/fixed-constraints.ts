import type { FlavourFamily } from "@valinch/catalogue/flavour-families";
import { estimateAbv, getIntensity, type Whisky } from "../knowledge/whisky";
import { matchWords } from "../word-pattern";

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
      pattern: matchWords`
        cheap\w*|budget(?! (is |of )?\d)|afford\w*|inexpensive
        (less|too|so|as) (expensive|pric[ei]y|dear|money|costly)|poor mans
        (costs?|for|spend|pay) less(?! \w*(smok|peat))
        (lower|half the|the) price|break the bank|better value|wallet|skint
        overpriced|(doubled|raised) (the|in) price|gone up|refuse to pay
        price tag|save (some )?money`,
      label: "cheaper",
      accepts: (candidate, reference) =>
        candidate.priceTier < Math.min(reference.priceTier, 4),
    },
    {
      pattern: matchWords`
        (step|level|move) up|upgrade|premium|fancier|posher|splurge|splash out
        more expensive|higher end|special occasion`,
      label: "more special",
      accepts: (candidate, reference) =>
        candidate.priceTier > reference.priceTier,
    },
    {
      pattern: matchWords`
        (easier|easy|hard|impossible) to (find|get|buy)
        (cant|cannot|never|actually) (find|get|buy)|sold out|out of stock
        availab\w+|supermarkets?|discontinued|more common`,
      label: "easier to find",
      accepts: ({ availability }) => availability === "wide",
    },
    {
      pattern: matchWords`
        weaker|(less|not as|not so|too) (strong|alcohol|boozy|hot)
        lower (abv|proof|strength|alcohol|in alcohol)`,
      label: "lower in strength",
      accepts: (candidate, reference) =>
        candidate.abvs.length > 0 && getAbv(candidate) <= getAbv(reference) - 2,
    },
    {
      pattern: matchWords`
        stronger|higher (abv|proof|strength)|cask strength|barrel proof
        more (punch|kick)`,
      label: "higher in strength",
      accepts: (candidate, reference) =>
        getAbv(candidate) >= getAbv(reference) + 4,
    },
    {
      pattern: matchWords`
        smooth(er)?|gentler?|milder|softer|mellower
        (less|too|not as) (harsh|intense|burn|rough)|easier (to drink|drinking)
        beginner|approachable`,
      label: "gentle",
      accepts: (candidate, reference) =>
        getIntensity(candidate) < Math.max(1, getIntensity(reference)),
    },
    {
      pattern: matchWords`lighter(?! on)`,
      label: "lighter",
      accepts: (candidate, reference) =>
        getRichness(candidate) < getRichness(reference),
    },
    {
      pattern: matchWords`richer|fuller|heavier|bolder`,
      label: "richer",
      accepts: (candidate, reference) =>
        getRichness(candidate) > getRichness(reference) + 1,
    },
    {
      pattern: matchWords`drier|dryer`,
      label: "drier",
      family: "sweet",
      accepts: (candidate, reference) =>
        candidate.profile.sweet < reference.profile.sweet,
    },
    {
      pattern: matchWords`older`,
      label: "older",
      accepts: (candidate, reference) =>
        (candidate.ageYears ?? 0) > (reference.ageYears ?? 10),
    },
  ];
