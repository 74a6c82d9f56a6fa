import type { TastingDraft } from "@valinch/collection/tasting";
import { normalizeText } from "@valinch/text/search-text";

const AGE_SUFFIX = /(\d) ?(?:years?|yrs?|y o|yo|y|jahre)(?: old| alt)?\b/g;

/** "Talisker 10", "talisker 10yo" and "Talisker 10-Year-Old" share a key. */
export function getNameKey(name: string): string {
  return normalizeText(name).replace(AGE_SUFFIX, "$1");
}

export function joinKey(...parts: (string | number | null)[]): string {
  return parts.join("\0");
}

export function getTastingKey(tasting: TastingDraft): string {
  const { tastedOn, rating, nose, palate, finish, serving, notes } = tasting;
  return joinKey(tastedOn, rating, nose, palate, finish, serving, notes);
}

/** True when no field in `fields` has two different values. Null agrees with anything. */
export function areCompatible<Key extends string>(
  left: Readonly<Record<NoInfer<Key>, string | number | null>>,
  right: Readonly<Record<NoInfer<Key>, string | number | null>>,
  fields: readonly Key[],
): boolean {
  return fields.every((field) => {
    const leftValue = left[field];
    const rightValue = right[field];
    if (leftValue === null || rightValue === null || leftValue === rightValue)
      return true;
    return (
      typeof leftValue === "string" &&
      typeof rightValue === "string" &&
      leftValue.toLowerCase() === rightValue.toLowerCase()
    );
  });
}
