/** Compiles `source` to match whole words of normalized text. A line break separates alternatives, as "|" does. */
export function compileWordPattern(source: string): RegExp {
  return new RegExp(`\\b(?:${source.trim().replace(/\s*\n\s*/g, "|")})\\b`);
}

/** The template tag form of `compileWordPattern`, in which backslashes need no escaping. */
export function matchWords(
  template: TemplateStringsArray,
  ...fragments: string[]
): RegExp {
  return compileWordPattern(String.raw(template, ...fragments));
}

/** Returns a group that matches any of the patterns of `items`. */
export function joinPatterns(items: readonly { pattern: RegExp }[]): string {
  return `(${items.map(({ pattern }) => pattern.source).join("|")})`;
}
