import "./mockMissingNativeModules";

import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { documentViewer } from "../../src/device/documentViewer";
import { linkOpener } from "../../src/device/linkOpener";
import { shareSheet } from "../../src/device/shareSheet";

jest.mock("expo-intent-launcher");
jest.mock("expo-linking");
jest.mock("expo-sharing");

const FILE_URI = "file:///documents/invoice.pdf";

beforeEach(() => jest.clearAllMocks());

describe("shareSheet", () => {
  test.each([
    ["application/pdf", "com.adobe.pdf"],
    ["application/zip", "public.zip-archive"],
    ["text/csv", "public.comma-separated-values-text"],
  ])("shares %s with its UTI", async (mimeType, UTI) => {
    await shareSheet.shareFile(FILE_URI, { mimeType, title: "Repairs" });

    expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType, UTI, dialogTitle: "Repairs" });
  });
});

describe("documentViewer", () => {
  test("only Android starts a viewer app, with read access to a content URI", async () => {
    const contentUri = "content://com.mendbook.app.FileSystemFileProvider/expo_files/invoice.pdf";
    jest.spyOn(File.prototype, "contentUri", "get").mockReturnValue(contentUri);

    await documentViewer.openPdf(FILE_URI);

    const intent = { data: contentUri, type: "application/pdf", flags: 1 };
    expect(startActivityAsync.mock.calls).toEqual(
      Platform.select({ android: [["android.intent.action.VIEW", intent]], ios: [] }),
    );
  });

  test("opens the share sheet when there is no viewer app", async () => {
    startActivityAsync.mockRejectedValue(new Error("No Activity found to handle Intent"));

    await documentViewer.openPdf(FILE_URI);

    expect(shareAsync.mock.lastCall).toMatchObject([FILE_URI, { mimeType: "application/pdf" }]);
  });
});

describe("linkOpener", () => {
  test("returns true when an app opens the URL", async () => {
    openURL.mockResolvedValue(true);

    expect(await linkOpener.openUrl("tel:5550100")).toBe(true);
  });

  test("returns false when no app handles the URL", async () => {
    openURL.mockRejectedValue(new Error("Unable to open URL"));

    expect(await linkOpener.openUrl("mailto:bob@example.com")).toBe(false);
  });

  test("opens the app's system settings", async () => {
    await linkOpener.openSettings();

    expect(openSettings).toHaveBeenCalled();
  });
});
