/** Text that a spreadsheet would evaluate. Leading apostrophes count, so that escaping is reversible. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

const NON_PLAIN_CHARACTER = /[^\n\x20-\x7e]/;
const INVISIBLE_CHARACTER = /[\0-\x08\x0e-\x1f\x7f\u200b\ufeff]/g;
const NO_BREAK_SPACE = /[\u00a0\u202f]/g;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

/** Removes differences that the user cannot see. */
export function cleanText(text: string): string {
  if (!NON_PLAIN_CHARACTER.test(text)) return text;
  return normalizeLineEnds(text)
    .replace(INVISIBLE_CHARACTER, "")
    .replace(NO_BREAK_SPACE, " ")
    .normalize("NFC")
    .trim();
}

/** Returns at most `maxLength` code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "");
  return `${start.trimEnd()}…`;
}

/** Returns a one-line excerpt for a message or a sample. */
export function toExcerpt(text: string): string {
  return truncateText(text, 60).replace(/\s+/g, " ");
}
