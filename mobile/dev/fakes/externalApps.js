import { getFileName } from "./blobUris";
import { recordSystemRequest } from "./systemStore";

function downloadFile(uri) {
  Object.assign(document.createElement("a"), { href: uri, download: getFileName(uri) }).click();
}

export const shareSheet = {
  async shareFile(uri, { mimeType, title }) {
    recordSystemRequest("shareFile", { fileName: getFileName(uri), mimeType, title });
    downloadFile(uri);
  },
};

export const documentViewer = {
  async openPdf(uri) {
    recordSystemRequest("openPdf", { fileName: getFileName(uri) });
    downloadFile(uri);
  },
};

export const linkOpener = {
  async openSettings() {
    recordSystemRequest("openSettings");
  },

  async openUrl(url) {
    recordSystemRequest("openUrl", { url });
    return true;
  },
};
