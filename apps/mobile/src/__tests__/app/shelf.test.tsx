import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildEntries,
  buildEntry,
  buildTastings,
  TODAY,
} from "@valinch/collection/test-builders";
import { openEntryEditor, startNewEntry } from "../helpers/entry-form";
import { renderApp } from "../helpers/render-app";
import {
  adjustSlider,
  advanceTime,
  findHeading,
  findTextInput,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from "../helpers/user-actions";

const entry = buildEntry();

// The filter chips have the same titles as the sheet's options.
const STATUS_DESCRIPTIONS = {
  Open: "The seal is broken",
  Finished: "Empty, with its notes kept",
};

async function changeStatus(entryName, statusName) {
  await pressButton(new RegExp(`Change status of ${entryName}`));
  await pressControl("radio", STATUS_DESCRIPTIONS[statusName]);
  await advanceTime();
}

describe("entry form", () => {
  test("adds a bottle to the shelf", async () => {
    const app = await startNewEntry("Càrn Mòr");
    await pressButton("Save");
    expect(
      await screen.findByRole("button", { name: "Càrn Mòr, not rated" }),
    ).toBeOnTheScreen();
    expect((await app.readStoredState()).entries).toMatchObject([
      { name: "Càrn Mòr", status: "owned" },
    ]);
  });

  test("fills the facts from a catalogue suggestion", async () => {
    await startNewEntry("lagav");
    await pressButton(/^Lagavulin 16/);
    expect(await findTextInput("ABV")).toHaveDisplayValue("43");
  });

  test("stores the day that is picked in the calendar", async () => {
    const app = await startNewEntry("Càrn Mòr");
    await pressButton("Purchase date: Not set");
    // The calendar draws its months only after it has been measured.
    for (const view of screen.UNSAFE_root.findAll(
      ({ type, props }) => type === "View" && props.onLayout,
    )) {
      fireEvent(view, "layout", {
        nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 440 } },
      });
    }
    await advanceTime(500);
    fireEvent.press(
      await screen.findByTestId("react-native-paper-dates-day-2027-0-8"),
    );
    await pressButton("Save");
    expect((await app.readStoredState()).entries).toMatchObject([
      { purchaseDate: TODAY },
    ]);
  });

  test("refuses an ABV of 95", async () => {
    const app = await startNewEntry("Càrn Mòr");
    await typeText("ABV", "95");
    await pressButton("Save");
    expect(
      await screen.findByRole("alert", {
        name: "ABV must be between 20 and 80",
      }),
    ).toBeOnTheScreen();
    expect((await app.readStoredState()).entries).toEqual([]);
  });

  test("stores one entry when Save is pressed twice", async () => {
    const app = await startNewEntry("Càrn Mòr");
    await pressButtonTwice("Save");
    expect((await app.readStoredState()).entries).toHaveLength(1);
  });

  test("keeps the text for another Save after a failed write", async () => {
    const app = await startNewEntry("Càrn Mòr");
    app.keyValueStore.setFault("write");
    await pressButton("Save");
    await screen.findByText(/^That could not be saved/);
    app.keyValueStore.setFault(null);
    await pressButton("Save");
    expect((await app.readStoredState()).entries).toMatchObject([
      { name: "Càrn Mòr" },
    ]);
  });

  test("shows an edit on the detail screen", async () => {
    await openEntryEditor(entry);
    await typeText("Name", "Talisker Storm");
    await pressButton("Save");
    expect(await findHeading("Talisker Storm")).toBeOnTheScreen();
  });

  test("deletes a bottle with its tastings", async () => {
    const app = await openEntryEditor(entry, buildTastings(entry, 3));
    await pressButton("Delete bottle");
    await pressButton("Delete");
    expect(await screen.findByText(/^Your shelf is empty/)).toBeOnTheScreen();
    expect(await app.readStoredState()).toMatchObject({
      entries: [],
      tastings: [],
    });
  });

  test("closes without saving after Discard", async () => {
    await startNewEntry("Càrn Mòr");
    await pressButton("Close");
    await pressButton("Discard");
    expect(await screen.findByText(/^Your shelf is empty/)).toBeOnTheScreen();
  });
});

describe("status sheet", () => {
  test("opens a bottle today at full level", async () => {
    const app = await renderApp("/", { state: { entries: [entry] } });
    await changeStatus(entry.name, "Open");
    expect((await app.readStoredState()).entries).toMatchObject([
      { status: "open", openedAt: TODAY, fillLevel: 100 },
    ]);
  });

  test("updates the filter count and the list together", async () => {
    await renderApp("/", {
      state: { entries: buildEntries(3, { status: "open" }) },
    });
    await pressControl("radio", "Open, 3");
    await changeStatus("Bottle 2", "Finished");
    expect(await screen.findByRole("radio", { name: "Open, 2" })).toBeChecked();
    expect(
      screen.getAllByRole("button", { name: /Change status of/ }),
    ).toHaveLength(2);
  });

  test("Undo restores the entry exactly", async () => {
    const app = await renderApp("/", { state: { entries: [entry] } });
    await changeStatus(entry.name, "Finished");
    await pressButton("Undo");
    expect((await app.readStoredState()).entries).toEqual([entry]);
  });
});

test.each([
  ["increment", 65],
  ["decrement", 55],
])("the fill slider's %s action stores %i", async (actionName, fillLevel) => {
  const openEntry = buildEntry({ status: "open", fillLevel: 60 });
  const app = await renderApp(`/entries/${openEntry.id}`, {
    state: { entries: [openEntry] },
  });
  await adjustSlider("Fill level", actionName);
  expect((await app.readStoredState()).entries).toMatchObject([{ fillLevel }]);
});
