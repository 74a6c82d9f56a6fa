import { screen } from "@testing-library/react-native";
import {
  buildEntries,
  buildEntry,
  buildTastings,
} from "@valinch/collection/test-builders";
import { createMemoryStore } from "@valinch/storage/test-helpers";
import { createFakeBilling } from "../../../dev/fakes/fake-billing";
import { renderApp } from "../helpers/render-app";
import {
  advanceTime,
  findHeading,
  findTextInput,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from "../helpers/user-actions";

const FULL_SHELF = { entries: buildEntries(10) };
const STORE_FAILURE_TEXT = /^The store could not complete that/;

function renderPaywall(mode = null) {
  return renderApp("/paywall", {
    billing: createFakeBilling(createMemoryStore(), mode),
  });
}

describe("store requests", () => {
  test("Buy grants the selected plan", async () => {
    const app = await renderPaywall();
    await pressControl("radio", "Monthly");
    await pressButton("Buy");
    await screen.findByText("Valinch Pro is active");
    expect((await app.readStoredState()).settings).toMatchObject({
      isPro: true,
      proProductId: "pro.monthly",
    });
  });

  test("Retry loads the plans after a failure", async () => {
    const app = await renderPaywall("offline");
    await screen.findByText("The prices could not be loaded.");
    app.billing.setMode(null);
    await pressButton("Retry");
    expect(await screen.findByRole("radio", { name: "£19.99" })).toBeChecked();
  });

  test("a cancelled purchase shows no error", async () => {
    await renderPaywall("cancel");
    await pressButton("Buy");
    await advanceTime();
    expect(screen.getByRole("button", { name: "Buy" })).toBeEnabled();
    expect(screen.queryByText(STORE_FAILURE_TEXT)).toBeNull();
  });

  test("a failed purchase shows an error and grants nothing", async () => {
    const app = await renderPaywall("fail");
    await pressButton("Buy");
    expect(await screen.findByText(STORE_FAILURE_TEXT)).toBeOnTheScreen();
    expect((await app.readStoredState()).settings.isPro).toBe(false);
  });

  test("Restore reports that there is nothing to restore", async () => {
    await renderPaywall();
    await pressButton("Restore");
    expect(
      await screen.findByText(/no active subscription to restore/),
    ).toBeOnTheScreen();
  });

  test("a double tap on Buy makes one purchase", async () => {
    const app = await renderPaywall();
    const purchases = [];
    app.billing.subscribe((entitlement) => purchases.push(entitlement));
    await pressButtonTwice("Buy");
    await advanceTime();
    expect(purchases).toHaveLength(1);
  });

  test("without an adapter, nothing is offered", async () => {
    await renderApp("/paywall", { billing: null });
    expect(
      await screen.findByText(/^Purchases are unavailable/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/£|^Buy$|^Restore$/)).toBeNull();
  });
});

describe("blocked actions", () => {
  async function saveEleventhEntry() {
    const app = await renderApp("/entries/new", { state: FULL_SHELF });
    await typeText("Name", "Càrn Mòr");
    await pressButton("Save");
    await screen.findByText(
      "Your free shelf holds 10 bottles, and it is full.",
    );
    return app;
  }

  test("Save resumes after a purchase", async () => {
    const app = await saveEleventhEntry();
    await pressButton("Buy");
    await screen.findByText("Bottle saved");
    expect((await app.readStoredState()).entries.slice(10)).toMatchObject([
      { name: "Càrn Mòr" },
    ]);
  });

  test("Close returns to the unsaved form", async () => {
    const app = await saveEleventhEntry();
    await pressButton("Close");
    expect(await findTextInput("Name")).toHaveDisplayValue("Càrn Mòr");
    expect((await app.readStoredState()).entries).toHaveLength(10);
  });

  test("Add bottle resumes after a purchase", async () => {
    await renderApp("/", { state: FULL_SHELF });
    await pressButton("Add bottle");
    await pressButton("Buy");
    expect(await findHeading("Add bottle")).toBeOnTheScreen();
  });

  test("Log tasting names the tasting limit", async () => {
    const entry = buildEntry();
    await renderApp(`/entries/${entry.id}`, {
      state: { entries: [entry], tastings: buildTastings(entry, 20) },
    });
    await pressButton("Log tasting");
    expect(
      await screen.findByText(
        "Your free diary holds 20 tastings, and it is full.",
      ),
    ).toBeOnTheScreen();
  });
});
