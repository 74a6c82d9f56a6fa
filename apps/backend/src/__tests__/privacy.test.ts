import { expect, test } from "vitest";
import {
  createTestSchema,
  describeWithPostgres,
  openTestStore,
} from "./support/test-database";
import { REQUEST, startTestServer } from "./support/test-server";

const PRIVATE_TEXT = new RegExp(
  `Talisker|taste|127\\.0\\.0\\.1|${REQUEST.installId}`,
);

test("a request's log line holds only its status and duration", async () => {
  const server = await startTestServer();
  await server.ask();
  await server.postBody("Talisker");
  await fetch(`${server.url}/Talisker`);
  expect(server.logs).toEqual(
    [200, 400, 404].map((status) => ({
      level: 30,
      time: expect.any(Number),
      msg: "Request handled",
      status,
      durationMs: expect.any(Number),
    })),
  );
});

test("an error that quotes the request is logged by its stack frames alone", async () => {
  const server = await startTestServer({
    answerQuestion({ whiskyName, question }) {
      throw new Error(`No answer for ${whiskyName}\n    at ${question}`);
    },
  });
  await server.ask();
  expect(server.logs[0].stack).toContain("privacy.test.ts");
  expect(JSON.stringify(server.logs)).not.toMatch(PRIVATE_TEXT);
});

describeWithPostgres("the database", () => {
  async function getRowsAfterRequests(requests) {
    const { databaseUrl, client } = await createTestSchema();
    const server = await startTestServer({
      quotaStore: await openTestStore(databaseUrl),
    });
    for (const request of requests)
      expect((await server.ask(request)).status).toBe(200);
    return (await client.query("select * from quota_charge")).rows;
  }

  test("holds only a random id, two digests and the month", async () => {
    const digest = expect.stringMatching(/^[\w-]{43}$/);
    expect(await getRowsAfterRequests([REQUEST])).toEqual([
      {
        id: expect.not.stringMatching(PRIVATE_TEXT),
        install_digest: digest,
        question_digest: digest,
        month: "2027-03",
      },
    ]);
  });

  test("does not show that two installs asked the same question", async () => {
    const rows = await getRowsAfterRequests([
      REQUEST,
      { installId: crypto.randomUUID() },
    ]);
    expect(rows[0].question_digest).not.toBe(rows[1].question_digest);
  });

  test("holds at most three rows for a repeated question", async () => {
    expect(await getRowsAfterRequests(Array(10).fill(REQUEST))).toHaveLength(3);
  });
});
