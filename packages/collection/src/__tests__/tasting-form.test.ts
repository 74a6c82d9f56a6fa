import { expect, test } from "vitest";
import { createBlankTastingValues, parseTastingForm } from "../tasting-form";
import { TODAY } from "./builders";

function parseWith(overrides, storedDate) {
  return parseTastingForm(
    { ...createBlankTastingValues(TODAY), rating: "85", ...overrides },
    TODAY,
    storedDate,
  );
}

test.each([
  ["0", 0],
  [" 100 ", 100],
])("rating %j is parsed as %d", (rating, expected) => {
  expect(parseWith({ rating }).value.rating).toBe(expected);
});

test.each([
  ["rating", "", "Give a rating from 0 to 100"],
  ["rating", "101", "Rating must be between 0 and 100"],
  ["rating", "85,5", "Rating must be a whole number"],
  ["rating", "good", "Rating must be a number"],
  ["nose", "x".repeat(1001), "Nose must be 1,000 characters or fewer"],
  ["tastedOn", "2027-01-09", "The tasting date cannot be in the future"],
  ["tastedOn", "2026-02-31", "Date must be a real date"],
])("%s is rejected with a message (case %#)", (field, text, message) => {
  expect(parseWith({ [field]: text }).error).toEqual({ [field]: message });
});

test("an unchanged stored date after today stays valid", () => {
  expect(parseWith({ tastedOn: "2027-01-09" }, "2027-01-09").ok).toBe(true);
});
