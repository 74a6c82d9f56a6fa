import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import type { CollectionRecords } from "@valinch/collection/collection-state";
import {
  createBlankDraft,
  createDraftFromCatalogue,
} from "@valinch/collection/entry-drafts";
import { toLocalDate } from "@valinch/collection/local-date";
import {
  createRecord,
  type OperationContext,
} from "@valinch/collection/operation";
import { subDays } from "date-fns/subDays";
import { SAMPLE_BOTTLES, type SampleBottle } from "./sample-bottles";

const CURRENCY = "GBP";

export function createRecords(
  bottles: readonly SampleBottle[],
  { now, createId }: OperationContext,
): CollectionRecords {
  const getDate = (daysAgo: number) => toLocalDate(subDays(now, daysAgo));
  const getContext = (daysAgo: number) => ({
    now: subDays(now, daysAgo),
    createId,
  });

  const groups = bottles.map(
    ({ addedDaysAgo, openedDaysAgo, finishedDaysAgo, tastings, ...fields }) => {
      const bottle = findCatalogueBottle(fields.catalogueId ?? null);
      const draft = {
        ...(bottle
          ? createDraftFromCatalogue(bottle, CURRENCY)
          : createBlankDraft(CURRENCY)),
        ...fields,
        purchaseDate:
          fields.status === "wishlist" ? null : getDate(addedDaysAgo),
        openedAt: openedDaysAgo === undefined ? null : getDate(openedDaysAgo),
        finishedAt:
          finishedDaysAgo === undefined ? null : getDate(finishedDaysAgo),
      };
      const entry = createRecord(draft, getContext(addedDaysAgo));
      return {
        entry,
        tastings: tastings.map(
          ([daysAgo, rating, nose, palate, finish, serving, notes]) =>
            createRecord(
              {
                shelfEntryId: entry.id,
                tastedOn: getDate(daysAgo),
                nose,
                palate,
                finish,
                rating,
                serving,
                notes,
              },
              getContext(daysAgo),
            ),
        ),
      };
    },
  );
  return {
    entries: groups.map(({ entry }) => entry),
    tastings: groups.flatMap(({ tastings }) => tastings),
    asks: [],
  };
}

export function createSampleCollection(
  context: OperationContext,
): CollectionRecords {
  return createRecords(SAMPLE_BOTTLES, context);
}
