import { describe, expect, test } from "vitest";
import { createMemoryQuotaStore } from "../../dev/memory-quota-store";
import {
  createTestSchema,
  describeWithPostgres,
  openTestStore,
} from "./support/test-database";

function buildCharge(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    installDigest: "install",
    questionDigest: "question",
    month: "2027-03",
    ...overrides,
  };
}

async function insertCharge(store, overrides = {}) {
  const charge = buildCharge(overrides);
  await store.addCharge(charge.installDigest, () => charge);
  return charge;
}

async function readCharges(store) {
  let charges;
  await store.addCharge("install", (existingCharges) => {
    charges = existingCharges;
    return null;
  });
  return charges;
}

function defineContractTests(openStore) {
  test("reads back only the install's own charges", async () => {
    const store = await openStore();
    const charge = await insertCharge(store);
    await insertCharge(store, { installDigest: "other" });
    expect(await readCharges(store)).toEqual([charge]);
  });

  test("serialises concurrent additions for one install", async () => {
    const store = await openStore();
    await Promise.all(
      Array.from({ length: 400 }, () =>
        store.addCharge("install", (charges) =>
          charges.length < 5 ? buildCharge() : null,
        ),
      ),
    );
    expect(await readCharges(store)).toHaveLength(5);
  });

  test("keeps concurrent additions for different installs apart", async () => {
    const store = await openStore();
    const [, charges] = await Promise.all([
      insertCharge(store, { installDigest: "other" }),
      readCharges(store),
    ]);
    expect(charges).toEqual([]);
  });

  test("removes only the given charge, however often it is asked", async () => {
    const store = await openStore();
    const keptCharge = await insertCharge(store);
    const refundedCharge = await insertCharge(store);
    await store.removeCharge(refundedCharge);
    await store.removeCharge(refundedCharge);
    expect(await readCharges(store)).toEqual([keptCharge]);
  });

  test("purges only earlier months", async () => {
    const store = await openStore();
    for (const month of ["2026-12", "2027-01", "2027-02"])
      await insertCharge(store, { month });
    await store.purgeMonthsBefore("2027-01");
    const months = (await readCharges(store)).map((charge) => charge.month);
    expect(months.sort()).toEqual(["2027-01", "2027-02"]);
  });
}

describe("the in-memory store", () =>
  defineContractTests(createMemoryQuotaStore));

describeWithPostgres("the PostgreSQL store", () => {
  defineContractTests(async () =>
    openTestStore((await createTestSchema()).databaseUrl),
  );

  test("keeps its charges when it is opened and migrated again", async () => {
    const { databaseUrl } = await createTestSchema();
    const charge = await insertCharge(await openTestStore(databaseUrl));
    expect(await readCharges(await openTestStore(databaseUrl))).toEqual([
      charge,
    ]);
  });

  test("two stores can charge the same installs in opposite orders", async () => {
    const { databaseUrl, client } = await createTestSchema();
    const stores = [
      await openTestStore(databaseUrl),
      await openTestStore(databaseUrl),
    ];
    const digests = Array.from(
      { length: 500 },
      (_, index) => `install-${index % 50}`,
    );
    await Promise.all([
      ...digests.map((installDigest) =>
        insertCharge(stores[0], { installDigest }),
      ),
      ...digests
        .toReversed()
        .map((installDigest) => insertCharge(stores[1], { installDigest })),
    ]);
    expect((await client.query("select from quota_charge")).rowCount).toBe(
      1000,
    );
  });

  test("purges more rows than one batch", async () => {
    const { databaseUrl, client } = await createTestSchema();
    const store = await openTestStore(databaseUrl);
    await client.query(
      "insert into quota_charge select gen_random_uuid(), 'install', 'question', '2027-01' from generate_series(1, 12000)",
    );
    await store.purgeMonthsBefore("2027-02");
    expect(await readCharges(store)).toEqual([]);
  });
});
