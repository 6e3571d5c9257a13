import { LOCKED_PDF_PATH } from "../support/paths";
import { expect, test } from "./support/test";

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  await phone.signIn();
});

async function openExport(page) {
  await page.getByRole("tab", { name: "Spending" }).click();
  await page.getByRole("button", { name: "Export", exact: true }).click();
  await expect(page.getByText("Total in this export")).toBeVisible();
}

test("export choices", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await openExport(page);
  await capture("export/form");
  await capture("export/form-whole", { height: 1150 });
  await capture("export/form-large-text", { textScale: 2, height: 1900 });

  await page.getByRole("radio", { name: "ZIP" }).click();
  await page.getByRole("radio", { name: "Last quarter" }).click();
  await capture("export/zip");

  await page.getByRole("button", { name: /^From:/ }).click();
  await phone.chooseDate("2026-11-01");
  await page.getByRole("button", { name: "Done" }).click();
  await capture("export/reversed-range");
});

test("export progress and results", async ({ page, phone, capture }) => {
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  const record = await phone.saveRow("records", {
    unitId: unit.id,
    title: "New water heater",
    date: "2026-03-04",
    costCents: 148000,
  });
  await phone.addAttachment(record.id, { kind: "receipt", filePath: LOCKED_PDF_PATH });
  await phone.waitForSync();
  await openExport(page);
  await page.getByRole("switch", { name: "Full-size receipts" }).click();

  const printServiceUrl = await page.evaluate(() => window.previewServiceUrls.printServiceUrl);
  const printRoutes = [];
  await page.route(`${printServiceUrl}/**`, (route) => printRoutes.push(route));
  await page.getByRole("button", { name: "Export PDF" }).click();
  await expect.poll(() => printRoutes.length).toBe(1);
  await capture("export/progress");

  await printRoutes[0].abort();
  await page.unrouteAll();
  await expect(page.getByText("Couldn't make the file.")).toBeVisible();
  await capture("export/failed");

  await page.getByRole("button", { name: "Export PDF" }).click();
  await expect(page.getByRole("button", { name: "Share anyway" })).toBeVisible();
  await capture("export/incomplete");
  await capture("export/incomplete-large-text", { textScale: 2 });

  await page.getByRole("button", { name: "See which" }).click();
  await capture("export/omissions");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Share anyway" }).click();
  await capture("export/ready");
});

test("export over the size limit, with the longest name and amount", async ({
  page,
  phone,
  capture,
}) => {
  await phone.setOnline(false);
  const unit = await phone.saveRow("units", {
    name: "The upstairs apartment above the old bakery on Alder Street",
    archived: true,
  });
  const fields = { unitId: unit.id, title: "Roof", date: "2026-03-04", costCents: 1_000_000_000 };
  await phone.callAction("saveRows", Array(3001).fill({ collection: "records", fields }));
  await openExport(page);
  await capture("export/over-limit");
});

test("export with data that is not on this phone", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  const { email } = await phone.getAppState("user");
  await phone.callAction("signOut");
  await phone.signIn(email);
  await phone.setOnline(false);
  await openExport(page);
  await expect(page.getByText("Photos and receipts that aren't on this phone")).toBeVisible();
  await capture("export/offline");

  await page.evaluate(() =>
    window.previewControls.appStore.setState(({ syncStatus }) => ({
      syncStatus: { ...syncStatus, isOnline: true, isFirstDownload: true },
    })),
  );
  await capture("export/first-download");
});

test("export all data", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Export all my data" }).click();
  await expect(page.getByRole("button", { name: "Export ZIP" })).toBeVisible();
  await capture("export/all-data");
  await capture("export/all-data-large-text", { textScale: 2, height: 1200 });
});
