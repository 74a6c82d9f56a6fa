import {
  findWordMentions,
  type WordMention,
} from "@valinch/catalogue/flavour-mentions";
import type { TastingWord } from "@valinch/catalogue/flavour-words";
import { capitalizeText } from "@valinch/text/capitalize";

const SEPARATOR_BEFORE = /[,;] *(and +)?$/i;
const SEPARATOR_AFTER = /^ *[,;] *(and +)?/i;
const CONJUNCTION_BEFORE = / +(and|&) +$/i;
const CONJUNCTION_AFTER = /^ +(and|&) +/i;
const SENTENCE_START = /(^|[.!?…:\n(]) *$/;
const SENTENCE_END = /^ *([.!?…]+ *|(?=[\n)])|$)/;

/** Returns `text` without `mention` and one separator, or null unless the mention is a whole list item. */
function removeListItem(
  text: string,
  { start, end }: WordMention,
  mentions: readonly WordMention[],
): string | null {
  const before = text.slice(0, start);
  const after = text.slice(end);

  // "And" separates items only between tasting words: "salt and vinegar crisps" is one item.
  let head = before.replace(CONJUNCTION_BEFORE, "");
  if (!mentions.some((other) => other.end === head.length))
    head = before.replace(SEPARATOR_BEFORE, "");
  let tail = after.replace(CONJUNCTION_AFTER, "");
  if (!mentions.some((other) => other.start === text.length - tail.length))
    tail = after.replace(SEPARATOR_AFTER, "");

  const hasPreviousItem = head !== before;
  const hasNextItem = tail !== after;
  if (!hasPreviousItem && !SENTENCE_START.test(before)) return null;
  if (!hasNextItem && !SENTENCE_END.test(after)) return null;

  if (hasPreviousItem) return head + after;
  if (hasNextItem)
    return (
      before + (/[A-Z]/.test(text.charAt(start)) ? capitalizeText(tail) : tail)
    );
  const nextSentences = after.replace(SENTENCE_END, "");
  return nextSentences === ""
    ? before.replace(/ +$/, "")
    : before + nextSentences;
}

/** Removes `word` wherever it is a whole list item, and leaves the user's phrases intact. */
export function removeWord(text: string, word: TastingWord): string {
  const mentions = findWordMentions(text);
  for (const mention of mentions) {
    if (mention.word !== word || mention.isNegated) continue;
    const shortenedText = removeListItem(text, mention, mentions);
    if (shortenedText !== null) return removeWord(shortenedText, word);
  }
  return text;
}
