import { delay } from "es-toolkit";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

// iOS delivers the selection as the picker starts to slide away, and reports no end of that
// animation. A Modal that unmounts below the picker stays on screen and blocks every touch.
const IOS_DISMISSAL_DURATION_MS = 600;

function getUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

export const gallery = {
  /** The system picker runs outside the app, so it needs no permission on either platform. */
  async pickImages({ limit }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    if (Platform.OS === "ios") await delay(IOS_DISMISSAL_DURATION_MS);
    return { permission: "granted", uris: getUris(result) };
  },

  /** Returns, once, the images chosen after Android destroyed the activity behind the picker. */
  getPendingImages: async () => getUris(await getPendingResultAsync()),
};
