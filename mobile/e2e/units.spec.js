import { expect, test } from "./support/test";

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2027-06-15T10:00");
  await phone.signIn();
});

function saveRecord(phone, unit, fields) {
  return phone.saveRow("records", {
    unitId: unit.id,
    title: "Leaking faucet",
    date: "2027-03-04",
    ...fields,
  });
}

async function expectEmptyTabs(page) {
  await expect(page.getByRole("heading", { name: "Add your first unit" })).toBeVisible();
  await page.getByRole("tab", { name: "Reminders" }).click();
  await expect(page.getByRole("heading", { name: "No reminders yet" })).toBeVisible();
  await page.getByRole("tab", { name: "Spending" }).click();
  await expect(page.getByRole("heading", { name: "No spending yet" })).toBeVisible();
}

test("acceptance 1: a new account shows the empty state of each tab", async ({ page }) => {
  await expectEmptyTabs(page);
});

test("acceptance 2: an added unit is listed with a total of 0.00", async ({ page }) => {
  await page.getByRole("button", { name: "Add unit" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Unit 2B");
  await page.getByRole("button", { name: "Save unit" }).click();

  await expect(page.getByRole("button", { name: "Unit 2B" })).toContainText("$0.00");
});

test("acceptance 4: Spending totals the year and its deductible records", async ({
  page,
  phone,
}) => {
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  await saveRecord(phone, unit, { costCents: 10000 });
  await saveRecord(phone, unit, { costCents: 5000, taxDeductible: false });
  await saveRecord(phone, unit, { costCents: 3000, date: "2026-12-31" });

  await page.getByRole("tab", { name: "Spending" }).click();
  await page.getByRole("switch", { name: "Tax summary" }).click();

  await expect(page.getByText(/^Total for the year\D*2027\D*\$150\.00/)).toBeVisible();
  await expect(page.getByText(/^Deductible\s*\$100\.00$/)).toBeVisible();
});

test("acceptance 5: deleting a contractor keeps the record without one", async ({
  page,
  phone,
}) => {
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  const contractor = await phone.saveRow("contractors", { name: "Alder Plumbing" });
  await saveRecord(phone, unit, { contractorId: contractor.id });
  await phone.waitForSync();

  await page.getByRole("button", { name: "Contractors" }).click();
  await page.getByRole("button", { name: "Alder Plumbing" }).click();
  await page.getByRole("button", { name: "Delete contractor" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await page.getByRole("heading", { name: "No contractors yet" }).waitFor();
  await phone.waitForSync();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Unit 2B" }).click();
  await page.getByRole("button", { name: "Leaking faucet" }).click();

  await expect(page.getByRole("heading", { name: "Leaking faucet" })).toBeVisible();
  await expect(page.getByText("Alder Plumbing")).toHaveCount(0);
});

test("acceptance 12: deleting a unit removes its records, reminders and attachments", async ({
  page,
  phone,
  openPhone,
}) => {
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  const record = await saveRecord(phone, unit, { costCents: 8550 });
  await phone.addAttachment(record.id);
  await phone.saveRow("reminders", { unitId: unit.id, title: "Air filter", nextDue: "2027-07-01" });
  await phone.waitForSync();

  await page.getByRole("button", { name: "Unit 2B" }).click();
  await page.getByRole("button", { name: "Edit unit" }).click();
  await page.getByRole("button", { name: "Delete unit" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expectEmptyTabs(page);
  await phone.waitForSync();
  const secondPhone = await openPhone();
  await secondPhone.signIn((await phone.getAppState("user")).email);
  for (const collection of ["units", "records", "reminders", "attachments"]) {
    expect(await phone.getAppState(collection)).toEqual([]);
    expect(await secondPhone.getAppState(collection)).toEqual([]);
  }
});
