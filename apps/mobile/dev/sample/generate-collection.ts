import { getCatalogue } from "@valinch/catalogue/bottles";
import { getTastingWords } from "@valinch/catalogue/flavour-words";
import type { CollectionRecords } from "@valinch/collection/collection-state";
import type { OperationContext } from "@valinch/collection/operation";
import type { SampleBottle } from "./sample-bottles";
import { createRecords } from "./sample-collection";

const TASTINGS_PER_ENTRY = 5;
const HISTORY_DAYS = 3650;
const STATUSES = [
  "owned",
  "owned",
  "open",
  "open",
  "finished",
  "wishlist",
] as const;
const CASKS = [
  "First-fill bourbon",
  "Oloroso butt",
  "Refill hogshead",
  "Port pipe",
  "Virgin oak",
];
const BOTTLERS = [
  null,
  null,
  "Càrn Mòr",
  "Signatory Vintage",
  "Gordon & MacPhail",
  "Cadenhead's",
];
const LOCATIONS = [null, "Cellar", "Study", "Hall cupboard"];
const REMARKS = [
  "",
  "Needs twenty minutes in the glass.",
  "Softer than last time, with more fruit.",
  "Shared with the club, and it divided the room.",
  "A birthday present from the family.",
];

/** A Lehmer generator: the same `seed` gives the same sequence. */
function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;

  function nextInteger(minimum: number, maximum: number): number {
    state = (state * 48_271) % modulus;
    return minimum + (state % (maximum - minimum + 1));
  }

  return {
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, items.length - 1)] as Item,
  };
}

export function generateCollection(
  entryCount: number,
  seed: number,
  context: OperationContext,
): CollectionRecords {
  const { nextInteger, pickItem } = createRandom(seed);
  const pickWords = () =>
    Array.from(
      { length: nextInteger(2, 5) },
      () => pickItem(getTastingWords()).word,
    ).join(", ");

  function generateBottle(): SampleBottle {
    const { id, distillery, region } = pickItem(getCatalogue());
    const status = pickItem(STATUSES);
    const ageYears = nextInteger(5, 30);
    const addedDaysAgo = nextInteger(1, HISTORY_DAYS);
    const openedDaysAgo = nextInteger(1, addedDaysAgo);
    const singleCask = {
      name: `${distillery.split(" (")[0]} ${ageYears} Cask ${nextInteger(1, 9999)}`,
      distillery,
      region,
      ageYears,
      abv: nextInteger(400, 630) / 10,
      caskType: pickItem(CASKS),
      bottler: pickItem(BOTTLERS),
    };
    return {
      ...(nextInteger(1, 250) === 1 ? { catalogueId: id } : singleCask),
      ...(status === "open" && {
        openedDaysAgo,
        fillLevel: nextInteger(1, 20) * 5,
      }),
      ...(status === "finished" && {
        openedDaysAgo,
        finishedDaysAgo: nextInteger(1, openedDaysAgo),
        fillLevel: 0,
      }),
      status,
      addedDaysAgo,
      pricePaid: nextInteger(25, 400),
      currency: pickItem(["GBP", "GBP", "GBP", "EUR"]),
      location: pickItem(LOCATIONS),
      notes: pickItem(REMARKS),
      tastings: Array.from({ length: TASTINGS_PER_ENTRY }, () => [
        nextInteger(1, addedDaysAgo),
        nextInteger(68, 97),
        pickWords(),
        pickWords(),
        pickWords(),
        pickItem(["Neat", "Water", "Ice"]),
        pickItem(REMARKS),
      ]),
    };
  }

  // Entries are stored in the order in which they were added.
  const bottles = Array.from({ length: entryCount }, generateBottle).sort(
    (left, right) => right.addedDaysAgo - left.addedDaysAgo,
  );
  return createRecords(bottles, context);
}
