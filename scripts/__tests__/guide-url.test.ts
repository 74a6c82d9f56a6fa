import { afterEach, describe, expect, it, vi } from "vitest";
import getReleaseConfig from "../../apps/mobile/app.config";
import { introspectReleaseConfig } from "./release-config";

const config = { name: "Valinch" };

afterEach(() => vi.unstubAllEnvs());

describe("EXPO_PUBLIC_GUIDE_URL", () => {
  it.each([
    "https://guide.example.com",
    "https://guide.example.com/",
    "https://example.com:8443/valinch",
  ])("accepts %j", (guideUrl) => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", guideUrl);

    expect(getReleaseConfig({ config })).toEqual(config);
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

    expect(() => getReleaseConfig({ config })).toThrow(`but is "${guideUrl}"`);
  });

  it("rejects an unset variable", () => {
    vi.stubEnv("EXPO_PUBLIC_GUIDE_URL", undefined);

    expect(() => getReleaseConfig({ config })).toThrow("but is not set");
  });

  it("makes the Expo CLI fail when it is not https", () => {
    expect(() => introspectReleaseConfig("http://guide.example.com")).toThrow(
      "EXPO_PUBLIC_GUIDE_URL must be the guide server's https URL",
    );
  });
});
