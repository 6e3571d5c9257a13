import { getButton } from "./support/recordSteps";
import { expect, test } from "./support/test";

async function startRecord(page, title) {
  await getButton(page, "Log repair").click();
  await page.getByLabel("What needed fixing?").fill(title);
}

async function takePicture(page) {
  await getButton(page, "Camera").click();
  await getButton(page, "Take picture").click();
  await getButton(page, "Done").click();
}

const toggleDetails = (page) => page.getByRole("button", { name: "Status, notes and tax" }).click();

let email;
let unit;

test.beforeEach(async ({ phone }) => {
  email = await phone.signIn();
  unit = await phone.saveRow("units", { name: "Unit 2B" });
  await phone.waitForSync();
});

test("acceptance 3: a repair logged offline with a photo syncs when the network returns", async ({
  page,
  phone,
}) => {
  await phone.setOnline(false);
  await startRecord(page, "Leaking faucet");
  await page.getByLabel("Cost").fill("85.50");
  await takePicture(page);
  await getButton(page, "Save repair").click();

  const timelineRow = page.getByRole("button", { name: /Leaking faucet.*\$85\.50/ });
  await expect(timelineRow).toContainText("Pending");

  await phone.setOnline(true);
  await expect(timelineRow).not.toContainText("Pending");
  await timelineRow.click();
  await expect(page.getByText("Synced", { exact: true })).toBeVisible();
  expect(await phone.getAppState("attachments")).toMatchObject([{ uploadState: "done" }]);
});

test("acceptance 11: a denied camera shows a message and a settings link, and the record saves", async ({
  page,
  phone,
}) => {
  await phone.setPermission("camera", "denied");
  await startRecord(page, "Leaking faucet");

  await getButton(page, "Camera").click();

  await expect(page.getByText("Camera access is off")).toBeInViewport();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await getButton(page, "Save repair").click();
  await expect(page.getByRole("button", { name: /Leaking faucet.*\$0\.00/ })).toBeVisible();
});

test("a draft with a photo survives a restart while the picker is open", async ({
  page,
  phone,
}) => {
  await startRecord(page, "Leaking faucet");
  await takePicture(page);
  await page.getByLabel("Cost").fill("85.50");
  await Promise.all([page.waitForEvent("filechooser"), getButton(page, "Gallery").click()]);

  await phone.restart();
  await page.getByRole("button", { name: "Finish logging your repair" }).click();

  await expect(page.getByLabel("Cost")).toHaveValue("85.50");
  await expect(getButton(page, "Photo 1").locator("img")).toHaveJSProperty("naturalHeight", 2000);
});

test("a double click on Save gives one record", async ({ page, phone }) => {
  await startRecord(page, "Leaking faucet");

  await getButton(page, "Save repair").dblclick();

  await expect(page.getByRole("heading", { name: "Unit 2B" })).toBeVisible();
  await phone.waitForSync();
  expect(await phone.getAppState("records")).toHaveLength(1);
});

test("Save scrolls back to a missing title", async ({ page }) => {
  await startRecord(page, "");
  await toggleDetails(page);
  await expect(page.getByLabel("What needed fixing?")).not.toBeInViewport();

  await getButton(page, "Save repair").click();

  await expect(page.getByText("Say what needed fixing.")).toBeInViewport();
});

test("Save opens and scrolls to notes that are too long", async ({ page }) => {
  await startRecord(page, "Leaking faucet");
  await toggleDetails(page);
  await page.getByRole("textbox", { name: "Notes" }).fill("n".repeat(4001));
  await toggleDetails(page);

  await getButton(page, "Save repair").click();

  await expect(page.getByText("1 character over the limit")).toBeInViewport();
});

test("100.00 split offline between three units has the same total after sync", async ({
  page,
  phone,
  openPhone,
}) => {
  await phone.setOnline(false);
  await phone.saveRow("units", { name: "Unit 3C" });
  await phone.saveRow("units", { name: "Unit 4D" });
  await startRecord(page, "Gutter cleaning");
  await page.getByLabel("Cost").fill("100.00");
  await takePicture(page);
  await toggleDetails(page);
  await page.getByRole("switch", { name: "Split between units" }).click();
  await getButton(page, "Save repair").click();
  await getButton(page, "Back").click();

  async function expectShares(unitsPage) {
    const unitCards = unitsPage.getByRole("button", { name: /Unit \d/ });
    await expect(unitCards).toContainText(["$33.34", "$33.33", "$33.33"]);
    await expect(unitsPage.getByText("$100.00")).toBeVisible();
  }
  await expectShares(page);

  await phone.setOnline(true);
  await phone.waitForSync();
  const secondPhone = await openPhone();
  await secondPhone.signIn(email);
  await expectShares(secondPhone.page);
  expect(await secondPhone.getAppState("attachments")).toHaveLength(3);
});

test.describe("a repeat repair in a unit other than the last one used", () => {
  const getTapCount = (page) => page.evaluate(() => window.tapCount);
  const getSavedRow = (page) =>
    page.getByRole("button", { name: /Clogged drain.*\$140\.00.*Alder Plumbing/ });

  test.beforeEach(async ({ page, phone }) => {
    const { id: contractorId } = await phone.saveRow("contractors", { name: "Alder Plumbing" });
    await phone.saveRow("units", { name: "Unit 3C" });
    const fields = { unitId: unit.id, title: "Clogged drain", date: "2026-03-04", contractorId };
    await phone.saveRow("records", fields);
    await page.evaluate(() => {
      window.tapCount = 0;
      window.addEventListener("pointerdown", () => (window.tapCount += 1), { capture: true });
    });

    await getButton(page, "Log repair").click();
    await page.getByRole("radio", { name: "Unit 3C" }).click();
    await getButton(page, "Clogged drain").click();
    await expect(page.getByLabel("Cost")).toBeFocused();
    await page.keyboard.type("140");
  });

  test("takes 4 taps with its cost", async ({ page }) => {
    await getButton(page, "Save repair").click();

    await expect(getSavedRow(page)).toBeVisible();
    expect(await getTapCount(page)).toBe(4);
  });

  test("takes 7 taps with a camera photo", async ({ page, phone }) => {
    await takePicture(page);
    await getButton(page, "Save repair").click();

    await expect(getSavedRow(page)).toBeVisible();
    expect(await phone.getAppState("attachments")).toHaveLength(1);
    expect(await getTapCount(page)).toBe(7);
  });
});
