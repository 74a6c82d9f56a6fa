const path = require("node:path");

// These packages publish only ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@gorhom",
  "@shopify/flash-list",
  "@exodus/bytes",
  "color",
  "ensure-string",
  "gifted-charts-core",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    testMatch: ["<rootDir>/{src,dev}/__tests__/**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/src/__tests__/helpers/setup.ts"],
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          // The phone bundles run through React Compiler, so the tests do too.
          caller: {
            name: "metro",
            bundler: "jest",
            platform,
            supportsReactCompiler: true,
          },
          plugins: [
            require.resolve("./src/__tests__/helpers/dynamic-import-plugin"),
          ],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^lucide-react-native/icons/(.*)$": path.join(
        require.resolve("lucide-react-native/icons"),
        "../$1.js",
      ),
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // With a cold cache, the first test of a file also transpiles the routes.
  testTimeout: 180_000,
};
