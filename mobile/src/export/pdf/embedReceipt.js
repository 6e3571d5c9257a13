import { isPdf } from "../../domain/attachments";
import { consumeTemporaryFile } from "../temporaryFiles";
import { embedInvoice } from "./embedInvoice";

// About 180 dpi on a full page.
const RECEIPT_ENCODING = { maxEdge: 1600, quality: 0.6 };

async function embedPhoto(pdfDocument, bytes, frame) {
  const image = await pdfDocument.embedJpg(bytes);
  await image.embed();
  const { width, height } = image.scaleToFit(Math.min(frame.width, image.width), frame.height);
  const x = frame.x + (frame.width - width) / 2;
  const y = frame.y + frame.height - height;
  return [(page) => page.drawImage(image, { x, y, width, height })];
}

async function readReceipt(job, attachment) {
  const { files, imageProcessor } = job.device;
  const uri = await job.loadUri(attachment, "full");
  if (isPdf(attachment)) return files.readBytes(uri);
  const image = await imageProcessor.encodeJpeg(uri, RECEIPT_ENCODING);
  return consumeTemporaryFile(files, image.uri, files.readBytes);
}

function omitReceipt(job, file, omissionReason) {
  job.addOmission(file, omissionReason);
  return [{ file, pageIndex: 0, pageCount: 1, omissionReason }];
}

/**
 * Embeds one receipt in `pdfDocument` and returns its appendix pages. Each has either a
 * `drawReceipt(page)` function or, for a placeholder, an `omissionReason`.
 */
export async function embedReceipt(job, file, { pdfDocument, frame }) {
  const bytes = await readReceipt(job, file.attachment).catch(() => null);
  if (!bytes) return omitReceipt(job, file, "unavailable");

  const isInvoice = isPdf(file.attachment);
  const embedBytes = isInvoice ? embedInvoice : embedPhoto;
  const drawFunctions = await embedBytes(pdfDocument, bytes, frame).catch(() => null);
  if (!drawFunctions) return omitReceipt(job, file, isInvoice ? "unmergeable" : "unavailable");

  const pageCount = drawFunctions.length;
  return drawFunctions.map((drawReceipt, pageIndex) => ({
    file,
    pageIndex,
    pageCount,
    drawReceipt,
  }));
}
