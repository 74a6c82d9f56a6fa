import { getCatalogue } from "@valinch/catalogue/bottles";
import { findTastingWords } from "@valinch/catalogue/flavour-mentions";
import type { TastingWord } from "@valinch/catalogue/flavour-words";
import { findEntryBottle } from "@valinch/collection/catalogue-links";
import { getEntryTastings } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { groupByKey } from "@valinch/collection/group-by";

export const FLAVOUR_FIELDS = ["nose", "palate", "finish"] as const;

export type FlavourField = (typeof FLAVOUR_FIELDS)[number];

export const SUGGESTED_WORD_COUNT = 12;

// The user's present vocabulary, at a cost that does not grow with the diary.
const RECENT_TASTING_COUNT = 200;

const STARTER_WORDS: Record<FlavourField, string> = {
  nose: "vanilla, honey, apple, smoke, raisin, citrus, toffee, floral, oak, sea air, malt, almond",
  palate:
    "toffee, pepper, oily, dried fruit, smoke, vanilla, orange, malt, cinnamon, dark chocolate, creamy, oak",
  finish:
    "long, medium, short, warming, drying, oak, spice, sweet, smoke, sea salt, cocoa, ginger",
};

function rankByFrequency(words: readonly TastingWord[]): TastingWord[] {
  return [...groupByKey(words, (word) => word)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([word]) => word);
}

function listUsedWords(
  tastings: readonly Tasting[],
  field: FlavourField,
): TastingWord[] {
  return rankByFrequency(
    tastings.flatMap((tasting) => findTastingWords(tasting[field])),
  );
}

/** Returns the guide's words for the bottle, or else cues in its name and cask, then its region's words. */
function listLikelyWords(
  entry: ShelfEntry,
  field: FlavourField,
): TastingWord[] {
  const bottle = findEntryBottle(entry);
  if (bottle) return findTastingWords(bottle[field]);

  const cues = findTastingWords(
    `${entry.name}. ${entry.caskType ?? ""}`,
  ).filter(({ family }) => family === "smoke" || family === "driedFruit");
  const regionWords = getCatalogue()
    .filter(({ region }) => region === entry.region)
    .flatMap((regionBottle) => findTastingWords(regionBottle[field]));
  return [...cues, ...rankByFrequency(regionWords)];
}

/** Returns the words to offer under `field`: the bottle's, then the user's own, then common ones. Independent of the field's text. */
export function listSuggestedWords(
  entry: ShelfEntry,
  tastings: readonly Tasting[],
  field: FlavourField,
): TastingWord[] {
  const entryTastings = getEntryTastings(tastings, entry.id).slice(
    0,
    RECENT_TASTING_COUNT,
  );
  const sources = [
    listUsedWords(entryTastings, field),
    listLikelyWords(entry, field),
    listUsedWords(tastings.slice(-RECENT_TASTING_COUNT), field),
  ];
  const wordsPerSource = SUGGESTED_WORD_COUNT / sources.length;
  const words = new Set([
    ...sources.flatMap((source) => source.slice(0, wordsPerSource)),
    ...sources.flat(),
    ...findTastingWords(STARTER_WORDS[field]),
  ]);
  return [...words].slice(0, SUGGESTED_WORD_COUNT);
}
