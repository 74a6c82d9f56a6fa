import { describe, expect, test } from "vitest";
import {
  deleteAsk,
  failPendingAsks,
  restoreAsk,
  settleAsk,
  sortAsksNewestFirst,
  startAsk,
} from "../ask-operations";
import { INITIAL_STATE } from "../collection-state";
import { err, ok } from "../result";
import {
  applyOperation,
  buildAsk,
  buildState,
  PRO_SETTINGS,
  runOperation,
} from "./builders";

const INPUT = { whiskyName: "Oban 14", question: "Is it smoky?" };
const LIMIT_ERROR = { code: "limit", limit: "asks" };
const NEXT_MONTH = new Date(2027, 1, 1);
const pendingAsk = buildAsk({ state: "pending", answer: null });

function buildQuotaState(asksUsedThisMonth, asks = [], settings = {}) {
  return buildState({
    asks,
    settings: { asksMonthKey: "2027-01", asksUsedThisMonth, ...settings },
  });
}

describe("startAsk", () => {
  test("adds a pending question without counting it", () => {
    const { state, value } = applyOperation(
      startAsk(INPUT),
      buildQuotaState(4),
    );
    expect(state.asks).toMatchObject([
      { ...INPUT, id: value.askId, state: "pending" },
    ]);
    expect(state.settings.asksUsedThisMonth).toBe(4);
  });

  test("refuses a sixth question", () => {
    expect(runOperation(startAsk(INPUT), buildQuotaState(5))).toEqual(
      err(LIMIT_ERROR),
    );
  });

  test("reserves quota for a pending question", () => {
    expect(
      runOperation(startAsk(INPUT), buildQuotaState(4, [pendingAsk])),
    ).toEqual(err(LIMIT_ERROR));
  });

  test("allows a question at local midnight of a new month", () => {
    expect(
      runOperation(startAsk(INPUT), buildQuotaState(5), NEXT_MONTH).ok,
    ).toBe(true);
  });

  test("has no limit with Pro", () => {
    const { value } = applyOperation(
      startAsk(INPUT),
      buildQuotaState(5, [], PRO_SETTINGS),
    );
    expect(value.isPro).toBe(true);
  });

  test("ignores a question that is already pending", () => {
    const state = buildQuotaState(0, [pendingAsk]);
    expect(applyOperation(startAsk(pendingAsk), state)).toEqual({
      state,
      value: null,
    });
  });

  test("replaces an identical failed question", () => {
    const failedAsk = { ...pendingAsk, state: "failed", errorCode: "timeout" };
    const { state } = applyOperation(
      startAsk(failedAsk),
      buildQuotaState(0, [failedAsk]),
    );
    expect(state.asks).toMatchObject([
      { id: failedAsk.id, state: "pending", errorCode: null },
    ]);
  });

  test("keeps an identical answered question", () => {
    const ask = buildAsk();
    const { state } = applyOperation(startAsk(ask), buildQuotaState(1, [ask]));
    expect(state.asks).toMatchObject([ask, { state: "pending" }]);
  });

  test("is refused without an installId", () => {
    expect(runOperation(startAsk(INPUT), INITIAL_STATE)).toEqual(
      err({ code: "not-found" }),
    );
  });
});

describe("settleAsk", () => {
  function settlePendingAsk(outcome, { isPro = false, now = undefined } = {}) {
    return applyOperation(
      settleAsk(pendingAsk.id, outcome, isPro),
      buildQuotaState(2, [pendingAsk]),
      now,
    ).state;
  }

  test.each([
    [ok("Gently."), { state: "answered", answer: "Gently." }, 3],
    [err("timeout"), { state: "failed", errorCode: "timeout" }, 2],
    [err("quota"), { state: "failed", errorCode: "quota" }, 5],
  ])(
    "records %j as %j with a count of %i",
    (outcome, expectedAsk, asksUsedThisMonth) => {
      expect(settlePendingAsk(outcome)).toMatchObject({
        asks: [expectedAsk],
        settings: { asksUsedThisMonth },
      });
    },
  );

  test("does not count a question asked with Pro", () => {
    const { settings } = settlePendingAsk(ok("Gently."), { isPro: true });
    expect(settings.asksUsedThisMonth).toBe(2);
  });

  test("restarts the count in a new month", () => {
    const { settings } = settlePendingAsk(ok("Gently."), { now: NEXT_MONTH });
    expect(settings).toMatchObject({
      asksMonthKey: "2027-02",
      asksUsedThisMonth: 1,
    });
  });

  test("changes nothing when the question no longer exists", () => {
    const { state } = applyOperation(
      settleAsk(pendingAsk.id, ok("Gently."), false),
      INITIAL_STATE,
    );
    expect(state).toBe(INITIAL_STATE);
  });
});

describe("deleteAsk", () => {
  test("does not refund the quota", () => {
    const ask = buildAsk();
    const { state } = applyOperation(
      deleteAsk(ask.id),
      buildQuotaState(5, [ask]),
    );
    expect(state).toMatchObject({
      asks: [],
      settings: { asksUsedThisMonth: 5 },
    });
  });

  test("keeps a pending question", () => {
    const { state } = applyOperation(
      deleteAsk(pendingAsk.id),
      buildQuotaState(0, [pendingAsk]),
    );
    expect(state.asks).toEqual([pendingAsk]);
  });
});

test("restoreAsk adds a question only once", () => {
  const ask = buildAsk();
  const { state } = applyOperation(restoreAsk(ask), buildState());
  expect(applyOperation(restoreAsk(ask), state).state.asks).toEqual([ask]);
});

describe("failPendingAsks", () => {
  test("marks only pending questions as interrupted", () => {
    const ask = buildAsk();
    const { state } = applyOperation(
      failPendingAsks(),
      buildState({ asks: [ask, pendingAsk] }),
    );
    expect(state.asks).toEqual([
      ask,
      { ...pendingAsk, state: "failed", errorCode: "interrupted" },
    ]);
  });

  test("returns the same state when no question is pending", () => {
    const state = buildState({ asks: [buildAsk()] });
    expect(applyOperation(failPendingAsks(), state).state).toBe(state);
  });
});

test("sortAsksNewestFirst orders by askedAt, then by insertion", () => {
  const newest = buildAsk({ askedAt: "2026-07-01T12:00:00.000Z" });
  const [first, second] = [buildAsk(), buildAsk()];
  expect(sortAsksNewestFirst([newest, first, second])).toEqual([
    newest,
    second,
    first,
  ]);
});
