export function createFakePrinter(files) {
  const printJobs = [];

  return {
    async printToPdf(printJob) {
      printJobs.push(printJob);
      // Loaded on first use, because the module is large and most tests never print.
      const { PDFDocument } = require("@cantoo/pdf-lib");
      const pdfDocument = await PDFDocument.create();
      // Each article of the receipt appendix starts a page.
      const pageCount = printJob.html.match(/<article>/g)?.length ?? 1;
      for (let index = 0; index < pageCount; index += 1) {
        pdfDocument.addPage([printJob.pageSize.width, printJob.pageSize.height]);
      }
      return { uri: files.putTemporaryFile("print.pdf", await pdfDocument.save()) };
    },

    printJobs,
  };
}

export function createFakeShareSheet(files) {
  const sharedFiles = [];

  return {
    async shareFile(uri, { mimeType, title }) {
      const fileName = decodeURIComponent(uri.split("/").pop());
      sharedFiles.push({ uri, fileName, mimeType, title, bytes: files.readUri(uri) });
    },

    sharedFiles,
  };
}

export function createFakeDocumentViewer() {
  const openedUris = [];

  return {
    async openPdf(uri) {
      openedUris.push(uri);
    },

    openedUris,
  };
}
