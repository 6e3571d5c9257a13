import { limitAsync, withTimeout } from "es-toolkit";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

// Neither platform settles the promise when its web view is killed.
const PRINT_TIMEOUT_MS = 120_000;

const createPlatformOptions = Platform.select({
  ios: (html, margin) => ({
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  }),
  android: (html, margin) => ({
    html: html.replace("</head>", `<style>@page { margin: ${margin}pt; }</style></head>`),
    // The web view would otherwise apply the phone's font scale to the document.
    textZoom: 100,
  }),
});

/** `html` is a whole document with no `@page` margin. `pageSize` and `margin` are in points. */
async function printToPdf({ html, pageSize, margin }) {
  const options = {
    ...createPlatformOptions(html, margin),
    width: Math.round(pageSize.width),
    height: Math.round(pageSize.height),
  };
  const { uri } = await withTimeout(() => printToFileAsync(options), PRINT_TIMEOUT_MS);
  return { uri };
}

// Concurrent print jobs can hang on Android.
export const printer = { printToPdf: limitAsync(printToPdf, 1) };
