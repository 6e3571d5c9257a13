import { createRepairLog } from "../../test/import/createRepairLog";
import {
  chooseImportFile,
  createCsvFile,
  getImportSamplePath,
  openImport,
} from "../support/importFiles";
import { expect, test } from "./support/test";

const LONG_TEXT_CSV = [
  "Date,Unit,Description,Contractor,Estimated cost,Actual cost",
  `1/14/26,${"Garden cottage ".repeat(4)},${"Replace the roof ".repeat(8)},${"Northside Roofing ".repeat(11)},1,€10000000.00`,
  "1/15/26,,Paint,,1,-40",
  "1/16/26,,Fence,,1,",
].join("\n");

const pressButton = (page, name) => page.getByRole("button", { name }).click();

async function openReview(phone, file) {
  await chooseImportFile(phone, file);
  await expect(phone.page.getByRole("heading", { name: "Review import" })).toBeVisible();
}

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  await phone.signIn();
  await openImport(phone);
});

test("start and file error", async ({ page, phone, capture }) => {
  await capture("import/start");
  await chooseImportFile(phone, createCsvFile("repairs.csv", Buffer.from("Café", "latin1")));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("import/file-error");
});

test("clean file, result and undo", async ({ page, phone, capture }) => {
  await openReview(phone, getImportSamplePath("personal-log.csv"));
  await capture("import/review");
  for (const name of [/left out/, /^Records/, /^Units/, /^Columns/]) await pressButton(page, name);
  await capture("import/review-expanded", { height: 1800 });
  await pressButton(page, /^2B/);
  await capture("import/merge-sheet");
  await pressButton(page, "Close");
  await pressButton(page, /^Apt/);
  await capture("import/column-sheet");
  await pressButton(page, "Close");

  await pressButton(page, "Import 5 records");
  await expect(page.getByRole("heading", { name: "5 records imported" })).toBeVisible();
  await capture("import/finished");
  await pressButton(page, "Undo import");
  await capture("import/undo-dialog");
});

test("recent import and repeated file", async ({ page, phone, capture }) => {
  const filePath = getImportSamplePath("negative-expenses.csv");
  await openReview(phone, filePath);
  await pressButton(page, /^Categories/);
  await capture("import/categories", { height: 1050 });
  for (const name of ["Import 2 records", "See my units", "Settings"])
    await pressButton(page, name);
  await openImport(phone);
  await capture("import/recent");
  await capture("import/recent-large-text", { textScale: 2, height: 1200 });
  await openReview(phone, filePath);
  await capture("import/nothing-new");
});

test("questions", async ({ page, phone, capture }) => {
  await openReview(phone, getImportSamplePath("ambiguous.csv"));
  await capture("import/questions");
  await capture("import/questions-large-text", { textScale: 2, height: 1800 });
  await pressButton(page, "New unit");
  await capture("import/new-unit-sheet");
});

test("longest text and warnings", async ({ page, phone, capture }) => {
  await openReview(
    phone,
    createCsvFile(`${"Every repair since 2009 ".repeat(4)}.csv`, LONG_TEXT_CSV),
  );
  await pressButton(page, /^Records/);
  await capture("import/long-text", { height: 1800 });
});

test("progress and stop", async ({ page, phone, capture }) => {
  await phone.setOnline(false);
  await openReview(phone, createCsvFile("repairs.csv", createRepairLog(2000)));
  // Holds the third batch until `resumeImport` is called.
  await page.evaluate(() => {
    const store = window.previewControls.appStore;
    const { saveRows } = store.getState();
    const resumed = new Promise((resolve) => (window.resumeImport = resolve));
    store.setState({
      saveRows: async (saves) => {
        if (store.getState().records.size >= 500) await resumed;
        return saveRows(saves);
      },
    });
  });
  await pressButton(page, "Import 2,000 records");
  await expect(page.getByText("500 of 2,000 added")).toBeVisible();
  await capture("import/progress");
  await pressButton(page, "Cancel");
  await page.evaluate(() => window.resumeImport());
  await expect(page.getByRole("heading", { name: "Import stopped" })).toBeVisible();
  await capture("import/stopped");
});
