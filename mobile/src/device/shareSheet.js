import { shareAsync } from "expo-sharing";

const UTI_BY_MIME_TYPE = {
  "application/pdf": "com.adobe.pdf",
  "application/zip": "public.zip-archive",
  "image/jpeg": "public.jpeg",
  "text/csv": "public.comma-separated-values-text",
};

export const shareSheet = {
  /** Resolves when the sheet closes, whether the user shared the file or cancelled. */
  shareFile: (uri, { mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: title }),
};
