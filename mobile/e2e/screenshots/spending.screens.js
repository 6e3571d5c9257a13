import { LARGE_TEXT, test } from "./support/test";

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  await phone.signIn();
});

test("spending", async ({ page, phone, capture }) => {
  await phone.tapTab("Spending");
  await capture("spending/empty");
  await phone.loadSampleData();
  await capture("spending/year");
  await capture("spending/year-whole", { height: 1600 });
  await page.getByRole("switch", { name: "Tax summary" }).click();
  await capture("spending/tax-summary");
  await capture("spending/large-text", LARGE_TEXT);
  await phone.tapButton(/^Repairs/);
  await capture("spending/records");
  await phone.tapButton("Back");
  await phone.tapButton(/no receipt/);
  await capture("spending/missing-receipts");
  await phone.setClock("2027-01-09T10:00");
  await phone.restart();
  await phone.tapTab("Spending");
  await capture("spending/empty-year");
});

test("no missing receipt is left", async ({ page, phone, capture }) => {
  const { id: unitId } = await phone.saveRow("units", { name: "Unit 2B" });
  const fields = { unitId, title: "Leaking faucet", date: "2026-12-01", costCents: 8550 };
  const record = await phone.saveRow("records", fields);
  await phone.tapTab("Spending");
  await page.getByRole("switch", { name: "Tax summary" }).click();
  await phone.tapButton(/no receipt/);
  await phone.addAttachment(record.id, { kind: "receipt" });
  await capture("spending/missing-receipts-empty");
});

test("contractors", async ({ page, phone, capture }) => {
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
  await page.getByRole("textbox", { name: "Email" }).fill("alder@");
  await phone.tapButton("Save contractor");
  await capture("contractors/form-error-large-text", LARGE_TEXT);
  const { id } = (await phone.getAppState("contractors")).find(
    ({ name }) => name === "Alder Plumbing",
  );
  await phone.callAction("deleteRow", "contractors", id);
  await capture("contractors/deleted-elsewhere");
  await phone.tapButton("Go back");
  await phone.tapButton("Go back");
  await phone.saveRow("contractors", { name: "Birch Roofing" });
  await phone.tapButton(/Birch Roofing/);
  await capture("contractors/detail-empty");
});
