import { LARGE_TEXT, test } from "./support/test";

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  await phone.signIn();
});

test("a new account", async ({ page, phone, capture }) => {
  await capture("units/empty");
  await phone.tapButton("Add unit");
  await phone.tapButton("Save unit");
  await capture("units/form-error");
  await page.getByRole("textbox", { name: "Name" }).fill("Unit 2B");
  await phone.tapButton("Close");
  await capture("units/form-discard");
  await phone.tapButton("Keep editing");
  await phone.setOnline(false);
  await phone.tapButton("Save unit");
  await capture("units/offline");
  await phone.tapButton(/Unit 2B/);
  await capture("units/detail-empty");
  await phone.tapTab("Problems");
  await capture("units/problems-empty");
  await phone.callAction("deleteRow", "units", (await phone.getAppState("units"))[0].id);
  await capture("units/deleted-elsewhere");
});

test("units with a history", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await capture("units/list");
  await capture("units/list-large-text", LARGE_TEXT);
  await phone.tapButton(/Unit 2B/);
  await capture("units/detail");
  await capture("units/detail-large-text", LARGE_TEXT);
  await phone.tapButton("Category");
  await capture("units/category-sheet");
  await capture("units/category-sheet-large-text", { textScale: 2 });
  await page.getByRole("radio", { name: "Structural" }).click();
  await page.getByRole("radio", { name: "Open" }).click();
  await capture("units/filtered-to-nothing");
  await phone.tapTab("Problems");
  await capture("units/problems");
  await capture("units/problems-large-text", LARGE_TEXT);
  await phone.tapButton("Edit unit");
  await capture("units/form-edit");
  await capture("units/form-large-text", LARGE_TEXT);
  await phone.tapButton("Delete unit");
  await capture("units/delete-dialog");
  await phone.tapButton("Archive instead");
  await phone.tapButton("1 archived unit");
  await capture("units/archived-list");
  await phone.tapButton(/Unit 2B/);
  await capture("units/archived-detail");
});

test("search", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await phone.tapButton("Search");
  await capture("units/search-empty");
  await page.getByRole("textbox").fill("alder");
  await capture("units/search-results");
  await capture("units/search-large-text", LARGE_TEXT);
  await page.getByRole("textbox").fill("zebra");
  await capture("units/search-no-match");
});

test("the longest text and amount", async ({ page, phone, capture }) => {
  const text = "Wolfeschlegelsteinhausen Memorial Apartments ".repeat(5);
  const unit = await phone.saveRow("units", {
    name: text.slice(0, 60),
    address: text.slice(0, 200),
  });
  const contractor = await phone.saveRow("contractors", {
    name: text.slice(0, 200),
    email: `${"w".repeat(60)}@example.com`,
  });
  await phone.saveRow("records", {
    unitId: unit.id,
    contractorId: contractor.id,
    title: text.slice(0, 100),
    date: "2026-12-01",
    status: "open",
    costCents: 1_000_000_000,
  });
  await capture("units/list-longest");
  await phone.tapButton(/Wolfe/);
  await capture("units/detail-longest");
  await phone.tapButton("Back");
  await phone.tapButton("Contractors");
  await capture("contractors/list-longest");
  await phone.tapButton(/Wolfe/);
  await capture("contractors/detail-longest");
  await phone.restart();
  await phone.tapTab("Spending");
  await page.getByRole("switch").click();
  await capture("spending/longest");
});
