import type { TastingDraft } from "@valinch/collection/tasting";
import type { RecordIdentity, RowLocation } from "./reading";
import { areCompatible, getNameKey, joinKey } from "./record-keys";
import type { BottleFacts } from "./row-facts";

/** An entry under construction, to which later rows may add facts, notes and tastings. */
export interface Bottle {
  readonly key: string;
  readonly location: RowLocation;
  readonly identity: RecordIdentity | null;
  readonly fullName: string;
  readonly quantity: number;
  readonly firstTasting: TastingDraft | null;
  facts: BottleFacts;
  notes: string;
}

/** Rows that differ in one of these describe different bottles. */
const DISTINGUISHING_FIELDS = [
  "ageYears",
  "abv",
  "pricePaid",
  "sizeMl",
  "fillLevel",
  "status",
  "purchaseDate",
  "openedAt",
  "finishedAt",
  "bottler",
  "distillery",
  "region",
  "caskType",
  "location",
] as const;

/** Keeps the search linear when thousands of different bottles share a name. */
const MAX_COMPARED_BOTTLE_COUNT = 50;

function getFactsKey(nameKey: string, facts: BottleFacts): string {
  return joinKey(nameKey, ...DISTINGUISHING_FIELDS.map((key) => facts[key]));
}

/** Fills what `earlier` does not say from `later`. */
export function mergeFacts(
  earlier: BottleFacts,
  later: BottleFacts,
): BottleFacts {
  let merged = earlier;
  for (const field of DISTINGUISHING_FIELDS) {
    if (earlier[field] === null && later[field] !== null)
      merged = { ...merged, [field]: later[field] };
  }
  return merged.pricePaid === earlier.pricePaid
    ? merged
    : { ...merged, currency: later.currency };
}

/** Finds the earlier bottle that a tasting row refers to. */
export class BottleIndex {
  private readonly bottlesById = new Map<string, Bottle>();
  private readonly bottlesByFacts = new Map<string, Bottle>();
  private readonly bottlesByName = new Map<string, Bottle[]>();

  addBottle(bottle: Bottle): void {
    if (bottle.identity) this.bottlesById.set(bottle.identity.id, bottle);
    const nameKey = getNameKey(bottle.fullName);
    this.bottlesByFacts.set(getFactsKey(nameKey, bottle.facts), bottle);
    const namesakes = this.bottlesByName.get(nameKey);
    if (namesakes) namesakes.push(bottle);
    else this.bottlesByName.set(nameKey, [bottle]);
  }

  /** A row that was copied and renamed keeps its id, but is another bottle. */
  findById(id: string, name: string): Bottle | undefined {
    const bottle = this.bottlesById.get(id);
    return bottle?.fullName === name ? bottle : undefined;
  }

  /** Among several compatible bottles, prefers an open one, then the latest. */
  findByFacts(name: string, facts: BottleFacts): Bottle | undefined {
    const nameKey = getNameKey(name);
    const isCompatible = (bottle: Bottle) =>
      areCompatible(bottle.facts, facts, DISTINGUISHING_FIELDS);

    const identical = this.bottlesByFacts.get(getFactsKey(nameKey, facts));
    if (identical && isCompatible(identical)) return identical;
    const candidates = (this.bottlesByName.get(nameKey) ?? [])
      .slice(-MAX_COMPARED_BOTTLE_COUNT)
      .filter(isCompatible);
    return (
      candidates.findLast((bottle) => bottle.facts.status === "open") ??
      candidates.at(-1)
    );
  }
}
