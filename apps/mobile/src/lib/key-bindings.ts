export type KeyBindings = Partial<Record<string, () => void>>;

/** On phones, hardware keyboards operate controls through their accessibility actions. */
export function bindKeys(_bindings: KeyBindings): object {
  return {};
}
