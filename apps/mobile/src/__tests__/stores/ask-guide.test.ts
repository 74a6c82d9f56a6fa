import { askGuide } from "@/stores/ask-guide";
import { FREE_LIMITS, getUsedCount } from "@valinch/collection/limits";
import { PRO_SETTINGS } from "@valinch/collection/test-builders";
import { FREE_QUESTIONS_PER_MONTH } from "@valinch/guide-api/schemas";
import { loadState } from "@valinch/storage/test-helpers";
import { createFakeGuideClient } from "../../../dev/fakes/fake-guide-client";
import { openSeededCollection } from "../helpers/open-collection";

const INPUT = { whiskyName: "Talisker 10", question: "How does it taste?" };
const LIMIT_ERROR = { code: "limit", limit: "asks" };
const FULL_QUOTA = { asksMonthKey: "2027-01", asksUsedThisMonth: 5 };

async function createHarness({
  mode = "answer",
  isOffline = false,
  settings = {},
} = {}) {
  const { store, collection } = await openSeededCollection({ settings });
  const fakeGuide = createFakeGuideClient(mode);
  const requests = [];
  const services = {
    isOffline: async () => isOffline,
    guide: {
      ask(request, signal) {
        requests.push(request);
        return fakeGuide.ask(request, signal);
      },
    },
  };
  const startQuestion = (question = INPUT.question) =>
    askGuide(collection, services, { ...INPUT, question });
  return {
    store,
    collection,
    requests,
    startQuestion,
    async completeQuestion() {
      const result = startQuestion();
      await jest.runAllTimersAsync();
      return result;
    },
    getUsedAskCount: () =>
      getUsedCount(collection.getState(), "asks", new Date()),
  };
}

test("the app and the API allow the same number of free questions", () => {
  expect(FREE_LIMITS.asks).toBe(FREE_QUESTIONS_PER_MONTH);
});

test.each([
  [false, {}],
  [true, PRO_SETTINGS],
])(
  "the request has exactly four fields, with pro %s",
  async (pro, settings) => {
    const { collection, requests, completeQuestion } = await createHarness({
      settings,
    });
    await completeQuestion();
    const { installId } = collection.getState().settings;
    expect(requests).toStrictEqual([{ ...INPUT, installId, pro }]);
  },
);

test("an answer is stored and counted", async () => {
  const { store, completeQuestion, getUsedAskCount } = await createHarness();
  await completeQuestion();
  expect((await loadState(store)).asks).toMatchObject([
    { state: "answered", answer: expect.stringContaining("Talisker 10") },
  ]);
  expect(getUsedAskCount()).toBe(1);
});

test("a question fails after 20 seconds", async () => {
  const { collection, startQuestion } = await createHarness({
    mode: "timeout",
  });
  void startQuestion();
  await jest.advanceTimersByTimeAsync(19_999);
  expect(collection.getState().asks).toMatchObject([{ state: "pending" }]);
  await jest.advanceTimersByTimeAsync(1);
  expect(collection.getState().asks).toMatchObject([
    { state: "failed", errorCode: "timeout" },
  ]);
});

test.each(["timeout", "500"])("a failure (%s) is not counted", async (mode) => {
  const { completeQuestion, getUsedAskCount } = await createHarness({ mode });
  await completeQuestion();
  expect(getUsedAskCount()).toBe(0);
});

test("offline, nothing is sent or stored", async () => {
  const { collection, requests, completeQuestion } = await createHarness({
    isOffline: true,
  });
  const stateBefore = collection.getState();
  expect((await completeQuestion()).error).toEqual({ code: "offline" });
  expect(requests).toEqual([]);
  expect(collection.getState()).toBe(stateBefore);
});

test("pending questions cannot exceed five", async () => {
  const { requests, startQuestion } = await createHarness();
  const results = Promise.all(
    Array.from({ length: 7 }, (_, index) => startQuestion(`Question ${index}`)),
  );
  await jest.runAllTimersAsync();
  expect(requests).toHaveLength(5);
  expect((await results).slice(5)).toMatchObject([
    { error: LIMIT_ERROR },
    { error: LIMIT_ERROR },
  ]);
});

test("a 429 sets the count to five", async () => {
  const { completeQuestion, getUsedAskCount } = await createHarness({
    mode: "429",
  });
  expect((await completeQuestion()).error).toEqual(LIMIT_ERROR);
  expect(getUsedAskCount()).toBe(5);
});

test("the count restarts in a new month", async () => {
  const { completeQuestion, getUsedAskCount } = await createHarness({
    settings: FULL_QUOTA,
  });
  expect((await completeQuestion()).error).toEqual(LIMIT_ERROR);
  jest.setSystemTime(new Date(2027, 1, 1));
  await completeQuestion();
  expect(getUsedAskCount()).toBe(1);
});

test("an answer that arrives after deleteAllData is dropped", async () => {
  const { store, collection, requests, startQuestion } = await createHarness();
  void startQuestion();
  await jest.advanceTimersByTimeAsync(0);
  expect(requests).toHaveLength(1);
  await collection.deleteAllData();
  await jest.runAllTimersAsync();
  expect(await loadState(store)).toMatchObject({
    asks: [],
    settings: { asksUsedThisMonth: 0 },
  });
});

test("an answer whose write failed is stored once writes succeed", async () => {
  const { store, startQuestion } = await createHarness();
  const result = startQuestion();
  await jest.advanceTimersByTimeAsync(0);
  store.setFault("write");
  await jest.advanceTimersByTimeAsync(1000);
  expect((await result).error).toEqual({ code: "storage" });
  store.setFault(null);
  await jest.runAllTimersAsync();
  expect((await loadState(store)).asks).toMatchObject([{ state: "answered" }]);
});
