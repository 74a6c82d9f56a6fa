import {
  buildEntries,
  buildEntry,
  buildTastings,
} from "@valinch/collection/test-builders";
import { expect, test } from "./support/fixtures";

const QUESTION = { Whisky: "Talisker 10", Question: "How does it taste?" };

test("Acceptance 1: Age gate", async ({ app, page }) => {
  await page.goto("/");
  await app.press("I am of legal drinking age");
  await app.expectText(
    "Your shelf is empty. Add a bottle from the Guide or create your own.",
  );
});

test("Acceptance 2: Add from guide", async ({ app }) => {
  await app.launch();
  await app.openTab("Guide");
  await app.press(/^Ardbeg 10/);
  await app.press("Add to shelf");
  await app.press(/^Owned/);
  await app.openTab("Shelf");
  await app.selectOption("Owned, 1");
  await expect(app.entryRows).toContainText([
    "Ardbeg 10 Year OldIslay · 10 years · 46%",
  ]);
});

test("Acceptance 3: Open a bottle", async ({ app }) => {
  await app.launch({ entries: [buildEntry()] });
  await app.openEntry("Talisker 10");
  await app.press("Change status");
  await app.selectOption(/^Open/);
  await app.expectText("Opened today, 8 Jan 2027");
  await app.expectText("100%");
  expect((await app.readStoredState()).entries[0]).toMatchObject({
    openedAt: "2027-01-08",
    fillLevel: 100,
  });
});

test("Acceptance 4: Finish a bottle", async ({ app }) => {
  await app.launch({
    entries: [buildEntry({ status: "open", fillLevel: 60 })],
  });
  await app.press(/Change status of Talisker 10/);
  await app.selectOption(/^Finished Empty/);
  await app.selectOption("Finished, 1");
  await expect(app.entryRows).toContainText(["Talisker 10"]);
  expect((await app.readStoredState()).entries[0].fillLevel).toBe(0);
});

test("Acceptance 5: Average rating", async ({ app, page }) => {
  await app.launch({ entries: [buildEntry()] });
  await app.openEntry("Talisker 10");
  await expect(page.getByTestId("rating-figure")).toContainText("—");
  for (const rating of ["80", "91"]) {
    await app.press("Log tasting");
    await app.fillFields({ Rating: rating });
    await app.press("Save");
  }
  await expect(page.getByTestId("rating-figure")).toHaveText(
    "86average of 2 tastings",
  );
});

test("Acceptance 6: Shelf limit", async ({ app }) => {
  await app.launch({ entries: buildEntries(10) });
  await app.press("Add bottle");
  await app.expectText("Your free shelf holds 10 bottles, and it is full.");
  await app.press("Close");
  await app.expectText("10 / 10 free");
  expect((await app.readStoredState()).entries).toHaveLength(10);
});

test("Acceptance 7: Pro removes the limit", async ({ app }) => {
  await app.launch({ entries: buildEntries(10) });
  await app.press("Add bottle");
  await app.selectOption(/^Monthly/i);
  await app.press("Buy");
  await app.fillFields({ Name: "The eleventh" });
  await app.press("Save");
  await expect(app.findByRole("radio", "All, 11")).toBeVisible();
  expect((await app.readStoredState()).settings).toMatchObject({
    isPro: true,
    proProductId: "pro.monthly",
  });
});

test("Acceptance 8: Monthly question limit", async ({ app, page }) => {
  await app.launch(
    { settings: { asksMonthKey: "2027-01", asksUsedThisMonth: 5 } },
    "/ask",
  );
  await app.fillFields(QUESTION);
  await app.press("Ask");
  await app.expectText("You have asked this month's 5 free questions.");
  await app.press("Close");
  await page.clock.setSystemTime("2027-02-01T09:00:00Z");
  await page.clock.fastForward("00:30");
  await app.expectText("0 / 5 this month");
});

test("Acceptance 9: Offline question", async ({ app, page, context }) => {
  await app.launch({}, "/ask");
  await page.waitForLoadState("networkidle");
  const requestedUrls = [];
  page.on(
    "request",
    (request) =>
      request.method() === "POST" && requestedUrls.push(request.url()),
  );
  await context.setOffline(true);
  await app.fillFields(QUESTION);
  await app.press("Ask");
  await app.expectText("You're offline. Guide questions need a connection.");
  await app.expectText("0 / 5 this month");
  expect(requestedUrls).toEqual([]);
});

test("Acceptance 10: Question payload", async ({ app, page }) => {
  await app.launch({ entries: [buildEntry({ notes: "Private" })] });
  await app.openEntry("Talisker 10");
  await app.press("Ask the guide");
  await app.selectOption("How does it taste?");
  const [response] = await Promise.all([
    page.waitForResponse("**/guide/ask"),
    app.press("Ask"),
  ]);

  const { installId } = (await app.readStoredState()).settings;
  expect(response.request().postDataJSON()).toEqual({
    whiskyName: "Talisker 10",
    question: "How does it taste?",
    installId,
    pro: false,
  });
  await expect(page.getByTestId("guide-answer")).toHaveText(
    (await response.json()).answer,
  );
});

test("Acceptance 11: Delete cascades", async ({ app }) => {
  const entry = buildEntry();
  await app.launch({ entries: [entry], tastings: buildTastings(entry, 3) });
  await app.openEntry("Talisker 10");
  await app.press("Edit");
  await app.press("Delete bottle");
  await app.press("Delete");
  await app.expectText(/^Your shelf is empty/);
  await app.openTab("Diary");
  await app.expectText("No tastings yet.");
});

test("Acceptance 12: Validation", async ({ app }) => {
  await app.launch();
  await app.press("Add bottle");
  await app.fillFields({ Name: "Too strong", ABV: "95" });
  await app.press("Save");
  await app.expectText("ABV must be between 20 and 80");
  expect((await app.readStoredState()).entries).toEqual([]);
});
