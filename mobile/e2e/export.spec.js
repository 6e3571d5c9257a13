import { readFile } from "node:fs/promises";
import path from "node:path";
import { range } from "es-toolkit";
import { unzipSync } from "fflate";
import { PORTRAIT_JPEG_PATH } from "./support/paths";
import { readPdfImages } from "./support/readPdfImages";
import { readPdfPages } from "./support/readPdfPages";
import { expect, test } from "./support/test";

const INVOICE_PATH = path.join(__dirname, "../test/export/fixtures/restricted-aes256.pdf");

let email;
let unit;

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  email = await phone.signIn();
  unit = await phone.saveRow("units", { name: "Unit 2B" });
});

function addRecord(phone, fields) {
  return phone.saveRow("records", {
    unitId: unit.id,
    title: "Leaking faucet",
    date: "2026-03-04",
    ...fields,
  });
}

async function openExport({ page }) {
  await page.getByRole("tab", { name: "Spending" }).click();
  await page.getByRole("button", { name: "Export", exact: true }).click();
}

async function chooseRange(phone, start, end) {
  await phone.page.getByRole("button", { name: /^From:/ }).click();
  await phone.chooseDate(start);
  await phone.page.getByRole("button", { name: "Done" }).click();
  await phone.page.getByRole("button", { name: /^To:/ }).click();
  await phone.chooseDate(end);
  await phone.page.getByRole("button", { name: "Done" }).click();
}

async function receiveBytes(phone, buttonName = "Export PDF") {
  const { bytes } = await phone.receiveFile(phone.page.getByRole("button", { name: buttonName }));
  return bytes;
}

async function readText(bytes) {
  return (await readPdfPages(bytes)).join(" ").replace(/\s+/g, " ");
}

async function openSecondPhone(phone, openPhone) {
  await phone.waitForSync();
  const secondPhone = await openPhone();
  await secondPhone.setClock("2026-12-14T10:00");
  await secondPhone.signIn(email);
  return secondPhone;
}

test("acceptance 9: exports March as a PDF with costs, notes, thumbnails and a total", async ({
  phone,
}) => {
  const marchRecords = [
    { title: "Leaking faucet", date: "2026-03-01", costCents: 8550, notes: "New cartridge" },
    { title: "Broken lock", date: "2026-03-15", costCents: 12000, notes: "Two keys cut" },
    { title: "Noisy furnace", date: "2026-03-31", costCents: 4025, notes: "Loose mount" },
  ];
  for (const fields of marchRecords) await phone.addAttachment((await addRecord(phone, fields)).id);
  await addRecord(phone, { title: "Gutter cleaning", date: "2026-05-02", costCents: 9900 });
  await openExport(phone);
  await chooseRange(phone, "2026-03-01", "2026-03-31");

  const bytes = await receiveBytes(phone);

  const text = await readText(bytes);
  expect(text).toMatch(/Leaking faucet.*85\.50 New cartridge/);
  expect(text).toMatch(/Broken lock.*120\.00 Two keys cut/);
  expect(text).toMatch(/Noisy furnace.*40\.25 Loose mount/);
  expect(text).toContain("Total $245.75");
  expect(text).not.toContain("Gutter cleaning");
  expect(await readPdfImages(bytes)).toHaveLength(3);
});

