import spellingsByName from "./japanese-names.json";

const FULL_OR_HALF_WIDTH_RUN = /[\uff00-\uffef]+/g;
const AGE_SUFFIX = /(?<=\d)\s?年/g;
const NAME_SEPARATOR = "・";

const NAMES_BY_SPELLING = new Map(
  Object.entries(spellingsByName).flatMap(([name, spellings]) =>
    spellings.map((spelling) => [spelling, name] as const),
  ),
);
// A single kanji beside another is part of a different word, as 響 is in 影響.
const SPELLING_PATTERN = new RegExp(
  [...NAMES_BY_SPELLING.keys()]
    .sort((left, right) => right.length - left.length)
    .map((spelling) =>
      spelling.length === 1
        ? String.raw`(?<!\p{sc=Han})${spelling}(?!\p{sc=Han})`
        : spelling,
    )
    .join("|"),
  "gu",
);

/** Replaces label words in Japanese script with their Latin spelling, so that "山崎12年" reads as "yamazaki 12". */
export function romanizeNames(text: string): string {
  return text
    .replace(FULL_OR_HALF_WIDTH_RUN, (run) => run.normalize("NFKC"))
    .replaceAll(NAME_SEPARATOR, "")
    .replace(AGE_SUFFIX, " ")
    .replace(
      SPELLING_PATTERN,
      (spelling) => ` ${NAMES_BY_SPELLING.get(spelling)} `,
    );
}
