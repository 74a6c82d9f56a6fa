import { RELEASE_ENTRY_DIRECTORY, runExpo } from "../expo-cli";

/** Returns the release config with the native files that its plugins produce. */
export function introspectReleaseConfig(
  guideUrl = "https://guide.example.com",
) {
  const output = runExpo(
    RELEASE_ENTRY_DIRECTORY,
    ["config", "--type", "introspect", "--json"],
    { EXPO_PUBLIC_GUIDE_URL: guideUrl },
  );
  return JSON.parse(output);
}
