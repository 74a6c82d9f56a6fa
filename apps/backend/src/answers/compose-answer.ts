import { describeStyle, type Whisky } from "./knowledge/whisky";
import type { Identification } from "./names/identify-whisky";
import { capitalizeFirst } from "./phrasing";
import type { Reply } from "./replies/reply";
import { describeCues } from "./replies/unknown-whisky";

const MAX_SENTENCE_COUNT = 5;

/** Drops trailing sentences until `replies` fit in `sentenceCount`, keeping every direct answer. */
function fitReplies(
  replies: readonly Reply[],
  sentenceCount: number,
): string[] {
  const fitted = replies.map((reply) => [...reply]);
  while (fitted.flat().length > sentenceCount) {
    const maxLength = Math.max(...fitted.map(({ length }) => length));
    // The last reply may list substitutes, each of which needs its sentence.
    const trimmed =
      maxLength <= 3 ? fitted.find(({ length }) => length > 1) : undefined;
    (trimmed ?? fitted.findLast(({ length }) => length === maxLength))?.pop();
  }
  return fitted.flat();
}

function listCaveats(
  subject: Identification,
  replies: readonly Reply[],
): string[] {
  if (!subject.isUnknownBottling) return [];
  const admitsIgnorance = replies.some(([lead]) =>
    lead?.startsWith("I don't know"),
  );
  const admission = `I don't know that particular bottling, so it may differ from the usual ${subject.whisky?.brandName}.`;
  return [
    ...(admitsIgnorance ? [] : [admission]),
    ...describeCues(subject).slice(0, 1),
  ];
}

/** Returns a second sentence that does not repeat `sentence`. */
function createFollowUp(sentence: string, whisky: Whisky | undefined): string {
  if (!whisky) return "Name a bottle and I can tell you how it tastes.";
  if (sentence.includes(whisky.notes))
    return `It is ${describeStyle(whisky)}, made ${whisky.place}.`;
  return sentence.includes(whisky.name)
    ? `Expect ${whisky.notes}.`
    : `Overall, ${whisky.name} is about ${whisky.notes}.`;
}

/** Joins `replies` into an answer of two to five sentences. */
export function composeAnswer(
  replies: readonly Reply[],
  subject: Identification,
): string {
  const caveats = listCaveats(subject, replies);
  const sentences = [
    ...new Set([
      ...fitReplies(replies, MAX_SENTENCE_COUNT - caveats.length),
      ...caveats,
    ]),
  ];
  if (sentences.length === 1)
    sentences.push(createFollowUp(sentences.join(""), subject.whisky));
  return sentences.map(capitalizeFirst).join(" ");
}
