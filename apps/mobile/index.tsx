import AsyncStorage from "@react-native-async-storage/async-storage";
import { createHttpGuideClient } from "@valinch/guide-api/http-client";
import { registerRootComponent } from "expo";
import { isDeviceOffline } from "@/lib/connectivity";
import type { Services } from "@/lib/services";
import { Root } from "@/Root";

const services: Services = {
  // Pass the publisher's store adapter here. See docs/releasing.md.
  billing: null,
  guide: createHttpGuideClient(process.env.EXPO_PUBLIC_GUIDE_URL ?? ""),
  isOffline: isDeviceOffline,
  keyValueStore: AsyncStorage,
};

registerRootComponent(function ReleaseApp() {
  return <Root services={services} />;
});
