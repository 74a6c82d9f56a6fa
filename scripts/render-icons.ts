import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import {
  DARK_COLORS,
  LIGHT_COLORS,
  type Colors,
} from "../apps/mobile/src/lib/theme/colors";
import { findChromium } from "./chromium";
import { RELEASE_ENTRY_DIRECTORY } from "./expo-cli";

interface IconVariant {
  fileName: string;
  /** Shows, hides or recolours the layers of icon.svg. */
  css?: string;
  pixelSize?: number;
  isOpaque?: boolean;
}

const ASSETS_DIRECTORY = join(RELEASE_ENTRY_DIRECTORY, "assets");
const DEFAULT_PIXEL_SIZE = 1024;

const PAGE_CSS = "body { margin: 0; overflow: hidden } svg { display: block }";
// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_CSS = "svg { scale: calc(72 / 108); overflow: visible }";

function createSplashCss({ surfaceVariant, glassOutline }: Colors): string {
  return `#background { display: none } #glass { fill: ${surfaceVariant}; stroke: ${glassOutline} }`;
}

const VARIANTS: IconVariant[] = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: "icon.png", isOpaque: true },
  {
    fileName: "adaptive-background.png",
    css: `${ADAPTIVE_CSS} #bottle { display: none }`,
    isOpaque: true,
  },
  {
    fileName: "adaptive-foreground.png",
    css: `${ADAPTIVE_CSS} #background { display: none }`,
  },
  {
    fileName: "adaptive-monochrome.png",
    css: `${ADAPTIVE_CSS} #background, #bottle { display: none } #monochrome { display: inline }`,
  },
  { fileName: "splash-light.png", css: createSplashCss(LIGHT_COLORS) },
  { fileName: "splash-dark.png", css: createSplashCss(DARK_COLORS) },
  { fileName: "favicon.png", css: "svg { border-radius: 22% }", pixelSize: 96 },
];

const svg = readFileSync(join(ASSETS_DIRECTORY, "icon.svg"), "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const variant of VARIANTS) {
    const { fileName, css = "", pixelSize = DEFAULT_PIXEL_SIZE } = variant;
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`<style>${PAGE_CSS} ${css}</style>${svg}`);
    await page.screenshot({
      path: join(ASSETS_DIRECTORY, fileName),
      omitBackground: !variant.isOpaque,
    });
    console.log(`Rendered ${fileName}`);
  }
} finally {
  await browser.close();
}
