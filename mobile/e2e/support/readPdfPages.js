import { extractText } from "unpdf";

/** Returns the text of each page of the PDF in `bytes`. */
export async function readPdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text;
}
