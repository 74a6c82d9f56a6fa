import {
  NOTICEABLE_FLAVOUR_SCORE,
  type FlavourFamily,
} from "@valinch/catalogue/flavour-families";
import { findFlavourWords } from "@valinch/catalogue/flavour-mentions";
import { compareProfiles, FAMILY_WEIGHTS } from "@valinch/catalogue/similarity";
import { FAMILY_WORDING } from "../knowledge/advice-tables";
import {
  describeStyle,
  isHighStrength,
  type Whisky,
} from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";
import { describeLikeness } from "./likeness";

/** `notes` is empty when there is nothing new to say. */
interface SentenceParts {
  name: string;
  likeness: string;
  /** Follows "but": "is a little sweeter". */
  contrast: string;
  notes: string;
}

const SLIGHT_DEGREES = ["a little", "a touch", "slightly"];
const MARKED_DEGREES = ["noticeably", "a good deal", "clearly"];
const NOTE_COUNT = 2;
/** Sharing one of these while differing in the other reads as a contradiction. */
const RELATED_FAMILIES: Partial<Record<FlavourFamily, FlavourFamily>> = {
  fruit: "driedFruit",
  driedFruit: "fruit",
};

/** Each `index` has its own sentence shape, and the first completes "Try ...". */
function formatSentence(
  { name, likeness, contrast, notes }: SentenceParts,
  index: number,
): string {
  const comparison = `${likeness} but ${contrast}`;
  if (index === 0)
    return `${name}, which ${comparison}${notes && `: think ${notes}`}.`;
  if (index === 1)
    return `${name}${notes && `, with its ${notes},`} ${comparison}.`;
  return `Or there's ${name}, which ${comparison}${notes && `, with ${notes}`}.`;
}

function getGap(
  reference: Whisky,
  substitute: Whisky,
  family: FlavourFamily,
): number {
  return substitute.profile[family] - reference.profile[family];
}

/** Returns the families in which a drinker would notice a difference, most marked first. */
function rankDifferences(
  reference: Whisky,
  substitute: Whisky,
): FlavourFamily[] {
  const { shared, stronger, weaker } = compareProfiles(
    reference.profile,
    substitute.profile,
  );
  const getSize = (family: FlavourFamily) =>
    Math.abs(getGap(reference, substitute, family));
  const mainFamilies = shared
    .slice(0, 1)
    .flatMap((family) => [family, RELATED_FAMILIES[family]]);
  return [...stronger, ...weaker]
    .filter(
      (family) =>
        Math.max(reference.profile[family], substitute.profile[family]) >=
        NOTICEABLE_FLAVOUR_SCORE,
    )
    .filter((family) => !mainFamilies.includes(family) || getSize(family) > 1)
    .sort(
      (left, right) =>
        getSize(right) ** 2 * FAMILY_WEIGHTS[right] -
        getSize(left) ** 2 * FAMILY_WEIGHTS[left],
    );
}

/** Returns a predicate such as "is a little sweeter", worded differently for each sentence `index`. */
function describeDifference(
  reference: Whisky,
  substitute: Whisky,
  family: FlavourFamily,
  index: number,
): string {
  const { adjective, comparative, noun } = FAMILY_WORDING[family];
  const gap = getGap(reference, substitute, family);
  const degree = (Math.abs(gap) > 1 ? MARKED_DEGREES : SLIGHT_DEGREES)[index];
  if (substitute.profile[family] === 0)
    return `${index === 0 ? "drops" : "lacks"} the ${noun}`;
  // Dried fruit does not imply sherry casks, and "fruity" does not say which fruit.
  if (family in RELATED_FAMILIES)
    return `has ${degree} ${gap > 0 ? "more" : "less"} ${noun}`;
  return `is ${degree} ${gap > 0 ? comparative : `less ${adjective}`}`;
}

/** Returns how a substitute differs when its flavour scores do not. */
function describeOtherDifference(
  reference: Whisky,
  substitute: Whisky,
): string {
  if (substitute.priceTier !== reference.priceTier)
    return `usually costs ${substitute.priceTier < reference.priceTier ? "less" : "more"}`;
  return describeStyle(substitute) === describeStyle(reference)
    ? `leans towards ${substitute.notes}`
    : `is ${describeStyle(substitute)}`;
}

/** Returns two tasting notes that are not in `earlierText` and do not restate or contradict the comparison, or "". */
function describeNotes(
  { notes }: Whisky,
  earlierText: string,
  weakerFamily: FlavourFamily | undefined,
): string {
  const usedWords = findFlavourWords(earlierText);
  const newNotes = notes
    .split(/, | and /)
    .filter(
      (note) =>
        !earlierText.includes(note) &&
        findFlavourWords(note).every(
          (word) =>
            !usedWords.some((used) => word.word.endsWith(used.word)) &&
            word.family !== weakerFamily,
        ),
    );
  return newNotes.length < NOTE_COUNT
    ? ""
    : joinWithAnd(newNotes.slice(0, NOTE_COUNT));
}

/** Returns a sentence for each substitute, saying what it shares and how it differs. */
export function describeSubstitutes(
  reference: Whisky,
  substitutes: readonly Whisky[],
  askedFamily: FlavourFamily | undefined,
): string[] {
  const sharedFamilies: FlavourFamily[] = [];
  const contrastedFamilies = new Set<FlavourFamily | undefined>();
  let earlierText = "";
  return substitutes.map((substitute, index) => {
    const differences = rankDifferences(reference, substitute);
    const family =
      (index === 0 ? askedFamily : undefined) ??
      differences.find((other) => !contrastedFamilies.has(other)) ??
      differences[0];
    const likeness = describeLikeness(reference, substitute, {
      sentenceIndex: index,
      excludedFamilies: [
        askedFamily,
        family,
        family && RELATED_FAMILIES[family],
      ],
      usedFamilies: sharedFamilies,
    });
    const contrast = family
      ? describeDifference(reference, substitute, family, index)
      : describeOtherDifference(reference, substitute);
    earlierText += `, ${likeness.predicate} but ${contrast}`;
    const isWeaker = family && getGap(reference, substitute, family) < 0;
    const notes = describeNotes(
      substitute,
      earlierText,
      isWeaker ? family : undefined,
    );

    earlierText += `. ${notes}`;
    sharedFamilies.push(...likeness.families);
    contrastedFamilies.add(family);
    const isStronger = isHighStrength(substitute) && !isHighStrength(reference);
    const name = `${isStronger ? "the stronger " : ""}${substitute.name}`;
    return formatSentence(
      { name, likeness: likeness.predicate, contrast, notes },
      index,
    );
  });
}
