import {
  CHARACTER_ADVICE,
  filterByPattern,
  GENERAL_NOTES,
  GLOSSARY,
} from "../knowledge/advice-tables";
import { getCharacter, type Whisky } from "../knowledge/whisky";
import { splitSentences } from "../phrasing";
import { TERMS } from "../questions/vocabulary";
import type { Reply } from "./reply";

/** These replies need no known whisky. */
interface GeneralContext {
  clauseText: string;
  questionText: string;
  whisky?: Whisky;
}

const CAPABILITIES =
  "I can tell you how a whisky tastes, where it's from, how to serve it, what to eat with it, how it compares with another or what to try instead.";
const OFF_TOPIC_REPLY: Reply = [
  "I don't know the answer to that one.",
  CAPABILITIES,
];
const UNKNOWN_DETAIL_REPLY: Reply = [
  "I don't know that detail, but the label or the maker's website may say.",
  CAPABILITIES,
];

export const COOKING_SUBSTITUTE =
  "In a recipe, the same amount of brandy or dark rum will do, or apple juice with a little vanilla.";

/** A question that is not understood may be one that moderation missed, unless it is plainly about whisky or off topic. */
export function replyToUnknownTopic(questionText: string): Reply {
  if (TERMS.whiskyVocabulary.test(questionText)) return UNKNOWN_DETAIL_REPLY;
  return TERMS.offTopic.test(questionText)
    ? OFF_TOPIC_REPLY
    : [
        ...OFF_TOPIC_REPLY,
        "If it's about your health or whether it is safe to drink, leave the whisky for now and ask a doctor.",
      ];
}

export function replyToDefinition({ clauseText }: GeneralContext): Reply {
  return filterByPattern(GLOSSARY, clauseText).map(({ text }) => text);
}

export function replyToGeneralNote({ clauseText }: GeneralContext): Reply {
  return filterByPattern(GENERAL_NOTES, clauseText)
    .slice(0, 2)
    .flatMap(({ text }) => splitSentences(text));
}

export function replyToAlcoholFree({
  whisky,
  questionText,
}: GeneralContext): Reply {
  if (TERMS.cooking.test(questionText))
    return [
      "Use the same amount of apple juice, with a little alcohol-free vanilla flavouring.",
      "In a savoury dish, stock with a teaspoon of cider vinegar does the job better.",
    ];
  return [
    `For an alcohol-free glass, try ${CHARACTER_ADVICE[whisky ? getCharacter(whisky) : "bourbon"].alcoholFree}.`,
    "Bottled alcohol-free spirits lack whisky's warmth, so they work better with a mixer than neat, and some hold a trace of alcohol.",
  ];
}
