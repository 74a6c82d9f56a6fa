import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const RELEASE_ENTRY_DIRECTORY = fileURLToPath(
  new URL("../apps/mobile", import.meta.url),
);
export const DEV_ENTRY_DIRECTORY = fileURLToPath(
  new URL("../apps/mobile/dev", import.meta.url),
);

/** Turns off the CLI's telemetry and version checks, and drops an unused icon font. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_ROUTER_DISABLE_NATIVE_TABS_MD: "1",
};

/** Returns the command's standard output, and throws when it fails. */
export function runExpo(
  projectDirectory: string,
  args: readonly string[],
  environment: NodeJS.ProcessEnv = {},
): string {
  return execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve("expo/bin/cli"), ...args],
    {
      cwd: projectDirectory,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_UNSTABLE_HEADLESS: "1",
        ...process.env,
        ...environment,
      },
      encoding: "utf8",
    },
  );
}
