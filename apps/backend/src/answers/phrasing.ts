const CONJUNCTION_FORMAT = new Intl.ListFormat("en-GB");
const DISJUNCTION_FORMAT = new Intl.ListFormat("en-GB", {
  type: "disjunction",
});
// A full stop after an initial, "Sr" or "No" does not end a sentence.
const SENTENCE_BOUNDARY = /(?<=[.?!])(?<!\b(?:[A-Z]|Sr|No)\.) (?=[A-Z\d])/;

export function joinWithAnd(items: readonly string[]): string {
  return CONJUNCTION_FORMAT.format(items);
}

export function joinWithOr(items: readonly string[]): string {
  return DISJUNCTION_FORMAT.format(items);
}

/** Fits a catalogue sentence into another. A leading proper noun keeps its capital. */
export function lowerCaseFirst(text: string): string {
  return /^(American|Christmas|Ibérico|Pedro|Roquefort)/.test(text)
    ? text
    : text.charAt(0).toLowerCase() + text.slice(1);
}

export function addArticle(noun: string): string {
  return `${/^[aeiou]/i.test(noun) ? "an" : "a"} ${noun}`;
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}
