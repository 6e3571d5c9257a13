import { hideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import { systemUi } from "../../src/device/systemUi";

jest.mock("expo-splash-screen");
jest.mock("expo-system-ui");

test.each([
  ["system", "unspecified"],
  ["light", "light"],
  ["dark", "dark"],
])("the %s appearance sets the native color scheme to %s", (appearance, expected) => {
  jest.spyOn(Appearance, "setColorScheme");

  systemUi.setColorScheme(appearance);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});

test("colors the native root view", async () => {
  await systemUi.setBackgroundColor("#0F0D1A");

  expect(setBackgroundColorAsync).toHaveBeenCalledWith("#0F0D1A");
});

test("hides the splash screen", async () => {
  await systemUi.hideSplashScreen();

  expect(hideAsync).toHaveBeenCalled();
});
