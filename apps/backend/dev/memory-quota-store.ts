import type { Charge, QuotaStore } from "../src/quota/quota-store";

/** Atomic within one process, because no method awaits. A restart resets the quota. */
export function createMemoryQuotaStore(): QuotaStore {
  let charges: Charge[] = [];
  return {
    async addCharge(installDigest, createCharge) {
      const newCharge = createCharge(
        charges.filter((charge) => charge.installDigest === installDigest),
      );
      if (newCharge) charges.push(newCharge);
    },
    async removeCharge({ id }) {
      charges = charges.filter((charge) => charge.id !== id);
    },
    async purgeMonthsBefore(month) {
      charges = charges.filter((charge) => charge.month >= month);
    },
    async close() {},
  };
}
