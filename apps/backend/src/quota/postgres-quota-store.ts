import { sql, type Transaction } from "kysely";
import type { Logger } from "pino";
import { createDatabase, type Tables } from "../database/create-database";
import { migrateDatabase } from "../database/migrate-database";
import type { QuotaStore } from "./quota-store";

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

  function runWithInstallLock(
    installDigest: string,
    runQueries: (transaction: Transaction<Tables>) => Promise<unknown>,
  ): Promise<void> {
    // At a stricter level the snapshot would predate the lock and miss the previous holder's rows.
    return database
      .transaction()
      .setIsolationLevel("read committed")
      .execute(async (transaction) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${installDigest}, 0))`.execute(
          transaction,
        );
        await runQueries(transaction);
      });
  }

  return {
    addCharge: (installDigest, createCharge) =>
      runWithInstallLock(installDigest, async (transaction) => {
        const charge = createCharge(
          await transaction
            .selectFrom("quotaCharge")
            .selectAll()
            .where("installDigest", "=", installDigest)
            .execute(),
        );
        if (charge)
          await transaction.insertInto("quotaCharge").values(charge).execute();
      }),

    // The lock orders the DELETE after a COMMIT that is still in flight.
    removeCharge: ({ installDigest, id }) =>
      runWithInstallLock(installDigest, (transaction) =>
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
