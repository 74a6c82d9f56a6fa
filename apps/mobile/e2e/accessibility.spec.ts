import AxeBuilder from "@axe-core/playwright";
import { buildEntries, buildEntry } from "@valinch/collection/test-builders";
import { createAppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { openScreen, SCREENS } from "./support/screens";
import { findClippedTexts, scaleText } from "./support/text-layout";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function expectNoViolations(page) {
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
      ),
    ).toEqual([]);
  }
}

for (const screen of SCREENS) {
  test(`${screen.name} has no WCAG 2.2 AA violation in either theme`, async ({
    app,
    page,
  }) => {
    await openScreen(app, page, screen);
    await expectNoViolations(page);
  });

  test(`${screen.name} clips no text at twice the size on a small phone`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScreen(app, page, screen);
    await scaleText(page, 2);
    await expect.poll(() => findClippedTexts(page)).toEqual([]);
  });
}

// Without the app fixture, which fails on the console error that a crash logs.
test("the error screen has no WCAG 2.2 AA violation in either theme", async ({
  page,
}) => {
  const app = createAppDriver(page);
  const entry = buildEntry({ pricePaid: 40, currency: "not a code" });
  await app.launch({ entries: [entry] }, `/entries/${entry.id}`);
  await app.expectText("Something went wrong");
  await expectNoViolations(page);
});

test("the browser's Back closes only the sheet", async ({ app, page }) => {
  await app.launch({ entries: [buildEntry()] });
  await app.openEntry("Talisker 10");
  await app.press("Change status");
  await app.expectText("Still sealed");
  await page.evaluate(() => history.back());
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(app.findByRole("heading", "Talisker 10")).toBeVisible();
});

test.describe("by keyboard", () => {
  const entry = buildEntry({ status: "open", fillLevel: 60 });

  test("the fill level responds to arrow keys", async ({ app }) => {
    await app.launch({ entries: [entry] }, `/entries/${entry.id}`);
    await app.findByRole("slider", "Fill level").press("ArrowLeft");
    await expect
      .poll(async () => (await app.readStoredState()).entries[0].fillLevel)
      .toBe(55);
  });

  test("the rating slider responds to End", async ({ app }) => {
    await app.launch({ entries: [entry] }, `/tastings/new?entryId=${entry.id}`);
    await app.findByRole("slider", "Rating").press("End");
    await expect(app.getField("Rating")).toHaveValue("100");
  });

  test("Tab visits the rows of a long shelf in order", async ({
    app,
    page,
  }) => {
    await app.launch({ entries: buildEntries(100) });
    await app.waitForGestures();
    await app.findByRole("button", /^Bottle 100,/).focus();
    for (let number = 99; number >= 60; number -= 1) {
      const row = app.findByRole("button", `Bottle ${number}, not rated`);
      await page.keyboard.press("Tab");
      await row.waitFor();
      await page.keyboard.press("Tab");
      await expect(row).toBeFocused();
    }
  });

  test("a chip responds to Space", async ({ app }) => {
    await app.launch({ entries: [entry] });
    await app.findByRole("radio", "Open, 1").press("Space");
    await expect(app.findByRole("radio", "Open, 1")).toBeChecked();
  });

  for (const [overlay, path, buttonName] of [
    ["sheet", "/", "Sort"],
    ["dialog", "/settings", "Delete all data"],
    ["calendar", "/entries/new", /^Purchase date/],
  ]) {
    test(`a ${overlay} takes the focus and returns it on Escape`, async ({
      app,
      page,
    }) => {
      await app.launch({ entries: [entry] }, path);
      await app.findByRole("button", buttonName).press("Enter");
      await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
      await page.keyboard.press("Escape");
      await expect(page.getByRole("dialog")).toHaveCount(0);
      await expect(app.findByRole("button", buttonName)).toBeFocused();
    });
  }
});
