import fc from "fast-check";
import { pino } from "pino";
import { expect, test } from "vitest";
import { createMemoryQuotaStore } from "../../dev/memory-quota-store";
import { createQuotaService } from "../quota/quota-service";
import { REQUEST, startTestServer } from "./support/test-server";

const OVERLAP_TIME = "2027-04-01T00:00Z";
const MINUTE_MS = 60_000;

test.each([
  ["2027-03-31T09:59:59Z", 5],
  ["2027-03-31T10:00:00Z", 10],
  ["2027-04-01T11:59:59Z", 10],
  ["2027-04-01T12:00:00Z", 5],
  ["2027-12-31T10:00:00Z", 10],
  ["2028-02-28T23:00:00Z", 5],
])("at %s the current months allow %i questions", async (time, expected) => {
  const server = await startTestServer();
  server.setTime(time);
  expect(await server.exhaustQuota()).toBe(expected);
});

test("a full quota renews as soon as the month turns at UTC+14", async () => {
  const server = await startTestServer();
  await server.exhaustQuota();
  server.setTime("2027-04-01T00:00+14:00");
  expect(await server.exhaustQuota()).toBe(5);
});

test.each([
  [5, 5],
  [7, 3],
  [10, 0],
])(
  "%i questions in the overlap leave %i for the new month",
  async (count, expected) => {
    const server = await startTestServer();
    server.setTime(OVERLAP_TIME);
    await server.askNewQuestions(count);
    server.setTime("2027-04-15T12:00Z");
    expect(await server.exhaustQuota()).toBe(expected);
  },
);

test("a retry in the overlap does not charge the new month", async () => {
  const server = await startTestServer();
  await server.ask();
  await server.exhaustQuota();
  server.setTime(OVERLAP_TIME);
  await server.ask();
  expect(await server.exhaustQuota()).toBe(5);
});

test("a past month's question counts as new", async () => {
  const server = await startTestServer();
  await server.ask();
  server.setTime("2027-04-15T12:00Z");
  await server.ask();
  expect(await server.exhaustQuota()).toBe(4);
});

test("allows whatever a device's calendar allows, in any time zone", async () => {
  const utcOffsetMinutes = fc.integer({ min: -12 * 60, max: 14 * 60 });
  const minutesFromBoundary = fc.array(fc.integer({ min: -1500, max: 1500 }), {
    minLength: 8,
    maxLength: 25,
  });
  await fc.assert(
    fc.asyncProperty(
      utcOffsetMinutes,
      minutesFromBoundary,
      async (offset, askMinutes) => {
        let now;
        const quotaService = createQuotaService({
          quotaStore: createMemoryQuotaStore(),
          getNow: () => now,
          logger: pino({ enabled: false }),
        });
        const deviceCounts = Array(12).fill(0);
        for (const minute of askMinutes.toSorted((a, b) => a - b)) {
          now = new Date(Date.parse(OVERLAP_TIME) + minute * MINUTE_MS);
          const deviceMonth = new Date(
            now.getTime() + offset * MINUTE_MS,
          ).getUTCMonth();
          if (++deviceCounts[deviceMonth] > 5) continue;
          await quotaService.runMaintenance();
          const request = { ...REQUEST, question: crypto.randomUUID() };
          expect(
            await quotaService.chargeRequest(
              request,
              new AbortController().signal,
            ),
          ).toBe("allowed");
        }
      },
    ),
    { numRuns: 1000 },
  );
});
