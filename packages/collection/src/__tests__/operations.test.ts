import { describe, expect, test } from "vitest";
import { INITIAL_STATE } from "../collection-state";
import { createDraftFromEntry } from "../entry-drafts";
import {
  addEntry,
  changeEntryStatus,
  deleteEntry,
  revertStatusChange,
  updateEntry,
} from "../entry-operations";
import { deleteAllData, setEntitlement } from "../settings-operations";
import { addTasting, updateTasting } from "../tasting-operations";
import {
  applyOperation,
  buildAsk,
  buildEntries,
  buildEntry,
  buildEntryDraft,
  buildState,
  buildTasting,
  buildTastingDraft,
  buildTastings,
  NOW,
  PRO_SETTINGS,
  runOperation,
} from "./builders";

const LAPSED_SETTINGS = { ...PRO_SETTINGS, proExpiresAt: NOW.toISOString() };

describe("addEntry", () => {
  test("accepts the tenth entry", () => {
    const { state } = applyOperation(
      addEntry(buildEntryDraft()),
      buildState({ entries: buildEntries(9) }),
    );
    expect(state.entries).toHaveLength(10);
  });

  test.each([
    ["free", {}],
    ["lapsed", LAPSED_SETTINGS],
  ])("refuses a %s user's eleventh entry", (_, settings) => {
    const state = buildState({
      entries: buildEntries(10, { status: "wishlist" }),
      settings,
    });
    expect(runOperation(addEntry(buildEntryDraft()), state).error).toEqual({
      code: "limit",
      limit: "entries",
    });
  });

  test("accepts the eleventh entry with Pro", () => {
    const { state } = applyOperation(
      addEntry(buildEntryDraft()),
      buildState({ entries: buildEntries(10), settings: PRO_SETTINGS }),
    );
    expect(state.entries).toHaveLength(11);
  });

  test("refuses an invalid draft", () => {
    expect(
      runOperation(addEntry(buildEntryDraft({ abv: 95 })), buildState()).error
        .fieldErrors,
    ).toEqual({ abv: "ABV must be between 20 and 80" });
  });
});

describe("updateEntry", () => {
  test("works over the limit after Pro has lapsed", () => {
    const entries = buildEntries(14);
    const { state } = applyOperation(
      updateEntry(entries[0].id, { notes: "Gift" }),
      buildState({ entries, settings: LAPSED_SETTINGS }),
    );
    expect(state.entries[0].notes).toBe("Gift");
  });

  test("advances updatedAt when the clock was set back", () => {
    const entry = buildEntry({ updatedAt: "2030-01-01T00:00:00.000Z" });
    const { value } = applyOperation(
      updateEntry(entry.id, { notes: "Gift" }),
      buildState({ entries: [entry] }),
    );
    expect(value.after.updatedAt).toBe("2030-01-01T00:00:00.001Z");
  });
});

describe("revertStatusChange", () => {
  const entry = buildEntry({
    status: "open",
    fillLevel: 35,
    openedAt: "2026-03-01",
  });
  const finished = applyOperation(
    changeEntryStatus(entry.id, "finished"),
    buildState({ entries: [entry] }),
  );

  test("restores the entry exactly", () => {
    expect(
      applyOperation(revertStatusChange(finished.value), finished.state).state
        .entries,
    ).toEqual([entry]);
  });

  test("keeps an edit made after the status change", () => {
    const edited = applyOperation(
      updateEntry(entry.id, { notes: "Gift" }),
      finished.state,
    );
    const { state } = applyOperation(
      revertStatusChange(finished.value),
      edited.state,
    );
    expect(state.entries[0]).toMatchObject({
      status: "open",
      fillLevel: 35,
      notes: "Gift",
    });
  });
});

test("deleteEntry removes only that entry's tastings", () => {
  const [deleted, kept] = buildEntries(2);
  const keptTasting = buildTasting(kept);
  const before = buildState({
    entries: [deleted, kept],
    tastings: [...buildTastings(deleted, 3), keptTasting],
  });
  expect(applyOperation(deleteEntry(deleted.id), before).state).toMatchObject({
    entries: [kept],
    tastings: [keptTasting],
  });
});

test("deleteEntry removes the entry's unsaved tasting", () => {
  const entry = buildEntry();
  const before = buildState({
    entries: [entry],
    settings: {
      unsavedTastings: [{ entryId: entry.id, values: { nose: "Seaweed" } }],
    },
  });
  expect(
    applyOperation(deleteEntry(entry.id), before).state.settings
      .unsavedTastings,
  ).toEqual([]);
});

test("createDraftFromEntry copies the facts as owned, without dates", () => {
  const facts = {
    name: "Oban 14",
    abv: 43,
    sizeMl: 700,
    catalogueId: "oban-14",
  };
  const entry = buildEntry({
    ...facts,
    status: "finished",
    fillLevel: 0,
    purchaseDate: "2025-01-01",
    openedAt: "2025-02-01",
    finishedAt: "2025-03-01",
  });
  expect(createDraftFromEntry(entry)).toEqual(buildEntryDraft(facts));
});

describe("tasting operations", () => {
  const entry = buildEntry();

  test("addTasting refuses a free user's twenty-first tasting", () => {
    const state = buildState({
      entries: [entry],
      tastings: buildTastings(entry, 20),
    });
    expect(
      runOperation(addTasting(entry.id, buildTastingDraft()), state).error,
    ).toEqual({ code: "limit", limit: "tastings" });
  });

  test("addTasting refuses an unknown entry", () => {
    expect(
      runOperation(addTasting(entry.id, buildTastingDraft()), buildState())
        .error,
    ).toEqual({ code: "not-found" });
  });

  test("updateTasting refuses a future date", () => {
    const tasting = buildTasting(entry);
    const state = buildState({ entries: [entry], tastings: [tasting] });
    expect(
      runOperation(updateTasting(tasting.id, { tastedOn: "2027-01-09" }), state)
        .error.code,
    ).toBe("invalid");
  });
});

describe("settings operations", () => {
  test("setEntitlement does not grant Pro for an expired entitlement", () => {
    const { state } = applyOperation(
      setEntitlement({
        productId: "pro.monthly",
        expiresAt: "2026-01-01T00:00:00Z",
      }),
      buildState(),
    );
    expect(state.settings.isPro).toBe(false);
  });

  test("setEntitlement returns the same state when nothing changes", () => {
    const before = buildState();
    expect(applyOperation(setEntitlement(null), before).state).toBe(before);
  });

  test("deleteAllData keeps only the Pro fields", () => {
    const entry = buildEntry();
    const before = buildState({
      entries: [entry],
      tastings: [buildTasting(entry)],
      asks: [buildAsk()],
      settings: PRO_SETTINGS,
    });
    expect(applyOperation(deleteAllData(), before).state).toEqual({
      ...INITIAL_STATE,
      settings: { ...INITIAL_STATE.settings, ...PRO_SETTINGS },
    });
  });
});
