import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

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
    return { permission: "granted", uris: getUris(result) };
  },

  /** Returns, once, the images chosen after Android destroyed the activity behind the picker. */
  getPendingImages: async () => getUris(await getPendingResultAsync()),
};
