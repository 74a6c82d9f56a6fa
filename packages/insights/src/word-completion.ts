import { findWordMentions } from "@valinch/catalogue/flavour-mentions";
import {
  getTastingWords,
  type TastingWord,
} from "@valinch/catalogue/flavour-words";

export interface WordCompletion {
  word: TastingWord;
  /** The characters to insert at the cursor. */
  remainder: string;
}

const MIN_PREFIX_LENGTH = 2;
// Longer than any word in the vocabulary; bounds the regular expression's backtracking.
const MAX_PREFIX_LENGTH = 40;
const LAST_TWO_WORDS = /(?:[a-zà-ÿ'’]+ )?([a-zà-ÿ'’]*)$/i;
const LETTER = /[a-zà-ÿ]/i;

/** Returns the words that complete what is being typed at `cursor`: "van" and "dark ch" each have one. */
export function listCompletions(
  text: string,
  cursor: number,
): WordCompletion[] {
  const typedText = text.slice(0, cursor).slice(-MAX_PREFIX_LENGTH);
  const isComplete =
    findWordMentions(typedText).at(-1)?.end === typedText.trimEnd().length;
  if (isComplete || LETTER.test(text.charAt(cursor))) return [];

  // The match is the last two words, and its group the last one.
  for (const prefix of LAST_TWO_WORDS.exec(typedText.toLowerCase()) ?? []) {
    if (prefix.length < MIN_PREFIX_LENGTH) continue;
    const words = getTastingWords().filter(({ word }) =>
      word.startsWith(prefix),
    );
    if (words.length > 0)
      return words.map((word) => ({
        word,
        remainder: word.word.slice(prefix.length),
      }));
  }
  return [];
}