test("acceptance 10: a range with no records shows a message and opens no share sheet", async ({
  page,
  phone,
}) => {
  await addRecord(phone);
  await openExport(phone);

  await chooseRange(phone, "2026-07-01", "2026-07-31");

  await expect(page.getByText("No records in this range")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeDisabled();
  expect(await phone.getSystemState("systemRequests")).toEqual([]);
});

test("prints markup and Spanish as literal text", async ({ phone }) => {
  await addRecord(phone, { title: `<img src=x> & "Bob's"`, notes: "¿Cañería rota?" });
  await openExport(phone);

  const text = await readText(await receiveBytes(phone));

  expect(text).toMatch(/<img src=x> & "Bob's".*¿Cañería rota\?/);
});

test("prints emoji and Chinese in the system's fonts", async ({ phone }) => {
  await addRecord(phone, { title: "Faucet 🚰", notes: "水管漏水" });
  await openExport(phone);

  const text = await readText(await receiveBytes(phone));

  // A character that no installed font covers is extracted as NUL. CI installs the fonts.
  test.skip(!process.env.CI && text.includes("\0"), "No Chinese or emoji font is installed");
  expect(text.normalize("NFKC")).toMatch(/Faucet 🚰.*水管漏水/);
});

for (const recordCount of [1, 40]) {
  test.describe(`a report of ${recordCount} record(s) with photos`, () => {
    let bytes;

    test.beforeEach(async ({ phone }) => {
      for (const index of range(recordCount)) {
        const record = await addRecord(phone, {
          notes: "Another line.\n".repeat(index % 4).trim() || null,
        });
        await phone.addAttachment(record.id);
      }
      await openExport(phone);
      bytes = await receiveBytes(phone);
    });

    test("has no blank last page", async () => {
      expect((await readPdfPages(bytes)).at(-1)).toContain("Total for Unit 2B");
    });

    test("has each image whole on one page", async () => {
      const images = await readPdfImages(bytes);

      expect(images.map(({ bottom, top }) => bottom >= 42 && top <= 750)).toEqual(
        Array(recordCount).fill(true),
      );
    });
  });
}

test("shows a receipt with EXIF orientation 6 upright, as a thumbnail and in the appendix", async ({
  page,
  phone,
}) => {
  await phone.addAttachment((await addRecord(phone)).id, {
    kind: "receipt",
    filePath: PORTRAIT_JPEG_PATH,
  });
  await openExport(phone);
  await page.getByRole("switch", { name: "Full-size receipts" }).click();

  const images = await readPdfImages(await receiveBytes(phone));

  const isUpright = ({ width, height, topColor: [red, , blue] }) =>
    height > width && blue > red + 50;
  expect(images.map(isUpright)).toEqual([true, true]);
});

test("shows a receipt added after four photos as the first thumbnail and on a full page", async ({
  page,
  phone,
}) => {
  const record = await addRecord(phone);
  await Promise.all(range(4).map(() => phone.addAttachment(record.id)));
  await phone.addAttachment(record.id, { kind: "receipt", filePath: PORTRAIT_JPEG_PATH });
  await openExport(phone);
  await page.getByRole("switch", { name: "Full-size receipts" }).click();

  const images = await readPdfImages(await receiveBytes(phone));

  const kinds = images.map(({ width, height }) => (height > width ? "receipt" : "photo"));
  expect(kinds).toEqual(["receipt", "photo", "photo", "photo", "receipt"]);
  expect(images[4].height).toBeGreaterThan(600);
});

test("makes one PDF when Export is pressed twice", async ({ page, phone }) => {
  await addRecord(phone);
  await phone.waitForSync();
  await openExport(phone);

  await page.getByRole("button", { name: "Export PDF" }).evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(page.getByText("Maintenance report 2026.pdf is ready.")).toBeVisible();
  await expect.poll(() => phone.getSystemState("systemRequests")).toHaveLength(1);
});

test("a second phone downloads a photo and an invoice for the PDF", async ({
  phone,
  openPhone,
}) => {
  const record = await addRecord(phone);
  await phone.addAttachment(record.id);
  await phone.addAttachment(record.id, { kind: "receipt", filePath: INVOICE_PATH });
  const secondPhone = await openSecondPhone(phone, openPhone);
  await openExport(secondPhone);
  await secondPhone.page.getByRole("switch", { name: "Full-size receipts" }).click();

  const bytes = await receiveBytes(secondPhone);

  expect(await readPdfImages(bytes)).toHaveLength(1);
  expect((await readPdfPages(bytes)).at(-1)).toMatch(/Receipt R1.*Invoice total 85\.50/s);
});

test('an offline second phone warns, then shares a PDF with "photo unavailable"', async ({
  phone,
  openPhone,
}) => {
  await phone.addAttachment((await addRecord(phone)).id);
  const secondPhone = await openSecondPhone(phone, openPhone);
  await secondPhone.setOnline(false);
  await openExport(secondPhone);

  await secondPhone.page.getByRole("button", { name: "Export PDF" }).click();

  await expect(secondPhone.page.getByText("1 file couldn't be included.")).toBeVisible();
  expect(await readText(await receiveBytes(secondPhone, "Share anyway"))).toContain(
    "photo unavailable",
  );
});

test("a second phone exports all data with an invoice byte for byte", async ({
  phone,
  openPhone,
}) => {
  await phone.addAttachment((await addRecord(phone)).id, {
    kind: "receipt",
    filePath: INVOICE_PATH,
  });
  const secondPhone = await openSecondPhone(phone, openPhone);
  await secondPhone.page.getByRole("button", { name: "Settings" }).click();
  await secondPhone.page.getByRole("button", { name: "Export all my data" }).click();

  const archive = unzipSync(await receiveBytes(secondPhone, "Export ZIP"));

  const invoice =
    archive["Receipts/001 2026-03-04 Unit 2B - Leaking faucet - restricted-aes256.pdf"];
  expect(Buffer.from(invoice)).toEqual(await readFile(INVOICE_PATH));
});
