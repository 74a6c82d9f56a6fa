import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildEntry,
  buildTasting,
  buildTastings,
  TODAY,
} from "@valinch/collection/test-builders";
import { LineChart } from "react-native-gifted-charts";
import { renderApp } from "../helpers/render-app";
import {
  adjustSlider,
  advanceTime,
  findHeading,
  findSlider,
  findTextInput,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from "../helpers/user-actions";

const talisker = buildEntry({
  region: "Islands",
  status: "open",
  pricePaid: 42,
});
const ardbeg = buildEntry({
  name: "Ardbeg 10",
  region: "Islay",
  pricePaid: 50,
});
const entries = [talisker, ardbeg];

function findChart() {
  return findSlider(/^Rating over time/);
}

async function renderChart(dates) {
  const tastings = dates.map((tastedOn, index) =>
    buildTasting(talisker, { tastedOn, rating: 80 + 10 * index }),
  );
  await renderApp("/diary", { state: { entries, tastings } });
}

async function layOutMarkers() {
  fireEvent(await findChart(), "layout", {
    nativeEvent: { layout: { width: 300 } },
  });
  await advanceTime();
  return screen.root
    .findByType(LineChart)
    .findAllByType("RNSVGCircle")
    .map(({ props }) => props);
}

describe("tasting form", () => {
  async function startTasting(entry, tastings = []) {
    const app = await renderApp(`/entries/${entry.id}`, {
      state: { entries: [entry], tastings },
    });
    await pressButton("Log tasting");
    return app;
  }

  test("ratings of 80 and 91 give an average of 86", async () => {
    await startTasting(talisker, [buildTasting(talisker, { rating: 80 })]);
    await typeText("Rating", "91");
    await pressButton("Save");
    expect(await screen.findByText("average of 2 tastings")).toBeOnTheScreen();
    expect(screen.getByText("86")).toBeOnTheScreen();
  });

  test("stores one tasting when Save is pressed twice", async () => {
    const app = await startTasting(talisker);
    await typeText("Rating", "91");
    await pressButtonTwice("Save");
    expect((await app.readStoredState()).tastings).toMatchObject([
      { rating: 91, tastedOn: TODAY },
    ]);
  });

  test("the rating slider's actions step from the last rating", async () => {
    await startTasting(talisker, [buildTasting(talisker, { rating: 70 })]);
    await adjustSlider("Rating", "increment");
    await adjustSlider("Rating", "decrement");
    expect(await findTextInput("Rating")).toHaveDisplayValue("69");
    expect(await findSlider("Rating")).toHaveAccessibilityValue({
      text: "69 of 100",
    });
  });

  test.each([
    ["Mark as open", "open"],
    ["Log a bar tasting", "wishlist"],
  ])("%s leaves a wishlist bottle as %s", async (choice, status) => {
    const app = await startTasting(buildEntry({ status: "wishlist" }));
    await pressButton(choice);
    await typeText("Rating", "88");
    await pressButton("Save");
    expect(await app.readStoredState()).toMatchObject({
      entries: [{ status }],
      tastings: [{ rating: 88 }],
    });
  });
});

describe("diary", () => {
  test("adds a bottle on the way to the first tasting", async () => {
    await renderApp("/diary");
    await pressButton("Log your first tasting");
    await pressButton("Add a new bottle");
    await typeText("Name", "Càrn Mòr");
    await pressButton("Save");
    await typeText("Rating", "88");
    await pressButton("Save");
    expect(await findHeading("January 2027")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Càrn Mòr" })).toBeOnTheScreen();
  });

  test("is empty after its last tasting is deleted", async () => {
    await renderApp("/diary", {
      state: { entries, tastings: [buildTasting(ardbeg)] },
    });
    await pressButton(ardbeg.name);
    await pressButton("Edit");
    await pressButton("Delete tasting");
    await pressButton("Delete");
    expect(await findHeading("No tastings yet.")).toBeOnTheScreen();
  });

  test("the region filter applies to the list and the chart", async () => {
    const tastings = [
      buildTasting(talisker),
      buildTasting(ardbeg, { rating: 92 }),
    ];
    await renderApp("/diary", { state: { entries, tastings } });
    await pressControl("radio", "Islay");
    expect(await findChart()).toHaveAccessibleName(
      "Rating over time, 1 tasting: 92 (1 Jun 2026)",
    );
    expect(screen.queryByText(talisker.name)).toBeNull();
  });
});

describe.each([
  {
    scenario: "one tasting",
    dates: ["2026-03-01"],
    summary: "1 tasting: 80 (1 Mar 2026)",
    lastPoint: "1 Mar 2026 · Talisker 10 · rated 80",
    markerCount: 1,
  },
  {
    scenario: "two tastings",
    dates: ["2026-03-01", "2026-04-05"],
    summary: "2 tastings: 80 (1 Mar 2026) to 90 (5 Apr 2026)",
    lastPoint: "5 Apr 2026 · Talisker 10 · rated 90",
    markerCount: 2,
  },
  {
    scenario: "tastings on one day",
    dates: ["2026-03-01", "2026-03-01"],
    summary: "2 tastings: 85 (1 Mar 2026)",
    lastPoint: "1 Mar 2026 · 2 tastings, average 85",
    markerCount: 1,
  },
])("chart of $scenario", ({ dates, summary, lastPoint, markerCount }) => {
  beforeEach(() => renderChart(dates));

  test("has a text alternative", async () => {
    expect(await findChart()).toHaveAccessibleName(
      `Rating over time, ${summary}`,
    );
  });

  test("names the point that a screen reader selects", async () => {
    await adjustSlider(/^Rating over time/, "increment");
    expect(await findChart()).toHaveAccessibilityValue({ text: lastPoint });
  });

  test("draws its markers at finite coordinates", async () => {
    const markers = await layOutMarkers();
    expect(
      markers.filter(({ cx, cy }) => Number.isFinite(cx + cy)),
    ).toHaveLength(markerCount);
  });
});

test("the chart spaces its markers by elapsed days", async () => {
  await renderChart(["2026-03-01", "2026-03-02", "2026-03-11"]);
  const [first, second, last] = await layOutMarkers();
  expect((second.cx - first.cx) / (last.cx - first.cx)).toBeCloseTo(0.1);
});

describe("insights", () => {
  const tastings = buildTastings(ardbeg, 3, { nose: "Peat smoke", rating: 92 });

  test("offers to add a bottle while the shelf is empty", async () => {
    await renderApp("/insights");
    await pressButton("Add a bottle");
    expect(await findHeading("Add bottle")).toBeOnTheScreen();
  });

  test("totals the prices of the shelf", async () => {
    await renderApp("/insights", { state: { entries } });
    expect(
      await screen.findByRole("button", { name: "Paid for them" }),
    ).toHaveTextContent(/£92.*£46 a bottle/);
  });

  test("opens the tastings behind a flavour figure", async () => {
    await renderApp("/insights", {
      state: { entries, tastings: [...tastings, buildTasting(talisker)] },
    });
    await pressButton(/smok.*, average 92, 3 notes/i);
    expect(await screen.findByText("3 tastings")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: ardbeg.name })).toHaveLength(
      3,
    );
  });
});
