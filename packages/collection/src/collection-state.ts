import type { GuideAsk } from "./guide-ask";
import type { Settings } from "./settings";
import type { ShelfEntry } from "./shelf-entry";
import type { Tasting } from "./tasting";

/** Each array is in insertion order. */
export interface CollectionRecords {
  readonly entries: readonly ShelfEntry[];
  readonly tastings: readonly Tasting[];
  readonly asks: readonly GuideAsk[];
}

export interface CollectionState extends CollectionRecords {
  readonly settings: Settings;
}

export const INITIAL_STATE: CollectionState = {
  entries: [],
  tastings: [],
  asks: [],
  settings: {
    ageConfirmedAt: null,
    isPro: false,
    proExpiresAt: null,
    proProductId: null,
    installId: null,
    asksMonthKey: "",
    asksUsedThisMonth: 0,
    appearance: "system",
    defaultCurrency: null,
    unsavedTastings: [],
  },
};
