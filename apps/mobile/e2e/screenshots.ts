import { fileURLToPath } from "node:url";
import { getSheetPath, test } from "./support/fixtures";
import { openScreen } from "./support/screens";

const OPEN_LAGAVULIN = /^Lagavulin 16/;

async function fillTasting(app) {
  await app.press(OPEN_LAGAVULIN);
  await app.press("Log tasting");
  await app.press("Raise by one");
  await app.press("Peat smoke", "checkbox");
  await app.press("Fig", "checkbox");
}

const SCREENSHOTS = {
  shelf: { text: "8 / 10 free" },
  entry: {
    presses: [OPEN_LAGAVULIN],
    text: "Rating trend",
    colorScheme: "dark",
  },
  tasting: { prepare: fillTasting, text: "Save" },
  diary: { path: "/diary", text: "January 2027", colorScheme: "dark" },
  guide: { path: "/guide/talisker-10", text: "Nose" },
  ask: {
    path: "/ask",
    query: "&bottleId=lagavulin-16",
    prepare: (app) => app.selectOption("What can I use instead?"),
    presses: ["Ask"],
    text: "1 / 5 this month",
    colorScheme: "dark",
  },
  insights: { path: "/insights", text: "Your palate" },
  import: {
    path: "/import",
    prepare: (app) => app.chooseFile(getSheetPath("unclear.csv")),
    text: "Columns",
  },
  settings: { path: "/settings", text: "Free plan", colorScheme: "dark" },
};

test.use({ deviceScaleFactor: 1.5 });

for (const [
  name,
  { path = "/", query = "", colorScheme = "light", ...steps },
] of Object.entries(SCREENSHOTS)) {
  test(`capture ${name}.png`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await openScreen(app, page, {
      records: {},
      path: `${path}?sample${query}`,
      ...steps,
    });
    await page.waitForLoadState("networkidle");
    await page.waitForTimeout(500);
    await page.screenshot({
      path: fileURLToPath(
        new URL(`../../../docs/images/${name}.png`, import.meta.url),
      ),
    });
  });
}
