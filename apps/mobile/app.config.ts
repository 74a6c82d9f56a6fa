import { existsSync } from "node:fs";
import { join } from "node:path";
import type { ConfigContext } from "expo/config";

// The guide client appends its path to the value, so a query, fragment or space would break it.
const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s?#]+$/i;

function assertGuideUrl(guideUrl = ""): void {
  if (!HTTPS_BASE_URL_PATTERN.test(guideUrl) || !URL.canParse(guideUrl)) {
    throw new Error(
      "EXPO_PUBLIC_GUIDE_URL must be the guide server's https URL, with no query or fragment " +
        `(for example https://guide.example.com), but is ${guideUrl ? `"${guideUrl}"` : "not set"}. ` +
        "Set it in the environment or in apps/mobile/.env. See docs/releasing.md.",
    );
  }
}

/** Every release build evaluates this file. `config` is the content of app.json. */
export default function getReleaseConfig({
  config,
  projectRoot,
}: ConfigContext) {
  // `expo export` evaluates this file before it loads .env.
  const envFilePath = join(projectRoot, ".env");
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  assertGuideUrl(process.env.EXPO_PUBLIC_GUIDE_URL);
  return config;
}
