import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const RULES_RESOURCE_NAME = "data_extraction_rules";

// Excluding "root" does not exclude the other domains. AsyncStorage is in "database".
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function createRulesXml(): string {
  const exclusions = STORAGE_DOMAINS.map(
    (domain) => `    <exclude domain="${domain}" path="." />`,
  ).join("\n");
  return `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;
}

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = join(platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(
        join(directory, `${RULES_RESOURCE_NAME}.xml`),
        createRulesXml(),
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] =
      `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` alone does not stop device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesFile(config));

export default withDataExtractionRules;
