import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const TEST_FILES = ["**/__tests__/**", "**/e2e/**"];
const HERMES_MESSAGE = "Hermes does not implement this API.";

const DEV_IMPORTS = {
  group: ["**/dev/**", "@valinch/mobile-dev"],
  message: "Release code must not import from dev/.",
};
const BARREL_IMPORTS = [
  "date-fns",
  "lucide-react-native",
  "@expo-google-fonts/inter",
  "@expo-google-fonts/fraunces",
].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import by subpath: the barrel module inflates the bundle.",
}));

// Ordered from the top layer down; a layer imports only from layers after it.
const APP_LAYERS = ["app", "components", "hooks", "contexts", "stores", "lib"];

function restrictImports(files, patterns = []) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/"]),
  expoConfig,
  {
    settings: { react: { version: "19.2" } },
    // The compiler and the test runners already resolve every import.
    rules: {
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  restrictImports(["apps/*/src/**/*.{ts,tsx}", "apps/mobile/index.tsx"]),
  restrictImports(
    ["packages/*/src/**/*.ts"],
    [
      {
        regex: "^(react|expo)($|[-/])",
        message: "Packages must not depend on React or Expo.",
      },
    ],
  ),
  ...APP_LAYERS.slice(1).map((layer, index) =>
    restrictImports(
      [`apps/mobile/src/${layer}/**/*.{ts,tsx}`],
      [
        {
          regex: `^@/(${APP_LAYERS.slice(0, index + 1).join("|")})/`,
          message: `Imports run one way: ${APP_LAYERS.join(", ")}.`,
        },
      ],
    ),
  ),
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "packages/*/src/**/*.ts"],
    ignores: [...TEST_FILES, "apps/mobile/bench/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "formatToParts" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Array", property: "fromAsync" },
          ...[
            "DisplayNames",
            "ListFormat",
            "PluralRules",
            "RelativeTimeFormat",
            "Segmenter",
            "supportedValuesOf",
          ].map((property) => ({ object: "Intl", property })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]",
          message: "Hermes does not implement iterator helpers.",
        },
      ],
    },
  },
]);
