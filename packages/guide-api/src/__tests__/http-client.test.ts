import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { expect, onTestFinished, test, vi } from "vitest";
import { createHttpGuideClient } from "../http-client";

const REQUEST = {
  whiskyName: "Talisker 10",
  question: "How does it taste?",
  installId: crypto.randomUUID(),
  pro: false,
};

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

function askGuide(
  baseUrl,
  request = REQUEST,
  signal = new AbortController().signal,
) {
  return createHttpGuideClient(baseUrl).ask(request, signal);
}

test("returns the answer", async () => {
  const baseUrl = await startServer((_, response) =>
    response.end('{"answer":"Peppery."}'),
  );
  expect(await askGuide(baseUrl)).toEqual({ ok: true, value: "Peppery." });
});

test("posts only the four fields, whatever the request object holds", async () => {
  let received;
  const baseUrl = await startServer(async (request, response) => {
    received = { method: request.method, body: await json(request) };
    response.end();
  });
  await askGuide(baseUrl, { ...REQUEST, notes: "Private" });
  expect(received).toEqual({ method: "POST", body: REQUEST });
});

test("omits cookies", async () => {
  const fetchSpy = vi.spyOn(globalThis, "fetch");
  onTestFinished(() => fetchSpy.mockRestore());
  await askGuide(await startServer((_, response) => response.end()));
  expect(fetchSpy.mock.calls[0][1].credentials).toBe("omit");
});

test.each([
  ["", "/guide/ask"],
  ["/", "/guide/ask"],
  ["/api/", "/api/guide/ask"],
])("joins the base path %j to the endpoint", async (basePath, expectedPath) => {
  const baseUrl = await startServer((request, response) =>
    response.end(JSON.stringify({ answer: request.url })),
  );
  expect((await askGuide(baseUrl + basePath)).value).toBe(expectedPath);
});

test.each([
  ["a quota refusal", "quota", 429, '{"code":"quota"}'],
  ["a proxy's 429", "server", 429, '{"message":"Too many requests"}'],
  ["a captive portal's page", "server", 200, "<html>Sign in</html>"],
  ["another API's JSON", "server", 200, '{"status":"ok"}'],
  ["an empty answer", "server", 200, '{"answer":""}'],
  ["an oversized answer", "server", 200, `{"answer":"${"a".repeat(10_001)}"}`],
  ["a 503", "server", 503, '{"code":"unavailable"}'],
])("reports %s as %s", async (_, error, status, body) => {
  const baseUrl = await startServer((_, response) =>
    response.writeHead(status).end(body),
  );
  expect(await askGuide(baseUrl)).toEqual({ ok: false, error });
});

test("reports a reset connection as network", async () => {
  const baseUrl = await startServer((request) => request.socket.destroy());
  expect(await askGuide(baseUrl)).toEqual({ ok: false, error: "network" });
});

test("reports a truncated body as network", async () => {
  const baseUrl = await startServer((_, response) =>
    response.write('{"answer":', () => response.destroy()),
  );
  expect(await askGuide(baseUrl)).toEqual({ ok: false, error: "network" });
});

test("reports an aborted signal as timeout", async () => {
  const controller = new AbortController();
  const baseUrl = await startServer(() => controller.abort());
  expect(await askGuide(baseUrl, REQUEST, controller.signal)).toEqual({
    ok: false,
    error: "timeout",
  });
});
