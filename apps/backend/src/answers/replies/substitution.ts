import type { NameCue } from "../knowledge/advice-tables";
import type { Whisky } from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";
import { TERMS } from "../questions/vocabulary";
import { readConstraints } from "../substitutes/constraints";
import { describeSubstitutes } from "../substitutes/descriptions";
import type { Constraint } from "../substitutes/fixed-constraints";
import { rankSubstitutes, SUBSTITUTE_CANDIDATES } from "../substitutes/ranking";
import { COOKING_SUBSTITUTE } from "./general";
import type { Reply, ReplyContext } from "./reply";

const MIN_SUBSTITUTE_COUNT = 2;
const MAX_SUBSTITUTE_COUNT = 3;
const CUE_FLAVOUR_SCORE = 4;

/** Estimates an unknown bottling from its house style and the cues in its name. */
function applyCues(houseStyle: Whisky, cues: readonly NameCue[]): Whisky {
  const whisky = { ...houseStyle, profile: { ...houseStyle.profile } };
  for (const { family, style, isCaskStrength } of cues) {
    if (family)
      whisky.profile[family] = Math.max(
        whisky.profile[family],
        CUE_FLAVOUR_SCORE,
      );
    // Outside the United States, "rye" in a name is often just the cask.
    if (style && whisky.country === "United States") whisky.style = style;
    whisky.isCaskStrength ||= isCaskStrength;
  }
  return whisky;
}

function describeConstraints(constraints: readonly Constraint[]): string {
  const adjectives = constraints
    .filter(({ isQualifier }) => !isQualifier)
    .map(({ label }) => label);
  const qualifiers = constraints
    .filter(({ isQualifier }) => isQualifier)
    .map(({ label }) => label);
  return [joinWithAnd(adjectives), ...qualifiers].join(" ").trim();
}

export function replyToSubstitute({
  whisky,
  subject,
  others,
  questionText,
  isOnlyReply,
}: ReplyContext): Reply {
  const reference = applyCues(whisky, subject.cues);
  const excludedBrandNames = [subject, ...others].map(
    (named) => named.whisky?.brandName,
  );
  let candidates = SUBSTITUTE_CANDIDATES.filter(
    ({ brandName }) => !excludedBrandNames.includes(brandName),
  );

  const metConstraints: Constraint[] = [];
  const unmetConstraints: Constraint[] = [];
  for (const constraint of readConstraints(questionText)) {
    const accepted = candidates.filter((candidate) =>
      constraint.isAcceptable(candidate, reference),
    );
    if (
      new Set(accepted.map(({ brandName }) => brandName)).size >=
      MIN_SUBSTITUTE_COUNT
    ) {
      candidates = accepted;
      metConstraints.push(constraint);
    } else {
      unmetConstraints.push(constraint);
    }
  }

  const eligibleCandidates = new Set(candidates);
  const substituteCount =
    isOnlyReply && !subject.isUnknownBottling
      ? MAX_SUBSTITUTE_COUNT
      : MIN_SUBSTITUTE_COUNT;
  const substitutes = rankSubstitutes(reference, substituteCount, (candidate) =>
    eligibleCandidates.has(candidate),
  );

  let opening = /\b(next|i like|love|loved|enjoy|enjoyed)\b/.test(questionText)
    ? `if you like ${whisky.name}`
    : `in place of ${whisky.name}`;
  if (metConstraints.length > 0)
    opening = `for something ${describeConstraints(metConstraints)}`;
  if (unmetConstraints.length > 0)
    opening = `I don't know a good match that is ${metConstraints.length > 0 ? "also" : "clearly"} ${describeConstraints(unmetConstraints)}, but ${opening}`;

  const [closest, ...alternatives] = describeSubstitutes(
    reference,
    substitutes,
    metConstraints.find(({ family }) => family)?.family,
  );
  return [
    `${opening}, try ${closest}`,
    ...alternatives,
    ...(TERMS.cooking.test(questionText) ? [COOKING_SUBSTITUTE] : []),
  ];
}
