import { pino } from "pino";
import { onTestFinished } from "vitest";
import { createMemoryQuotaStore } from "../../../dev/memory-quota-store";
import { startServer } from "../../start-server";

export const REQUEST = {
  whiskyName: "Talisker 10",
  question: "How does it taste?",
  installId: "3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c",
  pro: false,
};

/** A client whose requests all come from REQUEST's install unless overridden. */
export function createTestClient(port) {
  const url = `http://127.0.0.1:${port}/guide/ask`;
  const postBody = (body, init = {}) =>
    fetch(url, { method: "POST", body, ...init });
  const ask = (fields = {}, init = {}) =>
    postBody(JSON.stringify({ ...REQUEST, ...fields }), init);

  async function askNewQuestions(count, fields = {}) {
    const responses = await Promise.all(
      Array.from({ length: count }, () =>
        ask({ question: `Question ${crypto.randomUUID()}`, ...fields }),
      ),
    );
    return responses.map((response) => response.status);
  }

  /** Returns how many new questions were answered before the quota ran out. */
  async function exhaustQuota(fields = {}) {
    const statuses = await askNewQuestions(12, fields);
    return statuses.filter((status) => status === 200).length;
  }

  return { url, postBody, ask, askNewQuestions, exhaustQuota };
}

export async function startTestServer(overrides = {}) {
  const logs = [];
  let now = new Date("2027-03-15T12:00Z");
  const server = await startServer({
    answerQuestion: ({ whiskyName }) => `${whiskyName} is peppery.`,
    quotaStore: createMemoryQuotaStore(),
    getNow: () => now,
    logger: pino(
      { base: null },
      { write: (line) => logs.push(JSON.parse(line)) },
    ),
    corsOrigins: [],
    port: 0,
    host: "127.0.0.1",
    ...overrides,
  });
  let closing;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return {
    ...createTestClient(server.port),
    logs,
    close,
    setTime: (time) => (now = new Date(time)),
  };
}

/** An in-memory store whose first addCharge stays pending, after its write, until resume(). */
export function createPausedStore() {
  const store = createMemoryQuotaStore();
  let resume, reportPause;
  const resumed = new Promise((resolve) => (resume = resolve));
  const paused = new Promise((resolve) => (reportPause = resolve));
  const quotaStore = {
    ...store,
    async addCharge(...parameters) {
      quotaStore.addCharge = store.addCharge;
      await store.addCharge(...parameters);
      reportPause();
      await resumed;
    },
  };
  return { quotaStore, paused, resume };
}
