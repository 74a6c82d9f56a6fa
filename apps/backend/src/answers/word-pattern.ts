import { z } from "zod";

const TERM_REFERENCE = /<(\w+)>/g;
// Normalized text has no capitals or apostrophes, and an empty alternative matches everything.
const INVALID_SOURCE = /[A-Z']|(^|[(|])\||\|($|\))/;

/** Compiles `source` to match whole words of normalized text. A line break separates alternatives, as "|" does. */
export function compileWordPattern(source: string): RegExp {
  const alternatives = source
    .trim()
    .replace(/\s*\n\s*/g, "|")
    .replace(/\((?!\?)/g, "(?:");
  return new RegExp(`\\b(?:${alternatives})\\b`);
}

/** The template tag form of `compileWordPattern`, in which backslashes need no escaping. */
export function matchWords(
  template: TemplateStringsArray,
  ...fragments: string[]
): RegExp {
  return compileWordPattern(String.raw(template, ...fragments));
}

/** Returns a schema that compiles a list of phrases into one pattern. In a phrase, `<name>` stands for the list `terms[name]`. */
export function createPhrasesSchema(terms: Record<string, string[]>) {
  const expandTerms = (phrases: string[]): string =>
    phrases.join("|").replace(TERM_REFERENCE, (reference, name: string) => {
      if (!terms[name]) throw new Error(`${reference} is not a defined term`);
      return `(${expandTerms(terms[name])})`;
    });
  return z
    .array(z.string().min(1))
    .min(1)
    .transform(expandTerms)
    .refine(
      (source) => !INVALID_SOURCE.test(source),
      "A phrase has a capital, an apostrophe or an empty alternative",
    )
    .transform(compileWordPattern);
}
