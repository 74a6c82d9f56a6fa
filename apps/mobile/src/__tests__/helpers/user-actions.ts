import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Longer than the latency of the fake services and than a sheet's closing animation. */
const SETTLE_DURATION_MS = 400;

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control, { nativeEvent: {} }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** Both presses arrive before the next render, so a disabled state cannot absorb the second. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button, { nativeEvent: {} });
    fireEvent.press(button, { nativeEvent: {} });
  });
  await advanceTime(0);
}

export async function findTextInput(label) {
  const elements = await screen.findAllByLabelText(label);
  return elements.find((element) => element.type === "TextInput");
}

export async function typeText(label, text) {
  const input = await findTextInput(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function findSlider(name) {
  return screen.findByRole(/^(slider|adjustable)$/, { name });
}

export async function adjustSlider(name, actionName) {
  const slider = await findSlider(name);
  await act(async () =>
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime();
}

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

export function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}
