import { findWordMentions } from "@valinch/catalogue/flavour-mentions";
import {
  isFlavourWord,
  type FlavourWord,
} from "@valinch/catalogue/flavour-words";

const MAX_FLAVOUR_COUNT = 3;

/** Returns one word for each family that `clauseText` asks about. */
export function listAskedFlavours(clauseText: string): FlavourWord[] {
  const words = findWordMentions(
    clauseText.replace(/(single|blended) malt/g, ""),
  )
    .map(({ word }) => word)
    .filter(isFlavourWord);
  return words
    .filter(
      (word, index) =>
        words.findIndex(({ family }) => family === word.family) === index,
    )
    .slice(0, MAX_FLAVOUR_COUNT);
}
