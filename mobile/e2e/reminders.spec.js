import { getButton } from "./support/recordSteps";
import { expect, test } from "./support/test";

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

/** Signs in at `dateTime` with one unit, and opens the Reminders tab. */
async function startWithUnit(phone, dateTime) {
  await phone.setClock(dateTime);
  const email = await phone.signIn();
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  await phone.page.getByRole("tab", { name: "Reminders" }).click();
  return { email, unitId: unit.id };
}

async function listAlertTimes(phone) {
  const alerts = await phone.getSystemState("scheduledAlerts");
  return alerts.map(({ time }) => new Date(time));
}

test.use({ timezoneId: "America/New_York" });

test("acceptance 6: a monthly reminder done on 31 January is due on the last day of February", async ({
  page,
  phone,
  openPhone,
}) => {
  const { email, unitId } = await startWithUnit(phone, "2027-01-31T10:00");
  await phone.saveRow("reminders", {
    unitId,
    title: "Test alarms",
    intervalCount: 1,
    intervalUnit: "month",
    nextDue: "2027-01-31",
  });

  await getButton(page, "Done: Test alarms, Unit 2B").click();
  await getButton(page, "Mark done").click();

  await expect(getButton(page, /^Test alarms Feb 28/)).toBeVisible();
  await phone.waitForSync();
  const secondPhone = await openPhone();
  await secondPhone.signIn(email);
  expect(await secondPhone.getAppState("reminders")).toMatchObject([
    { nextDue: "2027-02-28", lastDoneAt: "2027-01-31" },
  ]);
});

test("acceptance 7: snoozing moves a reminder 3 days on and out of the due section", async ({
  page,
  phone,
}) => {
  const { unitId } = await startWithUnit(phone, "2027-01-09T10:00");
  await phone.saveRow("reminders", { unitId, title: "Air filter", nextDue: "2027-01-09" });
  await expect(getHeading(page, "Due today")).toBeVisible();

  await getButton(page, "Snooze 3 days: Air filter, Unit 2B").click();

  await expect(getHeading(page, "Upcoming")).toBeVisible();
  await expect(getHeading(page, "Due today")).toBeHidden();
  await phone.waitForSync();
  expect(await phone.getAppState("reminders")).toMatchObject([
    { nextDue: "2027-01-12", lastDoneAt: null, syncState: "synced" },
  ]);
});

test("acceptance 8: an alert arrives at 9 on the due date, and a tap opens its reminder", async ({
  page,
  phone,
}) => {
  await phone.setPermission("notifications", "granted");
  await startWithUnit(phone, "2027-01-09T10:00");
  await getButton(page, "Add reminder").click();
  await page.getByRole("radio", { name: "Lock battery" }).click();
  await getButton(page, /^Next due/).click();
  await phone.chooseDate("2027-01-10");
  await getButton(page, "Done").click();
  await getButton(page, "Save reminder").click();
  await expect
    .poll(async () => (await listAlertTimes(phone))[0])
    .toEqual(new Date("2027-01-10T09:00-05:00"));
  await expect(page.getByTestId("alert-banner")).toBeHidden();

  await phone.setClock("2027-01-10T09:00");
  await expect(page.getByTestId("alert-banner")).toHaveText("Lock battery Unit 2B · due today");
  await page.getByTestId("alert-banner").click();

  await expect(getHeading(page, "Lock battery")).toBeVisible();
  await expect(getButton(page, "Done")).toBeVisible();
});

test("a tap on an alert opens its reminder from a cold start with no network", async ({
  page,
  phone,
}) => {
  const { unitId } = await startWithUnit(phone, "2027-01-09T10:00");
  await phone.saveRow("reminders", { unitId, title: "Air filter", nextDue: "2027-01-10" });
  await expect.poll(() => listAlertTimes(phone)).not.toEqual([]);
  const [alert] = await phone.getSystemState("scheduledAlerts");
  await phone.setOnline(false);

  await phone.callControl("setLaunchAlert", alert);
  await phone.restart();

  await expect(getHeading(page, "Air filter")).toBeVisible();
});

test("a new phone asks for permission and schedules alerts in its own time zone", async ({
  phone,
  openPhone,
}) => {
  const { email, unitId } = await startWithUnit(phone, "2027-01-09T10:00");
  await phone.saveRow("reminders", { unitId, title: "Air filter", nextDue: "2027-01-10" });
  await phone.waitForSync();
  const newPhone = await openPhone({ timezoneId: "America/Los_Angeles" });
  await newPhone.setClock("2027-01-09T10:00");
  await newPhone.setPermission("notifications", "undetermined");

  await newPhone.signIn(email);

  await expect
    .poll(() => listAlertTimes(newPhone))
    .toContainEqual(new Date("2027-01-10T09:00-08:00"));
});
