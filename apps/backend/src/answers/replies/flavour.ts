import {
  NOTICEABLE_FLAVOUR_SCORE,
  PROMINENT_FLAVOUR_SCORE,
} from "@valinch/catalogue/flavour-families";
import { findFlavourWords } from "@valinch/catalogue/flavour-mentions";
import {
  listFamilyWords,
  type FlavourWord,
} from "@valinch/catalogue/flavour-words";
import { FAMILY_WORDING } from "../knowledge/advice-tables";
import { getCharacter, type Whisky } from "../knowledge/whisky";
import { listAskedFlavours } from "../questions/asked-flavours";
import { formatVerdict, type Reply, type ReplyContext } from "./reply";
import { getTastingText } from "./taste";

export interface Finding {
  /** Undefined when neither yes nor no is fair. */
  isPresent: boolean | undefined;
  /** Follows the whisky's name. */
  predicate: string;
}

const NEW_OAK_NOTES = "vanilla and caramel";
const BROAD_WORDS = [
  "peat",
  "peat smoke",
  "bonfire",
  "sherry",
  "sea salt",
  "brine",
];

function isFamilyName(word: FlavourWord): boolean {
  return (
    BROAD_WORDS.includes(word.word) || listFamilyWords(word.family)[0] === word
  );
}

function assessFamily(
  whisky: Whisky,
  { family }: Pick<FlavourWord, "family">,
): Finding {
  const score = whisky.profile[family];
  const { adjective, noun } = FAMILY_WORDING[family];
  if (score === 0) return { isPresent: false, predicate: `isn't ${adjective}` };
  if (score < NOTICEABLE_FLAVOUR_SCORE)
    return { isPresent: undefined, predicate: `has only a hint of ${noun}` };
  if (score < PROMINENT_FLAVOUR_SCORE)
    return {
      isPresent: undefined,
      predicate: `has some ${noun}, but in a supporting role`,
    };
  // Port and other wine casks give dried fruit too.
  if (
    family === "driedFruit" &&
    whisky.cask &&
    !/sherry|oloroso|Ximénez/.test(whisky.cask)
  )
    return {
      isPresent: undefined,
      predicate: `has plenty of dried fruit, from ${whisky.cask}`,
    };
  return {
    isPresent: true,
    predicate: `is ${["moderately", "distinctly"][score - PROMINENT_FLAVOUR_SCORE] ?? "very"} ${adjective}`,
  };
}

function assessNote(whisky: Whisky, word: FlavourWord): Finding {
  if (whisky.profile[word.family] === 0 && word.family === "smoke")
    return assessFamily(whisky, word);
  const note = word.word === "medicinal" ? "a medicinal streak" : word.word;
  const tastingText = `${getTastingText(whisky)}. ${getCharacter(whisky) === "bourbon" ? NEW_OAK_NOTES : ""}`;
  const isNoted = findFlavourWords(tastingText).some((noted) =>
    ` ${noted.word}`.endsWith(` ${word.word}`),
  );
  if (isNoted)
    return {
      isPresent: true,
      predicate: `has ${word.word === "medicinal" ? note : `a clear note of ${note}`}`,
    };
  const score = whisky.profile[word.family];
  const { adjective, noun } = FAMILY_WORDING[word.family];
  if (score < NOTICEABLE_FLAVOUR_SCORE)
    return { isPresent: false, predicate: `isn't known for ${note}` };
  return {
    isPresent: undefined,
    predicate: `isn't best known for ${note}, though it ${score < PROMINENT_FLAVOUR_SCORE ? `has some ${noun}` : `is ${adjective} enough that you may find it`}`,
  };
}

export function assessFlavour(whisky: Whisky, word: FlavourWord): Finding {
  return isFamilyName(word)
    ? assessFamily(whisky, word)
    : assessNote(whisky, word);
}

export function replyToPeatLevel({
  whisky,
  name,
  subject,
}: ReplyContext): Reply {
  const { predicate } = assessFamily(whisky, { family: "smoke" });
  return [
    whisky.peatPpm && !subject.isUnknownBottling
      ? `The barley for ${whisky.brandName} is usually peated to ${whisky.peatPpm} ppm.`
      : `I don't know the ppm figure, but ${name} ${predicate}.`,
    "PPM counts the phenols in the malt before distilling, so it is only a rough guide to the smoke in the glass.",
  ];
}

export function replyToFlavour({
  whisky,
  name,
  subject,
  clauseText,
}: ReplyContext): Reply {
  const words = listAskedFlavours(clauseText);
  const cue = subject.cues.find(({ family }) => family === words[0]?.family);
  if (cue) return [`Its name suggests ${cue.suggestion}.`];

  const findings = words.map((word) => assessFlavour(whisky, word));
  const isPresent = findings[0]?.isPresent;
  const isUnanimous =
    isPresent !== undefined &&
    findings.every((finding) => finding.isPresent === isPresent);
  const asksDegree = /\b(very|heavily|too|super|overly)\b/.test(clauseText);
  const verdict =
    isUnanimous && !subject.isUnknownBottling && !asksDegree
      ? formatVerdict(clauseText, isPresent)
      : "";
  const sentences = findings.map(({ predicate }, index) =>
    index === 0
      ? `${verdict}${name} ${predicate}.`
      : `It ${predicate.replace(/a clear note of (.*)/, "$1 too")}.`,
  );

  if (
    words[0] &&
    isPresent !== false &&
    /\b(why|comes? from|what (makes|gives|drives|causes))\b/.test(clauseText)
  )
    sentences.unshift(FAMILY_WORDING[words[0].family].source);
  return [
    ...sentences,
    isPresent
      ? `Expect ${whisky.notes}.`
      : `It's mostly about ${whisky.notes}.`,
  ];
}
