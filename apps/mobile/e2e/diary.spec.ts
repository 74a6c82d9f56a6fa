import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import { expect, test } from "./support/fixtures";

const ardbeg = buildEntry({
  name: "Ardbeg 10",
  region: "Islay",
  catalogueId: "ardbeg-10",
});
const redbreast = buildEntry({ name: "Redbreast 12", region: "Ireland" });
const diary = {
  entries: [ardbeg, redbreast],
  tastings: [
    buildTasting(ardbeg, {
      tastedOn: "2026-10-01",
      rating: 80,
      nose: "Tarry rope",
    }),
    buildTasting(redbreast, {
      tastedOn: "2026-10-11",
      rating: 70,
      notes: "Marzipan",
    }),
    buildTasting(ardbeg, { tastedOn: "2026-12-30", rating: 90 }),
  ],
};

test("a full tasting is logged by taps alone", async ({ app, page }) => {
  await app.launch({ entries: [ardbeg] });
  await app.waitForGestures();
  await app.openEntry("Ardbeg 10");
  await app.press("Log tasting");
  await app.findByRole("slider", "Rating").click();
  await app.press("Raise by one");
  await app.press("Lemon", "checkbox");
  await app.getField("Palate").click();
  await app.press("Peat smoke", "checkbox");
  await app.press("Vanilla", "checkbox");
  await app.getField("Finish").click();
  await app.press("More flavour words");
  await page
    .getByRole("dialog")
    .getByRole("checkbox", { name: "Long", exact: true })
    .click();
  await app.press("Close");
  await app.selectOption("Neat");
  await app.press("Save");
  await app.expectText("Tasting saved");
  expect((await app.readStoredState()).tastings[0]).toMatchObject({
    rating: 51,
    nose: "Lemon",
    palate: "Peat smoke, vanilla",
    finish: "Long",
    serving: "Neat",
    tastedOn: "2027-01-08",
  });
});

for (const [exitName, leaveForm] of [
  ["Close", ({ app }) => app.press("Close")],
  ["the browser's Back", ({ page }) => page.evaluate(() => history.back())],
]) {
  test(`${exitName} asks before discarding a typed nose`, async ({
    app,
    page,
  }) => {
    await app.launch(diary);
    await app.openEntry("Ardbeg 10");
    await app.press("Log tasting");
    await app.fillFields({ Nose: "Soot" });
    await leaveForm({ app, page });
    await app.press("Keep editing");
    await expect(app.getField("Nose")).toHaveValue("Soot");
  });
}

test("an older tasting logged later does not become the last rating", async ({
  app,
  page,
}) => {
  await app.launch(
    {
      entries: [ardbeg],
      tastings: [buildTasting(ardbeg, { tastedOn: "2027-01-07", rating: 90 })],
    },
    `/tastings/new?entryId=${ardbeg.id}`,
  );
  await app.fillFields({ Rating: "60" });
  await app.press(/^Date/);
  await page.getByTestId("react-native-paper-dates-day-2027-0-2").click();
  await app.press("Save");
  await app.expectText("Tasting saved");
  await expect(app.findByRole("button", /last rating 90/)).toBeVisible();
});

for (const [choice, expectedStatus] of [
  ["Mark as open", "open"],
  ["Log a bar tasting", "wishlist"],
]) {
  test(`"${choice}" leaves a wishlist bottle ${expectedStatus}`, async ({
    app,
  }) => {
    await app.launch(
      { entries: [{ ...ardbeg, status: "wishlist" }] },
      `/entries/${ardbeg.id}`,
    );
    await app.press("Log tasting");
    await app.press(choice);
    await app.press("Raise by one");
    await app.press("Save");
    await expect(app.tastingRows).toHaveCount(1);
    expect((await app.readStoredState()).entries[0].status).toBe(
      expectedStatus,
    );
  });
}

test("the Diary's button adds a bottle on the way to a tasting", async ({
  app,
}) => {
  await app.launch({}, "/diary");
  await app.press("Log tasting");
  await app.fillFields({ "Search your shelf": "Ledaig 10" });
  await app.press("Add a new bottle");
  await app.fillFields({ ABV: "46.3" });
  await app.press("Save");
  await app.fillFields({ Rating: "88" });
  await app.press("Save");
  await expect(app.tastingRows).toHaveText([/^Ledaig 10.*88$/]);
});

test("a tasting can be edited", async ({ app }) => {
  await app.launch(diary, "/diary");
  await app.press(/Marzipan/);
  await app.press("Edit");
  await app.fillFields({ Palate: "Baked apple" });
  await app.press("Save");
  await app.expectText("Tasting saved");
  await app.expectText("Baked apple");
});

test("deleting a tasting returns to the Diary without it", async ({ app }) => {
  await app.launch(diary, "/diary");
  await app.press(/Marzipan/);
  await app.press("Edit");
  await app.press("Delete tasting");
  await app.press("Delete");
  await expect(app.tastingRows).toHaveText([/^Ardbeg/, /^Ardbeg/]);
});

test("the region filter drives the list and the chart", async ({ app }) => {
  await app.launch(diary, "/diary");
  await app.selectOption("Islay");
  await expect(app.tastingRows).toHaveCount(2);
  await expect(
    app.findByRole(
      "slider",
      "Rating over time, 2 tastings: 80 (1 Oct 2026) to 90 (30 Dec 2026)",
    ),
  ).toBeVisible();
});

test("search reaches the notes", async ({ app }) => {
  await app.launch(diary, "/diary");
  await app.fillFields({ "Search your notes": "rope" });
  await expect(app.tastingRows).toHaveText([/Tarry rope/]);
});

test("the chart spaces its points by time", async ({ app, page }) => {
  await app.launch(diary, "/diary");
  const markers = page.getByTestId("rating-chart").locator("circle");
  await expect(markers).toHaveCount(3);
  const [first, second, last] = await markers.evaluateAll((circles) =>
    circles.map((circle) => circle.getBoundingClientRect().x),
  );
  expect((second - first) / (last - first)).toBeCloseTo(10 / 90, 2);
});

test("the chart names a touched point", async ({ app, page }) => {
  await app.launch(diary, "/diary");
  await page.getByTestId("rating-chart").locator("circle").first().waitFor();
  await app.waitForGestures();
  await app
    .findByRole("slider", /^Rating over time/)
    .click({ position: { x: 45, y: 50 } });
  await app.expectText("11 Oct 2026 · Redbreast 12 · rated 70");
});
