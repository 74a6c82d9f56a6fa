import { createStore } from "zustand";

export type LazyModule<Module> = ReturnType<typeof createLazyModule<Module>>;

/** Unlike with React.lazy, a preloaded module renders at once, without suspending. */
export function createLazyModule<Module>(importModule: () => Promise<Module>) {
  const store = createStore<{ module?: Module }>(() => ({}));

  async function loadModule(): Promise<void> {
    if (!store.getState().module)
      store.setState({ module: await importModule() });
  }

  return { store, load: loadModule };
}
