import { randomUUID } from "node:crypto";
import type { AskRequest } from "@valinch/guide-api/schemas";
import type { Logger } from "pino";
import { getDatabaseErrorReason } from "../error-summary";
import { decideQuota, getEarliestCurrentMonth } from "./quota-policy";
import type { Charge, QuotaStore } from "./quota-store";
import { digestRequest } from "./request-digests";

export interface QuotaDependencies {
  quotaStore: QuotaStore;
  getNow: () => Date;
  logger: Logger;
}

export type ChargeStatus = "allowed" | "exhausted" | "aborted" | "unavailable";
export type QuotaService = ReturnType<typeof createQuotaService>;

export function createQuotaService({
  quotaStore,
  getNow,
  logger,
}: QuotaDependencies) {
  // Charges of unanswered requests that may still be stored, by id. They never count.
  const pendingRefunds = new Map<string, Charge>();

  async function refundCharge(charge: Charge) {
    pendingRefunds.set(charge.id, charge);
    await quotaStore.removeCharge(charge);
    pendingRefunds.delete(charge.id);
  }

  function logStoreError(error: unknown) {
    logger.error(
      { reason: getDatabaseErrorReason(error) },
      "Quota store unavailable",
    );
  }

  return {
    /** Never rejects. Only "allowed" uses quota. `signal` aborts when the client disconnects. */
    async chargeRequest(
      request: AskRequest,
      signal: AbortSignal,
    ): Promise<ChargeStatus> {
      // Not recorded, so that the free allowance is whole after a lapse, as in the app.
      if (request.pro) return "allowed";

      const digests = digestRequest(request);
      const attempt: { isAllowed: boolean; charge: Charge | null } = {
        isAllowed: false,
        charge: null,
      };
      // Read before waiting for the lock, during which the month could end.
      const now = getNow();
      try {
        await quotaStore.addCharge(digests.installDigest, (existingCharges) => {
          const { isAllowed, chargeMonth } = decideQuota(
            existingCharges.filter(({ id }) => !pendingRefunds.has(id)),
            digests.questionDigest,
            now,
          );
          attempt.isAllowed = isAllowed;
          if (chargeMonth !== null && !signal.aborted)
            attempt.charge = {
              ...digests,
              id: randomUUID(),
              month: chargeMonth,
            };
          return attempt.charge;
        });
        if (!signal.aborted) return attempt.isAllowed ? "allowed" : "exhausted";
        if (attempt.charge) await refundCharge(attempt.charge);
        return "aborted";
      } catch (error) {
        // A COMMIT whose acknowledgement was lost may have been applied.
        if (attempt.charge)
          pendingRefunds.set(attempt.charge.id, attempt.charge);
        logStoreError(error);
        return "unavailable";
      }
    },

    /** Applies pending refunds and purges past months. Never rejects: the next run retries. */
    async runMaintenance(): Promise<void> {
      try {
        for (const charge of pendingRefunds.values())
          await refundCharge(charge);
        await quotaStore.purgeMonthsBefore(getEarliestCurrentMonth(getNow()));
      } catch (error) {
        logStoreError(error);
      }
    },
  };
}
