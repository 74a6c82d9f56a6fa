import { FREE_QUESTIONS_PER_MONTH } from "@valinch/guide-api/schemas";
import type { Charge } from "./quota-store";

const HOUR_MS = 3_600_000;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

// A retry is recorded too, so its question still counts if a concurrent
// identical request is refunded. The limit bounds an install's rows.
const MAX_CHARGES_PER_QUESTION = 3;

export interface QuotaDecision {
  isAllowed: boolean;
  /** The month in which to record the request, or null to record nothing. */
  chargeMonth: string | null;
}

function getMonthAtOffset(now: Date, offsetMs: number): string {
  return new Date(now.getTime() + offsetMs).toISOString().slice(0, 7);
}

/** Returns the earliest month that is still current in some time zone. */
export function getEarliestCurrentMonth(now: Date): string {
  return getMonthAtOffset(now, MIN_UTC_OFFSET_MS);
}

function countQuestions(charges: Charge[], month: string): number {
  return new Set(
    charges
      .filter((charge) => charge.month === month)
      .map((charge) => charge.questionDigest),
  ).size;
}

export function decideQuota(
  charges: Charge[],
  questionDigest: string,
  now: Date,
): QuotaDecision {
  // The ending month is filled first, so the new month is never charged
  // more questions than the device, in any time zone, has counted in it.
  const currentMonths = [
    getEarliestCurrentMonth(now),
    getMonthAtOffset(now, MAX_UTC_OFFSET_MS),
  ];
  const sameQuestionCharges = charges.filter(
    (charge) =>
      charge.questionDigest === questionDigest &&
      currentMonths.includes(charge.month),
  );
  if (sameQuestionCharges.length >= MAX_CHARGES_PER_QUESTION)
    return { isAllowed: true, chargeMonth: null };

  const chargeMonth =
    sameQuestionCharges[0]?.month ??
    currentMonths.find(
      (month) => countQuestions(charges, month) < FREE_QUESTIONS_PER_MONTH,
    ) ??
    null;
  return { isAllowed: chargeMonth !== null, chargeMonth };
}
