import { createBlobUri } from "./blobUris";
import { requestPermission } from "./permissions";

/** Opens the browser's file chooser, and resolves with no files when it is cancelled. */
function chooseFiles({ accept, multiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
    });
    input.addEventListener("change", () => resolve([...input.files]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export const gallery = {
  async pickImages({ limit }) {
    const permission = await requestPermission("gallery");
    if (permission === "denied") return { permission, uris: [] };

    const images = await chooseFiles({ accept: "image/*", multiple: limit > 1 });
    const uris = images.slice(0, limit).map((image) => createBlobUri(image, image.name));
    return { permission, uris };
  },

  getPendingImages: async () => [],
};

export const documentPicker = {
  async pickDocument({ mimeTypes }) {
    const [file] = await chooseFiles({ accept: mimeTypes.join(","), multiple: false });
    return file ? { uri: createBlobUri(file, file.name), name: file.name, size: file.size } : null;
  },
};
