import { exec } from "node:child_process";
import { promisify } from "node:util";
import { beforeAll, describe, expect, test } from "vitest";
import { answerQuestion } from "../answers/answer-question";
import { startDatabaseProxy } from "./support/database-proxy";
import { BACKEND_DIRECTORY, spawnServer } from "./support/server-process";
import {
  createTestSchema,
  describeWithPostgres,
} from "./support/test-database";
import { REQUEST } from "./support/test-server";

const BUILT_ENTRY = ["dist/index.js"];
const DEV_ENTRY = ["--import=tsx", "dev/index.ts"];
const ORIGIN = "https://app.example";

async function getAllowedOrigin(server) {
  const { headers } = await server.ask({}, { headers: { origin: ORIGIN } });
  return headers.get("access-control-allow-origin");
}

beforeAll(() => promisify(exec)("npm run build", { cwd: BACKEND_DIRECTORY }));

test("the built server exits with code 1 without DATABASE_URL", async () => {
  const server = await spawnServer(BUILT_ENTRY);
  expect(server.firstLog.msg).toContain("DATABASE_URL must be set");
  expect(await server.exitCode).toBe(1);
});

describeWithPostgres("the built server", () => {
  async function spawnBuiltServer(variables = {}) {
    const { databaseUrl } = await createTestSchema();
    return spawnServer(BUILT_ENTRY, {
      DATABASE_URL: databaseUrl,
      ...variables,
    });
  }

  test("migrates an empty schema and gives the real answer", async () => {
    const response = await (await spawnBuiltServer()).ask();
    expect(await response.json()).toEqual({ answer: answerQuestion(REQUEST) });
  });

  test.each([
    ["", null],
    [ORIGIN, ORIGIN],
  ])("with CORS_ORIGINS=%j allows the origin %s", async (origins, expected) => {
    expect(
      await getAllowedOrigin(await spawnBuiltServer({ CORS_ORIGINS: origins })),
    ).toBe(expected);
  });

  test.each(["SIGTERM", "SIGINT"])(
    "exits with code 0 on %s",
    async (signal) => {
      const server = await spawnBuiltServer();
      await server.ask();
      server.child.kill(signal);
      expect(await server.exitCode).toBe(0);
    },
  );

  test("exits with code 1 if the database is unreachable at start", async () => {
    const proxy = await startDatabaseProxy(
      (await createTestSchema()).databaseUrl,
    );
    proxy.dropConnections();
    const server = await spawnServer(BUILT_ENTRY, {
      DATABASE_URL: proxy.databaseUrl,
    });
    expect(await server.exitCode).toBe(1);
  });
});

describe("the dev entry", () => {
  test("gives the real answer without a database", async () => {
    const response = await (await spawnServer(DEV_ENTRY)).ask();
    expect(await response.json()).toEqual({ answer: answerQuestion(REQUEST) });
  });

  test("allows any origin", async () => {
    expect(await getAllowedOrigin(await spawnServer(DEV_ENTRY))).toBe("*");
  });

  describeWithPostgres("with a database", () => {
    test("stores the quota in it", async () => {
      const { databaseUrl, client } = await createTestSchema();
      await (await spawnServer(DEV_ENTRY, { DATABASE_URL: databaseUrl })).ask();
      expect((await client.query("select from quota_charge")).rowCount).toBe(1);
    });
  });
});
