import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { RELEASE_ENTRY_DIRECTORY, runExpo } from "./expo-cli";
import { findForbiddenModules } from "./forbidden-modules";

const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

/** Paths are relative to OUTPUT_DIRECTORY. */
interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = join(RELEASE_ENTRY_DIRECTORY, "dist");

// React Native ships no hermesc binary for Arm Linux.
const HAS_HERMES_COMPILER = !(
  process.platform === "linux" && process.arch.startsWith("arm")
);

function exportBundles(extraArgs: readonly string[]): void {
  runExpo(RELEASE_ENTRY_DIRECTORY, [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--output-dir",
    OUTPUT_DIRECTORY,
    "--source-maps",
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    ...extraArgs,
  ]);
}

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));
}

function formatTotalSize(paths: readonly string[]): string {
  const byteCount = [...new Set(paths)]
    .map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printSizes(
  platform: Platform,
  { bundle, assets }: PlatformFiles,
): void {
  const format = bundle.endsWith(".hbc") ? "Hermes bytecode" : "JavaScript";
  const assetSize = formatTotalSize(assets.map(({ path }) => path));
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of ${format}, ${assetSize} of assets`,
  );
}

function checkModules(platform: Platform, { bundle }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  for (const path of findForbiddenModules(sources)) {
    console.error(`${platform}: the bundle contains dev or test code: ${path}`);
    process.exitCode = 1;
  }
}

console.log("Exporting the release entry for iOS and Android…");
try {
  exportBundles(process.argv.slice(2));
} catch {
  console.error("expo export failed. Its error output is above.");
  process.exit(1);
}

const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<Platform, PlatformFiles>;
}>("metadata.json");
for (const platform of PLATFORMS) {
  printSizes(platform, fileMetadata[platform]);
  checkModules(platform, fileMetadata[platform]);
}
