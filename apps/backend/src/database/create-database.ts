import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { Pool } from "pg";
import type { Logger } from "pino";
import { getDatabaseErrorReason } from "../error-summary";
import type { Charge } from "../quota/quota-store";

const DATABASE_TIMEOUT_MS = 3000;

export interface Tables {
  quotaCharge: Charge;
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
): Kysely<Tables> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // In pipeline mode a query timeout closes the connection. Otherwise the pool would reuse it, still blocked.
    pipeline: true,
    // By the time one stalled query times out, the idle connections that stalled with it are gone.
    idleTimeoutMillis: DATABASE_TIMEOUT_MS,
    // PostgreSQL enforces these two, so an unreachable server process cannot keep an install's lock.
    statement_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    allowExitOnIdle: true,
  });

  // An "error" event without a listener ends the process. A client in use
  // also rejects its query, and that rejection is what gets logged.
  pool.on("connect", (client) => client.on("error", () => {}));
  pool.on("error", (error) =>
    logger.warn(
      { reason: getDatabaseErrorReason(error) },
      "Idle database connection lost",
    ),
  );

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
