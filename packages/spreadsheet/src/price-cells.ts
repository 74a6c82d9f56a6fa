import { resolveCurrency } from "@valinch/collection/currencies";
import { parseMoney } from "@valinch/collection/quantity-parsers";
import { detectDecimalMark, type DecimalMark } from "@valinch/text/decimal";
import { normalizeText } from "@valinch/text/search-text";
import type { AskQuestion, ColumnValues } from "./questions";

const NUMBER_TEXT = /\d[\d.,\s'’]*\d/;
const THREE_DIGIT_GROUP = /[.,]\d{3}/;
const LABEL_SEPARATOR = /[\d\s()[\]/.,_*:]+/;

/** Accepts any three-letter code, because a device's currency may be missing from the picker's list. */
export function parseCurrencyCell(
  text: string,
  defaultCurrency: string,
): string | null {
  return (
    resolveCurrency(text, defaultCurrency) ??
    resolveCurrency(normalizeText(text), defaultCurrency) ??
    (/^[A-Z]{3}$/.test(text) ? text : null)
  );
}

/** Returns the currency in a heading such as "Price (€)", or `defaultCurrency`. */
export function findHeadingCurrency(
  heading: string,
  defaultCurrency: string,
): string {
  return heading
    .split(LABEL_SEPARATOR)
    .reduce(
      (currency, word) => resolveCurrency(word, currency) ?? currency,
      defaultCurrency,
    );
}

function hasCurrencyLabel(text: string): boolean {
  return text
    .split(LABEL_SEPARATOR)
    .some((word) => word !== "" && resolveCurrency(word, "USD") !== null);
}

/** No listed currency has three decimals, so "£1,200" is 1200 whatever the column's `decimalMark`. */
export function parsePriceCell(
  text: string,
  defaultCurrency: string,
  decimalMark: DecimalMark,
): ReturnType<typeof parseMoney> {
  const isGrouped = THREE_DIGIT_GROUP.test(text) && hasCurrencyLabel(text);
  return parseMoney(text, defaultCurrency, isGrouped ? {} : { decimalMark });
}

function parseAmount(text: string, decimalMark: DecimalMark): number | null {
  return parsePriceCell(text, "USD", decimalMark).amount;
}

export function judgeDecimalMark(
  { id, heading, texts }: ColumnValues,
  askQuestion: AskQuestion,
): DecimalMark {
  const provenMarks = new Set(
    texts.flatMap(
      (text) => detectDecimalMark(NUMBER_TEXT.exec(text)?.[0] ?? "") ?? [],
    ),
  );
  const [provenMark = "."] = provenMarks;
  if (provenMarks.size === 1) return provenMark;
  const example = texts.find(
    (text) => !Object.is(parseAmount(text, "."), parseAmount(text, ",")),
  );
  if (example === undefined) return provenMark;
  if (provenMarks.size === 0 && hasCurrencyLabel(heading))
    return example.includes(",") ? "." : ",";

  // Prices seldom have three decimals, so the larger amount is the likelier.
  const options = ([".", ","] as const)
    .map((mark) => ({
      value: mark,
      label: mark === "." ? "Decimal point" : "Decimal comma",
      description: String(parseAmount(example, mark)),
    }))
    .sort(
      (left, right) => Number(right.description) - Number(left.description),
    );
  const answer = askQuestion(id, {
    kind: "decimal-mark",
    prompt: `How are the amounts in “${heading}” written?`,
    example,
    options,
  });
  return answer === "," ? answer : ".";
}
