import {
  buildAsk,
  buildEntries,
  buildEntry,
  buildTastings,
} from "@valinch/collection/test-builders";
import { createAppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

async function deleteAllData(app) {
  await app.press("Delete all data");
  await app.fillFields({ "Type DELETE to confirm": "DELETE" });
  await app.press("Delete everything");
  await app.expectText("For adults only");
}

test("export, Delete all data and import bring every record back", async ({
  app,
}) => {
  const entries = buildEntries(14);
  const records = {
    entries,
    tastings: buildTastings(entries[0], 25, { nose: "Càrn Mòr 山崎" }),
    asks: [buildAsk()],
  };
  await app.launch(records, "/settings");
  const backupFile = await app.downloadFile(/^Export data/);
  await deleteAllData(app);
  await app.press("I am of legal drinking age");
  await app.press("Import a backup or spreadsheet");
  await app.chooseFile(backupFile);
  await app.expectText("14 new");
  await app.press("Import backup");
  await app.press("View shelf");
  await app.expectText("14 / 10 free");
  expect(await app.readStoredState()).toMatchObject(records);
});

test("Delete all data keeps only Pro", async ({ app }) => {
  await app.launch(
    { entries: [buildEntry()], asks: [buildAsk()] },
    "/settings?pro",
  );
  await app.expectText("Valinch Pro");
  await deleteAllData(app);
  expect(await app.readStoredState()).toMatchObject({
    entries: [],
    asks: [],
    settings: { isPro: true, installId: null, ageConfirmedAt: null },
  });
});

test("a full browser quota shows an error and keeps the form", async ({
  app,
  page,
}) => {
  await app.launch({}, "/entries/new");
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler/${length}`, "x".repeat(length));
      } catch {}
    }
  });
  await app.fillFields({ Name: "Deanston 12" });
  await app.press("Save");
  await app.expectText(/^That could not be saved/);
  await expect(app.getField("Name")).toHaveValue("Deanston 12");
  await app.expectText("0 / 10 free");
});

test("two tabs keep each other's entries", async ({ app, context }) => {
  await app.launch({}, "/entries/new");
  const secondPage = await context.newPage();
  await secondPage.goto("/entries/new");
  const tabs = [app, createAppDriver(secondPage)];
  for (const [index, tab] of tabs.entries())
    await tab.fillFields({ Name: `From tab ${index + 1}` });
  for (const tab of tabs) {
    await tab.press("Save");
    await tab.expectText("Bottle saved");
  }
  await expect
    .poll(async () =>
      (await app.readStoredState()).entries.map(({ name }) => name),
    )
    .toEqual(["From tab 1", "From tab 2"]);
});

test("a damaged page offers to continue with the readable records", async ({
  app,
  page,
}) => {
  await app.launch({ entries: buildEntries(3) });
  await page.evaluate(() => {
    const pageKey = Object.keys(localStorage).find((key) =>
      key.includes("/entries/"),
    );
    localStorage.setItem(pageKey, localStorage.getItem(pageKey).slice(0, -50));
  });
  await page.reload();
  await app.press("Continue with what can be read");
  await expect(app.entryRows).toHaveCount(2);
});

test("a walk through the app requests only its own assets and the guide question", async ({
  app,
  page,
  baseURL,
}) => {
  const otherRequests = [];
  page.on("request", (request) => {
    const isOwnAsset =
      request.method() === "GET" && request.url().startsWith(`${baseURL}/`);
    if (!isOwnAsset)
      otherRequests.push(
        `${request.method()} ${new URL(request.url()).pathname}`,
      );
  });
  await page.goto("/?sample");
  await app.openEntry("Lagavulin 16 Year Old");
  await app.press("Log tasting");
  await app.press("Raise by one");
  await app.press("Save");
  await app.press("Ask the guide");
  await app.selectOption("What can I use instead?");
  await app.press("Ask");
  await page.getByTestId("guide-answer").waitFor();
  for (const tab of ["Diary", "Guide", "Insights", "Settings"])
    await app.openTab(tab);
  await app.press(/Get Pro/);
  await app.press("Buy");
  await app.expectText("Valinch Pro is active");
  expect(otherRequests).toEqual(["POST /guide/ask"]);
});

test.describe("a tasting that is being typed when the app closes", () => {
  const entry = buildEntry();

  test.beforeEach(async ({ app, page }) => {
    await app.launch({ entries: [entry] }, `/tastings/new?entryId=${entry.id}`);
    await app.fillFields({ Rating: "88", Nose: "Seaweed" });
    await expect
      .poll(
        async () =>
          (await app.readStoredState()).settings.unsavedTastings[0]?.values
            .nose,
      )
      .toBe("Seaweed");
    page.on("dialog", (dialog) => dialog.accept());
    await page.goto("/");
    await app.press("Continue");
  });

  test("can be saved after the next launch", async ({ app }) => {
    await app.press("Save");
    await app.expectText("Tasting saved");
    expect(await app.readStoredState()).toMatchObject({
      tastings: [{ rating: 88, nose: "Seaweed" }],
      settings: { unsavedTastings: [] },
    });
  });

  test("can be discarded after the next launch", async ({ app }) => {
    await app.press("Close");
    await app.press("Discard");
    await expect
      .poll(async () => (await app.readStoredState()).settings.unsavedTastings)
      .toEqual([]);
  });
});

// Without the app fixture, which fails on the console error that a crash logs.
test.describe("with a record that crashes its page and Insights", () => {
  const entry = buildEntry({ pricePaid: 40, currency: "not a code" });

  for (const path of [`/entries/${entry.id}`, "/insights"]) {
    test(`the error screen of ${path.split("/")[1]} leads back to the shelf`, async ({
      page,
    }) => {
      const app = createAppDriver(page);
      await app.launch({ entries: [entry] }, path);
      await app.press("Back to the shelf");
      await expect(app.entryRows).toHaveCount(1);
    });
  }

  test("the shelf stays usable after Insights crashes in the background", async ({
    page,
  }) => {
    const app = createAppDriver(page);
    await Promise.all([
      page.waitForEvent("console", (message) => message.type() === "error"),
      app.launch({ entries: [entry] }),
    ]);
    await app.press("Add bottle");
    await expect(app.getField("Name")).toBeVisible();
  });
});
