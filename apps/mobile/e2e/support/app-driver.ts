import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { buildState } from "@valinch/collection/test-builders";
import {
  createMemoryStore,
  createSeededStore,
  loadState,
} from "@valinch/storage/test-helpers";

/** Operates the app in `page` by role and name, as a user of a screen reader would. */
export function createAppDriver(page) {
  const findByRole = (role, name) =>
    page.getByRole(role, { name, exact: true });
  const press = (name, role = "button") =>
    findByRole(role, name).last().click();
  const getField = (label) =>
    findByRole("textbox", label).or(findByRole("searchbox", label));
  const getText = (text) =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const entryRows = page.getByTestId("entry-row").filter({ visible: true });

  return {
    findByRole,
    press,
    getField,
    getText,
    entryRows,
    tastingRows: page.getByTestId("tasting-row").filter({ visible: true }),
    selectOption: (name) => press(name, "radio"),
    openTab: (name) => press(name, "tab"),
    openEntry: (name) => entryRows.getByText(name, { exact: true }).click(),
    expectText: (text) => expect(getText(text).first()).toBeVisible(),
    runDevAction: (name) =>
      page.evaluate((actionName) => window.valinchDev[actionName](), name),

    /** Stores `records` past the age gate, then opens `path`. */
    async launch(records = {}, path = "/") {
      const store = await createSeededStore(
        buildState({
          ...records,
          settings: { installId: randomUUID(), ...records.settings },
        }),
      );
      await page.goto("/metadata.json");
      await page.evaluate(
        (values) =>
          values.forEach(([key, value]) => localStorage.setItem(key, value)),
        [...store.values],
      );
      await page.goto(path);
      await page.getByRole("heading").first().waitFor();
    },

    async readStoredState() {
      return loadState(
        createMemoryStore(
          await page.evaluate(() => Object.entries(localStorage)),
        ),
      );
    },

    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel))
        await getField(label).fill(text);
    },

    async chooseFile(file) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        press("Choose a file"),
      ]);
      await chooser.setFiles(file);
    },

    async downloadFile(buttonName) {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        press(buttonName),
      ]);
      const buffer = Buffer.concat(
        await (await download.createReadStream()).toArray(),
      );
      return {
        name: download.suggestedFilename(),
        mimeType: "application/octet-stream",
        buffer,
      };
    },

    /** Drags horizontally between two fractions of the element's width. */
    async dragAcross(locator, startFraction, endFraction) {
      await locator.hover();
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.move(x + width * startFraction, y + height / 3);
      await page.mouse.down();
      await page.mouse.move(x + width * endFraction, y + height / 3, {
        steps: 12,
      });
      await page.mouse.up();
    },

    /** Gesture handlers attach shortly after the launch, and set this style. */
    waitForGestures: () =>
      page.locator('[style*="touch-action: pan-y"]:visible').first().waitFor(),
  };
}
