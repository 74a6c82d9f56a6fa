import {
  NOTICEABLE_FLAVOUR_SCORE,
  PROMINENT_FLAVOUR_SCORE,
} from "@valinch/catalogue/flavour-families";
import { FAMILY_WORDING, isInCategory } from "../knowledge/advice-tables";
import {
  describeStyle,
  getCharacter,
  getIntensity,
  type Whisky,
} from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";
import type { Preference } from "../questions/preferences";
import { isCloseInStyle, rankSubstitutes } from "../substitutes/ranking";
import { assessFlavour, type Finding } from "./flavour";
import type { Reply, ReplyContext } from "./reply";

type Assessment = Finding & Pick<Preference, "isLiked">;

const POSITIVE_VERDICT = "yes, probably";
const REPEATED_NOTE_PHRASE =
  /(?<=clear note of \w+( \w+)?(,| and) )has a clear note of /g;
const INTENSITY_FINDINGS = [
  { isPresent: false, predicate: "is gentle" },
  { isPresent: undefined, predicate: "has some bite" },
  { isPresent: true, predicate: "is a forceful dram" },
] as const;

function assessLikeness(whisky: Whisky, other: Whisky): Finding {
  if (isCloseInStyle(whisky, other))
    return { isPresent: true, predicate: `is close in style to ${other.name}` };
  const character = getCharacter(whisky);
  if (character !== getCharacter(other))
    return {
      isPresent: false,
      predicate: `is quite different from ${other.name}`,
    };
  return {
    // "light" is the default character, and too broad to predict a liking.
    isPresent: character !== "light" || undefined,
    predicate: `is broadly the same kind of whisky as ${other.name}`,
  };
}

function assessPreference(
  { whisky, subject }: ReplyContext,
  preference: Preference,
): Finding {
  switch (preference.kind) {
    case "flavour": {
      const { family } = preference.word;
      return subject.cues.some((cue) => cue.family === family)
        ? {
            isPresent: true,
            predicate: `sounds ${FAMILY_WORDING[family].adjective} from its name`,
          }
        : assessFlavour(whisky, preference.word);
    }
    case "whisky":
      return assessLikeness(whisky, preference.whisky);
    case "category":
      // A whisky from outside a category can still taste like one inside it.
      return {
        isPresent: isInCategory(whisky, preference.category) || undefined,
        predicate: `is ${describeStyle(whisky)}`,
      };
    case "intensity":
      return INTENSITY_FINDINGS[getIntensity(whisky)];
  }
}

function suitsPreference(candidate: Whisky, preference: Preference): boolean {
  const { isLiked } = preference;
  switch (preference.kind) {
    case "flavour": {
      const { family } = preference.word;
      const maxDislikedScore =
        family === "smoke" ? 0 : NOTICEABLE_FLAVOUR_SCORE;
      return isLiked
        ? candidate.profile[family] >= PROMINENT_FLAVOUR_SCORE
        : candidate.profile[family] <= maxDislikedScore;
    }
    case "whisky":
      return (
        candidate.brandName !== preference.whisky.brandName &&
        assessLikeness(candidate, preference.whisky).isPresent === isLiked
      );
    case "category":
      return isInCategory(candidate, preference.category) === isLiked;
    case "intensity":
      return INTENSITY_FINDINGS[getIntensity(candidate)].isPresent === isLiked;
  }
}

function chooseVerdict(assessments: readonly Assessment[]): string {
  const likes = assessments.filter(({ isLiked }) => isLiked);
  const dislikes = assessments.filter(({ isLiked }) => !isLiked);
  const isPresent = (finding: Finding) => finding.isPresent === true;
  const isAbsent = (finding: Finding) => finding.isPresent === false;
  if (dislikes.some(isPresent) || (likes.length > 0 && likes.every(isAbsent)))
    return "probably not";
  return dislikes.every(isAbsent) &&
    (likes.length === 0 || likes.some(isPresent))
    ? POSITIVE_VERDICT
    : "possibly";
}

/** Lists the findings in the whisky's favour, then "but" and the rest. */
function formatReasons(assessments: readonly Assessment[]): string {
  return [true, false]
    .map((isFavourable) =>
      assessments
        .filter(
          ({ isLiked, isPresent }) => (isLiked === isPresent) === isFavourable,
        )
        .map(({ predicate }) => predicate),
    )
    .filter((predicates) => predicates.length > 0)
    .map((predicates) =>
      joinWithAnd(predicates).replace(REPEATED_NOTE_PHRASE, ""),
    )
    .join(" but ");
}

export function replyToPreference(context: ReplyContext): Reply {
  const { whisky, name, preferences } = context;
  if (preferences.length === 0)
    return [
      `It's hard to say from that, but ${name} is mostly about ${whisky.notes}.`,
      "Name a flavour or a well-known whisky that you like or dislike, and I can judge better.",
    ];
  const assessments = preferences.map((preference) => ({
    ...assessPreference(context, preference),
    isLiked: preference.isLiked,
  }));
  const verdict = chooseVerdict(assessments);
  const reasons = formatReasons([
    ...new Map(assessments.map((item) => [item.predicate, item])).values(),
  ]);
  const isFromName = reasons.includes("its name");
  const lead = `${verdict}: ${isFromName ? "it" : name} ${reasons}.`;
  const notes = isFromName ? [] : [`Expect ${whisky.notes}.`];
  if (verdict === POSITIVE_VERDICT) return [lead, ...notes];

  const alternatives = rankSubstitutes(whisky, 1, (candidate) =>
    preferences.every((preference) => suitsPreference(candidate, preference)),
  ).map((other) => `A safer choice is ${other.name}, with its ${other.notes}.`);
  const hasSpaceForNotes =
    context.isOnlyReply && !context.subject.isUnknownBottling;
  return [lead, ...(hasSpaceForNotes ? notes : []), ...alternatives];
}
