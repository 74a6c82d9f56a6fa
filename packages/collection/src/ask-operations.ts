import { compareStrings } from "@valinch/text/search-text";
import { failIfPending, type GuideAsk } from "./guide-ask";
import {
  FREE_LIMITS,
  getRemainingCount,
  getUsedCount,
  isProActive,
} from "./limits";
import { getMonthKey, toLocalDate } from "./local-date";
import { replaceRecord, type Operation } from "./operation";
import { findRecord } from "./record-index";
import { err, ok, type Result } from "./result";

export interface StartedAsk {
  askId: string;
  installId: string;
  isPro: boolean;
}

/**
 * Adds a pending question, in place of an identical failed one.
 * The value is null when an identical question is already pending.
 */
export function startAsk({
  whiskyName,
  question,
}: Pick<GuideAsk, "whiskyName" | "question">): Operation<StartedAsk | null> {
  return (state, { now, createId }) => {
    const { installId } = state.settings;
    if (installId === null) return err({ code: "not-found" });
    const previous = state.asks.find(
      (ask) =>
        ask.state !== "answered" &&
        ask.whiskyName === whiskyName &&
        ask.question === question,
    );
    if (previous?.state === "pending") return ok({ state, value: null });
    if (getRemainingCount(state, "asks", now) === 0)
      return err({ code: "limit", limit: "asks" });

    const ask: GuideAsk = {
      id: previous?.id ?? createId(),
      whiskyName,
      question,
      answer: null,
      state: "pending",
      errorCode: null,
      askedAt: now.toISOString(),
    };
    return ok({
      state: {
        ...state,
        asks: [...state.asks.filter((other) => other !== previous), ask],
      },
      value: {
        askId: ask.id,
        installId,
        isPro: isProActive(state.settings, now),
      },
    });
  };
}

/** Records the answer or the error code. Does nothing when all data was deleted in the meantime. */
export function settleAsk(
  askId: string,
  outcome: Result<string, string>,
  wasAskedWithPro: boolean,
): Operation {
  return (state, { now }) => {
    const ask = findRecord(state.asks, askId);
    if (!ask) return ok({ state, value: undefined });

    const settled: GuideAsk = outcome.ok
      ? { ...ask, state: "answered", answer: outcome.value, errorCode: null }
      : { ...ask, state: "failed", errorCode: outcome.error };
    let usedCount = getUsedCount(state, "asks", now);
    if (outcome.ok && !wasAskedWithPro) usedCount += 1;
    if (settled.errorCode === "quota") usedCount = FREE_LIMITS.asks;

    const settings = {
      ...state.settings,
      asksMonthKey: getMonthKey(toLocalDate(now)),
      asksUsedThisMonth: Math.min(usedCount, FREE_LIMITS.asks),
    };
    return ok({
      state: { ...state, asks: replaceRecord(state.asks, settled), settings },
      value: undefined,
    });
  };
}

/** Does not refund the quota. A pending question stays, because its answer must still be counted. */
export function deleteAsk(askId: string): Operation {
  return (state) =>
    ok({
      state: {
        ...state,
        asks: state.asks.filter(
          (ask) => ask.id !== askId || ask.state === "pending",
        ),
      },
      value: undefined,
    });
}

export function failPendingAsks(): Operation {
  return (state) => {
    const hasPendingAsks = state.asks.some((ask) => ask.state === "pending");
    return ok({
      state: hasPendingAsks
        ? { ...state, asks: state.asks.map(failIfPending) }
        : state,
      value: undefined,
    });
  };
}

/** Reverses `deleteAsk`. */
export function restoreAsk(ask: GuideAsk): Operation {
  return (state) =>
    ok({
      state: {
        ...state,
        asks: [...state.asks.filter(({ id }) => id !== ask.id), ask],
      },
      value: undefined,
    });
}

export function sortAsksNewestFirst(asks: readonly GuideAsk[]): GuideAsk[] {
  return asks
    .slice()
    .reverse()
    .sort((left, right) => compareStrings(right.askedAt, left.askedAt));
}
