import { sql, type Transaction } from "kysely";
import type { Logger } from "pino";
import { createBatcher } from "../database/create-batcher";
import { createDatabase, type Tables } from "../database/create-database";
import { migrateDatabase } from "../database/migrate-database";
import type { Charge, QuotaStore } from "./quota-store";

// PostgreSQL sizes its lock table for 64 locks a transaction by default.
const CHARGE_BATCH_SIZE = 50;
// Keeps each DELETE well inside the statement timeout.
const PURGE_BATCH_SIZE = 5000;

/** Connects and migrates. Rejects if the database is unreachable. */
export async function openPostgresQuotaStore(
  databaseUrl: string,
  logger: Logger,
): Promise<QuotaStore> {
  const database = createDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }

  function runWithInstallLocks(
    installDigests: string[],
    runQueries: (transaction: Transaction<Tables>) => Promise<unknown>,
  ): Promise<void> {
    // Sorted, so that two transactions cannot deadlock.
    const lockQuery = sql`
      select pg_advisory_xact_lock(hashtextextended(digest, 0))
      from unnest(${installDigests.toSorted()}::text[]) as digest`;
    // At a stricter level the snapshot would predate the lock and miss the previous holder's rows.
    return database
      .transaction()
      .setIsolationLevel("read committed")
      .execute(async (transaction) => {
        await lockQuery.execute(transaction);
        await runQueries(transaction);
      });
  }

  // Concurrent requests share one transaction, since its five round trips dominate a request's cost.
  const addToBatch = createBatcher<Parameters<QuotaStore["addCharge"]>>(
    CHARGE_BATCH_SIZE,
    (additions) => {
      const installDigests = additions.map(([installDigest]) => installDigest);
      return runWithInstallLocks(installDigests, async (transaction) => {
        const storedCharges = await transaction
          .selectFrom("quotaCharge")
          .selectAll()
          .where("installDigest", "in", installDigests)
          .execute();
        const newCharges: Charge[] = [];
        for (const [installDigest, createCharge] of additions) {
          const newCharge = createCharge(
            [...storedCharges, ...newCharges].filter(
              (charge) => charge.installDigest === installDigest,
            ),
          );
          if (newCharge) newCharges.push(newCharge);
        }
        if (newCharges.length > 0)
          await transaction
            .insertInto("quotaCharge")
            .values(newCharges)
            .execute();
      });
    },
  );

  return {
    addCharge: (...addition) => addToBatch(addition),

    // The lock orders the DELETE after a COMMIT that is still in flight.
    removeCharge: ({ installDigest, id }) =>
      runWithInstallLocks([installDigest], (transaction) =>
        transaction.deleteFrom("quotaCharge").where("id", "=", id).execute(),
      ),

    async purgeMonthsBefore(month) {
      const expiredIds = database
        .selectFrom("quotaCharge")
        .select("id")
        .where("month", "<", month)
        .limit(PURGE_BATCH_SIZE);
      while (true) {
        const { numDeletedRows } = await database
          .deleteFrom("quotaCharge")
          .where("id", "in", expiredIds)
          .executeTakeFirstOrThrow();
        if (numDeletedRows < PURGE_BATCH_SIZE) return;
      }
    },

    close: () => database.destroy(),
  };
}
