/** The record of one answered free request. */
export interface Charge {
  /** Random for each request, so that a refund is idempotent and removes no other request's charge. */
  id: string;
  installDigest: string;
  questionDigest: string;
  /** YYYY-MM. */
  month: string;
}

/** Atomic storage of charges. The rules are in quota-policy.ts. */
export interface QuotaStore {
  /** Under the install's lock, passes its charges to `createCharge` and inserts the result, unless null. */
  addCharge(
    installDigest: string,
    createCharge: (existingCharges: Charge[]) => Charge | null,
  ): Promise<void>;
  removeCharge(charge: Charge): Promise<void>;
  purgeMonthsBefore(month: string): Promise<void>;
  close(): Promise<void>;
}
