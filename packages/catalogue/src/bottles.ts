import * as z from "zod/mini";
import { catalogueBottleSchema, type CatalogueBottle } from "./bottle-schema";
import bottleData from "./bottles.json";
import { createLazyGetter } from "./lazy-getter";

/** Returns the bottles in region order. Their profile scores are model-labelled. */
export const getCatalogue = createLazyGetter((): readonly CatalogueBottle[] =>
  z.array(catalogueBottleSchema).parse(bottleData),
);

const getBottlesById = createLazyGetter(
  () => new Map(getCatalogue().map((bottle) => [bottle.id, bottle])),
);

export function findCatalogueBottle(
  id: string | null,
): CatalogueBottle | undefined {
  return id === null ? undefined : getBottlesById().get(id);
}
