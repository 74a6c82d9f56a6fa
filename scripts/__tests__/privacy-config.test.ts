import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { XML } from "expo/config-plugins";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import withDataExtractionRules from "../../apps/mobile/plugins/with-data-extraction-rules";
import { RELEASE_ENTRY_DIRECTORY } from "../expo-cli";
import { introspectReleaseConfig } from "./release-config";

const MAX_BACKUP_SIZE_MB = 100;

let android;
let ios;

beforeAll(() => {
  ({ android, ios } = introspectReleaseConfig()._internal.modResults);
});

function getApplicationAttribute(name) {
  return android.manifest.manifest.application[0].$[name];
}

function runAutolinking(command) {
  const cliPath = createRequire(import.meta.url).resolve(
    "expo/bin/autolinking",
  );
  const output = execFileSync(
    process.execPath,
    [cliPath, command, "--platform", "android", "--json"],
    { cwd: RELEASE_ENTRY_DIRECTORY, encoding: "utf8" },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest; introspection does not. */
function readLibraryManifests() {
  const expoProjects = runAutolinking("resolve").modules.flatMap(
    ({ projects = [] }) => projects,
  );
  const reactNativeProjects = Object.values(
    runAutolinking("react-native-config").dependencies,
  ).map(({ platforms }) => platforms.android);
  return Promise.all(
    [...expoProjects, ...reactNativeProjects]
      .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
      .filter((path) => existsSync(path))
      .map((path) => XML.readXMLAsync({ path })),
  );
}

function mergePermissions(manifests) {
  const elements = manifests.flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const names = new Set(elements.map(({ $ }) => $["android:name"]));
  for (const { $ } of elements) {
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  }
  return [...names].sort();
}

/** Introspection skips the mods that write files, so this runs the mod in a temporary directory. */
async function generateRulesResource(resourceReference) {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), "valinch-android-"));
  onTestFinished(() => rmSync(platformProjectRoot, { recursive: true }));
  const config = withDataExtractionRules({ name: "Valinch", slug: "valinch" });
  await config.mods.android.dangerous({
    ...config,
    modRequest: { platformProjectRoot },
  });
  const resourcePath = `app/src/main/res/${resourceReference.replace("@", "")}.xml`;
  return XML.parseXMLAsync(
    readFileSync(join(platformProjectRoot, resourcePath), "utf8"),
  );
}

describe("Android", () => {
  it("disables cloud backup", () => {
    expect(getApplicationAttribute("android:allowBackup")).toBe("false");
  });

  it.each(["cloud-backup", "device-transfer"])(
    "excludes the app's storage from %s",
    async (section) => {
      const resource = await generateRulesResource(
        getApplicationAttribute("android:dataExtractionRules"),
      );

      const exclude = [
        "root",
        "file",
        "database",
        "sharedpref",
        "external",
      ].map((domain) => ({ $: { domain, path: "." } }));
      expect(resource["data-extraction-rules"][section]).toEqual([{ exclude }]);
    },
  );

  it("requests three permissions, counting those of its libraries", async () => {
    const manifests = [android.manifest, ...(await readLibraryManifests())];

    expect(mergePermissions(manifests)).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it("sizes AsyncStorage to merge the largest backup into as much data", () => {
    const property = android.gradleProperties.find(
      ({ key }) => key === "AsyncStorage_db_size_in_MB",
    );

    expect(Number(property.value)).toBeGreaterThan(3 * MAX_BACKUP_SIZE_MB);
  });
});

describe("iOS", () => {
  it("excludes AsyncStorage from iCloud backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it("has no iCloud or other entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("has no usage description", () => {
    const keys = Object.keys(ios.infoPlist);

    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  });
});
