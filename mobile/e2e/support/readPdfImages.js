import { extractImages, getDocumentProxy, getResolvedPDFJS } from "unpdf";

// PDF.js calls this method to truncate a buffer, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function truncateBuffer(byteLength) {
  return this.slice(0, byteLength);
};

async function readImageBounds(page) {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const savedMatrices = [];
  const bounds = [];
  let matrix = [1, 0, 0, 1, 0, 0];

  for (const [index, operator] of operators.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands[index]);
    if (operator === OPS.paintImageXObject) {
      const [width, , , height, , bottom] = matrix;
      bounds.push({ width, height, bottom, top: bottom + height });
    }
  }
  return bounds;
}

/** Returns the `[red, green, blue]` of a pixel near the top left corner. */
function getTopColor({ data, width, channels }) {
  const offset = (10 * width + 10) * channels;
  return [...data.slice(offset, offset + 3)];
}

/** Returns each image drawn in the PDF, in order: its bounds in points, and its `topColor`. */
export async function readPdfImages(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const bounds = await readImageBounds(await pdf.getPage(pageNumber));
    const bitmaps = await extractImages(pdf, pageNumber);
    images.push(
      ...bounds.map((image, index) => ({ ...image, topColor: getTopColor(bitmaps[index]) })),
    );
  }
  return images;
}
