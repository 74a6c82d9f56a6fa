import { FALLBACK_CURRENCY } from "@valinch/collection/entry-drafts";
import { getLocales } from "expo-localization";
import { useCollection } from "./use-collection";

export function useDefaultCurrency(): string {
  const preferredCurrency = useCollection(
    (state) => state.settings.defaultCurrency,
  );
  return preferredCurrency ?? getLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
}
