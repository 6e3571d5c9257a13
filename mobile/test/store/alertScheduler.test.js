/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { range } from "es-toolkit";
import { addCalendarDays } from "../../src/domain/calendarDate";
import { getAppStore } from "../../src/store/createAppStore";
import { createSignedInStore, relaunchApp } from "../support/createSignedInStore";
import { addReminder, addUnit } from "../support/sampleRows";

const DUE_DATE = "2027-01-16";
const ALERTS_PER_REMINDER = 5;

// The fake notifier settles in microtasks, so a run that has started ends before the next macrotask.
const flushMicrotasks = () => new Promise(setImmediate);

async function getAlerts({ device }) {
  await flushMicrotasks();
  return device.notifier.getScheduledAlerts();
}

async function createPhoneWithReminder() {
  const phone = await createSignedInStore();
  const unit = await addUnit(phone.store);
  const reminder = await addReminder(phone.store, unit, { title: "Air filter", nextDue: DUE_DATE });
  await phone.store.getState().syncNow();
  await flushMicrotasks();
  return { phone, unit, reminder, actions: phone.store.getState() };
}

describe("an edit", () => {
  test("that creates a reminder schedules its alert at the notify hour", async () => {
    const { phone, reminder } = await createPhoneWithReminder();

    expect((await getAlerts(phone))[0]).toMatchObject({
      reminderId: reminder.id,
      title: "Air filter",
      body: "Unit 2B · due today",
      date: new Date("2027-01-16T09:00"),
    });
  });

  test.each([
    [{ nextDue: "2027-03-01" }, { date: new Date("2027-03-01T09:00") }],
    [{ notifyHour: 18 }, { date: new Date("2027-01-16T18:00") }],
    [{ title: "Furnace filter" }, { title: "Furnace filter" }],
  ])("of %j replaces the alerts", async (fields, expectedAlert) => {
    const { phone, reminder, actions } = await createPhoneWithReminder();

    await actions.saveRow("reminders", { id: reminder.id, ...fields });

    const alerts = await getAlerts(phone);
    expect(alerts).toHaveLength(ALERTS_PER_REMINDER);
    expect(alerts[0]).toMatchObject(expectedAlert);
  });

  test("of the unit's name appears literally in the alert", async () => {
    const { phone, unit, actions } = await createPhoneWithReminder();

    await actions.saveRow("units", { id: unit.id, name: `<img src=x> & "Bob's" 🚰` });

    expect((await getAlerts(phone))[0].body).toBe(`<img src=x> & "Bob's" 🚰 · due today`);
  });

  test("that changes no alert schedules nothing again", async () => {
    const { phone, unit, actions } = await createPhoneWithReminder();
    const schedule = jest.spyOn(phone.device.notifier, "schedule");

    await actions.saveRow("units", { id: unit.id, address: "14 Alder Street" });
    await flushMicrotasks();

    expect(schedule).not.toHaveBeenCalled();
  });
});

test.each([
  [
    "the reminder is paused",
    ({ actions, reminder }) => actions.saveRow("reminders", { id: reminder.id, active: false }),
  ],
  [
    "the reminder is deleted",
    ({ actions, reminder }) => actions.deleteRow("reminders", reminder.id),
  ],
  [
    "the unit is archived",
    ({ actions, unit }) => actions.saveRow("units", { id: unit.id, archived: true }),
  ],
  ["the unit is deleted", ({ actions, unit }) => actions.deleteRow("units", unit.id)],
  ["the user signs out", ({ actions }) => actions.signOut()],
  ["the account is deleted", ({ actions }) => actions.deleteAccount()],
])("no alert remains after %s", async (_, applyChange) => {
  const fixture = await createPhoneWithReminder();

  await applyChange(fixture);

  expect(await getAlerts(fixture.phone)).toEqual([]);
});

test("restoring an archived unit restores its alerts", async () => {
  const { phone, unit, actions } = await createPhoneWithReminder();
  await actions.saveRow("units", { id: unit.id, archived: true });
  await flushMicrotasks();

  await actions.saveRow("units", { id: unit.id, archived: false });

  expect(await getAlerts(phone)).toHaveLength(ALERTS_PER_REMINDER);
});

test("sign-out dismisses the alerts that were already delivered", async () => {
  const { phone, actions } = await createPhoneWithReminder();
  const dismissAll = jest.spyOn(phone.device.notifier, "dismissAll");

  await actions.signOut();
  await flushMicrotasks();

  expect(dismissAll).toHaveBeenCalled();
});

test("an alert that is still being scheduled at sign-out is cancelled", async () => {
  const { phone, reminder, actions } = await createPhoneWithReminder();
  const { notifier } = phone.device;
  const { schedule } = notifier;
  const pendingCalls = [];
  notifier.schedule = (alert) =>
    new Promise((resolve) => pendingCalls.push(() => resolve(schedule(alert))));
  await actions.saveRow("reminders", { id: reminder.id, notifyHour: 18 });
  await flushMicrotasks();

  await actions.signOut();
  pendingCalls.forEach((finishCall) => finishCall());

  expect(pendingCalls).toHaveLength(ALERTS_PER_REMINDER);
  expect(await getAlerts(phone)).toEqual([]);
});

