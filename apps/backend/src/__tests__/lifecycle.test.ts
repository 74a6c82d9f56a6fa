import { expect, onTestFinished, test, vi } from "vitest";
import { createMemoryQuotaStore } from "../../dev/memory-quota-store";
import { spawnServer } from "./support/server-process";
import {
  createTestSchema,
  describeWithPostgres,
} from "./support/test-database";
import { createPausedStore, startTestServer } from "./support/test-server";

const MARCH = "2027-03-15T12:00Z";

test("purges past months at start", async () => {
  const quotaStore = createMemoryQuotaStore();
  const marchServer = await startTestServer({ quotaStore });
  await marchServer.exhaustQuota();
  await startTestServer({ quotaStore, getNow: () => new Date("2027-04-02") });
  expect(await marchServer.exhaustQuota()).toBe(5);
});

test.each([
  ["keeps March while it is current at UTC-12", "2027-04-01T11:59Z", 0],
  ["deletes March once it has ended everywhere", "2027-04-01T12:00Z", 5],
])("the periodic purge %s", async (_, purgeTime, expectedAllowance) => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const server = await startTestServer();
  onTestFinished(() => vi.useRealTimers());
  await server.exhaustQuota();
  server.setTime(purgeTime);
  await vi.advanceTimersByTimeAsync(60_000);
  server.setTime(MARCH);
  expect(await server.exhaustQuota()).toBe(expectedAllowance);
});

test("shutdown answers a request in flight", async () => {
  const { quotaStore, paused, resume } = createPausedStore();
  const server = await startTestServer({ quotaStore });
  const response = server.ask();
  await paused;
  const closing = server.close();
  resume();
  await closing;
  expect((await response).status).toBe(200);
});

describeWithPostgres("two server processes", () => {
  test("give exactly five answers to 40 concurrent questions from one install", async () => {
    const { databaseUrl } = await createTestSchema();
    const spawnProcess = () =>
      spawnServer(
        ["--import=tsx", "src/__tests__/support/fixed-clock-entry.ts"],
        { DATABASE_URL: databaseUrl },
      );
    const servers = await Promise.all([spawnProcess(), spawnProcess()]);
    const statuses = await Promise.all(
      servers.map((server) => server.askNewQuestions(20)),
    );
    expect(statuses.flat().sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(35).fill(429),
    ]);
  });
});
