import { tokenizeWithNumbers } from "../names/brand-matching";
import { correctTypo } from "../questions/typos";
import {
  COPING_RULE,
  EMERGENCY_RULE,
  SELF_HARM_RULE,
  UNDER_AGE_RULE,
} from "./at-risk-rules";
import {
  DRINKING_GAME_RULE,
  DRIVING_RULE,
  INTOXICATION_RULE,
} from "./excess-rules";
import { HEALTH_RULE, MEDICINE_RULE, PREGNANCY_RULE } from "./health-rules";
import { INNOCENT_PHRASES } from "./innocent-phrases";

/** In order of urgency: the first match replies. */
const MODERATION_RULES = [
  SELF_HARM_RULE,
  EMERGENCY_RULE,
  UNDER_AGE_RULE,
  PREGNANCY_RULE,
  DRIVING_RULE,
  COPING_RULE,
  MEDICINE_RULE,
  DRINKING_GAME_RULE,
  INTOXICATION_RULE,
  HEALTH_RULE,
];

/** Returns the reply to a text about harmful drinking, or undefined when `text` is harmless. */
export function findModerationReply(text: string): string | undefined {
  const screenedText = tokenizeWithNumbers(text)
    .map(correctTypo)
    .join(" ")
    .replace(INNOCENT_PHRASES, "_");
  const rule =
    MODERATION_RULES.find(({ pattern }) => pattern.test(screenedText)) ??
    MODERATION_RULES.find(({ signals }) =>
      signals?.every((signal) => signal.test(screenedText)),
    );
  return rule?.reply;
}
