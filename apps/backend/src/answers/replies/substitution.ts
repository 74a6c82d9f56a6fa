import type { FlavourFamily } from "@valinch/catalogue/flavour-families";
import { compareProfiles } from "@valinch/catalogue/similarity";
import { FAMILY_WORDING } from "../knowledge/advice";
import { isHighStrength, type Whisky } from "../knowledge/whisky";
import { joinWithAnd, joinWithOr } from "../phrasing";
import { readConstraints, type Constraint } from "../substitutes/constraints";
import { rankSubstitutes } from "../substitutes/ranking";
import type { Reply, ReplyContext } from "./reply";

const MIN_SUBSTITUTE_COUNT = 2;
const MAX_SUBSTITUTE_COUNT = 3;

function describeConstraints(constraints: readonly Constraint[]): string {
  const adjectives = constraints
    .filter(({ isQualifier }) => !isQualifier)
    .map(({ label }) => label);
  const qualifiers = constraints
    .filter(({ isQualifier }) => isQualifier)
    .map(({ label }) => label);
  return [joinWithAnd(adjectives), ...qualifiers].join(" ").trim();
}

/** `position` varies the sentence's shape, so that a list does not repeat itself. */
function describeSubstitute(
  reference: Whisky,
  substitute: Whisky,
  position: number,
  askedFamily?: FlavourFamily,
): string {
  const { name, notes, profile } = substitute;
  const { shared, stronger, weaker } = compareProfiles(
    reference.profile,
    profile,
  );
  const getGap = (family: FlavourFamily) =>
    Math.abs(profile[family] - reference.profile[family]);
  const noticeableFamilies = [...stronger, ...weaker].filter(
    (family) =>
      Math.max(profile[family], reference.profile[family]) >= 2 &&
      (family !== shared[0] || getGap(family) >= 2),
  );
  const family =
    askedFamily ??
    noticeableFamilies.sort((left, right) => getGap(right) - getGap(left))[0];

  const sharedNouns = shared
    .filter((other) => other !== family)
    .slice(0, 2)
    .map((other) => FAMILY_WORDING[other].noun);
  const likeness = joinWithAnd(sharedNouns);
  const strength =
    isHighStrength(substitute) && !isHighStrength(reference)
      ? ", at a higher strength"
      : "";
  if (!family)
    return `${name} has much the same balance, with its own ${notes}${strength}.`;

  const difference =
    `${getGap(family) < 2 ? "a little " : ""}${stronger.includes(family) ? "more" : "less"} ${FAMILY_WORDING[family].noun}`.replace(
      /.*less/,
      (less) => (profile[family] === 0 ? "none of the" : less),
    );
  if (!likeness)
    return `${name} is more of a change, with ${difference}: think ${notes}${strength}.`;
  if (position === 0)
    return `${name} keeps the ${likeness} but has ${difference}: think ${notes}${strength}.`;
  if (position === 1)
    return `${name} shares the ${likeness}, with ${difference} and a taste of ${notes}${strength}.`;
  return `With ${name} you still get the ${likeness}, but ${difference}${strength}.`;
}

export function replyToSubstitute({
  whisky,
  subject,
  others,
  questionText,
  isOnlyReply,
}: ReplyContext): Reply {
  const findSubstitutes = (constraints: readonly Constraint[]) =>
    rankSubstitutes(
      whisky,
      (candidate) =>
        others.every(
          (other) => other.whisky?.brandName !== candidate.brandName,
        ) && constraints.every(({ accepts }) => accepts(candidate, whisky)),
    );

  const metConstraints: Constraint[] = [];
  const unmetConstraints: Constraint[] = [];
  for (const constraint of readConstraints(questionText)) {
    const canBeMet =
      findSubstitutes([...metConstraints, constraint]).length >=
      MIN_SUBSTITUTE_COUNT;
    (canBeMet ? metConstraints : unmetConstraints).push(constraint);
  }

  const hasSpace =
    isOnlyReply && !subject.isUnknownBottling && unmetConstraints.length === 0;
  const substitutes = findSubstitutes(metConstraints).slice(
    0,
    hasSpace ? MAX_SUBSTITUTE_COUNT : MIN_SUBSTITUTE_COUNT,
  );
  const names = joinWithOr(substitutes.map(({ name }) => name));
  let lead =
    metConstraints.length > 0
      ? `for something ${describeConstraints(metConstraints)}, try ${names}.`
      : `in place of ${whisky.name}, try ${names}.`;
  if (unmetConstraints.length > 0) {
    const request = describeConstraints(unmetConstraints);
    lead =
      metConstraints.length > 0
        ? `I don't know a good match that is also ${request}, but ${lead}`
        : `You'll struggle to find anything much ${request}, but ${joinWithAnd(substitutes.map(({ name }) => name))} are in the same vein.`.replace(
            /much (?!less|more|\w+er\b)/,
            "",
          );
  }
  const askedFamily = metConstraints.find(({ family }) => family)?.family;
  return [
    lead.replace(/\.\.$/, "."),
    ...substitutes.map((substitute, position) =>
      describeSubstitute(whisky, substitute, position, askedFamily),
    ),
  ];
}
