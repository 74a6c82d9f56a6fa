import { INITIAL_STATE } from "../collection-state";
import { createBlankDraft } from "../entry-drafts";

export const NOW = new Date(2027, 0, 8, 12);
export const TODAY = "2027-01-08";
export const PRO_SETTINGS = {
  isPro: true,
  proExpiresAt: "2099-01-01T00:00:00.000Z",
  proProductId: "pro.yearly",
};

const CREATED_AT = "2026-06-01T12:00:00.000Z";
let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

export function buildEntryDraft(overrides = {}) {
  return { ...createBlankDraft("GBP"), name: "Talisker 10", ...overrides };
}

export function buildEntry(overrides = {}) {
  return {
    id: createId(),
    ...buildEntryDraft(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildEntries(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildEntry({ name: `Bottle ${index + 1}`, ...overrides }),
  );
}

export function buildTastingDraft(overrides = {}) {
  return {
    tastedOn: "2026-06-01",
    nose: "",
    palate: "",
    finish: "",
    rating: 85,
    serving: null,
    notes: "",
    ...overrides,
  };
}

export function buildTasting(entry, overrides = {}) {
  return {
    id: createId(),
    shelfEntryId: entry.id,
    ...buildTastingDraft(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTastings(entry, count, overrides = {}) {
  return Array.from({ length: count }, () => buildTasting(entry, overrides));
}

export function buildAsk(overrides = {}) {
  return {
    id: createId(),
    whiskyName: "Talisker 10",
    question: "How does it taste?",
    answer: "Peppery and coastal.",
    state: "answered",
    errorCode: null,
    askedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a state whose age gate is confirmed. */
export function buildState({ settings = {}, ...records } = {}) {
  return {
    ...INITIAL_STATE,
    ...records,
    settings: {
      ...INITIAL_STATE.settings,
      ageConfirmedAt: CREATED_AT,
      installId: createId(),
      ...settings,
    },
  };
}

export function runOperation(operation, state, now = NOW) {
  return operation(state, { now, createId });
}

/** Returns `{ state, value }`, and throws when the operation is refused. */
export function applyOperation(operation, state, now = NOW) {
  const result = runOperation(operation, state, now);
  if (!result.ok)
    throw new Error(`Operation failed: ${JSON.stringify(result.error)}`);
  return result.value;
}
