import { expect, test } from "./support/fixtures";

for (const path of [
  "/diary",
  "/guide/ardbeg-10",
  "/entries/new",
  "/paywall",
  "/no/such/page",
  "/_sitemap",
]) {
  test(`a link to ${path} stops at the age gate`, async ({ app, page }) => {
    await page.goto(path);
    await app.press("I am of legal drinking age");
    await expect(app.findByRole("heading", "Shelf")).toBeVisible();
  });
}

test("Exit shows a closing screen and stores nothing", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.press("Exit");
  await app.expectText("Valinch is for adults only");
  await page.clock.fastForward("01:00");
  expect(
    await page.evaluate(() => localStorage.length + sessionStorage.length),
  ).toBe(0);
});
