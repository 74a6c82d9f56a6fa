import { describe, expect, it } from "vitest";
import { createPhrasesSchema } from "../word-pattern";

const schema = createPhrasesSchema({ vehicle: ["car", "van"] });

describe("createPhrasesSchema", () => {
  it("expands a term and matches whole words", () => {
    const pattern = schema.parse(["my <vehicle>"]);
    expect(
      ["in my van", "my vanilla", "van"].filter((text) => pattern.test(text)),
    ).toEqual(["in my van"]);
  });

  it("rejects an undefined term", () => {
    expect(() => schema.parse(["<boat>"])).toThrow(
      "<boat> is not a defined term",
    );
  });

  it.each(["Car", "i'm", "car|", "(car||van)"])(
    "rejects the phrase %s",
    (phrase) => {
      expect(schema.safeParse([phrase]).success).toBe(false);
    },
  );
});
