import { FALLBACK_CURRENCY } from "@valinch/collection/entry-drafts";
import { getDeviceLocale } from "@/lib/device-locale";
import { useCollection } from "./use-collection";

export function useDefaultCurrency(): string {
  const preferredCurrency = useCollection(
    (state) => state.settings.defaultCurrency,
  );
  return (
    preferredCurrency ?? getDeviceLocale().currencyCode ?? FALLBACK_CURRENCY
  );
}
