import { NOW } from "@valinch/collection/test-builders";
import { format } from "node:util";

// With Node's Buffer, which Hermes lacks, this library mistakes Expo's UTF-8 TextDecoder for a full one.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = Buffer;
  return library;
});

const warnings = new Set();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });

  // React Native provides these natively, and its Jest preset omits them.
  globalThis.requestIdleCallback = (callback) =>
    setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 50 }));
  globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);

  warnings.clear();
  for (const level of ["warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => warnings.add(format(...values)));
  }
});

afterEach(() => {
  if (warnings.size > 0)
    throw new Error(`Unexpected console output:\n${[...warnings].join("\n")}`);
});
