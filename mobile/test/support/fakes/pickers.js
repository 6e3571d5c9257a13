import { useEffect } from "react";

export function createFakeGallery() {
  const selections = [];
  const pendingUris = [];
  let permission = "granted";

  return {
    async pickImages({ limit }) {
      const uris = permission === "granted" ? (selections.shift() ?? []) : [];
      return { permission, uris: uris.slice(0, limit) };
    },
    getPendingImages: async () => pendingUris.splice(0),

    queueImages: (uris) => selections.push(uris),
    queuePendingImages: (uris) => pendingUris.push(...uris),
    setPermission(value) {
      permission = value;
    },
  };
}

export function createFakeDocumentPicker(files) {
  const documents = [];

  return {
    async pickDocument() {
      if (documents.length === 0) return null;
      const { name, content } = documents.shift();
      return { uri: files.putTemporaryFile(name, content), name, size: Buffer.byteLength(content) };
    },

    queueDocument: (name, content) => documents.push({ name, content }),
  };
}

export function createFakeDatePicker() {
  let mountedProps = null;

  function DatePicker(props) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }

  return {
    DatePicker,
    presentation: "dialog",

    getMountedProps: () => mountedProps,
    chooseDate: (calendarDate) => mountedProps.onChange(calendarDate),
    dismiss: () => mountedProps.onDismiss(),
  };
}
