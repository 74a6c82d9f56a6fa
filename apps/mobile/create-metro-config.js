const { getDefaultConfig } = require("expo/metro-config");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on first use, so a launch runs only the code of its first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
