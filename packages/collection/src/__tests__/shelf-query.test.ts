import { describe, expect, test } from "vitest";
import { getLastRating } from "../record-index";
import { countByStatus, searchEntries, sortEntries } from "../shelf-query";
import { buildEntry, buildTasting } from "./builders";

test.each(["distillery", "bottler", "region", "caskType", "location", "notes"])(
  "searchEntries covers %s",
  (field) => {
    const match = buildEntry({ [field]: "Càrn Mòr" });
    expect(searchEntries([buildEntry(), match], "mor TALISKER carn")).toEqual([
      match,
    ]);
  },
);

describe("sortEntries", () => {
  const entries = [
    buildEntry({
      name: "Talisker",
      ageYears: 10,
      pricePaid: 42,
      status: "open",
      fillLevel: 40,
    }),
    buildEntry({ name: "Éiregold", status: "wishlist" }),
    buildEntry({
      name: "Ardbeg 10",
      ageYears: 10,
      pricePaid: 9000,
      currency: "JPY",
    }),
    buildEntry({
      name: "Ardbeg 5",
      ageYears: 5,
      pricePaid: 55,
      status: "finished",
      fillLevel: 0,
    }),
  ];
  const tastings = [
    buildTasting(entries[0], { rating: 90 }),
    buildTasting(entries[3], { rating: 0 }),
  ];

  test.each([
    ["added", false, "Ardbeg 5, Ardbeg 10, Éiregold, Talisker"],
    ["name", false, "Ardbeg 5, Ardbeg 10, Éiregold, Talisker"],
    ["name", true, "Talisker, Éiregold, Ardbeg 10, Ardbeg 5"],
    ["rating", false, "Talisker, Ardbeg 5, Ardbeg 10, Éiregold"],
    ["rating", true, "Ardbeg 5, Talisker, Ardbeg 10, Éiregold"],
    ["age", false, "Ardbeg 10, Talisker, Ardbeg 5, Éiregold"],
    ["price", false, "Ardbeg 5, Talisker, Ardbeg 10, Éiregold"],
    ["fill", false, "Ardbeg 10, Talisker, Ardbeg 5, Éiregold"],
  ])("by %s with isReversed %s", (field, isReversed, expected) => {
    const names = sortEntries(entries, tastings, { field, isReversed }).map(
      (entry) => entry.name,
    );
    expect(names.join(", ")).toBe(expected);
  });
});

test("countByStatus counts every status and the total", () => {
  const entries = ["open", "open", "owned"].map((status) =>
    buildEntry({ status }),
  );
  expect(countByStatus(entries)).toEqual({
    all: 3,
    owned: 1,
    open: 2,
    wishlist: 0,
    finished: 0,
  });
});

describe("getLastRating", () => {
  const entry = buildEntry();

  test("ignores an older tasting that was logged later", () => {
    const tastings = [
      buildTasting(entry, { tastedOn: "2026-12-01", rating: 91 }),
      buildTasting(entry, {
        tastedOn: "2026-01-01",
        rating: 70,
        createdAt: "2027-01-01T00:00:00.000Z",
      }),
    ];
    expect(getLastRating(tastings, entry.id)).toBe(91);
  });

  test("takes the later of two tastings on one day", () => {
    expect(
      getLastRating(
        [
          buildTasting(entry, { rating: 80 }),
          buildTasting(entry, { rating: 91 }),
        ],
        entry.id,
      ),
    ).toBe(91);
  });
});

test("searchEntries reads an abbreviated age", () => {
  const match = buildEntry({ name: "Lagavulin 16 Year Old" });
  expect(searchEntries([buildEntry(), match], "lagavulin 16yo")).toEqual([
    match,
  ]);
});
