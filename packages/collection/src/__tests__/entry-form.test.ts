import { expect, test } from "vitest";
import { parseEntryForm, toEntryFormValues } from "../entry-form";
import { buildEntryDraft } from "./builders";

function parseWith(overrides) {
  return parseEntryForm({
    ...toEntryFormValues(buildEntryDraft()),
    ...overrides,
  });
}

test.each([
  ["abv", "46,3", 46.3],
  ["abv", " 46.3 % ", 46.3],
  ["abv", "43 % vol", 43],
  ["abv", "46.300", 46.3],
  ["abv", "101 proof", 50.5],
  ["abv", "", null],
  ["pricePaid", "45,50", 45.5],
  ["pricePaid", "1,250.00", 1250],
  ["pricePaid", "1.250,00", 1250],
  ["pricePaid", "£ 45", 45],
  ["pricePaid", "45,-", 45],
  ["pricePaid", "0", 0],
  ["ageYears", "12 years", 12],
  ["ageYears", "10 Y/O", 10],
  ["ageYears", "NAS", null],
  ["ageYears", "0", 0],
  ["sizeMl", "70cl", 700],
  ["sizeMl", "0,7 l", 700],
  ["sizeMl", "1,750", 1750],
  ["sizeMl", "750 ml", 750],
  ["name", "  Oban   14 ", "Oban 14"],
  ["region", " islay", "Islay"],
  ["region", "Highlands", "Highland"],
  ["region", "Taiwan", "Taiwan"],
  ["distillery", "  ", null],
])("%s %j is parsed as %j", (field, text, expected) => {
  expect(parseWith({ [field]: text }).value[field]).toBe(expected);
});

test.each([
  ["abv", "95", "ABV must be between 20 and 80"],
  ["abv", "19.9", "ABV must be between 20 and 80"],
  ["abv", "strong", "ABV must be a number"],
  ["abv", "%", "ABV must be a number"],
  ["ageYears", "81", "Age must be between 0 and 80"],
  ["ageYears", "12.5", "Age must be a whole number"],
  ["pricePaid", "-1", "Price must be 0 or more"],
  ["pricePaid", "about 40", "Price must be a number"],
  ["pricePaid", "40-50", "Price must be a number"],
  ["name", "   ", "Name is required"],
  ["name", "x".repeat(81), "Name must be 80 characters or fewer"],
  ["location", "x".repeat(201), "Location must be 200 characters or fewer"],
  ["notes", "x".repeat(5001), "Notes must be 5,000 characters or fewer"],
])("%s is rejected with a message (case %#)", (field, text, message) => {
  expect(parseWith({ [field]: text }).error).toEqual({ [field]: message });
});

test.each([
  ["€45", "GBP", "EUR"],
  ["$45", "CAD", "CAD"],
  ["$45", "GBP", "USD"],
  ["$54 CAD", "GBP", "CAD"],
  ["Fr. 89.50", "GBP", "CHF"],
  ["45", "JPY", "JPY"],
])(
  "price %j with %s selected is saved in %s",
  (pricePaid, currency, expected) => {
    expect(parseWith({ pricePaid, currency }).value.currency).toBe(expected);
  },
);

test("finishedAt before openedAt is rejected", () => {
  expect(
    parseWith({
      status: "finished",
      openedAt: "2026-05-02",
      finishedAt: "2026-05-01",
    }).error,
  ).toEqual({
    finishedAt: "Finished date cannot be before the opened date",
  });
});

test.each([45, 45.5, 45.125, 1250.99])(
  "a draft with price %d survives a form round trip",
  (pricePaid) => {
    const draft = buildEntryDraft({
      pricePaid,
      abv: 45.8,
      ageYears: 10,
      sizeMl: 1000,
    });
    expect(parseEntryForm(toEntryFormValues(draft)).value).toEqual(draft);
  },
);

test.each([
  ["abv", "%", "ABV must be a number"],
  ["ageYears", "years", "Age must be a number"],
  ["sizeMl", "ml", "Size in ml must be a number"],
  ["pricePaid", "EUR", "Price must be a number"],
])("%s text over 64 characters is rejected", (field, unit, message) => {
  expect(parseWith({ [field]: `40${" ".repeat(64)}${unit}` }).error).toEqual({
    [field]: message,
  });
});
