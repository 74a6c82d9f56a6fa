import { createSearchKey, tokenizeText } from "@valinch/text/search-text";
import type { CatalogueBottle } from "./bottle-schema";
import { getCatalogue } from "./bottles";
import {
  NOTICEABLE_FLAVOUR_SCORE,
  PROMINENT_FLAVOUR_SCORE,
} from "./flavour-families";
import { findTastingWords, findWordMentions } from "./flavour-mentions";
import {
  getTastingWords,
  listFamilyWords,
  listSpellings,
  type TastingWord,
} from "./flavour-words";
import { createLazyGetter } from "./lazy-getter";
import { tokenizeName } from "./name-tokens";
import { REGION_LABEL_WORDS } from "./regions";

const MIN_INFIX_LENGTH = 4;

/** Words that stand for a whole family, which the profile decides rather than a passing mention. */
const getStyleWords = createLazyGetter(() =>
  getTastingWords().filter(
    (word) =>
      word === listFamilyWords(word.family)[0] ||
      ["peat", "peat smoke", "sherry"].includes(word.word),
  ),
);

function listBottleWords(bottle: CatalogueBottle): TastingWord[] {
  const { nose, palate, finish, profile } = bottle;
  const notedWords = findTastingWords(`${nose} ${palate} ${finish}`);
  return getTastingWords().filter((word) => {
    // Even light smoke marks a whisky's style.
    const minScore =
      word.family === "smoke"
        ? NOTICEABLE_FLAVOUR_SCORE
        : PROMINENT_FLAVOUR_SCORE;
    if (word.family !== null && getStyleWords().includes(word))
      return profile[word.family] >= minScore;
    // "Green apple" also counts as "apple".
    return notedWords.some(
      (noted) =>
        noted.family === word.family &&
        ` ${noted.word} `.includes(` ${word.word} `),
    );
  });
}

/** A few sherry casks in the recipe do not make a sherried whisky. */
function getSearchableCask({ caskType, profile }: CatalogueBottle): string {
  return profile.driedFruit >= PROMINENT_FLAVOUR_SCORE
    ? caskType
    : caskType.replace(/sherry/i, "");
}

const getNameIndex = createLazyGetter(() =>
  getCatalogue().map((bottle) => ({
    bottle,
    nameKey: createSearchKey(bottle.shortName),
    keywords: tokenizeText(`${bottle.name} ${bottle.distillery}`),
  })),
);

const getSearchIndex = createLazyGetter(() =>
  getNameIndex().map(({ bottle, nameKey, keywords }) => {
    const words = listBottleWords(bottle);
    const facts = `${REGION_LABEL_WORDS[bottle.region]} ${getSearchableCask(bottle)} casks whisky whiskey`;
    return {
      bottle,
      nameKey,
      keywords: [...keywords, ...tokenizeText(facts)],
      words,
      spellings: words.flatMap(listSpellings),
    };
  }),
);

function matchesFacts(
  { nameKey, keywords }: { nameKey: string; keywords: readonly string[] },
  token: string,
): boolean {
  return (
    keywords.some((keyword) => keyword.startsWith(token)) ||
    (token.length >= MIN_INFIX_LENGTH && nameKey.includes(token))
  );
}

/** Keeps a lone "y" or "the", which `tokenizeName` drops but which may start a name. */
function tokenizeQuery(query: string): string[] {
  const tokens = tokenizeName(query);
  return tokens.length > 0 ? tokens : tokenizeText(query);
}

/** Returns the bottles that match every word of `query`, in catalogue order. "Not smoky" excludes a flavour. */
export function searchCatalogue(query: string): readonly CatalogueBottle[] {
  const flavourTerms = findWordMentions(query).map((mention) => ({
    ...mention,
    tokens: tokenizeText(query.slice(mention.start, mention.end)),
  }));
  const flavourTokens = flavourTerms.flatMap(({ tokens }) => tokens);
  const otherTokens = tokenizeQuery(query).filter(
    (token) =>
      !flavourTokens.includes(token) &&
      !/^(and|or|but|with|without|no|not|non|very|too|free)$/.test(token),
  );

  return getSearchIndex()
    .filter(
      (item) =>
        flavourTerms.every(({ word, isNegated, tokens }) =>
          isNegated
            ? !item.words.includes(word)
            : item.words.includes(word) ||
              tokens.every((token) => item.keywords.includes(token)),
        ) &&
        otherTokens.every(
          (token) =>
            matchesFacts(item, token) ||
            item.spellings.some((spelling) =>
              ` ${spelling}`.includes(` ${token}`),
            ),
        ),
    )
    .map(({ bottle }) => bottle);
}

/** Completes a partly typed name. Names that start with it come first. */
export function suggestCatalogueBottles(typedName: string): CatalogueBottle[] {
  const tokens = tokenizeQuery(typedName);
  const [firstToken] = tokens;
  if (firstToken === undefined) return [];
  return getNameIndex()
    .filter((item) => tokens.every((token) => matchesFacts(item, token)))
    .sort(
      (left, right) =>
        Number(right.nameKey.startsWith(firstToken)) -
        Number(left.nameKey.startsWith(firstToken)),
    )
    .map(({ bottle }) => bottle);
}
