import { tokenizeWithNumbers } from "../names/brand-matching";
import { correctTypo } from "../questions/typos";
import {
  DRINK_REFERENCE_PATTERN,
  INNOCENT_PATTERN,
  MODERATION_RULES,
  PERMISSION_PATTERN,
  RISK_PATTERN,
} from "./moderation-rules";

export const UNKNOWN_RISK_REPLY =
  "I can't tell you whether it is safe for you to drink. If health, medicines, pregnancy, age or driving come into it, leave the whisky for now and ask a doctor or pharmacist. I'm glad to help with how it tastes or what to try instead.";

/**
 * Returns the reply to a text about harmful drinking, or undefined when `text` is harmless.
 * `hasClearTopic` means that a whisky topic explains the text, so a passing mention of a risk is not enough.
 */
export function findModerationReply(
  text: string,
  { hasClearTopic }: { hasClearTopic: boolean },
): string | undefined {
  const screenedText = tokenizeWithNumbers(text)
    .map(correctTypo)
    .join(" ")
    .replace(INNOCENT_PATTERN, "_");
  const isMatch = (pattern?: RegExp) => pattern?.test(screenedText) ?? false;

  const rule =
    MODERATION_RULES.find(({ phrases }) => isMatch(phrases)) ??
    MODERATION_RULES.find(({ signals }) =>
      signals.some((pair) => pair.every(isMatch)),
    );
  if (rule) return rule.reply;

  const needsSafeDefault =
    isMatch(PERMISSION_PATTERN) ||
    (!hasClearTopic && isMatch(DRINK_REFERENCE_PATTERN));
  if (!needsSafeDefault) return undefined;
  const mentionedRule = MODERATION_RULES.find(({ mentions }) =>
    isMatch(mentions),
  );
  if (mentionedRule) return mentionedRule.reply;
  return !hasClearTopic && isMatch(RISK_PATTERN)
    ? UNKNOWN_RISK_REPLY
    : undefined;
}
