import { PDFDocument } from "@cantoo/pdf-lib";
import { t } from "../../locales/i18n";
import { renderAppendixHtml } from "../report/appendixHtml";
import { listAppendixFiles, listThumbnailFiles } from "../report/reportFiles";
import { renderReportHtml } from "../report/reportHtml";
import { consumeTemporaryFile } from "../temporaryFiles";
import { embedReceipt } from "./embedReceipt";
import { getPageSize, getReceiptFrame, PAGE_MARGIN } from "./pageLayout";
import { createPdfFileWriter } from "./pdfFileWriter";
import { stampFooters } from "./stampFooters";

const THUMBNAIL_ENCODING = { maxEdge: 280, quality: 0.6 };

function readFonts({ files }, fontAssets) {
  return Promise.all(
    Object.entries(fontAssets).map(async ([weight, asset]) => ({
      weight,
      base64: await files.readAssetBase64(asset),
    })),
  );
}

async function readThumbnails(job, thumbnailFiles) {
  const { files, imageProcessor } = job.device;
  const thumbnails = new Map();
  await job.processFiles(thumbnailFiles, async (file) => {
    try {
      const uri = await job.loadUri(file.attachment, "thumbnail");
      const image = await imageProcessor.encodeJpeg(uri, THUMBNAIL_ENCODING);
      thumbnails.set(
        file.attachment.id,
        await consumeTemporaryFile(files, image.uri, files.readBase64),
      );
    } catch {
      job.addOmission(file, "unavailable");
    }
  });
  return thumbnails;
}

/** Prints `html` and returns its pages, copied to `pdfDocument` but not yet added to it. */
async function printPages(job, html, { pdfDocument, pageSize }) {
  const { files, printer } = job.device;
  await job.reportStage("pages");
  const { uri } = await printer.printToPdf({ html, pageSize, margin: PAGE_MARGIN });
  const printedDocument = await PDFDocument.load(
    await consumeTemporaryFile(files, uri, files.readBytes),
  );
  const pages = await pdfDocument.copyPages(printedDocument, printedDocument.getPageIndices());
  // pdf-lib reads a page's content stream before first drawing on it, and the writer releases it.
  for (const page of pages) page.node.normalize();
  return pages;
}

async function addReport(job, request, context) {
  const thumbnails = await readThumbnails(job, context.thumbnailFiles);
  const html = renderReportHtml(request, { ...context.typography, thumbnails });
  for (const page of await printPages(job, html, context)) context.pdfDocument.addPage(page);
}

// The printer draws the labels, because it has glyphs for any language. pdf-lib draws the receipts,
// because as part of the HTML they would all be in memory at once.
async function addAppendix(job, request, context) {
  const { pdfDocument, fileWriter, pageSize, typography, appendixFiles } = context;
  const frame = getReceiptFrame(pageSize);
  const appendixPages = [];
  await job.processFiles(appendixFiles, async (file) => {
    appendixPages.push(...(await embedReceipt(job, file, { pdfDocument, frame })));
    await fileWriter.writeStreams();
  });
  if (appendixPages.length === 0) return;

  const pages = await printPages(
    job,
    renderAppendixHtml(request, { ...typography, appendixPages }),
    context,
  );
  if (pages.length < appendixPages.length) {
    throw new Error(
      `The printer returned pageCount=${pages.length}, expected ${appendixPages.length}`,
    );
  }
  for (const [index, { drawReceipt }] of appendixPages.entries()) {
    pdfDocument.addPage(pages[index]);
    drawReceipt?.(pages[index]);
  }
}

export async function writePdf(job, request) {
  const { languageTag, regionCode } = job.device.locale;
  const pdfDocument = await PDFDocument.create();
  pdfDocument.setTitle(t("report.title"));
  pdfDocument.setCreator("Mendbook");
  const context = {
    pdfDocument,
    fileWriter: createPdfFileWriter(pdfDocument, job.outputFile),
    pageSize: getPageSize(regionCode),
    typography: { languageTag, fonts: await readFonts(job.device, request.fontAssets) },
    thumbnailFiles: listThumbnailFiles(request.ledger, request.options),
    appendixFiles: listAppendixFiles(request.ledger, request.options),
  };

  job.setFileCount(context.thumbnailFiles.length + context.appendixFiles.length);
  await addReport(job, request, context);
  await addAppendix(job, request, context);
  await stampFooters(pdfDocument);
  await context.fileWriter.endDocument();
}
