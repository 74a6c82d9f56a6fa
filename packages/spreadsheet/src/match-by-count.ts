import type { RecordIdentity } from "./reading";

export interface MatchRule<Fields, Stored> {
  /** Records pair up when their keys are equal. A null key pairs with nothing. */
  getKey: (fields: Fields) => string | null;
  isAllowed?: (fields: Fields, stored: Stored) => boolean;
}

interface Incoming<Fields> {
  key: string;
  identity: RecordIdentity | null;
  draft: Fields;
}

/**
 * Pairs each incoming record with at most one stored record, and the reverse.
 * A record with an id pairs only by id; the others go through `rules` in order.
 * Returns the stored records by incoming key.
 */
export function matchByCount<Fields, Stored extends Fields & { id: string }>(
  incoming: readonly Incoming<Fields>[],
  stored: readonly Stored[],
  rules: readonly MatchRule<Fields, Stored>[],
): ReadonlyMap<string, Stored> {
  const matches = new Map<string, Stored>();
  const unmatchedById = new Map(stored.map((record) => [record.id, record]));

  function addMatch(key: string, record: Stored | undefined): void {
    if (!record) return;
    matches.set(key, record);
    unmatchedById.delete(record.id);
  }

  for (const { key, identity } of incoming) {
    if (identity) addMatch(key, unmatchedById.get(identity.id));
  }

  let pending = incoming.filter(({ identity }) => identity === null);
  for (const { getKey, isAllowed = () => true } of rules) {
    if (pending.length === 0 || unmatchedById.size === 0) break;
    // Groups are reversed so that taking the earliest record is a removal from the end.
    const groups = new Map<string | null, Stored[]>();
    for (const record of [...unmatchedById.values()].reverse()) {
      const groupKey = getKey(record);
      const group = groups.get(groupKey);
      if (group) group.push(record);
      else if (groupKey !== null) groups.set(groupKey, [record]);
    }
    for (const { key, draft } of pending) {
      const group = groups.get(getKey(draft)) ?? [];
      const index = group.findLastIndex((record) => isAllowed(draft, record));
      if (index >= 0) addMatch(key, group.splice(index, 1)[0]);
    }
    pending = pending.filter(({ key }) => !matches.has(key));
  }
  return matches;
}
