import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { degrees, PDFName } from "@cantoo/pdf-lib";
import { range } from "es-toolkit";
import { createFakeDevice } from "../support/createFakeDevice";
import {
  createEnvironment,
  createPdfBytes,
  INVOICE,
  PHOTO,
  RECEIPT,
  runExport,
} from "./exportHarness";

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, "fixtures", fileName));
}

/** Reads the output with PDF.js. The fake printer's pages are blank, so all text is pdf-lib's. */
function readPages(bytes) {
  const scriptPath = path.join(__dirname, "readPdfPages.mjs");
  return JSON.parse(execFileSync(process.execPath, [scriptPath], { input: bytes }));
}

async function exportAppendix(attachments) {
  const environment = createEnvironment();
  const { bytes, omissions } = await runExport(
    { records: [{ attachments }], options: { withAppendix: true } },
    environment,
  );
  return {
    bytes,
    reasons: omissions.map(({ reason }) => reason),
    pages: readPages(bytes).slice(1),
    html: environment.device.printer.printJobs.at(-1).html,
  };
}

async function exportInvoice(addContent, saveOptions) {
  return exportAppendix([{ ...INVOICE, content: await createPdfBytes(addContent, saveOptions) }]);
}

function findTextItem(page, text) {
  const [xScale, ySkew, , , x, y] = page.items.find((item) => item.str === text).transform;
  return { fontSize: xScale, isUpright: xScale > 0 && Math.abs(ySkew) < 0.001, x, y };
}

test.each([
  ["US", [612, 792]],
  ["GB", [595, 842]],
  [null, [595, 842]],
])("uses the paper size of region %s", async (regionCode, expectedSize) => {
  const { bytes } = await runExport(
    {},
    createEnvironment({ device: createFakeDevice({ locale: { regionCode } }) }),
  );

  expect(readPages(bytes)[0].size).toEqual(expectedSize);
});

test("has no appendix by default", async () => {
  const { bytes } = await runExport({ records: [{ attachments: [RECEIPT] }] });

  expect(readPages(bytes)).toHaveLength(1);
});

test("gives each receipt, and no photo, a numbered appendix page", async () => {
  const { pages } = await exportAppendix([RECEIPT, PHOTO, RECEIPT]);

  expect(pages.map(({ text }) => text.match(/Page \d of \d/)[0])).toEqual([
    "Page 2 of 3",
    "Page 3 of 3",
  ]);
});

test("writes a cross-reference entry with the offset of each object", async () => {
  const text = Buffer.from((await exportAppendix([RECEIPT, RECEIPT])).bytes).toString("latin1");

  const listedOffsets = [...text.matchAll(/^(\d{10}) 00000 n/gm)].map((match) => Number(match[1]));
  const objectOffsets = [...text.matchAll(/^\d+ 0 obj$/gm)].map((match) => match.index);
  expect(new Set(listedOffsets)).toEqual(new Set(objectOffsets));
});

test("merges every page of an invoice, a blank one included", async () => {
  const { pages } = await exportInvoice((pdf) => {
    pdf.addPage().drawText("Labour");
    pdf.addPage();
    pdf.addPage().drawText("Parts");
  });

  expect(pages.map(({ text }) => text.match(/Labour|Parts/)?.[0])).toEqual([
    "Labour",
    undefined,
    "Parts",
  ]);
});

test.each([
  [0, 50, 742],
  [90, 50, 50],
  [180, 562, 50],
  [270, 562, 742],
  [-90, 562, 742],
])("shows a page rotated by %d degrees as a viewer does", async (angle, x, y) => {
  const { pages } = await exportInvoice((pdf) => {
    const page = pdf.addPage([612, 792]);
    page.setRotation(degrees(angle));
    page.drawText("Top left", { x, y, rotate: degrees(angle) });
  });

  const item = findTextItem(pages[0], "Top left");
  expect(item.isUpright).toBe(true);
  expect(item.x).toBeLessThan(120);
  expect(item.y).toBeGreaterThan(620);
});

test("scales an oversized page to fit within the margins", async () => {
  const { pages } = await exportInvoice((pdf) =>
    pdf.addPage([2480, 3508]).drawText("Corner", { x: 2350, y: 10 }),
  );

  const item = findTextItem(pages[0], "Corner");
  expect(item.x).toBeLessThan(570);
  expect(item.y).toBeGreaterThan(42);
});

test("continues a very tall page on further pages without shrinking it", async () => {
  const { pages } = await exportInvoice((pdf) =>
    pdf.addPage([400, 2400]).drawText("Last line", { x: 10, y: 10, size: 10 }),
  );

  expect(findTextItem(pages[3], "Last line").fontSize).toBe(10);
});

test.each([true, false])(
  "keeps a filled-in form field saved with updateFieldAppearances=%s",
  async (updateFieldAppearances) => {
    const { pages } = await exportInvoice(
      (pdf) => {
        const field = pdf.getForm().createTextField("total");
        field.addToPage(pdf.addPage(), { x: 100, y: 500 });
        field.setText("185.00");
        field.acroField.getWidgets()[0].dict.delete(PDFName.of("AP"));
      },
      { updateFieldAppearances },
    );

    expect(pages[0].text).toContain("185.00");
  },
);

test.each(["restricted-rc4.pdf", "restricted-aes128.pdf", "restricted-aes256.pdf"])(
  "merges %s, which opens without a password",
  async (fileName) => {
    const { pages } = await exportAppendix([{ ...INVOICE, content: readFixture(fileName) }]);

    expect(pages[0].text).toContain("Invoice total 85.50");
  },
);

test.each([
  ["needs a password", () => readFixture("password-required.pdf")],
  [
    "is truncated",
    async () => (await createPdfBytes((pdf) => pdf.addPage().drawText("Total"))).slice(0, 300),
  ],
  ["is not a PDF", () => Buffer.from("<html>Sign in</html>")],
  ["has 101 pages", () => createPdfBytes((pdf) => range(101).forEach(() => pdf.addPage()))],
])(
  "replaces an invoice that %s with a labelled placeholder and reports it",
  async (_, getContent) => {
    const { html, reasons } = await exportAppendix([{ ...INVOICE, content: await getContent() }]);

    expect(html).toMatch(/Receipt R1.*PDF not included.*Invoice #7 \(final\)\.pdf/s);
    expect(reasons).toEqual(["unmergeable"]);
  },
);

test("merges an invoice that follows a damaged one", async () => {
  const content = await createPdfBytes((pdf) => pdf.addPage().drawText("Labour"));

  const { pages } = await exportAppendix([
    { ...INVOICE, content: content.slice(0, 300) },
    { ...INVOICE, content },
  ]);

  expect(pages[1].text).toContain("Labour");
});

test("reports an unavailable receipt once, although it has a thumbnail and an appendix page", async () => {
  expect((await exportAppendix([{ ...RECEIPT, isUnavailable: true }])).reasons).toEqual([
    "unavailable",
  ]);
});
