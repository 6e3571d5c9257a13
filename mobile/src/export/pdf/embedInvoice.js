import {
  clip,
  degrees,
  endPath,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  reduceRotation,
} from "@cantoo/pdf-lib";
import { MAX_INVOICE_PAGE_COUNT } from "../report/reportFiles";
import { flattenAnnotations } from "./flattenAnnotations";

// A page that would shrink below this fraction of its full-width size is split instead.
const MIN_SCALE_RATIO = 0.6;
// The overlap in points keeps a line of text that one slice cuts whole in the next.
const SLICE_OVERLAP = 24;

function assertPageCount(pageCount) {
  if (!(pageCount >= 1 && pageCount <= MAX_INVOICE_PAGE_COUNT)) {
    throw new RangeError(`pageCount=${pageCount} is not between 1 and ${MAX_INVOICE_PAGE_COUNT}`);
  }
}

function getVisibleBox(page) {
  const { x, y, width, height } = page.getCropBox();
  return {
    left: Math.min(x, x + width),
    right: Math.max(x, x + width),
    bottom: Math.min(y, y + height),
    top: Math.max(y, y + height),
  };
}

/** Returns the bounds of the whole invoice page on each appendix page that shows a part of it. */
function layOutSlices(size, frame) {
  const fullWidthScale = Math.min(1, frame.width / size.width);
  const wholePageScale = Math.min(fullWidthScale, frame.height / size.height);
  const isSplit = wholePageScale < fullWidthScale * MIN_SCALE_RATIO;
  const scale = isSplit ? fullWidthScale : wholePageScale;
  const width = size.width * scale;
  const height = size.height * scale;
  const step = frame.height - SLICE_OVERLAP;
  const sliceCount = isSplit ? Math.ceil((height - SLICE_OVERLAP) / step) : 1;
  assertPageCount(sliceCount);

  return Array.from({ length: sliceCount }, (_, index) => ({
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + frame.height - height + index * step,
    width,
    height,
    scale,
  }));
}

/** `rotation` is the page's clockwise display rotation in degrees. */
function listDrawFunctions(embeddedPage, rotation, frame) {
  const size =
    rotation % 180 === 0
      ? embeddedPage.size()
      : { width: embeddedPage.height, height: embeddedPage.width };

  return layOutSlices(size, frame).map(({ x, y, width, height, scale }) => (page) => {
    page.pushOperators(
      pushGraphicsState(),
      rectangle(frame.x, frame.y, frame.width, frame.height),
      clip(),
      endPath(),
    );
    // pdf-lib rotates about the embedded page's origin, which moves to another corner.
    page.drawPage(embeddedPage, {
      x: rotation === 180 || rotation === 270 ? x + width : x,
      y: rotation === 90 || rotation === 180 ? y + height : y,
      xScale: scale,
      yScale: scale,
      rotate: degrees(-rotation),
    });
    page.pushOperators(popGraphicsState());
  });
}

/**
 * Embeds the PDF in `bytes` and returns one function per appendix page, which draws in `frame`.
 * Rejects when the PDF is damaged, needs a password or has too many pages.
 */
export async function embedInvoice(pdfDocument, bytes, frame) {
  // Many invoices are encrypted only to restrict editing, and open with the empty password.
  const invoice = await PDFDocument.load(bytes, { password: "", updateMetadata: false });
  const pages = invoice.getPages();
  assertPageCount(pages.length);

  // Some form editors store a field's value and leave its appearance to the viewer.
  if (invoice.catalog.getAcroForm()) invoice.getForm().updateFieldAppearances();
  await invoice.flush();
  for (const page of pages) {
    // A blank page has no content stream, which pdf-lib requires for embedding.
    page.pushOperators();
    flattenAnnotations(page);
  }

  const embeddedPages = await pdfDocument.embedPages(pages, pages.map(getVisibleBox));
  for (const embeddedPage of embeddedPages) await embeddedPage.embed();
  const drawFunctions = embeddedPages.flatMap((embeddedPage, index) =>
    listDrawFunctions(embeddedPage, reduceRotation(pages[index].getRotation().angle + 360), frame),
  );
  assertPageCount(drawFunctions.length);
  return drawFunctions;
}
