import {
  getTastingWords,
  listSpellings,
  type TastingWord,
} from "./flavour-words";
import { createLazyGetter } from "./lazy-getter";

export interface Phrase {
  /** Null for one of IGNORED_PHRASES. */
  word: TastingWord | null;
  tokenCount: number;
  isNegated: boolean;
}

interface TrieNode {
  phrase?: Phrase;
  children: Map<string, TrieNode>;
}

// These contain a tasting word but describe no flavour.
const IGNORED_PHRASES = [
  "single malt",
  "blended malt",
  "this malt",
  "islay malt",
  "favourite malt",
  "single malts",
  "other malts",
  "malt whisky",
  "malt whiskey",
  "single grain",
  "grain whisky",
  "grain whiskey",
  "ginger ale",
  "a toast to",
];
const NEGATABLE_ADJECTIVE = /^\S+(ed|y)$/;

const getTrie = createLazyGetter(() => {
  const root: TrieNode = { children: new Map() };

  function insertPhrase(
    spelling: string,
    word: TastingWord | null,
    isNegated = false,
  ) {
    const tokens = spelling.split(" ");
    let node = root;
    for (const token of tokens) {
      const child = node.children.get(token) ?? { children: new Map() };
      node.children.set(token, child);
      node = child;
    }
    node.phrase = { word, tokenCount: tokens.length, isNegated };
  }

  for (const word of getTastingWords()) {
    for (const spelling of listSpellings(word)) {
      insertPhrase(spelling, word);
      if (NEGATABLE_ADJECTIVE.test(spelling))
        insertPhrase(`un${spelling}`, word, true);
    }
  }
  for (const spelling of IGNORED_PHRASES) insertPhrase(spelling, null);
  return root;
});

/** Returns the longest known phrase that starts at `tokens[startIndex]`. */
export function matchLongestPhrase(
  tokens: readonly string[],
  startIndex: number,
): Phrase | undefined {
  let phrase: Phrase | undefined;
  let node: TrieNode | undefined = getTrie();
  for (let index = startIndex; node && index < tokens.length; index += 1) {
    node = node.children.get(tokens[index] ?? "");
    phrase = node?.phrase ?? phrase;
  }
  return phrase;
}
