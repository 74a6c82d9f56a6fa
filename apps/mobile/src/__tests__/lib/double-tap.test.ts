import { acceptTap } from "@/lib/double-tap";

const POINT = { pageX: 100, pageY: 100 };

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  jest.advanceTimersByTime(1000);
  acceptTap(POINT);
});

test("a second tap at the same point is rejected", () => {
  jest.advanceTimersByTime(200);
  expect(acceptTap({ pageX: 105, pageY: 95 })).toBe(false);
});

test("a later tap at the same point is accepted", () => {
  jest.advanceTimersByTime(500);
  expect(acceptTap(POINT)).toBe(true);
});

test("an immediate tap at another point is accepted", () => {
  expect(acceptTap({ pageX: 100, pageY: 160 })).toBe(true);
});

test("a screen reader's activation, which has no point, is accepted", () => {
  expect(acceptTap({})).toBe(true);
});
