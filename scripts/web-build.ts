import { join } from "node:path";
import { serve, type ServerType } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { DEV_ENTRY_DIRECTORY, runExpo } from "./expo-cli";

/** Builds the dev entry, minified, and serves it. With `port` 0 the system picks a free port. */
export function buildAndServeWeb(
  port: number,
): Promise<{ server: ServerType; url: string }> {
  console.error("Building the dev entry for the browser…");
  runExpo(DEV_ENTRY_DIRECTORY, ["export", "--platform", "web"]);

  const root = join(DEV_ENTRY_DIRECTORY, "dist");
  const app = new Hono()
    .use(serveStatic({ root }))
    .use(serveStatic({ root, path: "index.html" }));
  return new Promise((resolve) => {
    const server = serve({ fetch: app.fetch, port }, (address) =>
      resolve({ server, url: `http://localhost:${address.port}` }),
    );
  });
}
