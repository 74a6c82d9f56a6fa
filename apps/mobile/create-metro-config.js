const { readdirSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** This polyfill must capture the platform's TextDecoder before it replaces it, so its imports stay eager. */
function listTextDecoderModules() {
  const packageDirectory = dirname(require.resolve("@exodus/bytes"));
  return readdirSync(packageDirectory, { recursive: true }).map((fileName) =>
    join(packageDirectory, fileName),
  );
}

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const blockList = Object.fromEntries(
    listTextDecoderModules().map((filePath) => [filePath, true]),
  );
  // Inline requires evaluate a module on first use, so a launch runs only the code of its first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList },
    },
  });
  // The address is inlined into the entry, but is not part of Metro's cache key.
  config.cacheVersion =
    process.env.EXPO_PUBLIC_GUIDE_URL ?? config.cacheVersion;
  return config;
};
