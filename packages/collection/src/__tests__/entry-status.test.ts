import { expect, test } from "vitest";
import { applyStatusChange, INITIAL_STATUS_FIELDS } from "../entry-status";
import { TODAY } from "./builders";

const OPEN = {
  status: "open",
  fillLevel: 60,
  openedAt: "2026-11-12",
  finishedAt: null,
};
const FINISHED = {
  status: "finished",
  fillLevel: 0,
  openedAt: "2026-11-12",
  finishedAt: "2026-12-24",
};

test("wishlist to owned sets only the status", () => {
  expect(
    applyStatusChange(
      { ...INITIAL_STATUS_FIELDS, status: "wishlist" },
      "owned",
      TODAY,
    ),
  ).toEqual(INITIAL_STATUS_FIELDS);
});

test("owned to open sets openedAt to today and fillLevel to 100", () => {
  expect(applyStatusChange(INITIAL_STATUS_FIELDS, "open", TODAY)).toEqual({
    status: "open",
    fillLevel: 100,
    openedAt: TODAY,
    finishedAt: null,
  });
});

test("owned to open keeps a non-zero fillLevel", () => {
  expect(
    applyStatusChange({ ...OPEN, status: "owned" }, "open", TODAY).fillLevel,
  ).toBe(60);
});

test("open to finished sets finishedAt to today and fillLevel to 0", () => {
  expect(applyStatusChange(OPEN, "finished", TODAY)).toEqual({
    ...FINISHED,
    finishedAt: TODAY,
  });
});

test("finished to open keeps openedAt and refills", () => {
  expect(applyStatusChange(FINISHED, "open", TODAY)).toEqual({
    ...OPEN,
    fillLevel: 100,
  });
});

test.each(["owned", "open", "wishlist"])(
  "finished to %s clears finishedAt",
  (status) => {
    expect(applyStatusChange(FINISHED, status, TODAY).finishedAt).toBeNull();
  },
);

test.each([OPEN, FINISHED])(
  "$status to the same status changes nothing",
  (fields) => {
    expect(applyStatusChange(fields, fields.status, TODAY)).toEqual(fields);
  },
);
