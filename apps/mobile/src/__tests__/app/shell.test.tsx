import { screen } from "@testing-library/react-native";
import {
  buildEntries,
  buildEntry,
  buildState,
} from "@valinch/collection/test-builders";
import { ROOT_KEY } from "@valinch/storage/storage-keys";
import {
  createMemoryStore,
  createSeededStore,
} from "@valinch/storage/test-helpers";
import { BackHandler } from "react-native";
import { renderApp } from "../helpers/render-app";
import { readSharedFile } from "../helpers/device-files";
import { describeOnPlatform } from "../helpers/platform";
import {
  advanceTime,
  findHeading,
  pressButton,
  pressControl,
  queryHeading,
} from "../helpers/user-actions";

describe("age gate", () => {
  test("stores nothing before the confirmation", async () => {
    const store = createMemoryStore();
    await renderApp("/", { store });
    await findHeading("For adults only");
    await advanceTime();
    expect(store.values.size).toBe(0);
  });

  test("opens the empty shelf after the confirmation", async () => {
    const app = await renderApp("/", { store: createMemoryStore() });
    await pressButton("I am of legal drinking age");
    expect(await screen.findByText(/^Your shelf is empty/)).toBeOnTheScreen();
    expect(
      (await app.readStoredState()).settings.ageConfirmedAt,
    ).not.toBeNull();
  });

  test.each([
    "/diary",
    "/ask",
    "/entries/new",
    "/import",
    "/paywall",
    "/unknown",
  ])("stops a deep link to %s", async (url) => {
    const app = await renderApp(url, { store: createMemoryStore() });
    expect(await findHeading("For adults only")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/welcome");
  });

  describeOnPlatform("android", () => {
    test("Exit closes the app", async () => {
      const exitApp = jest.spyOn(BackHandler, "exitApp");
      await renderApp("/", { store: createMemoryStore() });
      await pressButton("Exit");
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });

  describeOnPlatform("ios", () => {
    test("Exit shows the closing screen", async () => {
      await renderApp("/", { store: createMemoryStore() });
      await pressButton("Exit");
      expect(await findHeading("Valinch is for adults only")).toBeOnTheScreen();
    });
  });
});

describe("recovery screen", () => {
  async function createStoreWithRoot(rootText) {
    const store = await createSeededStore(
      buildState({ entries: buildEntries(2) }),
    );
    store.values.set(ROOT_KEY, rootText);
    return store;
  }

  test("Retry opens the shelf once the store can be read", async () => {
    const store = await createSeededStore(
      buildState({ entries: [buildEntry()] }),
    );
    store.hooks.beforeRead = () => {
      throw new Error("Injected read failure");
    };
    await renderApp("/", { store });
    await findHeading(/could not be read/);
    store.hooks.beforeRead = () => {};
    await pressButton("Retry");
    expect(await screen.findByText("Talisker 10")).toBeOnTheScreen();
  });

  test("continues with the readable records", async () => {
    const app = await renderApp("/", {
      store: await createStoreWithRoot('{"vers'),
    });
    await pressButton("Continue with what can be read");
    expect(queryHeading(/could not be read/)).toBeNull();
    expect((await app.readStoredState()).entries).toHaveLength(2);
  });

  test("shares the raw data", async () => {
    const store = await createStoreWithRoot('{"vers');
    await renderApp("/", { store });
    await pressButton("Save the raw data");
    expect(JSON.parse(readSharedFile().text)).toEqual(
      Object.fromEntries(store.values),
    );
  });

  test("leaves the data of a newer version untouched", async () => {
    const store = await createStoreWithRoot('{"version":2}');
    const valuesBefore = new Map(store.values);
    await renderApp("/", { store });
    await pressButton("Retry");
    expect(
      await findHeading("Update Valinch to open your shelf"),
    ).toBeOnTheScreen();
    expect(store.values).toEqual(valuesBefore);
  });
});

describe("error screen", () => {
  const entry = buildEntry({ pricePaid: 42 });
  let formatGetter;

  // Insights formats a price while it renders, and the shelf does not.
  beforeEach(async () => {
    jest.mocked(console.error).mockImplementation(() => {});
    await renderApp("/", { state: { entries: [entry] } });
    formatGetter = jest
      .spyOn(Intl.NumberFormat.prototype, "format", "get")
      .mockImplementation(() => {
        throw new Error("Injected render failure");
      });
    await pressControl("tab", "Insights");
    await findHeading("Something went wrong");
  });

  afterEach(() => formatGetter.mockRestore());

  test("Back to the shelf leaves a screen that still throws", async () => {
    await pressButton("Back to the shelf");
    expect(await findHeading("Shelf")).toBeOnTheScreen();
  });

  test("Try again reopens the app once the fault has gone", async () => {
    formatGetter.mockRestore();
    await pressButton("Try again");
    expect(
      await screen.findByRole("tab", { name: "Insights" }),
    ).toBeOnTheScreen();
  });

  test("Export data shares a backup", async () => {
    await pressButton("Export data");
    expect(JSON.parse(readSharedFile().text).entries).toEqual([entry]);
  });
});

test("a link to a deleted bottle leads back to the shelf", async () => {
  await renderApp("/entries/deleted");
  await findHeading("Bottle not found");
  await pressButton("Back to the shelf");
  expect(await findHeading("Shelf")).toBeOnTheScreen();
});
