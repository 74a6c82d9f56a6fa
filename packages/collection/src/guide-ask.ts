import * as z from "zod/mini";
import { idSchema, timestampSchema } from "./field-schemas";

// Storage bounds. The narrower input rules belong to the guide API's request schema.
export const guideAskSchema = z.object({
  id: idSchema,
  whiskyName: z.string().check(z.maxLength(200)),
  question: z.string().check(z.maxLength(1000)),
  answer: z.nullable(z.string().check(z.maxLength(10_000))),
  state: z.enum(["pending", "answered", "failed"]),
  errorCode: z.nullable(z.string().check(z.maxLength(64))),
  askedAt: timestampSchema,
});

export type GuideAsk = Readonly<z.infer<typeof guideAskSchema>>;

/** No request is in flight for a question that was pending in another process. */
export function failIfPending(ask: GuideAsk): GuideAsk {
  return ask.state === "pending"
    ? { ...ask, state: "failed", errorCode: "interrupted" }
    : ask;
}
