import { listAskedFlavours } from "./asked-flavours";
import { TERMS, TOPIC_HINTS, TOPIC_RULES, type Topic } from "./vocabulary";

/** Topics that one clause can ask together, as "age and ABV?" does. */
const TOPIC_GROUPS: readonly (readonly Topic[])[] = [
  ["availability", "price", "age", "strength", "cask", "origin"],
  ["nose", "palate", "finish"],
  ["flavour", "smoothness"],
];

/** Topics in which "and" joins conditions or terms rather than two questions. */
const WHOLE_CLAUSE_TOPICS: readonly Topic[] = [
  "alcoholFree",
  "substitute",
  "definition",
  "comparison",
  "generalNote",
];

function matchesPhrases(text: string, phrases: RegExp | undefined): boolean {
  return phrases?.test(text) ?? listAskedFlavours(text).length > 0;
}

function detectPhraseTopics(text: string): Topic[] {
  const firstTopic = TOPIC_RULES.find(({ phrases }) =>
    matchesPhrases(text, phrases),
  )?.topic;
  if (!firstTopic) return [];
  const group = TOPIC_GROUPS.find((topics) => topics.includes(firstTopic));
  if (!group) return [firstTopic];
  const groupText = text.replace(/(cask|barrel) (?=strength|proof)/, "");
  return TOPIC_RULES.filter(
    ({ topic, phrases }) =>
      group.includes(topic) && matchesPhrases(groupText, phrases),
  ).map(({ topic }) => topic);
}

export function detectTopics(clauseText: string): Topic[] {
  if (TERMS.offTopic.test(clauseText)) return [];
  const text = clauseText
    .replace(/how old is the (distillery|brand)/, "history")
    .replace(/(?<=^(is|does) (it|this) (taste )?)similar to/, "taste like");
  const topics = detectPhraseTopics(text);
  if (
    !text.includes(" and ") ||
    topics.some((topic) => WHOLE_CLAUSE_TOPICS.includes(topic))
  )
    return topics;
  // A flavour after "and" continues a list, as in "with chocolate and nuts".
  const listedTopics: Topic[] = text
    .split(" and ")
    .flatMap(detectPhraseTopics)
    .filter((topic) => topic !== "flavour" && topic !== "style");
  return [
    ...new Set([
      ...topics.filter((topic) => !listedTopics.includes(topic)),
      ...listedTopics,
    ]),
  ];
}

/** Returns the topic with the most hints in `text`, for a question that names no topic outright. */
export function guessTopic(text: string): Topic | undefined {
  const hintCounts = TOPIC_HINTS.map(
    ({ phrases }) => text.match(phrases)?.length ?? 0,
  );
  return TOPIC_HINTS[hintCounts.indexOf(Math.max(1, ...hintCounts))]?.topic;
}
