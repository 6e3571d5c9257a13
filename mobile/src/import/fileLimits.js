import { ImportFileError } from "./ImportFileError";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 10;
const MAX_UNPACKED_MEGABYTES = 50;
const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;
// Title and header rows are identified only after reading, so a reader allows for them.
const HEADER_ROW_ALLOWANCE = 500;

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportFileError("tooLarge", { megabytes: MAX_FILE_MEGABYTES });
  }
}

export function assertUnpackedSize(byteCount) {
  if (byteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportFileError("tooLargeUnpacked", { megabytes: MAX_UNPACKED_MEGABYTES });
  }
}

export function assertColumnCount(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportFileError("tooManyColumns", { maxColumnCount: MAX_COLUMN_COUNT });
  }
}

export function assertDataRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportFileError("tooManyRows", { maxRowCount: MAX_ROW_COUNT });
  }
}

/** Lets a reader stop early, before it knows which of its `rowCount` rows are data. */
export function assertReadRowCount(rowCount) {
  assertDataRowCount(rowCount - HEADER_ROW_ALLOWANCE);
}
