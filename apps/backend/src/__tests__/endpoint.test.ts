import { once } from "node:events";
import { request } from "node:http";
import { createHttpGuideClient } from "@valinch/guide-api/http-client";
import { expect, test } from "vitest";
import { REQUEST, startTestServer } from "./support/test-server";

function askWithAppClient(server) {
  return createHttpGuideClient(new URL(server.url).origin).ask(
    REQUEST,
    new AbortController().signal,
  );
}

test("responds with the answer alone", async () => {
  const response = await (await startTestServer()).ask();
  expect(await response.json()).toEqual({ answer: "Talisker 10 is peppery." });
});

test("the app's client reads an answer", async () => {
  expect(await askWithAppClient(await startTestServer())).toEqual({
    ok: true,
    value: "Talisker 10 is peppery.",
  });
});

test("the app's client reads a quota refusal", async () => {
  const server = await startTestServer();
  await server.exhaustQuota();
  expect(await askWithAppClient(server)).toEqual({ ok: false, error: "quota" });
});

test.each([
  ["GET", "/guide/ask"],
  ["POST", "/guide"],
  ["GET", "/"],
])("%s %s gets 404", async (method, path) => {
  const server = await startTestServer();
  expect((await fetch(new URL(path, server.url), { method })).status).toBe(404);
});

test.each([
  [{ whiskyName: undefined }, "name of a whisky"],
  [{ question: undefined }, "5 to 300"],
  [{ installId: undefined }, "installId must be"],
  [{ pro: undefined }, "pro must be"],
  [{ notes: "Private" }, "exactly whiskyName"],
  [{ whiskyName: "  " }, "name of a whisky"],
  [{ question: 12345 }, "5 to 300"],
  [{ installId: "device-1" }, "installId must be"],
  [{ pro: "true" }, "pro must be"],
])("%o gets 400 with the cause", async (fields, cause) => {
  const response = await (await startTestServer()).ask(fields);
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    code: "invalid_request",
    message: expect.stringContaining(cause),
  });
});

test.each(["", "{", "null", "[]", "question=smoky"])(
  "the body %j gets 400",
  async (body) => {
    expect((await (await startTestServer()).postBody(body)).status).toBe(400);
  },
);

test.each([
  [4096, 200],
  [4097, 413],
])("a body of %i bytes gets %i", async (byteCount, status) => {
  const server = await startTestServer();
  expect(
    (await server.postBody(JSON.stringify(REQUEST).padEnd(byteCount))).status,
  ).toBe(status);
});

test("a chunked body over 4 KB gets 413", async () => {
  const server = await startTestServer();
  const body = new Blob([JSON.stringify(REQUEST).padEnd(4097)]).stream();
  expect((await server.postBody(body, { duplex: "half" })).status).toBe(413);
});

test("a chunked body that understates its Content-Length gets 400", async () => {
  const server = await startTestServer();
  const headers = { "Content-Length": 10, "Transfer-Encoding": "chunked" };
  const body = JSON.stringify(REQUEST).padEnd(4097);
  const [response] = await once(
    request(server.url, { method: "POST", headers }).end(body),
    "response",
  );
  expect(response.statusCode).toBe(400);
});

test("the longest valid fields fit the body limit when fully escaped", async () => {
  const server = await startTestServer();
  const response = await server.ask({
    whiskyName: "\0".repeat(80),
    question: "\0".repeat(300),
  });
  expect(response.status).toBe(200);
});

test("an invalid request at a full quota gets 400, not 429", async () => {
  const server = await startTestServer();
  await server.exhaustQuota();
  expect((await server.ask({ question: "?" })).status).toBe(400);
});

test.each([
  ["https://app.example", "https://app.example"],
  ["https://other.example", null],
])("a preflight from %s is allowed the origin %s", async (origin, expected) => {
  const server = await startTestServer({
    corsOrigins: ["https://app.example"],
  });
  const { headers } = await fetch(server.url, {
    method: "OPTIONS",
    headers: { origin },
  });
  expect(headers.get("access-control-allow-origin")).toBe(expected);
});

test("a quota refusal carries the CORS header", async () => {
  const origin = "https://app.example";
  const server = await startTestServer({ corsOrigins: [origin] });
  await server.exhaustQuota();
  const { headers } = await server.ask({}, { headers: { origin } });
  expect(headers.get("access-control-allow-origin")).toBe(origin);
});
