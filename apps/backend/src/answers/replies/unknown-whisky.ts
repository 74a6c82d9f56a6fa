import { filterByPattern, WHISKY_TYPES } from "../knowledge/advice-tables";
import { describeStyle } from "../knowledge/whisky";
import { identifyWhisky, type Identification } from "../names/identify-whisky";
import { joinWithOr } from "../phrasing";
import type { ParsedQuestion } from "../questions/parse-question";
import { TERMS } from "../questions/vocabulary";
import { readConstraints } from "../substitutes/constraints";
import { rankSubstitutes } from "../substitutes/ranking";
import { COOKING_SUBSTITUTE } from "./general";
import type { Reply } from "./reply";

// The baseline for "cheaper" or "sweeter" when a question names no whisky.
const BASELINE_WHISKY_NAME = "Balvenie DoubleWood 12";

export function describeCues({ cues }: Identification): Reply {
  return cues
    .slice(0, 2)
    .map(
      ({ suggestion }, index) =>
        `${index === 0 ? "Its name suggests" : "It also points to"} ${suggestion}.`,
    );
}

function suggestNextStep({
  subject,
  others,
  requests,
}: ParsedQuestion): string {
  const topics = requests.map(({ topic }) => topic);
  const examples = subject.cues[0]?.examples ?? [];
  const other = others[0]?.whisky;
  if (other)
    return `I do know ${other.name}, which is ${describeStyle(other)} with ${other.notes}.`;
  if (topics.includes("substitute") && examples.length > 0)
    return `If that's right, ${joinWithOr(examples)} would be a dependable bottle in the same style.`;
  if (topics.includes("serving"))
    return "With any whisky, try a sip neat, then add a few drops of water or some ice and see which you prefer.";
  return subject.cues.length > 0
    ? "If the label names a distillery, ask me about that and I may know its style."
    : "Check the spelling against the label, or ask me about the distillery that makes it.";
}

/** Recommends bottles when the question describes what it wants, as "a smoky one under £40" does. */
function replyToGenericName({
  subject,
  requests,
  questionText,
}: ParsedQuestion): Reply {
  const [whiskyType] = filterByPattern(WHISKY_TYPES, subject.genericName ?? "");
  const asksForSubstitute = requests.some(
    ({ topic }) => topic === "substitute",
  );
  if (TERMS.cooking.test(questionText))
    return [
      "Any inexpensive, unsmoked whisky is fine to cook with.",
      COOKING_SUBSTITUTE,
    ];
  if (whiskyType && !/recommend|suggest/.test(questionText))
    return [
      asksForSubstitute ? whiskyType.substitute : whiskyType.description,
      "Name a particular bottle and I can be more exact.",
    ];

  const constraints = readConstraints(
    `${subject.genericName}, ${questionText}`,
  );
  const reference = identifyWhisky(BASELINE_WHISKY_NAME).whisky;
  const matches =
    reference && constraints.length > 0
      ? rankSubstitutes(reference, 2, (candidate) =>
          constraints.every(({ isAcceptable }) =>
            isAcceptable(candidate, reference),
          ),
        )
      : [];
  if (matches.length === 0)
    return [
      "I don't know which whisky you mean.",
      "Give me the name on a label, even one that you already like, and I can describe it or suggest others.",
    ];
  return matches.map(
    (match, index) =>
      `${index === 0 ? "I'd go for" : "Another good choice is"} ${match.name}, ${describeStyle(match)} with ${match.notes}.`,
  );
}

export function replyToUnknownWhisky(question: ParsedQuestion): Reply {
  const { subject } = question;
  if (subject.genericName !== undefined) return replyToGenericName(question);
  if (subject.otherDrink)
    return [
      `That sounds like ${subject.otherDrink}, not a whisky, so I don't know it well enough to say.`,
      "Name a whisky and I can tell you how it tastes or what to try instead.",
    ];
  const age = subject.ageInName
    ? [`The ${subject.ageInName} in the name is probably its age in years.`]
    : [];
  return [
    "I don't know this one, and I'd rather not guess.",
    ...describeCues(subject),
    ...age,
    suggestNextStep(question),
  ];
}
