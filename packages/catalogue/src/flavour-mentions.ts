import {
  isFlavourWord,
  type FlavourWord,
  type TastingWord,
} from "./flavour-words";
import {
  advanceNegation,
  hasAdjacentNegator,
  type NegationState,
} from "./negation";
import { matchLongestPhrase } from "./word-trie";

export interface WordMention {
  word: TastingWord;
  /** `text.slice(start, end)` is the mention as written. */
  start: number;
  end: number;
  isNegated: boolean;
}

// A word, or punctuation that affects negation. A hyphen counts only as a dash.
const TOKEN = /[a-zà-ÿ]+(?:'t)?|[,.;:!?\n()/&–—…]| - /g;

/** Keeps every offset: "İ" is the only character whose lower case is longer. */
function foldCase(text: string): string {
  return text.replace(/İ/g, "I").replace(/’/g, "'").toLowerCase();
}

/** Returns every occurrence of a tasting word in `text`, in order. */
export function findWordMentions(text: string): WordMention[] {
  const foldedText = foldCase(text);
  const tokens: string[] = foldedText.match(TOKEN) ?? [];
  const mentions: WordMention[] = [];
  let negation: NegationState = "none";
  let listStartIndex = 0;
  let offset = 0;

  for (let index = 0; index < tokens.length;) {
    const token = tokens[index] ?? "";
    const phrase = matchLongestPhrase(tokens, index);
    const endIndex = index + (phrase?.tokenCount ?? 1);
    const lastToken = tokens[endIndex - 1] ?? "";
    const start = foldedText.indexOf(token, offset);
    offset = foldedText.indexOf(lastToken, start) + lastToken.length;

    if (phrase?.word) {
      const isInScope: boolean = negation !== "none" && negation !== "list";
      const isNegated =
        isInScope ||
        phrase.isNegated ||
        hasAdjacentNegator(tokens, index, endIndex);
      mentions.push({ word: phrase.word, start, end: offset, isNegated });
      if (isInScope) {
        negation = "applied";
        listStartIndex = mentions.length;
      }
    } else if (negation === "list" && token === "/") {
      // "No smoke, honey/toffee" offers alternatives and negates neither.
      negation = "none";
    } else {
      if (negation === "list" && (token === "or" || token === "nor")) {
        for (const mention of mentions.slice(listStartIndex))
          mention.isNegated = true;
      }
      negation = advanceNegation(negation, token);
    }
    index = endIndex;
  }
  return mentions;
}

/** Returns the distinct words that `text` affirms, texture and length included, in order of appearance. */
export function findTastingWords(text: string): TastingWord[] {
  const words: TastingWord[] = [];
  for (const { word, isNegated } of findWordMentions(text)) {
    if (!isNegated && !words.includes(word)) words.push(word);
  }
  return words;
}

/** Returns the distinct flavour words that `text` affirms, in order of appearance. */
export function findFlavourWords(text: string): FlavourWord[] {
  return findTastingWords(text).filter(isFlavourWord);
}
