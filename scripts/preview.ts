import { join } from "node:path";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { DEV_ENTRY_DIRECTORY, runExpo } from "./expo-cli";
import { APP_PORT, runWithBackend } from "./local-servers";

const root = join(DEV_ENTRY_DIRECTORY, "dist");

console.log("Building the dev entry for the browser…");
runExpo(DEV_ENTRY_DIRECTORY, ["export", "--platform", "web"]);

const app = new Hono()
  .use(serveStatic({ root }))
  .use(serveStatic({ root, path: "index.html" }));
serve({ fetch: app.fetch, port: APP_PORT });
await runWithBackend([]);
