import { describe, expect, test, vi } from "vitest";
import {
  createPausedStore,
  REQUEST,
  startTestServer,
} from "./support/test-server";

test("a free install gets five answers", async () => {
  expect(await (await startTestServer()).exhaustQuota()).toBe(5);
});

test("the sixth question gets 429 with the quota code", async () => {
  const server = await startTestServer();
  await server.askNewQuestions(5);
  const response = await server.ask();
  expect([response.status, await response.json()]).toEqual([
    429,
    { code: "quota" },
  ]);
});

test("each install has its own quota", async () => {
  const server = await startTestServer();
  await server.exhaustQuota();
  expect(await server.exhaustQuota({ installId: crypto.randomUUID() })).toBe(5);
});

test("an upper-case installId is the same install", async () => {
  const server = await startTestServer();
  await server.exhaustQuota();
  expect(
    await server.exhaustQuota({ installId: REQUEST.installId.toUpperCase() }),
  ).toBe(0);
});

describe("pro", () => {
  test("lifts a full quota", async () => {
    const server = await startTestServer();
    await server.exhaustQuota();
    expect(await server.askNewQuestions(40, { pro: true })).toEqual(
      Array(40).fill(200),
    );
  });

  test("does not reach the answer function", async () => {
    const server = await startTestServer({
      answerQuestion: (input) => Object.keys(input).join(),
    });
    expect(await (await server.ask({ pro: true })).json()).toEqual({
      answer: "whiskyName,question",
    });
  });

  test("leaves the free count unchanged after a lapse", async () => {
    const server = await startTestServer();
    await server.askNewQuestions(2);
    await server.askNewQuestions(10, { pro: true });
    expect(await server.exhaustQuota()).toBe(3);
  });
});

describe("a retry", () => {
  test("is answered at a full quota", async () => {
    const server = await startTestServer();
    await server.ask();
    await server.exhaustQuota();
    expect((await server.ask()).status).toBe(200);
  });

  test("costs nothing", async () => {
    const server = await startTestServer();
    await Promise.all(Array.from({ length: 10 }, () => server.ask()));
    expect(await server.exhaustQuota()).toBe(4);
  });

  test("must name the same whisky", async () => {
    const server = await startTestServer();
    await server.ask();
    await server.exhaustQuota();
    expect((await server.ask({ whiskyName: "Oban 14" })).status).toBe(429);
  });
});

test.each([
  ["throws", () => JSON.parse("{")],
  ["is empty", () => ""],
])("a request whose answer %s costs nothing", async (_, failAnswer) => {
  const answerQuestion = vi
    .fn(() => "Peppery.")
    .mockImplementationOnce(failAnswer);
  const server = await startTestServer({ answerQuestion });
  expect((await server.ask()).status).toBe(500);
  expect(await server.exhaustQuota()).toBe(5);
});

describe("a client that disconnects while its charge is written", () => {
  async function startPausedRequest() {
    const { quotaStore, paused, resume } = createPausedStore();
    const server = await startTestServer({ quotaStore });
    const controller = new AbortController();
    const response = server.ask({}, { signal: controller.signal });
    await paused;

    async function disconnectClient() {
      controller.abort();
      await expect(response).rejects.toThrow();
      // A round trip that starts after the disconnect ends after the server has seen it.
      await server.askNewQuestions(3, { pro: true });
      await server.ask({ pro: true });
      const logCount = server.logs.length;
      resume();
      await vi.waitUntil(() => server.logs.length > logCount);
    }
    return { server, quotaStore, disconnectClient };
  }

  test("is refunded, as seen by another server", async () => {
    const { quotaStore, disconnectClient } = await startPausedRequest();
    await disconnectClient();
    expect(await (await startTestServer({ quotaStore })).exhaustQuota()).toBe(
      5,
    );
  });

  test("does not refund an identical request that was answered", async () => {
    const { server, disconnectClient } = await startPausedRequest();
    await server.ask();
    await disconnectClient();
    expect(await server.exhaustQuota()).toBe(4);
  });

  test("costs nothing even if the refund fails", async () => {
    const { server, quotaStore, disconnectClient } = await startPausedRequest();
    vi.spyOn(quotaStore, "removeCharge").mockRejectedValue(
      new Error("Timeout"),
    );
    await disconnectClient();
    expect(await server.exhaustQuota()).toBe(5);
  });
});
