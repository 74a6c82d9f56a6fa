import { tokenizeName } from "@valinch/catalogue/name-tokens";
import type { Brand } from "../knowledge/brand-list";
import { matchWords } from "../word-pattern";
import { matchBrandAt, type BrandMatch } from "./brand-matching";
import { identifyBottling, type Identification } from "./identify-whisky";

/** Replaces each whisky's name in a question, so that "Peat Monster" is not read as a question about peat. */
export const NAME_PLACEHOLDER = "namedwhisky";

const AGE_TOKEN = /^([3-9]|[1-4]\d|50)$/;
const COMPARISON_WORD = matchWords`
  than|vs|versus|to|from|and|or|with|like|over|between|use|is`;
// Names, or near spellings of names, that are also everyday words.
const EVERYDAY_WORD = matchWords`
  ^(makers|mac|jack|beam|cc|pc|bt|sazerac|grouse|powers|grants|bells|teachers?|lark|rebel|bullets?|telling|markers?|highest|signed|paddy|laddie|midleton|1792|the lakes|milk honey|brora|buffalo sauce)$`;
const MIN_MISSPELT_NAME_LENGTH = 6;
const DETERMINER = matchWords`a|an|the|its|my|any|with|roast|at|in`;

function findBottlingEndIndex(
  tokens: readonly string[],
  startIndex: number,
  brand: Brand,
): number {
  let endIndex = startIndex;
  for (const [offset, token] of tokens.slice(startIndex).entries()) {
    const [nameToken] = tokenizeName(token);
    // "Year old" belongs to the name only after a number, and "the" only inside it.
    if (nameToken === undefined && (token === "the" || endIndex === startIndex))
      continue;
    const isNamePart =
      nameToken === undefined ||
      AGE_TOKEN.test(token) ||
      brand.bottlings.some(({ nameTokens }) => nameTokens.includes(nameToken));
    if (!isNamePart) break;
    if (!/^(a|an|from|no)$/.test(token)) endIndex = startIndex + offset + 1;
  }
  return endIndex;
}

/** In running text, short words resemble many names: "makes" is close to "Maker's", and "a more" to "Ardmore". */
function mayBeMisspeltName(words: string[]): boolean {
  return (
    words.length <= 2 &&
    words.every((word) => word.length > 3) &&
    words.join("").length >= MIN_MISSPELT_NAME_LENGTH &&
    !EVERYDAY_WORD.test(words.join(" "))
  );
}

function isEverydayUse(
  tokens: readonly string[],
  { startIndex, endIndex }: BrandMatch,
): boolean {
  return (
    EVERYDAY_WORD.test(tokens.slice(startIndex, endIndex).join(" ")) &&
    DETERMINER.test(tokens[startIndex - 1] ?? "")
  );
}

/** Finds the whiskies that `tokens` name. "Than the 18" names a bottling of `subjectBrand`. */
export function extractMentions(
  tokens: readonly string[],
  subjectBrand: Brand | undefined,
): { mentions: Identification[]; maskedTokens: string[] } {
  const mentions: Identification[] = [];
  const maskedTokens: string[] = [];
  for (let index = 0; index < tokens.length;) {
    const candidate = matchBrandAt(tokens, index, mayBeMisspeltName);
    const match =
      candidate && !isEverydayUse(tokens, candidate) ? candidate : undefined;
    const mayNameSibling =
      tokens[index] === "the" &&
      COMPARISON_WORD.test(tokens[index - 1] ?? "") &&
      !/^(sherry|cask|oak|peat|smoky|spice|rye|finish|barrel|label)$/.test(
        tokens[index + 1] ?? "",
      );
    const brand = match?.brand ?? (mayNameSibling ? subjectBrand : undefined);
    const bottlingIndex = match?.endIndex ?? index;
    const endIndex = brand
      ? findBottlingEndIndex(tokens, bottlingIndex, brand)
      : index;

    if (brand && endIndex > index) {
      mentions.push(
        identifyBottling(
          brand,
          [match?.bottlingAlias, ...tokens.slice(bottlingIndex, endIndex)].join(
            " ",
          ),
        ),
      );
      maskedTokens.push(NAME_PLACEHOLDER);
      index = endIndex;
    } else {
      maskedTokens.push(tokens[index] ?? "");
      index++;
    }
  }
  return { mentions, maskedTokens };
}
