import {
  buildEntries,
  buildEntry,
  buildTastings,
} from "@valinch/collection/test-builders";
import { expect, test } from "./support/fixtures";

const entry = buildEntry();
const fullDiary = { entries: [entry], tastings: buildTastings(entry, 20) };

async function saveTastingAtLimit(app) {
  await app.launch(fullDiary, `/tastings/new?entryId=${entry.id}`);
  await app.fillFields({ Rating: "77", Nose: "Wet wool" });
  await app.press("Save");
  await app.expectText("Valinch Pro");
}

test("Log tasting opens the Paywall at 20 tastings", async ({ app }) => {
  await app.launch(fullDiary, `/entries/${entry.id}`);
  await app.press("Log tasting");
  await app.expectText("Your free diary holds 20 tastings, and it is full.");
});

test("a purchase completes the blocked save", async ({ app }) => {
  await saveTastingAtLimit(app);
  await app.press("Buy");
  await app.expectText("Tasting saved");
  expect((await app.readStoredState()).tastings.at(-1)).toMatchObject({
    rating: 77,
    nose: "Wet wool",
  });
});

test("closing the Paywall keeps the draft", async ({ app }) => {
  await saveTastingAtLimit(app);
  await app.press("Close");
  await expect(app.getField("Nose")).toHaveValue("Wet wool");
});

test("without a store adapter the Paywall offers nothing to buy", async ({
  app,
}) => {
  await app.launch({}, "/paywall?billing=none");
  await app.expectText("Purchases are unavailable in this version of Valinch.");
  await expect(app.getText(/^Buy$|£/)).toHaveCount(0);
});

test("Pro ends at its expiry while the app is open", async ({ app, page }) => {
  await app.launch({}, "/settings?pro");
  await app.expectText("Valinch Pro");
  await page.clock.setSystemTime("2028-01-09T12:00:00Z");
  await page.clock.fastForward("01:01");
  await app.expectText(/Pro ended on 8 Jan 2028/);
});

test.describe("after Pro lapses over the limit", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ entries: buildEntries(14) }, "/settings?pro");
    await app.expectText("Valinch Pro");
    await app.runDevAction("lapsePro");
    await app.openTab("Shelf");
  });

  test("the counter shows every entry", async ({ app }) => {
    await app.expectText("14 / 10 free");
  });

  test("an entry can be edited", async ({ app }) => {
    await app.openEntry("Bottle 14");
    await app.press("Edit");
    await app.fillFields({ Name: "Renamed" });
    await app.press("Save");
    await expect(app.findByRole("heading", "Renamed")).toBeVisible();
  });

  test("adding opens the Paywall", async ({ app }) => {
    await app.press("Add bottle");
    await expect(app.findByRole("heading", "Valinch Pro")).toBeVisible();
  });
});
