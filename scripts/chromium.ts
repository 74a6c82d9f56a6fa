import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
];

/** Returns the browser executable: CHROMIUM_PATH if set, else the first match on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    }
    return configuredPath;
  }

  const directories = (process.env.PATH ?? "").split(delimiter).filter(Boolean);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  ).find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `Chromium not found: PATH has none of ${EXECUTABLE_NAMES.join(", ")}. ` +
        "Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}
