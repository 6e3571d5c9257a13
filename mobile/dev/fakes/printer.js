import { printServiceUrl } from "../serviceUrls";
import { createBlobUri } from "./blobUris";

export const printer = {
  // A phone prints offline, so this request does not go through the network switch.
  async printToPdf({ html, pageSize, margin }) {
    const response = await fetch(printServiceUrl, {
      method: "POST",
      body: JSON.stringify({ html, pageSize, margin }),
    });
    if (!response.ok) {
      throw new Error(`Print service returned status=${response.status}: ${await response.text()}`);
    }
    return { uri: createBlobUri(await response.blob(), `${crypto.randomUUID()}.pdf`) };
  },
};
