import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { findChromium } from "../chromium";

let directory;

function createExecutable(name) {
  const path = join(directory, name);
  writeFileSync(path, "", { mode: 0o755 });
  return path;
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "valinch-chromium-"));
  vi.stubEnv("PATH", directory);
  vi.stubEnv("CHROMIUM_PATH", undefined);
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(directory, { recursive: true });
});

describe("findChromium", () => {
  it.each(["chromium", "chromium-browser", "google-chrome", "chrome"])(
    "finds %s on PATH",
    (name) => {
      const expected = createExecutable(name);

      expect(findChromium()).toBe(expected);
    },
  );

  it("prefers CHROMIUM_PATH to PATH", () => {
    createExecutable("chromium");
    const expected = createExecutable("custom-browser");
    vi.stubEnv("CHROMIUM_PATH", expected);

    expect(findChromium()).toBe(expected);
  });

  it("rejects a CHROMIUM_PATH that does not exist", () => {
    vi.stubEnv("CHROMIUM_PATH", join(directory, "missing"));

    expect(findChromium).toThrow("CHROMIUM_PATH does not exist");
  });

  it("says what to install when there is no browser", () => {
    expect(findChromium).toThrow(
      "Install Chromium or Chrome, or set CHROMIUM_PATH",
    );
  });
});
