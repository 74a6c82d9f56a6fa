import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking } from "react-native";

const DEV_OPTIONS_KEY = "valinch-dev/options";

/** Reads the launch URL's query, or else what the dev menu stored. CONTRIBUTING.md lists them. */
export async function readDevOptions(): Promise<URLSearchParams> {
  const launchQuery = (await Linking.getInitialURL())?.split("?")[1];
  return new URLSearchParams(
    launchQuery ?? (await AsyncStorage.getItem(DEV_OPTIONS_KEY)) ?? "",
  );
}

export function saveDevOptions(options: URLSearchParams): Promise<void> {
  return AsyncStorage.setItem(DEV_OPTIONS_KEY, options.toString());
}
