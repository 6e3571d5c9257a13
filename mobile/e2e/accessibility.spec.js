import {
  createOrphans,
  failLoading,
  failRendering,
  stallFirstDownload,
} from "./support/failureStates";
import { findAccessibilityViolations } from "./support/findAccessibilityViolations";
import { chooseImportFile, getImportSamplePath } from "./support/importFiles";
import { LOCKED_PDF_PATH } from "./support/paths";
import { getButton, INVOICE, openRecord } from "./support/recordSteps";
import { test as baseTest, expect } from "./support/test";

const test = baseTest.extend({
  /** `checkScreen(label)` asserts that the current screen has no violation. */
  async checkScreen({ page }, provide) {
    await provide(async (label) => {
      expect.soft(await findAccessibilityViolations(page), label).toEqual([]);
    });
  },

  /** `checkAfterTap(name, role)` taps a control and checks the screen, sheet or dialog it opens. */
  async checkAfterTap({ page, checkScreen }, provide) {
    await provide(async (name, role = "button") => {
      await page.getByRole(role, { name, exact: true }).click();
      await checkScreen(`After the ${role} ${name}`);
    });
  },
});

const closeOverlay = (page) =>
  page
    .getByRole("dialog")
    .getByRole("button", { name: /^(Close|Cancel)$/ })
    .click();

test.beforeEach(({ phone }) => phone.setClock("2026-12-14T10:00"));

test("sign-in is accessible", async ({ page, phone, checkScreen, checkAfterTap }) => {
  await getButton(page, "Continue with Google").waitFor();
  await checkAfterTap("Email me a code");
  await page.getByRole("textbox", { name: "Email" }).fill("accessibility@example.com");
  await phone.tapButton("Email me a code");
  await checkAfterTap("Sign in");
  await failLoading(phone);
  await checkScreen("Load error");
});

test("empty states are accessible", async ({ phone, checkScreen, checkAfterTap }) => {
  await stallFirstDownload(phone);
  await checkScreen("First download");
  for (const tab of ["Reminders", "Spending", "Units"]) {
    await phone.tapTab(tab);
    await checkAfterTap("Continue without waiting");
  }
});

