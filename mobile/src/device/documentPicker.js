import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const documentPicker = {
  async pickDocument({ mimeTypes }) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    // An Android document provider may report no size, so the local copy is measured.
    return { uri, name, size: new File(uri).size };
  },
};
