import { screen } from "@testing-library/react-native";
import { buildEntry } from "@valinch/collection/test-builders";
import { openEntryEditor, startNewEntry } from "../helpers/entry-form";
import { describeOnPlatform } from "../helpers/platform";
import { renderApp } from "../helpers/render-app";
import {
  advanceTime,
  findHeading,
  findTextInput,
  pressAndroidBack,
  pressButton,
  pressControl,
  queryHeading,
  typeText,
} from "../helpers/user-actions";

const entry = buildEntry();

test("a dialog hides the screen behind it from screen readers", async () => {
  await openEntryEditor(entry);
  await pressButton("Delete bottle");
  await findHeading("Delete this bottle?");
  expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen();
});

describeOnPlatform("ios", () => {
  function isAboveRootView({ type, props, parent }) {
    return (
      type === "RNSFullWindowOverlay" ||
      props?.stackPresentation === "fullScreenModal" ||
      (parent !== null && isAboveRootView(parent))
    );
  }

  test("an error shows above a modal that outlasts an earlier toast", async () => {
    const app = await startNewEntry("Càrn Mòr");
    await pressButton("Save");
    await pressButton("Add bottle");
    await advanceTime(10_000);
    await typeText("Name", "Éiregold");
    app.keyValueStore.setFault("write");
    await pressButton("Save");
    const toast = await screen.findByText(/^That could not be saved/);
    expect(isAboveRootView(toast)).toBe(true);
  });

  test("the fill slider has VoiceOver's adjustable trait", async () => {
    await openEntryEditor(entry);
    await pressControl("radio", "Open");
    const { props } = await screen.findByLabelText("Fill level");
    // React Native derives the trait from this value, and has no trait for "slider".
    expect(props.role ?? props.accessibilityRole).toBe("adjustable");
  });
});

describeOnPlatform("android", () => {
  test("Back closes a sheet and stays on its screen", async () => {
    await renderApp(`/entries/${entry.id}`, { state: { entries: [entry] } });
    await pressButton("Change status");
    await findHeading("Change status");
    await pressAndroidBack();
    expect(queryHeading("Change status")).toBeNull();
    expect(queryHeading(entry.name)).toBeOnTheScreen();
  });

  test("Back closes a dialog and stays on its screen", async () => {
    await openEntryEditor(entry);
    await pressButton("Delete bottle");
    await findHeading("Delete this bottle?");
    await pressAndroidBack();
    expect(queryHeading("Delete this bottle?")).toBeNull();
    expect(queryHeading("Edit bottle")).toBeOnTheScreen();
  });

  test("Back asks before it discards a form", async () => {
    await startNewEntry("Càrn Mòr");
    await pressAndroidBack();
    await pressButton("Keep editing");
    expect(await findTextInput("Name")).toHaveDisplayValue("Càrn Mòr");
  });

  test("Back leaves an unchanged form without asking", async () => {
    await openEntryEditor(entry);
    await pressAndroidBack();
    expect(await findHeading(entry.name)).toBeOnTheScreen();
  });
});
