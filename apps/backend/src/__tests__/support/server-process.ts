import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { onTestFinished } from "vitest";
import { createTestClient } from "./test-server";

export const BACKEND_DIRECTORY = new URL("../../..", import.meta.url);

/** Resolves at the first log line, which holds either the port or the start-up error. */
export async function spawnServer(nodeArguments, variables = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: "",
      PORT: "0",
      LISTEN_HOST: "127.0.0.1",
      ...variables,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "exit").then(([code]) => code);
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exitCode;
  });
  const lines = createInterface(child.stdout);
  const [line] = await Promise.race([
    once(lines, "line"),
    once(lines, "close"),
  ]);
  if (!line) throw new Error("The server exited without logging");
  const firstLog = JSON.parse(line);
  return { ...createTestClient(firstLog.port), child, firstLog, exitCode };
}
