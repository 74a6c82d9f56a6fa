import { expect, test } from "vitest";
import { environmentSchema, parseEnvironment } from "../environment";

const DATABASE_URL = "postgresql://valinch:secret@localhost:5432/valinch";

function parseVariables(variables) {
  return parseEnvironment(environmentSchema, { DATABASE_URL, ...variables });
}

test.each([{}, { PORT: "", CORS_ORIGINS: " ", LISTEN_HOST: "" }])(
  "%o gives the defaults",
  (variables) => {
    expect(parseVariables(variables)).toEqual({
      DATABASE_URL,
      PORT: 8787,
      CORS_ORIGINS: [],
    });
  },
);

test.each([
  "postgres://localhost/valinch?sslmode=verify-full",
  "postgresql:///valinch?host=/run/postgresql",
])("accepts the database address %s", (url) => {
  expect(parseVariables({ DATABASE_URL: url }).DATABASE_URL).toBe(url);
});

test("normalises CORS origins to the form that browsers send", () => {
  const { CORS_ORIGINS } = parseVariables({
    CORS_ORIGINS: "https://App.example/, http://localhost:8081,",
  });
  expect(CORS_ORIGINS).toEqual([
    "https://app.example",
    "http://localhost:8081",
  ]);
});

test.each([
  ["DATABASE_URL", undefined],
  ["PORT", "http"],
  ["PORT", "80.5"],
  ["PORT", "65536"],
  ["CORS_ORIGINS", "app.example"],
])("rejects %s=%s by name", (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(`${name} must be`);
});

test("does not quote an invalid DATABASE_URL, which may hold a password", () => {
  expect(() =>
    parseVariables({ DATABASE_URL: "mysql://valinch:secret@localhost" }),
  ).toThrow(/^DATABASE_URL must be set to a postgresql:\/\/ URL$/);
});
