// Prints the size and text items of each page of the PDF on stdin, as JSON. It is a separate process
// because Jest cannot load PDF.js, which is an ES module.
import { buffer } from "node:stream/consumers";
import { getDocumentProxy } from "unpdf";

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  pages.push({ size: page.view.slice(2), items, text: items.map((item) => item.str).join(" ") });
}
console.log(JSON.stringify(pages));
