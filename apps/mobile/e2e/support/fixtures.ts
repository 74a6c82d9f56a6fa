import { fileURLToPath } from "node:url";
import { test as baseTest, expect } from "@playwright/test";
import { createAppDriver } from "./app-driver";

export { expect };

export const NOW = new Date("2027-01-08T12:00:00Z");

export function getSheetPath(fileName) {
  return fileURLToPath(
    new URL(
      `../../../../packages/spreadsheet/src/__tests__/fixtures/${fileName}`,
      import.meta.url,
    ),
  );
}

/** Every test starts at NOW, and fails on an uncaught error or a console error. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      // The browser itself logs offline and 429 responses, which some tests provoke.
      const isExpected = /ERR_INTERNET_DISCONNECTED|status of 429/.test(
        message.text(),
      );
      if (message.type() === "error" && !isExpected)
        errors.push(message.text());
    });
    await page.clock.install({ time: NOW });
    await provideFixture(createAppDriver(page));
    expect(errors).toEqual([]);
  },
});
