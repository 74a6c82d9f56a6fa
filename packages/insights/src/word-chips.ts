import {
  FLAVOUR_FAMILIES,
  FLAVOUR_FAMILY_LABELS,
} from "@valinch/catalogue/flavour-families";
import { findTastingWords } from "@valinch/catalogue/flavour-mentions";
import {
  listFamilyWords,
  type TastingWord,
} from "@valinch/catalogue/flavour-words";
import { capitalizeText } from "@valinch/text/capitalize";
import { listCompletions } from "./word-completion";

export interface WordChip {
  word: TastingWord;
  /** Unique, so it also serves as a list key. */
  label: string;
  isSelected: boolean;
}

export interface VocabularySection {
  title: string;
  chips: WordChip[];
}

const MAX_COMPLETIONS = 4;

function createChips(
  words: readonly TastingWord[],
  selectedWords: readonly TastingWord[],
): WordChip[] {
  return [...new Set(words)].map((word) => ({
    word,
    label: capitalizeText(word.word),
    isSelected: selectedWords.includes(word),
  }));
}

/** Returns the chips on focus and after a keystroke: completions, `suggestedWords`, then other words of `text`. */
export function listWordChips(
  suggestedWords: readonly TastingWord[],
  text: string,
  cursor = text.length,
): WordChip[] {
  const selectedWords = findTastingWords(text);
  const completions = listCompletions(text, cursor)
    .map(({ word }) => word)
    .filter((word) => !selectedWords.includes(word))
    .sort(
      (left, right) =>
        Number(suggestedWords.includes(right)) -
        Number(suggestedWords.includes(left)),
    )
    .slice(0, MAX_COMPLETIONS);
  return createChips(
    [...completions, ...suggestedWords, ...selectedWords],
    selectedWords,
  );
}

/** Returns the chips after a tap changed `text`: every chip keeps its position, and new words follow. */
export function refreshWordChips(
  chips: readonly WordChip[],
  text: string,
): WordChip[] {
  const selectedWords = findTastingWords(text);
  return createChips(
    [...chips.map(({ word }) => word), ...selectedWords],
    selectedWords,
  );
}

/** Returns the whole vocabulary by family, with the words of `text` selected. */
export function listVocabularySections(text: string): VocabularySection[] {
  const selectedWords = findTastingWords(text);
  return [...FLAVOUR_FAMILIES, null].map((family) => ({
    title: family ? FLAVOUR_FAMILY_LABELS[family] : "Texture and length",
    chips: createChips(listFamilyWords(family), selectedWords),
  }));
}
