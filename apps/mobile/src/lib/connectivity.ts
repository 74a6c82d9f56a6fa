import { getNetworkStateAsync, NetworkStateType } from "expo-network";

/** Android reports its own errors as `isConnected: false`, so only the type NONE means offline. */
export async function isDeviceOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.type === NetworkStateType.NONE;
}
