import AsyncStorage from "@react-native-async-storage/async-storage";

const DEV_OPTIONS_KEY = "valinch-dev/options";

/** On a phone, the dev menu stores the options as a query string. CONTRIBUTING.md lists them. */
export async function readDevOptions(): Promise<URLSearchParams> {
  return new URLSearchParams(
    (await AsyncStorage.getItem(DEV_OPTIONS_KEY)) ?? "",
  );
}

export function saveDevOptions(options: URLSearchParams): Promise<void> {
  return AsyncStorage.setItem(DEV_OPTIONS_KEY, options.toString());
}
