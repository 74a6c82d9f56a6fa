import { APP_PORT, runWithBackend } from "./local-servers";
import { buildAndServeWeb } from "./web-build";

await buildAndServeWeb(APP_PORT);
await runWithBackend([]);
