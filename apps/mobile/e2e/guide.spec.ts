import { randomUUID } from "node:crypto";
import { buildAsk, buildEntry } from "@valinch/collection/test-builders";
import { expect, test } from "./support/fixtures";

async function askQuestion(app, question) {
  await app.fillFields({ Question: question });
  await app.press("Ask");
}

test("searching the guide for a flavour omits bottles without it", async ({
  app,
}) => {
  await app.launch({}, "/guide");
  await app.fillFields({ "Search names or flavours": "smoky" });
  await expect(app.getText(/^Bunnahabhain/)).toHaveCount(0);
  await app.expectText("Ardbeg 10 Year Old");
});

test("adding a bottle that is already on the shelf warns first", async ({
  app,
}) => {
  await app.launch(
    { entries: [buildEntry({ catalogueId: "talisker-10" })] },
    "/guide/talisker-10",
  );
  await app.press("Add to shelf");
  await app.expectText("This bottle is already on your shelf (1 owned).");
  await app.press("Add another");
  await app.press(/^Open The seal/);
  await app.expectText("Open on your shelf");
});

test("a question times out after 20 seconds and is not counted", async ({
  app,
  page,
}) => {
  await app.launch({}, "/ask?bottleId=oban-14&guide=timeout");
  await askQuestion(app, "Is it smoky?");
  await app.expectText("Asking the guide…");
  await page.clock.fastForward("00:20");
  await app.expectText("The guide took too long. Not counted.");
  await app.expectText("0 / 5 this month");
});

test("a question left pending by a closed app can be retried", async ({
  app,
  page,
}) => {
  await app.launch(
    { asks: [buildAsk({ state: "pending", answer: null })] },
    "/ask",
  );
  await app.press("Retry");
  await expect(page.getByTestId("guide-answer")).toContainText("Talisker 10");
});

test("the backend's 429 opens the Paywall, and a purchase gets the answer", async ({
  app,
  page,
  request,
  baseURL,
}) => {
  const installId = randomUUID();
  const askUrl = `http://localhost:${Number(new URL(baseURL).port) + 1}/guide/ask`;
  // Ten, because two months have quota while both are current somewhere on Earth.
  for (let index = 0; index < 10; index += 1) {
    await request.post(askUrl, {
      data: {
        whiskyName: "Oban 14",
        question: `Question ${index}`,
        installId,
        pro: false,
      },
    });
  }
  await app.launch({ settings: { installId } }, "/ask?bottleId=oban-14");
  await askQuestion(app, "How old is it?");
  await app.press("Buy");
  await expect(page.getByTestId("guide-answer")).toContainText("14");
});

test("deleting a question does not refund the quota", async ({ app, page }) => {
  await app.launch({}, "/ask?bottleId=oban-14");
  await askQuestion(app, "Is it smoky?");
  await app.press("Delete from history");
  await expect(page.getByTestId("guide-answer")).toHaveCount(0);
  await app.expectText("1 / 5 this month");
});
