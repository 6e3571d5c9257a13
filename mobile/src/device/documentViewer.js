import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import { shareSheet } from "./shareSheet";

const PDF_MIME_TYPE = "application/pdf";
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function openInShareSheet(uri) {
  return shareSheet.shareFile(uri, { mimeType: PDF_MIME_TYPE });
}

async function openInViewerApp(uri) {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(uri).contentUri,
      type: PDF_MIME_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views PDFs, but one may still accept the file.
    await openInShareSheet(uri);
  }
}

export const documentViewer = {
  openPdf: Platform.select({ android: openInViewerApp, ios: openInShareSheet }),
};
