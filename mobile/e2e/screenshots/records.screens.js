import { respondWithError } from "../support/failureStates";
import { PORTRAIT_JPEG_PATH, SMALL_JPEG_PATH } from "../support/paths";
import { getButton, INVOICE, openRecord } from "../support/recordSteps";
import { expect, test } from "./support/test";

test.describe("with sample data", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.setClock("2026-12-14T10:00");
    await phone.signIn();
    await phone.loadSampleData();
  });

  test("Quick Log and the camera", async ({ page, phone, capture }) => {
    await getButton(page, "Log repair").click();
    await capture("records/quick-log-empty");
    await getButton(page, "Date: Today").click();
    await capture("records/date-sheet");
    await getButton(page, "Done").click();

    await getButton(page, "Leaking faucet").click();
    await page.getByLabel("Cost").fill("85.50");
    await getButton(page, "Camera").click();
    await capture("records/camera");
    await page.locator(".viewfinder").dispatchEvent("error");
    await capture("records/camera-failed");
    await getButton(page, "Retry").click();
    await getButton(page, "Take picture").click();
    await expect(getButton(page, "Done")).toBeEnabled();
    await capture("records/camera-picture-taken");
    await capture("records/camera-large-text", { textScale: 2 });
    await getButton(page, "Done").click();
    await page.getByRole("checkbox", { name: "Photo 1 is a receipt" }).click();
    await capture("records/quick-log");

    await phone.chooseFiles(getButton(page, "Gallery"), [PORTRAIT_JPEG_PATH]);
    await expect(getButton(page, "Photo 2")).toBeVisible();
    await phone.chooseFiles(getButton(page, "PDF"), [INVOICE]);
    await page.getByRole("button", { name: "Status, notes and tax" }).click();
    await page.getByRole("switch", { name: "Split between units" }).click();
    await page.getByRole("checkbox", { name: "Garden Cottage" }).click();
    await capture("records/quick-log-split", { height: 2100 });
    await capture("records/quick-log-large-text", { height: 2800, textScale: 2 });

    await getButton(page, "Close").click();
    await capture("records/quick-log-discard");

    await phone.restart();
    await capture("records/units-draft");
    await page.getByRole("button", { name: "Finish logging" }).click();
    await capture("records/quick-log-restored");
  });

  test("Quick Log errors", async ({ page, phone, capture }) => {
    await phone.setPermission("camera", "denied");
    await getButton(page, "Log repair").click();
    await page.getByLabel("Cost").fill("12abc");
    await getButton(page, "Camera").click();
    await page.getByRole("radio", { name: "New" }).click();
    await page.getByLabel("Contractor's name").fill("city locks");
    await getButton(page, "Save repair").click();
    await capture("records/quick-log-errors", { height: 1300 });
  });

  test("Record Detail and the viewer", async ({ page, phone, capture }) => {
    await openRecord(page, "Unit 2B", "Furnace rattles");
    await capture("records/record-detail");
    await capture("records/record-detail-large-text", { height: 1500, textScale: 2 });

    await phone.setOnline(false);
    await phone.setPermission("camera", "denied");
    await getButton(page, "Add receipt").click();
    await capture("records/add-receipt");
    await getButton(page, /^Camera/).click();
    await capture("records/add-receipt-denied");
    await phone.chooseFiles(getButton(page, /^PDF/), [INVOICE]);
    await expect(page.getByText("Receipt added")).toBeVisible();
    await expect(page.getByText("Receipt added")).toBeHidden();
    await capture("records/record-detail-offline", { height: 1000 });

    await getButton(page, "Receipt 1").click();
    await capture("records/viewer");
    await capture("records/viewer-large-text", { textScale: 2 });
    await getButton(page, "Next").click();
    await capture("records/viewer-pdf");
    await getButton(page, "Delete receipt").click();
    await capture("records/viewer-delete");
    await getButton(page, "Cancel").click();
    await getButton(page, "Close").click();

    await getButton(page, "Delete repair").click();
    await capture("records/record-delete");
  });

  test("a record deleted on another phone", async ({ page, phone, capture }) => {
    await openRecord(page, "Unit 2B", "Furnace rattles");
    await getButton(page, "Edit repair").click();
    await capture("records/quick-log-edit", { height: 1500 });

    const records = await phone.getAppState("records");
    const { id } = records.find((record) => record.title === "Furnace rattles");
    await phone.callAction("deleteRow", "records", id);
    await capture("records/quick-log-record-deleted");
    await getButton(page, "Close").click();
    await capture("records/record-detail-deleted");
  });

  test("a unit deleted on another phone", async ({ page, phone, capture }) => {
    await getButton(page, "Log repair").click();
    await page.getByRole("radio", { name: "Unit 2B" }).click();

    const { id } = (await phone.getAppState("units")).find((unit) => unit.name === "Unit 2B");
    await phone.callAction("deleteRow", "units", id);
    await capture("records/quick-log-unit-deleted");
  });

  test("the list of all contractors", async ({ page, phone, capture }) => {
    for (const trade of ["Roofing", "Glass", "Painting", "Electric", "Flooring"]) {
      await phone.saveRow("contractors", { name: `Birch ${trade}`, trade });
    }
    await getButton(page, "Log repair").click();
    await getButton(page, "See all").click();
    await capture("records/quick-log-contractors");
  });
});

test("the longest record, with a failed upload", async ({ page, phone, capture }) => {
  await phone.signIn();
  await page.route("**/records/*/attachments", (route) =>
    respondWithError(route, 413, "too_large"),
  );
  const unit = await phone.saveRow("units", { name: "Upper floor ".repeat(5).trim() });
  const contractor = await phone.saveRow("contractors", { name: "Northside ".repeat(20).trim() });
  const record = await phone.saveRow("records", {
    unitId: unit.id,
    contractorId: contractor.id,
    title: "Storm damage repair ".repeat(5).trim(),
    date: "2026-12-03",
    costCents: 1_000_000_000,
    isRefund: true,
    expenseType: "improvement",
    taxDeductible: false,
  });
  await phone.addAttachment(record.id, { filePath: SMALL_JPEG_PATH });

  await openRecord(page, "Upper floor", "Storm damage");
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture("records/record-detail-longest-failed", { height: 1100 });
});

test("a photo that is unavailable offline", async ({ page, phone, openPhone, capture }) => {
  const otherPhone = await openPhone();
  const email = await otherPhone.signIn();
  const unit = await otherPhone.saveRow("units", { name: "Unit 2B" });
  const fields = { unitId: unit.id, title: "Leaking faucet", date: "2026-12-03" };
  await otherPhone.addAttachment((await otherPhone.saveRow("records", fields)).id);
  await otherPhone.waitForSync();
  await phone.signIn(email);
  await phone.setOnline(false);

  await openRecord(page, "Unit 2B", "Leaking faucet");
  await capture("records/record-detail-photo-unavailable");
  await getButton(page, "Add receipt").click();
  await capture("records/add-receipt-with-photo");
  await getButton(page, "Close").click();
  await getButton(page, "Photo 1").click();
  await capture("records/viewer-unavailable");
});
