// The release wiring with a mid-month clock, so that the allowance is five on any day that the tests run.
import { openPostgresQuotaStore } from "../../quota/postgres-quota-store";
import { runServerProcess } from "../../run-server-process";

await runServerProcess(async (logger) => ({
  answerQuestion: () => "Peppery.",
  quotaStore: await openPostgresQuotaStore(process.env.DATABASE_URL, logger),
  getNow: () => new Date("2027-03-15T12:00Z"),
  corsOrigins: [],
  port: 0,
  host: "127.0.0.1",
}));
