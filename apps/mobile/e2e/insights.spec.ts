import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.launch({}, "/insights?sample"));

test("a spending figure leads to the bottles paid in that currency", async ({
  app,
}) => {
  await app.press(/^Shelf cost, EUR/i);
  await expect(app.entryRows).toHaveText([/^Càrn Mòr.*€54\.90/]);
});

test("a palate figure leads to its tastings", async ({ app }) => {
  await app.press("Smoke, average 87, 6 notes");
  await app.expectText("6 tastings");
});

test("a recommendation goes to the wishlist in one tap", async ({ app }) => {
  await app.press("Add Laphroaig 10 to wishlist");
  await app.expectText("Laphroaig 10 added to Wishlist");
  expect((await app.readStoredState()).entries.at(-1)).toMatchObject({
    catalogueId: "laphroaig-10",
    status: "wishlist",
  });
});

test("two bottles are compared side by side", async ({ app }) => {
  await app.press("Compare two bottles");
  await app.openEntry("Lagavulin 16 Year Old");
  await app.openEntry("Talisker 10 Year Old");
  await expect(app.getText(/^(43|45\.8)%$/)).toHaveText(["43%", "45.8%"]);
});

test("a double tap adds one recommendation, not the one that replaces it", async ({
  app,
}) => {
  await app
    .findByRole("button", "Add Laphroaig 10 to wishlist")
    .dblclick({ delay: 150 });
  await app.expectText("Laphroaig 10 added to Wishlist");
  expect((await app.readStoredState()).entries).toHaveLength(9);
});
