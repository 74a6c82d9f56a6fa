import { describe, expect, it } from "vitest";
import { findForbiddenModules } from "../forbidden-modules";

describe("findForbiddenModules", () => {
  it.each([
    "/apps/mobile/dev/index.tsx",
    "/apps/mobile/dev/fakes/fake-billing.ts",
    "/apps/mobile/e2e/shelf.spec.ts",
    "/apps/mobile/src/lib/format.test.ts",
    "/packages/collection/src/__tests__/builders.ts",
  ])("reports %s", (source) => {
    expect(findForbiddenModules(["/apps/mobile/index.tsx", source])).toEqual([
      source,
    ]);
  });

  it.each([
    "/apps/mobile/src/lib/device-files.ts",
    "/packages/collection/src/operation.ts",
    "/node_modules/library/src/NativeModule.spec.ts",
  ])("allows %s", (source) => {
    expect(findForbiddenModules([source])).toEqual([]);
  });
});
