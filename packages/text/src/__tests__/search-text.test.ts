import { describe, expect, test } from "vitest";
import {
  compareStrings,
  createSearchKey,
  createSortKey,
  matchesTokens,
  tokenizeText,
} from "../search-text";

describe("matchesTokens", () => {
  test.each([
    ["carn mor", "Càrn Mòr"],
    ["carn mor", "Ca\u0300rn Mo\u0300r"],
    ["abunadh", "Aberlour A'bunadh"],
    ["a'bunadh", "Aberlour A’bunadh"],
    ["10 ARDBEG", "Ardbeg 10"],
    ["caolila", "Caol Ila"],
    ["jb", "J&B Rare"],
    ["host", "Stauning Høst"],
    ["山崎", "サントリー山崎１２年"],
    ["12", "サントリー山崎１２年"],
    ["", "Talisker"],
  ])("query %j matches %j", (query, name) => {
    expect(matchesTokens(createSearchKey(name), tokenizeText(query))).toBe(
      true,
    );
  });

  test("requires every token", () => {
    expect(
      matchesTokens(createSearchKey("Ardbeg 10"), tokenizeText("ardbeg 12")),
    ).toBe(false);
  });

  test("does not match the word null for a null field", () => {
    expect(matchesTokens(createSearchKey("Oban", [null]), ["null"])).toBe(
      false,
    );
  });
});

test("createSortKey orders numbers by value and ignores accents", () => {
  const names = ["Talisker", "Éiregold", "Ardbeg 10", "Ardbeg 5"];
  names.sort((left, right) =>
    compareStrings(createSortKey(left), createSortKey(right)),
  );
  expect(names).toEqual(["Ardbeg 5", "Ardbeg 10", "Éiregold", "Talisker"]);
});
