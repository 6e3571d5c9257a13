/**
 * A file that cannot be imported at all. `code` is a key of `importing.fileError` in the locale,
 * and `details` holds the values that its text interpolates.
 */
export class ImportFileError extends Error {
  constructor(code, details = {}, options = undefined) {
    super(`Import file rejected: code=${code}, details=${JSON.stringify(details)}`, options);
    this.name = "ImportFileError";
    this.code = code;
    this.details = details;
  }
}
