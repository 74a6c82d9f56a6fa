import type { CatalogueBottle } from "./bottle-schema";
import { getCatalogue } from "./bottles";
import { LABEL_VARIANTS } from "./label-variants";
import { createLazyGetter } from "./lazy-getter";
import { tokenizeName } from "./name-tokens";
import { REGION_LABEL_WORDS } from "./regions";

export interface BottleFacts {
  name: string;
  ageYears?: number | null;
  abv?: number | null;
  bottler?: string | null;
}

const ABV_IN_NAME = /(\d{2}(?:[.,]\d+)?)\s*%(?:\s*(?:abv|vol))?/i;
const SIZE_IN_NAME = /\b\d+(?:[.,]\d+)?\s*(?:ml|cl|l|litre|liter)\b/i;
const BATCH_IN_NAME = /\bbatch\W*(?:no\W*)?\d+/i;
const OFFICIAL_BOTTLER_WORD = /^(ob|official|original|distillery|bottling)$/;
// Accepts a strength that was rounded to a whole number, such as 46 for 45.8.
const ABV_TOLERANCE = 0.45;

const getNamePatterns = createLazyGetter(() =>
  getCatalogue().map((bottle) => {
    const { aliases = [], optionalWords = "" } =
      LABEL_VARIANTS[bottle.id] ?? {};
    const names = [bottle.shortName, ...aliases];
    const labelText = `${names.join(" ")} ${bottle.name} ${optionalWords} ${REGION_LABEL_WORDS[bottle.region]} whisky whiskey`;
    return {
      bottle,
      requiredTokenLists: names.map(tokenizeName),
      allowedTokens: new Set(tokenizeName(labelText)),
    };
  }),
);

/** A name matches when it has every identifying word and no word that is foreign to the label. */
function findBottleByName(name: string): CatalogueBottle | undefined {
  const tokens = tokenizeName(
    name
      .replace(ABV_IN_NAME, " ")
      .replace(SIZE_IN_NAME, " ")
      .replace(BATCH_IN_NAME, " "),
  );
  return getNamePatterns().find(
    ({ allowedTokens, requiredTokenLists }) =>
      tokens.every((token) => allowedTokens.has(token)) &&
      requiredTokenLists.some((requiredTokens) =>
        requiredTokens.every((token) => tokens.includes(token)),
      ),
  )?.bottle;
}

function isKnownAbv(bottle: CatalogueBottle, abv: number): boolean {
  const { otherAbvs = [], batchAbvRange } = LABEL_VARIANTS[bottle.id] ?? {};
  if (batchAbvRange) return abv >= batchAbvRange[0] && abv <= batchAbvRange[1];
  return [bottle.abv, ...otherAbvs].some(
    (knownAbv) => Math.abs(knownAbv - abv) <= ABV_TOLERANCE,
  );
}

function isOfficialBottler(bottle: CatalogueBottle, bottler: string): boolean {
  const ownTokens = tokenizeName(`${bottle.name} ${bottle.distillery}`);
  return tokenizeName(bottler).every(
    (token) => ownTokens.includes(token) || OFFICIAL_BOTTLER_WORD.test(token),
  );
}

function hasContradiction(
  bottle: CatalogueBottle,
  { name, ageYears, abv, bottler }: BottleFacts,
): boolean {
  const abvInName = ABV_IN_NAME.exec(name)?.[1]?.replace(",", ".");
  if (ageYears && ageYears !== bottle.ageYears) return true;
  if (abv && !isKnownAbv(bottle, abv)) return true;
  if (abvInName && !isKnownAbv(bottle, Number(abvInName))) return true;
  if (bottler && !isOfficialBottler(bottle, bottler)) return true;
  return BATCH_IN_NAME.test(name) && !LABEL_VARIANTS[bottle.id]?.batchAbvRange;
}

/** Returns a bottle only when `facts` identify that very bottling and contradict it nowhere. */
export function matchCatalogueBottle(
  facts: BottleFacts,
): CatalogueBottle | undefined {
  const bottle = findBottleByName(`${facts.name} ${facts.ageYears || ""}`);
  return bottle && !hasContradiction(bottle, facts) ? bottle : undefined;
}
