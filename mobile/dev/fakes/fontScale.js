import { Dimensions } from "react-native";

let currentFontScale = 1;

// react-native-web resets `fontScale` to 1 on each resize. This listener runs before the app's.
Dimensions.addEventListener("change", (dimensions) => {
  dimensions.window.fontScale = currentFontScale;
});

/** Sets the `fontScale` that useWindowDimensions reports. It does not resize any text. */
export function setFontScale(fontScale) {
  currentFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event("resize"));
}
