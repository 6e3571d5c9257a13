import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import App from "../../App";

// Timers advance only while a query waits. Real ones would fire outside `act`, and on a busy
// machine could dismiss a toast or time out a query.
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

/** Renders the whole app on `phone` (see createSignedInStore) and waits for its first screen. */
export async function renderApp({ device }) {
  render(<App device={device} />);
  await screen.findAllByRole("heading");
}

/** Waits for the control with `role` and `name`, presses it, and flushes the resulting updates. */
export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's own promise is not awaited: it can stay pending until a dialog is answered.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** The role of a tab. On iOS a tab is a button with a selected state. */
export const TAB_ROLE = Platform.select({ ios: "button", default: "tab" });

export const pressTab = (name) => pressControl(name, TAB_ROLE);

/** Replaces the text of the field with `label`. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
