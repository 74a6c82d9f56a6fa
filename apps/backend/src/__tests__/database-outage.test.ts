import { expect, test, vi } from "vitest";
import { startDatabaseProxy } from "./support/database-proxy";
import {
  createTestSchema,
  describeWithPostgres,
  openTestStore,
} from "./support/test-database";
import { startTestServer } from "./support/test-server";

const WAIT_TIMEOUT_MS = 10_000;

async function startProxiedServer() {
  const { databaseUrl, client } = await createTestSchema();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startTestServer({
    quotaStore: await openTestStore(proxy.databaseUrl),
  });
  // Leaves idle connections in the pool for the fault to break.
  await server.exhaustQuota({ installId: crypto.randomUUID() });
  await client.query("truncate quota_charge");
  return { server, proxy, client };
}

/** Locks the table, sends a request and waits until PostgreSQL has blocked it. */
async function startBlockedRequest(server, client, init = {}) {
  await client.query("begin; lock table quota_charge");
  const response = server.ask({}, init);
  await vi.waitUntil(async () => {
    const { rowCount } = await client.query(
      "select from pg_locks where relation = 'quota_charge'::regclass and not granted",
    );
    return rowCount > 0;
  }, WAIT_TIMEOUT_MS);
  return { response, releaseLock: () => client.query("commit") };
}

describeWithPostgres("a database outage", () => {
  test.each([
    "dropConnections",
    "stallConnections",
    "dropCommitAcknowledgements",
  ])(
    "%s gives 503, then the server recovers with nothing charged",
    async (fault) => {
      const { server, proxy } = await startProxiedServer();
      proxy[fault]();
      expect(await server.askNewQuestions(10)).toEqual(Array(10).fill(503));
      proxy.clearFault();
      expect(await server.exhaustQuota()).toBe(5);
    },
  );

  test("a connection lost in mid-transaction gives 503", async () => {
    const { server, proxy, client } = await startProxiedServer();
    const { response, releaseLock } = await startBlockedRequest(server, client);
    proxy.dropConnections();
    await releaseLock();
    expect(await (await response).json()).toEqual({ code: "unavailable" });
  });

  test("a request that times out on a lock costs nothing", async () => {
    const { server, client } = await startProxiedServer();
    const { response, releaseLock } = await startBlockedRequest(server, client);
    const { status } = await response;
    await releaseLock();
    expect([status, await server.exhaustQuota()]).toEqual([503, 5]);
  });

  test("a client that disconnects while the database is slow costs nothing", async () => {
    const { server, client } = await startProxiedServer();
    const controller = new AbortController();
    const { response, releaseLock } = await startBlockedRequest(
      server,
      client,
      { signal: controller.signal },
    );
    controller.abort();
    await expect(response).rejects.toThrow();
    await releaseLock();
    await vi.waitUntil(
      () => server.logs.some(({ status }) => status === 499),
      WAIT_TIMEOUT_MS,
    );
    expect(await server.exhaustQuota()).toBe(5);
  });

  test("an unacknowledged commit is deleted by shutdown at the latest", async () => {
    const { server, proxy, client } = await startProxiedServer();
    const countRows = async () =>
      (await client.query("select from quota_charge")).rowCount;
    proxy.dropCommitAcknowledgements();
    await server.ask();
    expect(await countRows()).toBe(1);
    proxy.clearFault();
    await server.close();
    expect(await countRows()).toBe(0);
  });

  test("a full quota gives 503, not 429", async () => {
    const { server, proxy } = await startProxiedServer();
    await server.exhaustQuota();
    proxy.dropConnections();
    expect((await server.ask()).status).toBe(503);
  });

  test("a pro question, which needs no quota, is still answered", async () => {
    const { server, proxy } = await startProxiedServer();
    proxy.dropConnections();
    expect((await server.ask({ pro: true })).status).toBe(200);
  });
});
