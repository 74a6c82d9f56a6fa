import { describe, expect, test } from "vitest";
import { detectDecimalMark, parseDecimal } from "../decimal";

describe("parseDecimal", () => {
  test.each([
    ["46,3", 46.3],
    [" 46.3 ", 46.3],
    ["45,50", 45.5],
    ["1,250.00", 1250],
    ["1.250,00", 1250],
    ["1 250,5", 1250.5],
    ["1\u202f250", 1250],
    ["1'250.50", 1250.5],
    ["1,250", 1250],
    ["1.250", 1250],
    ["1,25,000", 125000],
    ["0,612", 0.612],
    [".5", 0.5],
    ["45.", 45],
    ["-3", -3],
    ["-0", 0],
    ["４３", 43],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each([
    "",
    ".",
    "abc",
    "4 6",
    "1,2,3",
    "1e3",
    "0x10",
    "12-15",
    "Infinity",
    "9".repeat(400),
  ])("rejects %j", (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test("applies decimalMark to ambiguous text", () => {
    expect(parseDecimal("1,250", { decimalMark: "," })).toBe(1.25);
  });

  test("ignores decimalMark for unambiguous text", () => {
    expect(parseDecimal("45.50", { decimalMark: "," })).toBe(45.5);
  });
});

test.each([
  ["45,50", ","],
  ["1,250.00", "."],
  ["1,250", null],
  ["45", null],
  ["abc", null],
])("detectDecimalMark(%j) returns %j", (text, expected) => {
  expect(detectDecimalMark(text)).toBe(expected);
});
