import { capitalizeText } from "@valinch/text/capitalize";
import { describeStyle, type Whisky } from "./knowledge/whisky";
import type { Identification } from "./names/identify-whisky";
import type { Reply } from "./replies/reply";
import { describeCues } from "./replies/unknown-whisky";

const MAX_SENTENCE_COUNT = 5;

/** Several replies support their answer with the same tasting notes, which an answer needs only once. */
function dropRepeatedNotes(
  replies: readonly Reply[],
  whisky: Whisky | undefined,
): Reply[] {
  const hasNotes = (sentence: string) =>
    whisky !== undefined && sentence.includes(whisky.notes);
  const firstIndex = replies.findIndex((reply) => reply.some(hasNotes));
  return replies.map((reply, replyIndex) =>
    reply.filter(
      (sentence, index) =>
        index === 0 || replyIndex === firstIndex || !hasNotes(sentence),
    ),
  );
}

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

/** The house style can be wrong for an unknown bottling, so the admission comes before anything that relies on it. */
function qualifyReplies(
  replies: readonly Reply[],
  subject: Identification,
): string[] {
  const [lead = "", ...details] = fitReplies(replies, MAX_SENTENCE_COUNT - 2);
  const cues = describeCues(subject).slice(0, 1);
  const admission = `I don't know that particular ${subject.whisky?.brandName}`;
  if (lead.startsWith("I don't know")) return [lead, ...cues, ...details];
  if (/its name/i.test(lead))
    return [lead, ...details, `Beyond that, ${admission}.`];

  const houseLead = lead.replace(/^(yes|no), /, "");
  return cues.length > 0
    ? [`${admission}, only the house style.`, ...cues, houseLead, ...details]
    : [
        `${admission}, so I can only go by the house style, and yours may differ.`,
        houseLead,
        ...details,
      ];
}

/** Returns a second sentence that does not repeat `sentence`. */
function createFollowUp(sentence: string, whisky: Whisky | undefined): string {
  if (!whisky) return "Name a bottle and I can tell you how it tastes.";
  if (sentence.includes(whisky.notes))
    return `It is ${describeStyle(whisky)}, made ${whisky.place}.`;
  return sentence.includes(whisky.name)
    ? `Expect ${whisky.notes}.`
    : `Overall, ${whisky.name} is best known for ${whisky.notes}.`;
}

/** Joins `replies` into an answer of two to five sentences. */
export function composeAnswer(
  replies: readonly Reply[],
  subject: Identification,
): string {
  const distinctReplies = dropRepeatedNotes(replies, subject.whisky);
  const fittedSentences = subject.isUnknownBottling
    ? qualifyReplies(distinctReplies, subject)
    : fitReplies(distinctReplies, MAX_SENTENCE_COUNT);
  const sentences = [...new Set(fittedSentences)];
  if (sentences.length === 1)
    sentences.push(createFollowUp(sentences.join(""), subject.whisky));
  return sentences.map(capitalizeText).join(" ");
}
