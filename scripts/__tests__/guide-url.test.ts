import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import getReleaseConfig from "../../apps/mobile/app.config";
import { introspectReleaseConfig } from "./release-config";

const config = { name: "Valinch" };

let projectRoot;

function writeEnvFile(guideUrl) {
  writeFileSync(
    join(projectRoot, ".env"),
    `EXPO_PUBLIC_GUIDE_URL=${guideUrl}\n`,
  );
}

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), "valinch-config-"));
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(projectRoot, { recursive: true });
});

describe("EXPO_PUBLIC_GUIDE_URL", () => {
  it.each([
    "https://guide.example.com",
    "https://guide.example.com/",
    "https://example.com:8443/valinch",
  ])("accepts %j", (guideUrl) => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", guideUrl);

    expect(getReleaseConfig({ config, projectRoot })).toEqual(config);
  });

  it.each([
    "http://guide.example.com",
    "guide.example.com",
    "https://",
    "https://guide.example.com:port",
    "https://guide.example.com ",
    "https://guide.example.com?key=1",
    "https://guide.example.com#top",
  ])("rejects %j and quotes it", (guideUrl) => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", guideUrl);

    expect(() => getReleaseConfig({ config, projectRoot })).toThrow(
      `but is "${guideUrl}"`,
    );
  });

  it("rejects an unset variable", () => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", undefined);

    expect(() => getReleaseConfig({ config, projectRoot })).toThrow(
      "but is not set",
    );
  });

  it("reads it from .env", () => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", undefined);
    writeEnvFile("https://file.example.com");

    expect(getReleaseConfig({ config, projectRoot })).toEqual(config);
  });

  it("prefers the environment to .env", () => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", "https://shell.example.com");
    writeEnvFile("https://file.example.com");

    getReleaseConfig({ config, projectRoot });

    expect(process.env.EXPO_PUBLIC_GUIDE_URL).toBe("https://shell.example.com");
  });

  it("makes the Expo CLI fail when it is not https", () => {
    expect(() => introspectReleaseConfig("http://guide.example.com")).toThrow(
      "EXPO_PUBLIC_GUIDE_URL must be the guide server's https URL",
    );
  });
});
