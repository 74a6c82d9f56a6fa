import { useEffect } from "react";
import { useStore } from "zustand";
import type { LazyModule } from "@/lib/lazy-module";

/** Returns the module once something else has loaded it. */
export function usePreloadedModule<Module>({
  store,
}: LazyModule<Module>): Module | undefined {
  return useStore(store, (state) => state.module);
}

/** Loads the module if needed, and returns undefined meanwhile. */
export function useLazyModule<Module>(
  lazyModule: LazyModule<Module>,
): Module | undefined {
  useEffect(() => {
    void lazyModule.load();
  }, [lazyModule]);
  return usePreloadedModule(lazyModule);
}