test("alerts remain after the session expires", async () => {
  const { phone, actions } = await createPhoneWithReminder();
  phone.server.revokeSessions();

  await actions.syncNow();

  expect(await getAlerts(phone)).toHaveLength(ALERTS_PER_REMINDER);
  expect(phone.store.getState().signOutReason).toBe("expired");
});

describe("a launch", () => {
  test("schedules every alert again, although its id is listed", async () => {
    const { phone } = await createPhoneWithReminder();
    const schedule = jest.spyOn(phone.device.notifier, "schedule");

    await relaunchApp(phone);
    await flushMicrotasks();

    expect(schedule).toHaveBeenCalledTimes(ALERTS_PER_REMINDER);
  });

  test("that cannot read storage keeps the alerts", async () => {
    const { phone } = await createPhoneWithReminder();
    phone.device.cacheStorage.setReadsFailing(true);

    expect(await getAlerts(await relaunchApp(phone))).toHaveLength(ALERTS_PER_REMINDER);
  });
});

describe("a pull", () => {
  test("on a new phone schedules the account's reminders", async () => {
    const { phone } = await createPhoneWithReminder();

    const newPhone = await createSignedInStore({ server: phone.server });

    expect(await getAlerts(newPhone)).toHaveLength(ALERTS_PER_REMINDER);
  });

  test("by the background task updates the alerts before the task ends", async () => {
    const { phone, reminder, actions } = await createPhoneWithReminder();
    actions.stop();
    const otherActions = (await createSignedInStore({ server: phone.server })).store.getState();
    await otherActions.saveRow("reminders", { id: reminder.id, nextDue: "2027-04-15" });
    await otherActions.syncNow();
    const backgroundStore = getAppStore({ ...phone.device });

    await backgroundStore.getState().runBackgroundSync();

    const [firstAlert] = phone.device.notifier.getScheduledAlerts();
    expect(firstAlert.date).toEqual(new Date("2027-04-15T09:00"));
  });
});

describe("a return to the foreground", () => {
  test("schedules alerts once the permission is granted", async () => {
    const phone = await createSignedInStore();
    phone.device.notifier.setPermission("denied");
    await addReminder(phone.store, await addUnit(phone.store), { nextDue: DUE_DATE });
    await phone.store.getState().syncNow();
    expect(await getAlerts(phone)).toEqual([]);

    phone.device.notifier.setPermission("granted");
    phone.device.appState.setForeground(true);

    expect(await getAlerts(phone)).toHaveLength(ALERTS_PER_REMINDER);
  });

  test("moves alerts to the notify hour of a new time zone", async () => {
    globalThis.setTimeZone("America/New_York");
    const { phone } = await createPhoneWithReminder();

    globalThis.setTimeZone("America/Los_Angeles");
    phone.device.appState.setForeground(true);

    expect((await getAlerts(phone))[0].date).toEqual(new Date("2027-01-16T09:00-08:00"));
  });

  test("keeps an alert that the system has not yet delivered", async () => {
    const { phone } = await createPhoneWithReminder();

    phone.device.clock.setTime("2027-01-16T09:05");
    phone.device.appState.setForeground(true);

    expect((await getAlerts(phone))[0].date).toEqual(new Date("2027-01-16T09:00"));
  });

  test.each(["schedule", "listScheduledIds"])("recovers from a failure of %s", async (method) => {
    const { phone, reminder, actions } = await createPhoneWithReminder();
    const failure = jest.spyOn(phone.device.notifier, method).mockRejectedValue(new Error("busy"));
    await actions.saveRow("reminders", { id: reminder.id, notifyHour: 18 });
    await actions.syncNow();
    await flushMicrotasks();

    failure.mockRestore();
    phone.device.appState.setForeground(true);

    expect((await getAlerts(phone))[0].date).toEqual(new Date("2027-01-16T18:00"));
  });
});

test("deleting the earliest of 72 future reminders schedules the 61st", async () => {
  const phone = await createSignedInStore();
  const unit = await addUnit(phone.store);
  const reminders = await Promise.all(
    range(72).map((index) =>
      addReminder(phone.store, unit, { nextDue: addCalendarDays(DUE_DATE, index) }),
    ),
  );
  const reminderIds = reminders.map((reminder) => reminder.id);
  await flushMicrotasks();

  await phone.store.getState().deleteRow("reminders", reminderIds[0]);

  const alerts = await getAlerts(phone);
  expect(alerts.map((alert) => alert.reminderId)).toEqual(reminderIds.slice(1, 61));
});
