import {
  NOTICEABLE_FLAVOUR_SCORE,
  type FlavourFamily,
} from "@valinch/catalogue/flavour-families";
import { findFlavourWords } from "@valinch/catalogue/flavour-mentions";
import { compareProfiles, FAMILY_WEIGHTS } from "@valinch/catalogue/similarity";
import { FAMILY_WORDING } from "../knowledge/advice-tables";
import { getCharacter, isHighStrength, type Whisky } from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";

/** `shared` and `notes` are empty when there is nothing new to say. */
interface SentenceParts {
  name: string;
  shared: FlavourFamily[];
  /** Follows the likeness: " but is a little sweeter". */
  contrast: string;
  notes: string;
}

const SLIGHT_DEGREES = ["a little", "a touch", "slightly"];
const MARKED_DEGREES = ["noticeably", "a good deal", "clearly"];
const NOTE_COUNT = 2;

function formatFamilies(families: readonly FlavourFamily[]): string {
  return joinWithAnd(
    families.map((family) => FAMILY_WORDING[family].noun),
  ).replace(/ fruit(?= and \w+ fruit)/, "");
}

/** Each `index` has its own sentence shape, and the first completes "Try ...". */
function formatSentence(
  { name, shared, contrast, notes }: SentenceParts,
  index: number,
  isClose: boolean,
): string {
  const likeness = formatFamilies(shared);
  if (index === 0)
    return `${name}, which ${likeness ? `keeps the ${likeness}` : "is the nearest I know"}${contrast}${notes && `: think ${notes}`}.`;
  if (index === 1) {
    const fallback = isClose ? "is in the same vein" : "would also do";
    return `${name}${notes && `, with its ${notes},`} ${likeness ? `shares the ${likeness}` : fallback}${contrast}.`;
  }
  const fallback = isClose ? "also comes close" : "is worth a look";
  return `Or there's ${name}, which ${likeness ? `has similar ${likeness}` : fallback}${contrast}.`;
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
  return [...stronger, ...weaker]
    .filter(
      (family) =>
        Math.max(reference.profile[family], substitute.profile[family]) >=
        NOTICEABLE_FLAVOUR_SCORE,
    )
    .filter((family) => family !== shared[0] || getSize(family) > 1)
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
  // Dried fruit does not imply sherry casks, least of all in a bourbon.
  if (family === "driedFruit")
    return `has ${degree} ${gap > 0 ? "more" : "less"} ${noun}`;
  return `is ${degree} ${gap > 0 ? comparative : `less ${adjective}`}`;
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

/** Returns a sentence for each substitute, saying what it shares and how it differs. No likeness is repeated. */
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
    const shared = compareProfiles(reference.profile, substitute.profile)
      .shared.filter(
        (other) => ![family, askedFamily, ...sharedFamilies].includes(other),
      )
      .slice(0, index === 0 ? 2 : 1);
    const contrast = family
      ? ` but ${describeDifference(reference, substitute, family, index)}`
      : " and has much the same balance";
    earlierText += `, ${formatFamilies(shared)}${contrast}`;
    const isWeaker = family && getGap(reference, substitute, family) < 0;
    const notes = describeNotes(
      substitute,
      earlierText,
      isWeaker ? family : undefined,
    );

    earlierText += `. ${notes}`;
    sharedFamilies.push(...shared);
    contrastedFamilies.add(family);
    const isStronger = isHighStrength(substitute) && !isHighStrength(reference);
    const name = `${isStronger ? "the stronger " : ""}${substitute.name}`;
    return formatSentence(
      { name, shared, contrast, notes },
      index,
      getCharacter(reference) === getCharacter(substitute),
    );
  });
}
