import { test } from "./support/test";

const LARGE_TEXT = { textScale: 2, height: 1400 };

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  await phone.signIn();
});

test("spending", async ({ page, phone, capture }) => {
  await page.getByRole("tab", { name: "Spending" }).click();
  await capture("spending/empty");
  await phone.loadSampleData();
  await capture("spending/year");
  await page.getByRole("switch", { name: "Tax summary" }).click();
  await capture("spending/tax-summary");
  await capture("spending/large-text", LARGE_TEXT);
  await phone.tapButton(/^Repairs/);
  await capture("spending/records");
  await phone.tapButton("Back");
  await phone.tapButton("Add");
  await capture("spending/missing-receipts");
  await phone.setClock("2027-01-09T10:00");
  await phone.restart();
  await page.getByRole("tab", { name: "Spending" }).click();
  await capture("spending/empty-year");
});

test("contractors", async ({ phone, capture }) => {
  await phone.tapButton("Contractors");
  await capture("contractors/empty");
  await phone.loadSampleData();
  await capture("contractors/list");
  await phone.tapButton(/Alder Plumbing/);
  await capture("contractors/detail");
  await capture("contractors/detail-large-text", LARGE_TEXT);
  await phone.tapButton("Delete contractor");
  await capture("contractors/delete-dialog");
  await phone.tapButton("Cancel");
  await phone.tapButton("Edit contractor");
  await capture("contractors/form");
});
