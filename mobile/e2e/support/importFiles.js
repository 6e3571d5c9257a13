import path from "node:path";
import { ROOT_DIRECTORY } from "./paths";

export function getImportSamplePath(fileName) {
  return path.join(ROOT_DIRECTORY, "mobile/test/import/fixtures", fileName);
}

export function createCsvFile(name, text) {
  return { name, mimeType: "text/csv", buffer: Buffer.from(text) };
}

/** Opens Import from the empty Units screen or from Settings. */
export function openImport({ page }) {
  return page.getByRole("button", { name: "Import a spreadsheet" }).click();
}

export function chooseImportFile(phone, file) {
  return phone.chooseFiles(phone.page.getByRole("button", { name: "Choose a file" }), file);
}
