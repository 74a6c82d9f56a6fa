import { answerQuestion } from "./answers/answer-question";
import { environmentSchema, parseEnvironment } from "./environment";
import { openPostgresQuotaStore } from "./quota/postgres-quota-store";
import { runServerProcess } from "./run-server-process";

await runServerProcess(async (logger) => {
  const environment = parseEnvironment(environmentSchema, process.env);
  return {
    answerQuestion,
    quotaStore: await openPostgresQuotaStore(environment.DATABASE_URL, logger),
    getNow: () => new Date(),
    corsOrigins: environment.CORS_ORIGINS,
    port: environment.PORT,
    host: environment.LISTEN_HOST,
  };
});
