/** Returns the fields of `after` that differ from `before`. Saving only these keeps concurrent edits to other fields. */
export function getChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in after) {
    if (after[key] !== before[key]) changes[key] = after[key];
  }
  return changes;
}

export function hasChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): boolean {
  return Object.keys(getChangedFields(before, after)).length > 0;
}
