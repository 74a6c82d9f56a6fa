import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { expo as releaseConfig } from "../../apps/mobile/app.json";
import {
  DARK_COLORS,
  LIGHT_COLORS,
} from "../../apps/mobile/src/lib/theme/colors";
import { RELEASE_ENTRY_DIRECTORY } from "../expo-cli";

const RGBA_COLOR_TYPE = 6;

const { adaptiveIcon } = releaseConfig.android;
const [, splash] = releaseConfig.plugins.find(
  ([name]) => name === "expo-splash-screen",
);

function readPngHeader(path) {
  const bytes = readFileSync(join(RELEASE_ENTRY_DIRECTORY, path));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes.readUInt8(25) === RGBA_COLOR_TYPE,
  };
}

describe("icons and splash screen", () => {
  it.each([releaseConfig.icon, adaptiveIcon.backgroundImage])(
    "has no alpha channel in %s",
    (path) => {
      expect(readPngHeader(path)).toEqual({
        width: 1024,
        height: 1024,
        hasAlpha: false,
      });
    },
  );

  it.each([
    adaptiveIcon.foregroundImage,
    adaptiveIcon.monochromeImage,
    splash.image,
    splash.dark.image,
  ])("has an alpha channel in %s", (path) => {
    expect(readPngHeader(path)).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: true,
    });
  });

  it("uses each theme's background for the splash screen", () => {
    expect(splash.backgroundColor).toBe(LIGHT_COLORS.background);
    expect(splash.dark.backgroundColor).toBe(DARK_COLORS.background);
  });
});
