import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import sections from "../../apps/mobile/src/components/legal/privacy.json";

test("PRIVACY.md has the same text as the Privacy screen", () => {
  const expectedSections = Object.entries(sections).map(
    ([heading, paragraph]) => `\n## ${heading}\n\n${paragraph}\n`,
  );
  expect(
    readFileSync(new URL("../../PRIVACY.md", import.meta.url), "utf8"),
  ).toBe(`# Privacy\n${expectedSections.join("")}`);
});
