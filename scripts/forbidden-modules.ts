const DEV_DIRECTORY_PATTERN = /(^|\/)apps\/[^/]+\/dev\//;
const TEST_FILE_PATTERN =
  /\/(__tests__|__mocks__|e2e|bench)\/|\.(test|spec)\.[jt]sx?$/;

/** Returns the entries of a source map's `sources` that are this repository's dev or test code. */
export function findForbiddenModules(sources: readonly string[]): string[] {
  return sources.filter(
    (source) =>
      !source.includes("node_modules/") &&
      (DEV_DIRECTORY_PATTERN.test(source) || TEST_FILE_PATTERN.test(source)),
  );
}
