import { PROMINENT_FLAVOUR_SCORE } from "@valinch/catalogue/flavour-families";
import { findWordMentions } from "@valinch/catalogue/flavour-mentions";
import {
  CATEGORIES,
  COCKTAILS,
  FAMILY_WORDING,
  filterByPattern,
  isInCategory,
} from "../knowledge/advice-tables";
import { getCharacter, type Whisky } from "../knowledge/whisky";
import { TERMS } from "../questions/vocabulary";
import { FIXED_CONSTRAINTS, type Constraint } from "./fixed-constraints";

/** The usual upper price of tiers 1 to 4, in pounds. */
const PRICE_TIER_CEILINGS = [28, 45, 75, 160];
const BUDGET_PATTERN =
  /\b(?:under|below|less than|up to|max|budget(?: is| of)?|around|about) (\d{2,3})\b(?! (percent|years?|abv|proof))/;
const EXCLUSION_PREFIX =
  /\b(not|isnt|arent|non|no|without|outside|except|other than|but not|instead of|hates?|dislike|(dont|doesnt) (like|want)|cant stand|(sick|tired|bored) of|minus|zero)( (a|an|the|of|from|any|all|that))* $/;
const REDUCTION_SUFFIX =
  /^ ((\w+ed )?(down|back)|(is|was) (a bit |just |way )?(too|much|over\w+))\b/;
const REDUCTION_PREFIX =
  /\b(less|lower|lighter on|too|not (as|so|quite so)|isnt (as|so)|(so|as) much|half|(tone|dial|turn|ease)s? (down|back|off)|easier on|gentler|softer|milder|subtler)( (much|the|of|a))* $/;

function readBudget(text: string): Constraint[] {
  const amount = Number(BUDGET_PATTERN.exec(text)?.[1]);
  if (!amount) return [];
  const maxTier = Math.max(
    1,
    PRICE_TIER_CEILINGS.filter((ceiling) => ceiling <= amount * 1.15).length,
  );
  return [
    {
      label: "nearer that budget",
      isAcceptable: ({ priceTier }) => priceTier <= maxTier,
    },
  ];
}

function readFlavours(text: string): Constraint[] {
  return findWordMentions(text).flatMap(
    ({ word: { family }, start, end, isNegated }): Constraint[] => {
      const prefix = text.slice(0, start);
      if (
        !family ||
        (/\b(single|blended|a|another|other) $/.test(prefix) &&
          family === "malt")
      )
        return [];
      const { adjective, comparative, noun } = FAMILY_WORDING[family];
      const getScore = ({ profile }: Whisky) => profile[family];

      if (
        REDUCTION_PREFIX.test(prefix) ||
        REDUCTION_SUFFIX.test(text.slice(end))
      ) {
        // One point below the maximum still tastes much the same.
        return [
          {
            family,
            label: `less ${adjective}`,
            isAcceptable: (candidate, reference) =>
              getScore(candidate) < Math.min(getScore(reference), 4),
          },
        ];
      }
      if (isNegated || EXCLUSION_PREFIX.test(prefix)) {
        const maxScore = family === "smoke" ? 0 : 2;
        return [
          {
            family,
            label: `without ${maxScore === 0 ? "the" : "much"} ${noun}`,
            isQualifier: true,
            isAcceptable: (candidate) => getScore(candidate) <= maxScore,
          },
        ];
      }
      if (
        /\b(more|extra|bigger)( of the)? $/.test(prefix) ||
        /(ier|sweeter)$/.test(text.slice(start, end))
      )
        return [
          {
            family,
            label: comparative,
            isAcceptable: (candidate, reference) =>
              getScore(candidate) > Math.max(getScore(reference), 1),
          },
        ];
      if (
        /\b(something|anything|but|still|also|a|another|as|equally) $/.test(
          prefix,
        ) &&
        !TERMS.cooking.test(text)
      )
        return [
          {
            label: adjective,
            isAcceptable: (candidate) =>
              getScore(candidate) >= PROMINENT_FLAVOUR_SCORE,
          },
        ];
      return [];
    },
  );
}

function readCategories(text: string): Constraint[] {
  return filterByPattern(CATEGORIES, text).flatMap((category) => {
    const prefix = text.slice(0, text.search(category.pattern));
    // "This bourbon" and "when I was in Japan" describe; they do not ask.
    if (/\b(this|my|favou?rite|in|to) $/.test(prefix)) return [];
    const isExcluded = EXCLUSION_PREFIX.test(prefix);
    const [inclusion, exclusion] = category.styles
      ? ["among the", "outside the"]
      : ["from", "from outside"];
    return {
      label: `${isExcluded ? exclusion : inclusion} ${category.label}`,
      isQualifier: true,
      isAcceptable: (candidate: Whisky) =>
        isInCategory(candidate, category) !== isExcluded,
    };
  });
}

function readPurpose(text: string): Constraint[] {
  const [cocktail] = filterByPattern(COCKTAILS, text);
  if (cocktail || /\b(cocktails?|mixing|mix)\b/.test(text)) {
    const isAcceptable = (candidate: Whisky) =>
      candidate.priceTier <= 2 &&
      (cocktail?.suits.includes(getCharacter(candidate)) ?? true);
    return [
      {
        label: `to use in ${cocktail?.label ?? "cocktails"}`,
        isQualifier: true,
        isAcceptable,
      },
    ];
  }
  return TERMS.cooking.test(text)
    ? [
        {
          label: "to cook with",
          isQualifier: true,
          isAcceptable: ({ priceTier }) => priceTier === 1,
        },
      ]
    : [];
}

/** Returns what `questionText` asks of a substitute, most binding first. */
export function readConstraints(questionText: string): Constraint[] {
  const constraints = [
    ...readCategories(questionText),
    ...readPurpose(questionText),
    ...readFlavours(questionText),
    ...filterByPattern(FIXED_CONSTRAINTS, questionText),
    ...readBudget(questionText),
  ];
  return [
    ...new Map(
      constraints.map((constraint) => [constraint.label, constraint]),
    ).values(),
  ];
}
