import type { KeyValueStore } from "@valinch/storage/key-value-store";
import type { Billing } from "./billing";
import type { GuideClient } from "./guide-client";

/** The dependencies that an entry point injects into the root component. */
export interface Services {
  /** Null when the build has no store adapter; purchases are then unavailable. */
  billing: Billing | null;
  guide: GuideClient;
  isOffline: () => Promise<boolean>;
  keyValueStore: KeyValueStore;
}
