import { noop } from "es-toolkit";
import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { assertFileSize } from "../../import/fileLimits";
import { ImportFileError } from "../../import/ImportFileError";
import { readSpreadsheet } from "../../import/readSpreadsheet";
import { t } from "../../locales/i18n";

// Android's file providers disagree about the type of a CSV file.
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

function describeReadError(error) {
  return error instanceof ImportFileError
    ? t(`importing.fileError.${error.code}`, error.details)
    : t("importing.fileError.unavailable");
}

/** `pickSpreadsheet` opens the system picker, reads the chosen file and passes it to `onRead`. */
export function useSpreadsheetPicker(onRead) {
  const { documentPicker, files } = useDevice();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function readDocument({ uri, name, size }) {
    try {
      assertFileSize(size);
      return await readSpreadsheet(await files.readBytes(uri), name);
    } finally {
      // The system purges the picker's copy eventually, so a failure here loses nothing.
      files.removeTemporaryFile(uri).catch(noop);
    }
  }

  async function pickSpreadsheet() {
    setErrorMessage(null);
    setIsReading(true);
    try {
      const document = await documentPicker.pickDocument({ mimeTypes: SPREADSHEET_MIME_TYPES });
      if (document) onRead(await readDocument(document));
    } catch (error) {
      setErrorMessage(describeReadError(error));
    } finally {
      setIsReading(false);
    }
  }

  return { isReading, errorMessage, pickSpreadsheet };
}
