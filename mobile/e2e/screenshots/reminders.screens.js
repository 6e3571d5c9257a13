import { getButton } from "../support/recordSteps";
import { expect, LARGE_TEXT, test } from "./support/test";

test.beforeEach(async ({ phone }) => {
  await phone.setClock("2026-12-14T10:00");
  await phone.signIn();
});

test("reminders: empty", async ({ phone, capture }) => {
  await phone.tapTab("Reminders");
  await capture("reminders/no-units");

  await phone.saveRow("units", { name: "Unit 2B" });
  await capture("reminders/empty");
});

test("reminders: list", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await phone.setPermission("notifications", "denied");
  await phone.tapTab("Reminders");
  await capture("reminders/alerts-off");

  await phone.setPermission("notifications", "granted");
  await phone.setOnline(false);
  const [unit] = await phone.getAppState("units");
  const nextDue = await phone.getAppState("today");
  await phone.saveRow("reminders", { unitId: unit.id, title: "Gutters", nextDue, active: false });
  await capture("reminders/offline-with-paused", { height: 1000 });

  await getButton(page, /^Snooze 3 days: Air filter/).click();
  await expect(page.getByText("still overdue")).toBeVisible();
  await capture("reminders/still-overdue");
});

test("reminders: form", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await phone.tapTab("Reminders");
  await getButton(page, "Add reminder").click();
  await page.getByRole("checkbox", { name: "All units" }).click();
  await capture("reminders/form");

  await getButton(page, /^Alert time/).click();
  await capture("reminders/form-time");
  await page.getByRole("radio", { name: /8:00\sAM/ }).click();
  await getButton(page, /^Days, weeks or months/).click();
  await capture("reminders/form-interval");
  await page.getByRole("radio", { name: "weeks" }).click();

  await page.getByRole("checkbox", { name: "All units" }).click();
  await page.getByRole("radio", { name: "Custom" }).click();
  await page.getByRole("textbox", { name: "Repeat every" }).fill("400");
  await getButton(page, "Save reminder").click();
  await capture("reminders/form-errors");
});

test("reminders: detail, done and edit", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  const reminder = (await phone.getAppState("reminders")).find((row) => row.title === "Air filter");
  const [contractor] = await phone.getAppState("contractors");
  await phone.saveRow("records", {
    unitId: reminder.unitId,
    reminderId: reminder.id,
    contractorId: contractor.id,
    title: reminder.title,
    date: "2026-09-10",
    notes: "16 × 25 × 1, MERV 8",
    category: "hvac",
    costCents: 2400,
  });
  await phone.saveRow("reminders", { id: reminder.id, lastDoneAt: "2026-09-10" });
  await phone.tapTab("Reminders");
  await getButton(page, /^Air filter/).click();
  await capture("reminders/detail");

  await getButton(page, "Done").click();
  await capture("reminders/done");
  await getButton(page, "Close").click();

  await getButton(page, "Edit reminder").click();
  await capture("reminders/form-edit");
  await getButton(page, "Delete reminder").click();
  await capture("reminders/delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Close").click();

  await phone.saveRow("reminders", { id: reminder.id, active: false });
  await capture("reminders/detail-paused");
  await phone.saveRow("units", { id: reminder.unitId, archived: true });
  await capture("reminders/detail-archived");
  await phone.callAction("deleteRow", "reminders", reminder.id);
  await capture("reminders/detail-deleted");
});

test("reminders: on a unit", async ({ page, phone, capture }) => {
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  await getButton(page, /Unit 2B/).click();
  await page.getByRole("tab", { name: "Reminders" }).last().click();
  await capture("reminders/unit-empty");

  await getButton(page, "Add reminder").click();
  await getButton(page, "Save reminder").click();
  await expect(getButton(page, "Done: Air filter")).toBeVisible();
  await expect(page.getByText("Reminder saved")).toBeHidden();
  await capture("reminders/unit-list");

  await getButton(page, /^Air filter/).click();
  await capture("reminders/detail-no-history");
  await getButton(page, "Back").click();

  await phone.saveRow("units", { id: unit.id, archived: true });
  await capture("reminders/unit-archived");
});

test("reminders: longest text", async ({ page, phone, capture }) => {
  const unit = await phone.saveRow("units", { name: "Garden Cottage upstairs rear, ".repeat(2) });
  await phone.saveRow("reminders", {
    unitId: unit.id,
    title: "Flush the water heater and check the relief valve ".repeat(2),
    intervalCount: 365,
    nextDue: "2020-01-01",
  });
  await phone.tapTab("Reminders");
  await capture("reminders/long-text");
  await getButton(page, /^Flush/).click();
  await capture("reminders/detail-long-text");
});

test("reminders: 200% text", async ({ page, phone, capture }) => {
  await phone.loadSampleData();
  await phone.tapTab("Reminders");
  await capture("reminders/large-text", LARGE_TEXT);
  await getButton(page, /^Lock battery/).click();
  await capture("reminders/detail-large-text", LARGE_TEXT);
  await getButton(page, "Done").click();
  await capture("reminders/done-large-text", LARGE_TEXT);
  await getButton(page, "Close").click();
  await getButton(page, "Edit reminder").click();
  await capture("reminders/form-large-text", LARGE_TEXT);
});
