import { AppState } from "react-native";

/** Records AppState listeners. Returns a function that brings the app to the foreground. */
export function mockAppState() {
  const listeners = new Set();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return function enterForeground() {
    for (const listener of listeners) listener("active");
  };
}
