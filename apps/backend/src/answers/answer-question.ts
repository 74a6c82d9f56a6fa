import { composeAnswer } from "./compose-answer";
import { identifyWhisky } from "./names/identify-whisky";
import { findModerationReply } from "./moderation/find-moderation-reply";
import { parseQuestion, type ParsedQuestion } from "./questions/parse-question";
import type { Topic } from "./questions/vocabulary";
import { replyToUnknownTopic } from "./replies/general";
import type { Reply } from "./replies/reply";
import {
  GENERAL_REPLIES,
  isGeneralTopic,
  TOPIC_REPLIES,
} from "./replies/topic-replies";
import { replyToUnknownWhisky } from "./replies/unknown-whisky";

/** Topics whose answer is the same for every bottling of a brand, known or not. */
const BRAND_TOPICS: readonly Topic[] = ["origin", "history", "pronunciation"];
/** Topics raised by words ("winter", "heavy") that often mean something else. */
const VAGUE_TOPICS: readonly Topic[] = ["occasion", "body", "everyday"];

function createReplies(question: ParsedQuestion): Reply[] {
  const { requests, subject, questionText } = question;
  const { whisky } = subject;
  if (whisky) {
    const name = subject.isUnknownBottling
      ? `the usual ${whisky.name}`
      : whisky.name;
    return requests.map(({ topic, clauseText }, index) =>
      TOPIC_REPLIES[topic]({
        ...question,
        whisky,
        clauseText,
        // A preference reply may end on another whisky, which makes "it" ambiguous.
        name:
          index === 0 || requests[index - 1]?.topic === "preference"
            ? name
            : "it",
        isOnlyReply: requests.length === 1,
      }),
    );
  }
  const generalReplies = requests.flatMap(({ topic, clauseText }) =>
    isGeneralTopic(topic)
      ? [GENERAL_REPLIES[topic]({ clauseText, questionText })]
      : [],
  );
  return generalReplies.length === requests.length
    ? generalReplies
    : [...generalReplies, replyToUnknownWhisky(question)];
}

/** Returns two to five sentences. The same input always gives the same answer. */
export function answerQuestion({
  whiskyName,
  question,
}: {
  whiskyName: string;
  question: string;
}): string {
  const named = identifyWhisky(whiskyName);
  const parsedQuestion = parseQuestion(question, named);
  const hasClearTopic = parsedQuestion.requests.some(
    ({ topic, isGuess }) => !isGuess && !VAGUE_TOPICS.includes(topic),
  );
  const moderationReply =
    findModerationReply(question, { hasClearTopic }) ??
    (named.brand
      ? undefined
      : findModerationReply(whiskyName, { hasClearTopic: true }));
  if (moderationReply) return moderationReply;
  if (parsedQuestion.requests.length === 0)
    return replyToUnknownTopic(parsedQuestion.questionText).join(" ");

  const isAboutBrand = parsedQuestion.requests.every(
    ({ topic }) => BRAND_TOPICS.includes(topic) || isGeneralTopic(topic),
  );
  const subject = isAboutBrand
    ? { ...parsedQuestion.subject, isUnknownBottling: false }
    : parsedQuestion.subject;
  return composeAnswer(createReplies({ ...parsedQuestion, subject }), subject);
}
