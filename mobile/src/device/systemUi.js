import { hideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

export const systemUi = {
  hideSplashScreen: () => hideAsync(),
  setBackgroundColor: (color) => setBackgroundColorAsync(color),

  /** Applies to native UI too: the keyboard, date picker and share sheet. */
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme);
  },
};
