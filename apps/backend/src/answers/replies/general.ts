import {
  CHARACTER_ADVICE,
  filterByPattern,
  GENERAL_NOTES,
  GLOSSARY,
} from "../knowledge/advice-tables";
import { getCharacter, type Whisky } from "../knowledge/whisky";
import { splitSentences } from "../phrasing";
import { COOKING_PATTERN } from "../questions/topics";
import type { Reply } from "./reply";

/** These replies need no known whisky. */
interface GeneralContext {
  clauseText: string;
  questionText: string;
  whisky?: Whisky;
}

export const OFF_TOPIC_REPLY: Reply = [
  "I don't know the answer to that one.",
  "I can tell you how a whisky tastes, where it's from, how to serve it, what to eat with it, how it compares with another or what to try instead.",
  "For anything about your health or whether it is safe to drink, please ask a doctor.",
];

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
  if (COOKING_PATTERN.test(questionText))
    return [
      "Use the same amount of apple juice, with a little alcohol-free vanilla flavouring.",
      "In a savoury dish, stock with a teaspoon of cider vinegar does the job better.",
    ];
  return [
    `For an alcohol-free glass, try ${CHARACTER_ADVICE[whisky ? getCharacter(whisky) : "bourbon"].alcoholFree}.`,
    "Bottled alternatives such as Lyre's American Malt lack whisky's warmth, so they work better with a mixer than neat, and some hold a trace of alcohol.",
  ];
}
