import { screen } from "@testing-library/react-native";
import { getCatalogue } from "@valinch/catalogue/bottles";
import { buildAsk, buildEntry } from "@valinch/collection/test-builders";
import { createFakeGuideClient } from "../../../dev/fakes/fake-guide-client";
import { renderApp } from "../helpers/render-app";
import {
  advanceTime,
  findTextInput,
  pressButton,
  pressControl,
  typeText,
} from "../helpers/user-actions";

const [bottle] = getCatalogue();
const ANSWER_TEXT = /opens with malt and vanilla/;

describe("guide", () => {
  test("adds a bottle to the shelf with its facts", async () => {
    const app = await renderApp("/guide");
    await pressButton(bottle.name);
    await pressButton("Add to shelf");
    await pressButton("Owned");
    expect((await app.readStoredState()).entries).toMatchObject([
      { catalogueId: bottle.id, abv: bottle.abv, status: "owned" },
    ]);
  });

  test("adds a duplicate after a warning", async () => {
    const app = await renderApp(`/guide/${bottle.id}`, {
      state: { entries: [buildEntry({ catalogueId: bottle.id })] },
    });
    await pressButton("Add to shelf");
    await screen.findByText("This bottle is already on your shelf (1 owned).");
    await pressButton("Add another");
    await pressButton("Wishlist");
    expect((await app.readStoredState()).entries).toHaveLength(2);
  });
});

describe("ask", () => {
  async function askPresetQuestion(options) {
    const app = await renderApp("/ask", options);
    await typeText("Whisky", "Oban 14");
    await pressControl("radio", "How does it taste?");
    await pressButton("Ask");
    return app;
  }

  test("shows the answer and counts it", async () => {
    await askPresetQuestion();
    expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("1 / 5 this month")).toBeOnTheScreen();
  });

  test("the name is read-only when opened from a bottle", async () => {
    await renderApp(`/guide/${bottle.id}`);
    await pressButton("Ask the guide");
    const input = await findTextInput("Whisky");
    expect(input).toHaveDisplayValue(bottle.name);
    expect(input).toHaveProp("readOnly", true);
  });

  test("refuses a question of four characters", async () => {
    const app = await renderApp(`/ask?bottleId=${bottle.id}`);
    await typeText("Question", "Why?");
    await pressButton("Ask");
    expect(
      await screen.findByRole("alert", {
        name: "Ask a question of 5 to 300 characters",
      }),
    ).toBeOnTheScreen();
    expect((await app.readStoredState()).asks).toEqual([]);
  });

  test("offline, the question stays in the form", async () => {
    await askPresetQuestion({ isOffline: async () => true });
    await screen.findByText(
      "You're offline. Guide questions need a connection.",
    );
    expect(await findTextInput("Question")).toHaveDisplayValue(
      "How does it taste?",
    );
  });

  test("Retry answers a question that timed out", async () => {
    const app = await askPresetQuestion({
      guide: createFakeGuideClient("timeout"),
    });
    await advanceTime(20_000);
    await screen.findByText("The guide took too long. Not counted.");
    app.guide.ask = createFakeGuideClient("answer").ask;
    await pressButton("Retry");
    expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
  });

  test("a 429 opens the Paywall, and a purchase resends the question", async () => {
    await askPresetQuestion({ guide: createFakeGuideClient("429") });
    await screen.findByText("You have asked this month's 5 free questions.");
    await pressButton("Buy");
    expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
  });

  test("a question that is pending at launch becomes failed", async () => {
    await renderApp("/ask", {
      state: { asks: [buildAsk({ state: "pending", answer: null })] },
    });
    expect(
      await screen.findByText(
        "The app closed before the answer arrived. Not counted.",
      ),
    ).toBeOnTheScreen();
  });

  test("the counter resets when the month changes", async () => {
    await renderApp("/ask", {
      state: { settings: { asksMonthKey: "2027-01", asksUsedThisMonth: 5 } },
    });
    await screen.findByText("5 / 5 this month");
    jest.setSystemTime(new Date(2027, 1, 1));
    await advanceTime(10_000);
    expect(screen.getByText("0 / 5 this month")).toBeOnTheScreen();
  });
});
