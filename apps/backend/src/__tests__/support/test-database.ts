import { Client } from "pg";
import { pino } from "pino";
import { describe, onTestFinished } from "vitest";
import { openPostgresQuotaStore } from "../../quota/postgres-quota-store";

const DATABASE_URL = process.env.DATABASE_URL;
if (!DATABASE_URL && process.env.CI === "true")
  throw new Error("DATABASE_URL is required when CI=true");

export function describeWithPostgres(name, defineTests) {
  describe.skipIf(!DATABASE_URL)(
    `${name} (requires DATABASE_URL)`,
    defineTests,
  );
}

/** Creates a schema that is dropped after the current test. */
export async function createTestSchema() {
  const schema = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  const url = new URL(DATABASE_URL);
  url.searchParams.set("options", `-c search_path=${schema}`);
  const client = new Client(url.href);
  await client.connect();
  // One test at a time: Kysely's migrator inspects every schema, and fails if one is dropped meanwhile.
  await client.query("select pg_advisory_lock(hashtext('valinch tests'))");
  await client.query(`create schema ${schema}`);
  onTestFinished(async () => {
    await client.query(`drop schema ${schema} cascade`);
    await client.end();
  });
  return { databaseUrl: url.href, client };
}

export async function openTestStore(databaseUrl) {
  const store = await openPostgresQuotaStore(
    databaseUrl,
    pino({ enabled: false }),
  );
  onTestFinished(() => store.close());
  return store;
}
