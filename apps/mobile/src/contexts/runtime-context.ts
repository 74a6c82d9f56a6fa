import { createContext, use } from "react";
import type { Services } from "@/lib/services";
import {
  createCollectionStore,
  type CollectionStore,
} from "@/stores/collection-store";
import { createFilterStore, type FilterStore } from "@/stores/filter-store";

export interface Runtime {
  services: Services;
  collection: CollectionStore;
  filters: FilterStore;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function createRuntime(services: Services): Runtime {
  return {
    services,
    collection: createCollectionStore(services.keyValueStore),
    filters: createFilterStore(),
  };
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime)
    throw new Error("useRuntime() must be called inside AppProviders.");
  return runtime;
}
