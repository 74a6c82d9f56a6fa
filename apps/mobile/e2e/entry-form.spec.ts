import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import { expect, test } from "./support/fixtures";

test("a suggested bottle is added in three taps and survives a reload", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press("Add bottle");
  await expect(app.getField("Name")).toBeFocused();
  await page.keyboard.type("lagav");
  await app.press(/^Lagavulin 16/);
  await app.press("Save");
  await app.expectText("Bottle saved");
  await page.reload();
  await expect(app.entryRows).toContainText([
    "Lagavulin 16 Year OldIslay · 16 years · 43%",
  ]);
});

test("renaming a linked bottle to another bottling removes the link", async ({
  app,
}) => {
  await app.launch({}, "/entries/new");
  await app.press("Choose from the Guide");
  await app.press(/^Lagavulin 16/);
  await app.expectText("Linked to Lagavulin 16 in the Guide");
  await app.getField("Name").click();
  await app.fillFields({ Name: "Lagavulin 8" });
  await app.press("Save");
  await app.expectText("Bottle saved");
  expect((await app.readStoredState()).entries[0].catalogueId).toBeNull();
});

test("numbers with a decimal comma are saved by value", async ({ app }) => {
  await app.launch({}, "/entries/new");
  await app.fillFields({
    Name: "Deanston 12",
    ABV: "46,3",
    "Price paid": "1.250,00",
  });
  await app.press("Save");
  await app.expectText("Bottle saved");
  expect((await app.readStoredState()).entries[0]).toMatchObject({
    abv: 46.3,
    pricePaid: 1250,
  });
});

test("an error clears as soon as the field is corrected", async ({ app }) => {
  await app.launch({}, "/entries/new");
  await app.fillFields({ Name: "Deanston 12", ABV: "strong" });
  await app.press("Save");
  await app.expectText("ABV must be a number");
  await app.fillFields({ ABV: "46" });
  await expect(app.getText("ABV must be a number")).toHaveCount(0);
});

test("pressing Save twice stores one entry", async ({ app }) => {
  await app.launch();
  await app.press("Add bottle");
  await app.fillFields({ Name: "Deanston 12" });
  await app
    .findByRole("button", "Save")
    .evaluate((button) => [button.click(), button.click()]);
  await app.expectText("Bottle saved");
  expect((await app.readStoredState()).entries).toHaveLength(1);
});

test("trying another status in the form keeps the fill level and opened date", async ({
  app,
}) => {
  const statusFields = {
    status: "open",
    fillLevel: 35,
    openedAt: "2026-03-01",
    finishedAt: null,
  };
  const entry = buildEntry(statusFields);
  await app.launch({ entries: [entry] }, `/entries/${entry.id}/edit`);
  await app.selectOption("Finished");
  await app.selectOption("Open");
  await app.press("Save");
  await app.expectText("Bottle saved");
  expect((await app.readStoredState()).entries[0]).toMatchObject(statusFields);
});

test("Add another bottle copies the facts as owned", async ({ app }) => {
  const entry = buildEntry({
    abv: 45.8,
    status: "finished",
    fillLevel: 0,
    finishedAt: "2026-12-01",
    purchaseDate: "2026-01-01",
  });
  await app.launch(
    { entries: [entry], tastings: [buildTasting(entry)] },
    `/entries/${entry.id}`,
  );
  await app.press("Add another bottle");
  await app.press("Save");
  await app.expectText("Bottle saved");
  expect((await app.readStoredState()).entries[1]).toMatchObject({
    name: "Talisker 10",
    abv: 45.8,
    status: "owned",
    purchaseDate: null,
    finishedAt: null,
  });
});

test("the last field and Save are both visible in the space above a keyboard", async ({
  app,
  page,
}) => {
  await app.launch({}, "/entries/new");
  await app.press("More details");
  await page.setViewportSize({ width: 320, height: 310 });
  await app.getField("Location").focus();
  await expect(app.getField("Location")).toBeInViewport({ ratio: 1 });
  await expect(app.findByRole("button", "Save")).toBeInViewport({ ratio: 1 });
});

for (const [timezoneId, lateEvening] of [
  ["America/Los_Angeles", "2027-01-08T23:30:00-08:00"],
  ["Pacific/Auckland", "2027-01-08T23:30:00+13:00"],
]) {
  test.describe(`in ${timezoneId} at 23:30`, () => {
    test.use({ timezoneId });

    test("picked and automatic dates are the local day", async ({
      app,
      page,
    }) => {
      await page.clock.setSystemTime(lateEvening);
      await app.launch({}, "/entries/new");
      await app.fillFields({ Name: "Deanston 12" });
      await app.selectOption("Open");
      await app.press(/^Purchase date/);
      await page.getByTestId("react-native-paper-dates-day-2027-0-2").click();
      await app.press("Save");
      await app.press("View");
      await page.waitForURL("**/entries/*");
      await page.reload();
      await app.expectText("2 Jan 2027");
      await app.expectText("Opened today, 8 Jan 2027");
    });
  });
}
