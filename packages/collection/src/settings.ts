import * as z from "zod/mini";
import { idSchema, timestampSchema } from "./field-schemas";

export const settingsSchema = z.object({
  ageConfirmedAt: z.nullable(timestampSchema),
  isPro: z.boolean(),
  proExpiresAt: z.nullable(timestampSchema),
  proProductId: z.nullable(z.string()),
  /** Null until the age gate is confirmed. */
  installId: z.nullable(idSchema),
  asksMonthKey: z.string(),
  asksUsedThisMonth: z.int(),
  appearance: z.enum(["system", "light", "dark"]),
  /** Null means the device's currency. */
  defaultCurrency: z.nullable(z.string()),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type AppearancePreference = Settings["appearance"];