test("sync failures are accessible", async ({
  page,
  phone,
  openPhone,
  checkScreen,
  checkAfterTap,
}) => {
  await createOrphans(phone, await openPhone());
  await checkScreen("Units");
  await checkAfterTap(/couldn't sync/);
  await checkAfterTap("Discard: Leaking faucet");
  await closeOverlay(page);
  await checkAfterTap("Move: Leaking faucet");
  await failRendering(phone);
  await checkScreen("Render error");
});

test("import is accessible", async ({ page, phone, checkScreen, checkAfterTap }) => {
  await phone.signIn();
  await checkAfterTap("Import a spreadsheet");
  await chooseImportFile(phone, getImportSamplePath("ambiguous.csv"));
  await checkAfterTap("Mar 4, 2026", "radio");
  await checkAfterTap("New unit");
  await page.getByRole("textbox").fill("Unit 2B");
  for (const name of ["Use this name", /^Units/, /^Columns/]) await phone.tapButton(name);
  for (const name of [/^Unit 2B/, /^Date/]) {
    await checkAfterTap(name);
    await closeOverlay(page);
  }
  await phone.tapButton("Import 1 record");
  await getButton(page, "See my units").waitFor();
  await checkScreen("Import result");
  await checkAfterTap("Undo import");
});

test.describe("with sample data", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn();
    // Offline, the screens also show their sync badges, and no test waits for uploads.
    await phone.setOnline(false);
    await phone.setPermission("notifications", "denied");
    await phone.callControl("loadSampleData");
  });

  test("units are accessible", async ({ page, checkScreen, checkAfterTap }) => {
    await checkScreen("Units");
    await checkAfterTap(/Unit 2B/);
    await checkAfterTap("Category");
    await closeOverlay(page);
    await checkAfterTap("Reminders", "tab");
    await checkAfterTap("Problems", "tab");
    await checkAfterTap("Edit unit");
    await checkAfterTap("Delete unit");
  });

  test("search and contractors are accessible", async ({
    page,
    phone,
    checkScreen,
    checkAfterTap,
  }) => {
    await phone.tapButton("Search");
    await page.getByRole("textbox").fill("faucet");
    await checkScreen("Search results");
    await phone.tapButton("Back");
    await checkAfterTap("Contractors");
    await checkAfterTap(/Alder Plumbing/);
    await checkAfterTap("Delete contractor");
    await closeOverlay(page);
    await checkAfterTap("Edit contractor");
  });

  test("Quick Log and the camera are accessible", async ({ page, phone, checkAfterTap }) => {
    await phone.tapButton("Log repair");
    await checkAfterTap("Save repair");
    await checkAfterTap("Date: Today");
    await closeOverlay(page);
    await phone.tapButton("Camera");
    await checkAfterTap("Take picture");
    await phone.tapButton("Done");
    await phone.chooseFiles(getButton(page, "PDF"), [INVOICE]);
    await phone.tapButton(/^Status, notes and tax/);
    await checkAfterTap("Split between units", "switch");
    await checkAfterTap("Close");
  });

  test("Record Detail and the viewer are accessible", async ({
    page,
    checkScreen,
    checkAfterTap,
  }) => {
    await openRecord(page, "Unit 2B", "Furnace rattles");
    await checkScreen("Record Detail");
    for (const name of ["Add receipt", "Delete repair"]) {
      await checkAfterTap(name);
      await closeOverlay(page);
    }
    await checkAfterTap(/^Receipt 1/);
    await checkAfterTap("Delete receipt");
  });

  test("reminders are accessible", async ({ page, phone, checkAfterTap }) => {
    await checkAfterTap(/^Reminders/, "tab");
    await phone.tapButton(/^Air filter/);
    await checkAfterTap("Done");
    await phone.tapButton("Close");
    await checkAfterTap("Edit reminder");
    for (const name of [/^Alert time/, /^Days, weeks or months/, "Delete reminder"]) {
      await checkAfterTap(name);
      await closeOverlay(page);
    }
    await phone.tapButton("Close");
    await checkAfterTap("Snooze 3 days");
  });

  test("spending is accessible", async ({ phone, checkAfterTap }) => {
    await phone.tapTab("Spending");
    await checkAfterTap("Tax summary", "switch");
    await checkAfterTap(/^Supplies/);
    await phone.tapButton("Back");
    await checkAfterTap(/no receipt/);
  });

  test("settings are accessible", async ({ page, phone, checkAfterTap }) => {
    await checkAfterTap("Settings");
    for (const name of [/^Appearance/, "Sign out"]) {
      await checkAfterTap(name);
      await closeOverlay(page);
    }
    await checkAfterTap(/^Currency/);
    await checkAfterTap("Euro", "radio");
    await closeOverlay(page);
    await phone.tapButton("Back");
    await checkAfterTap("Delete account");
    await checkAfterTap("Delete my account");
    await closeOverlay(page);
    await checkAfterTap(/^Export all my data/);
  });
});

test("export is accessible", async ({ page, phone, checkAfterTap }) => {
  await phone.signIn();
  const { id: unitId } = await phone.saveRow("units", { name: "Unit 2B" });
  const record = await phone.saveRow("records", { unitId, title: "Roof", date: "2026-03-04" });
  await phone.addAttachment(record.id, { kind: "receipt", filePath: LOCKED_PDF_PATH });
  await phone.tapTab("Spending");
  await checkAfterTap("Export");
  await page.getByRole("switch", { name: "Full-size receipts" }).click();
  await checkAfterTap("Export PDF");
  await checkAfterTap("See which");
});
