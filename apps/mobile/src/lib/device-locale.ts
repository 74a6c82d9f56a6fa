import { createLazyGetter } from "@valinch/catalogue/lazy-getter";
import { getLocales } from "expo-localization";

export const getDeviceLocale = createLazyGetter(() => getLocales()[0]);
