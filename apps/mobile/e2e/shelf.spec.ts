import { buildEntries, buildEntry } from "@valinch/collection/test-builders";
import { expect, test } from "./support/fixtures";

/** The list recycles its rows, so their visual order differs from the DOM order. */
function readRowNames(app) {
  return app.entryRows.evaluateAll((rows) =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().y - right.getBoundingClientRect().y,
      )
      .map((row) => row.innerText.split("\n")[0]),
  );
}

function buildNamedEntries(names) {
  return names.map((name) => buildEntry({ name }));
}

for (const [query, expectedName] of [
  ["mor carn", "Càrn Mòr"],
  ["abunadh", "A'bunadh"],
]) {
  test(`searching "${query}" finds ${expectedName}`, async ({ app }) => {
    await app.launch({ entries: buildNamedEntries(["Càrn Mòr", "A'bunadh"]) });
    await app.fillFields({ "Search your shelf": query });
    await expect.poll(() => readRowNames(app)).toEqual([expectedName]);
  });
}

test("a search without matches offers a way back to every bottle", async ({
  app,
}) => {
  await app.launch({ entries: buildEntries(2) });
  await app.fillFields({ "Search your shelf": "zzz" });
  await app.press("Show all bottles");
  await expect(app.entryRows).toHaveCount(2);
});

test("sorting by name uses natural order", async ({ app }) => {
  await app.launch({
    entries: buildNamedEntries([
      "Ardbeg 10",
      "Talisker",
      "Ardbeg 5",
      "Éiregold",
    ]),
  });
  await app.press("Sort");
  await app.selectOption(/^Name/);
  await expect
    .poll(() => readRowNames(app))
    .toEqual(["Ardbeg 5", "Ardbeg 10", "Éiregold", "Talisker"]);
});

test("finishing one of three open bottles updates the chip and the list", async ({
  app,
}) => {
  await app.launch({ entries: buildEntries(3, { status: "open" }) });
  await app.selectOption("Open, 3");
  await app.press(/Change status of Bottle 2/);
  await app.selectOption(/^Finished Empty/);
  await expect(app.findByRole("radio", "Open, 2")).toBeChecked();
  await expect(app.entryRows).toHaveCount(2);
});

test("Undo restores the entry exactly", async ({ app }) => {
  const entry = buildEntry({
    status: "open",
    fillLevel: 35,
    openedAt: "2026-03-01",
  });
  await app.launch({ entries: [entry] });
  await app.press(/Change status/);
  await app.selectOption(/^Finished Empty/);
  await app.press("Undo");
  await app.expectText("Open · 35%");
  expect((await app.readStoredState()).entries).toEqual([entry]);
});

for (const [action, startFraction, endFraction, heading] of [
  ["Log tasting", 0.3, 0.8, "Log tasting"],
  ["Edit", 0.8, 0.3, "Edit bottle"],
]) {
  test(`a swipe offers ${action}`, async ({ app }) => {
    await app.launch({ entries: [buildEntry()] });
    await app.waitForGestures();
    await app.dragAcross(app.entryRows, startFraction, endFraction);
    await app.press(action);
    await expect(app.findByRole("heading", heading)).toBeVisible();
  });
}

test("dragging the fill level saves it", async ({ app }) => {
  const entry = buildEntry({ status: "open", fillLevel: 100 });
  await app.launch({ entries: [entry] }, `/entries/${entry.id}`);
  await app.waitForGestures();
  await app.dragAcross(app.findByRole("slider", "Fill level"), 0.95, 0.5);
  await app.expectText("Fill level saved");
  expect((await app.readStoredState()).entries[0].fillLevel).toBe(50);
});

test("the list keeps its scroll position behind a detail screen", async ({
  app,
  page,
}) => {
  await app.launch({ entries: buildEntries(200) });
  await app.entryRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getText("Bottle 1")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.openEntry("Bottle 3");
  await app.press("Back");
  await expect(app.getText("Bottle 3")).toBeInViewport();
});

test("pressing the selected tab returns to its first screen", async ({
  app,
}) => {
  await app.launch({ entries: [buildEntry()] });
  await app.openEntry("Talisker 10");
  await app.openTab("Shelf");
  await expect(app.findByRole("heading", "Shelf")).toBeVisible();
});

for (const path of [
  "/entries/deleted",
  "/entries/deleted/edit",
  "/tastings/deleted",
  "/guide/unknown",
  "/records?figure=unknown",
  "/no/such/page",
]) {
  test(`${path} shows a not-found screen with a way back`, async ({ app }) => {
    await app.launch({}, path);
    await app.press("Back to the shelf");
    await expect(app.findByRole("heading", "Shelf")).toBeVisible();
  });
}

test("a sheet rests on the bottom edge of the screen", async ({ app }) => {
  await app.launch({ entries: [buildEntry()] });
  await app.press("Sort");
  const lastOption = app.findByRole("radio", /^Fill level/);
  await expect
    .poll(() =>
      lastOption.evaluate((option) =>
        Math.round(innerHeight - option.getBoundingClientRect().bottom),
      ),
    )
    .toBe(16);
});
