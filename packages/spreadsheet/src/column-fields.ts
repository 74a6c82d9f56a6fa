import { isRepeatableField, isTastingLog, type Field } from "./fields";
import type { HeadingMeaning } from "./heading-aliases";
import {
  findKnownExport,
  getHeadingKey,
  matchHeading,
  type HeadingMatch,
} from "./headings";

/** Makes "Date" and "Notes" lose to any more specific heading. */
const GENERIC_HEADING_RANK = 1000;

function resolveDateField(meanings: readonly HeadingMeaning[]): Field {
  const hasTastings = meanings.some(
    (meaning) =>
      meaning === "rating" || meaning === "nose" || meaning === "palate",
  );
  if (hasTastings && !meanings.includes("tastedOn")) return "tastedOn";
  return meanings.includes("pricePaid") ? "purchaseDate" : "extra";
}

/** Resolves the headings whose field depends on what kind of sheet they are in. */
function resolveMeanings(meanings: readonly HeadingMeaning[]): Field[] {
  const fields = meanings.map((meaning) => {
    if (meaning === "anyDate") return resolveDateField(meanings);
    return meaning === "anyNotes" ? "notes" : meaning;
  });
  const isLog = isTastingLog(fields);
  const hasRatings = fields.includes("rating");
  const areNotesAboutTasting =
    hasRatings &&
    fields.includes("tastedOn") &&
    !fields.includes("tastingNotes");
  const isCaskFinish =
    !hasRatings && !fields.includes("nose") && !fields.includes("palate");

  return fields.map((field, index) => {
    if (meanings[index] === "anyNotes" && areNotesAboutTasting)
      return "tastingNotes";
    // In a log, the location is where the dram was drunk.
    if (field === "location" && isLog) return "extra";
    return field === "finish" && isCaskFinish ? "extra" : field;
  });
}

function matchHeadings(headings: readonly string[]): HeadingMatch[] {
  const knownFields = new Map(
    Object.entries(findKnownExport(headings)?.fieldsByHeadingKey ?? {}),
  );
  return headings.map((heading) => {
    const knownField = knownFields.get(getHeadingKey(heading));
    if (knownField) return { meaning: knownField, rank: 0 };
    const match = matchHeading(heading) ?? { meaning: "extra", rank: 0 };
    return match.meaning === "anyDate" || match.meaning === "anyNotes"
      ? { ...match, rank: match.rank + GENERIC_HEADING_RANK }
      : match;
  });
}

/** Returns each column's field. `overrides` are oldest first, and outrank the headings. */
export function assignFields(
  headings: readonly string[],
  overrides: readonly { index: number; field: Field }[],
): Field[] {
  const matches = matchHeadings(headings);
  overrides.forEach(({ index, field }, order) => {
    matches[index] = { meaning: field, rank: -2 - order };
  });
  const fields = resolveMeanings(matches.map(({ meaning }) => meaning));
  for (const { index, field } of overrides) fields[index] = field;

  const winners = new Map<Field, { index: number; rank: number }>();
  fields.forEach((field, index) => {
    const rank = matches[index]?.rank ?? 0;
    if (rank < (winners.get(field)?.rank ?? Infinity))
      winners.set(field, { index, rank });
  });
  return fields.map((field, index) =>
    isRepeatableField(field) || winners.get(field)?.index === index
      ? field
      : "extra",
  );
}
