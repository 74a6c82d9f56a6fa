import * as z from "zod/mini";
import { answerQuestion } from "../src/answers/answer-question";
import { environmentSchema, parseEnvironment } from "../src/environment";
import { openPostgresQuotaStore } from "../src/quota/postgres-quota-store";
import { runServerProcess } from "../src/run-server-process";
import { createMemoryQuotaStore } from "./memory-quota-store";

await runServerProcess(async (logger) => {
  const { DATABASE_URL, PORT, LISTEN_HOST } = parseEnvironment(
    z.partial(environmentSchema, { DATABASE_URL: true }),
    process.env,
  );
  return {
    answerQuestion,
    quotaStore: DATABASE_URL
      ? await openPostgresQuotaStore(DATABASE_URL, logger)
      : createMemoryQuotaStore(),
    getNow: () => new Date(),
    corsOrigins: "*",
    port: PORT,
    host: LISTEN_HOST,
  };
});
