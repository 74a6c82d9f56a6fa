import { OFF_TOPIC_PATTERN, TOPIC_PATTERNS, type Topic } from "./topics";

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

function detectPhraseTopics(text: string): Topic[] {
  const firstTopic = TOPIC_PATTERNS.find(([, pattern]) =>
    pattern.test(text),
  )?.[0];
  if (!firstTopic) return [];
  const group = TOPIC_GROUPS.find((topics) => topics.includes(firstTopic));
  if (!group) return [firstTopic];
  const groupText = text.replace(/(cask|barrel) (?=strength|proof)/, "");
  return TOPIC_PATTERNS.filter(
    ([topic, pattern]) => group.includes(topic) && pattern.test(groupText),
  ).map(([topic]) => topic);
}

export function detectTopics(clauseText: string): Topic[] {
  if (OFF_TOPIC_PATTERN.test(clauseText)) return [];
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
