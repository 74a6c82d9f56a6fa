import { findTastingWords } from "@valinch/catalogue/flavour-mentions";
import type { TastingWord } from "@valinch/catalogue/flavour-words";
import { TASTING_TEXT_MAX_LENGTH } from "@valinch/collection/field-limits";
import { err, ok, type Result } from "@valinch/collection/result";
import { capitalizeText } from "@valinch/text/capitalize";
import { listCompletions } from "./word-completion";
import { removeWord } from "./word-removal";

export type ToggleFailure = "tooLong" | "partOfPhrase";

export const TOGGLE_FAILURE_MESSAGES: Record<ToggleFailure, string> = {
  tooLong: "There is no room for that word. Shorten the note first.",
  partOfPhrase:
    "That word is part of your own phrase. Edit the text to remove it.",
};

const LINE_START = /(^|\n)$/;
const SENTENCE_END = /[.!?…]$/;
const OPEN_PHRASE_END =
  /([,;:&–—-]|(^|\s)(and|but|of|with|then|some|no|not))$/i;

function appendWord(text: string, word: string): string {
  const head = text.replace(/ +$/, "");
  if (LINE_START.test(head)) return head + capitalizeText(word);
  if (SENTENCE_END.test(head)) return `${head} ${capitalizeText(word)}`;
  return OPEN_PHRASE_END.test(head) ? `${head} ${word}` : `${head}, ${word}`;
}

/** Removes `word` if `text` affirms it; otherwise completes it at `cursor` or appends it. */
export function toggleWord(
  text: string,
  word: TastingWord,
  cursor = text.length,
): Result<string, ToggleFailure> {
  if (findTastingWords(text).includes(word)) {
    const shortenedText = removeWord(text, word);
    return shortenedText === text ? err("partOfPhrase") : ok(shortenedText);
  }
  const completion = listCompletions(text, cursor).find(
    (candidate) => candidate.word === word,
  );
  const extendedText = completion
    ? text.slice(0, cursor) + completion.remainder + text.slice(cursor)
    : appendWord(text, word.word);
  return extendedText.length > TASTING_TEXT_MAX_LENGTH
    ? err("tooLong")
    : ok(extendedText);
}
