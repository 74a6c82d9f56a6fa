import type { TastingFormValues } from "./tasting-form";

export type AppearancePreference = "system" | "light" | "dark";

export type Settings = Readonly<{
  ageConfirmedAt: string | null;
  isPro: boolean;
  proExpiresAt: string | null;
  proProductId: string | null;
  /** Null until the age gate is confirmed. */
  installId: string | null;
  asksMonthKey: string;
  asksUsedThisMonth: number;
  appearance: AppearancePreference;
  /** Null means the device's currency. */
  defaultCurrency: string | null;
  /** At most one per entry. */
  unsavedTastings: readonly { entryId: string; values: TastingFormValues }[];
}>;
