import { act, fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { createSignedInStore, relaunchApp } from "../support/createSignedInStore";
import { enterText, pressControl, pressTab, renderApp, TAB_ROLE } from "../support/renderApp";
import { addContractor, addRecord, addReminder, addUnit } from "../support/sampleRows";

const ALERTS_OFF_MESSAGE = "Alerts are off. Reminders still show here.";
const AIR_FILTER = { title: "Air filter", template: "air_filter", intervalCount: 3 };

let phone;
let unit;

const listRows = (collection) => [...phone.store.getState()[collection].values()];
const addAirFilter = (fields) => addReminder(phone.store, unit, { ...AIR_FILTER, ...fields });
const findHeading = (name) => screen.findByRole("heading", { name });
const returnToForeground = () => act(async () => phone.device.appState.setForeground(true));

async function setAlertPermission(permission, options) {
  phone.device.notifier.setPermission(permission, options);
  await phone.store.getState().reconcileAlerts();
}

async function openRemindersTab() {
  await renderApp(phone);
  await pressTab(/^Reminders/);
}

async function pressOnRemindersTab(name) {
  await openRemindersTab();
  await pressControl(name);
}

beforeEach(async () => {
  phone = await createSignedInStore();
  phone.device.clock.setTime("2027-01-09T12:00");
  phone.device.appState.setForeground(true);
  phone.device.network.setOnline(false);
  unit = await addUnit(phone.store);
});

describe("Reminders tab", () => {
  test("offers to add a unit when there is none", async () => {
    await phone.store.getState().deleteRow("units", unit.id);

    await pressOnRemindersTab("Add unit");

    expect(await findHeading("Add unit")).toBeOnTheScreen();
  });

  test("does not claim to be empty during the first download", async () => {
    const { syncStatus } = phone.store.getState();
    phone.store.setState({ syncStatus: { ...syncStatus, isFirstDownload: true } });

    await openRemindersTab();

    expect(await findHeading("Getting your records")).toBeOnTheScreen();
  });

  test("lists overdue reminders first, then those due today, upcoming and paused", async () => {
    await addAirFilter({ title: "Gutters", nextDue: "2026-11-01", active: false });
    await addAirFilter({ title: "Inspection", nextDue: "2027-01-23" });
    await addAirFilter({ title: "Lock battery", nextDue: "2027-01-09" });
    await addAirFilter({ nextDue: "2027-01-05" });

    await openRemindersTab();

    const cards = await screen.findAllByRole("button", { name: /every 3 months/ });
    expect(cards[0]).toHaveTextContent(/Air filter.*4 days overdue/);
    expect(cards[1]).toHaveTextContent(/Lock battery.*Today/);
    expect(cards[2]).toHaveTextContent(/Inspection.*Jan 23/);
    expect(cards[3]).toHaveTextContent(/Gutters.*Paused/);
  });

  test("leaves out the reminders of an archived unit", async () => {
    await addAirFilter();
    await phone.store.getState().saveRow("units", { id: unit.id, archived: true });

    await openRemindersTab();

    expect(await findHeading("No reminders yet")).toBeOnTheScreen();
  });

  test("counts a reminder that fell due while the app was in the background", async () => {
    await addAirFilter({ nextDue: "2027-01-10" });
    await renderApp(phone);

    phone.device.clock.setTime("2027-01-10T08:00");
    await returnToForeground();

    expect(await screen.findByRole(TAB_ROLE, { name: "Reminders, 1 due" })).toBeOnTheScreen();
  });

  test("resumes a paused reminder", async () => {
    await addAirFilter({ active: false });

    await pressOnRemindersTab("Resume: Air filter, Unit 2B");

    expect(await findHeading("Due today")).toBeOnTheScreen();
  });
});

describe("Snooze", () => {
  test("moves a reminder due 20 December to 23 December, and says it is still overdue", async () => {
    await addAirFilter({ nextDue: "2026-12-20" });

    await pressOnRemindersTab(/^Snooze 3 days/);

    expect(await screen.findByText("Moved to Dec 23, 2026. It's still overdue.")).toBeOnTheScreen();
    expect(listRows("reminders")).toMatchObject([{ nextDue: "2026-12-23", lastDoneAt: null }]);
  });

  test("offers 3 days from today for a reminder that is still overdue", async () => {
    await addAirFilter({ nextDue: "2026-12-20" });
    await pressOnRemindersTab(/^Snooze 3 days/);

    await pressControl("Snooze until Jan 12");

    await findHeading("Upcoming");
    expect(listRows("reminders")).toMatchObject([{ nextDue: "2027-01-12" }]);
  });

  test.each([
    [200, "2027-01-12"],
    [1000, "2027-01-15"],
  ])("pressed twice in %i ms moves 9 January to %s", async (intervalMs, expectedDue) => {
    await addAirFilter({ nextDue: "2027-01-09" });
    await pressOnRemindersTab(/^Snooze 3 days/);
    await screen.findByText("Snoozed until Jan 12");

    phone.device.clock.advance(intervalMs);
    await pressControl(/^Snooze 3 days/);

    expect(listRows("reminders")).toMatchObject([{ nextDue: expectedDue }]);
  });

  test("can be undone", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Snooze 3 days/);

    await pressControl("Undo");

    expect(await findHeading("Due today")).toBeOnTheScreen();
  });
});

describe("Done", () => {
  const findDoneToast = () => screen.findByText("Done. Next due Apr 9");

  test("logs linked maintenance with last time's cost and contractor", async () => {
    const reminder = await addAirFilter();
    const contractor = await addContractor(phone.store);
    const lastFields = { reminderId: reminder.id, costCents: 2450, contractorId: contractor.id };
    await addRecord(phone.store, unit, { ...lastFields, date: "2026-10-09" });
    await pressOnRemindersTab(/^Done/);

    await pressControl("Mark done");

    await findDoneToast();
    expect(listRows("records")).toContainEqual(
      expect.objectContaining({ ...lastFields, date: "2027-01-09", expenseType: "maintenance" }),
    );
  });

  test("links a contractor that is added in the form", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Done/);

    await pressControl("New", "radio");
    await enterText(/name/i, "Northside Heating");
    await pressControl("Mark done");

    await findDoneToast();
    const [{ contractorId }] = listRows("records");
    expect(listRows("contractors")).toMatchObject([
      { id: contractorId, name: "Northside Heating" },
    ]);
  });

  test("with a cost offers the new record for a receipt", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Done/);
    await enterText("Cost", "24");
    await pressControl("Mark done");

    await pressControl("Add receipt");

    expect(await findHeading("Photos and receipts")).toBeOnTheScreen();
  });

  test("only advances the reminder when logging is switched off", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Done/);

    await pressControl("Log it on the timeline", "switch");
    await pressControl("Mark done");

    await findDoneToast();
    expect(listRows("reminders")).toMatchObject([
      { nextDue: "2027-04-09", lastDoneAt: "2027-01-09" },
    ]);
    expect(listRows("records")).toEqual([]);
  });

  test("pressed twice logs one record", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Done/);
    const button = await screen.findByRole("button", { name: "Mark done" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findDoneToast();
    expect(listRows("records")).toHaveLength(1);
  });

  test("saves nothing while the cost is invalid", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Done/);

    await enterText("Cost", "12abc");
    await pressControl("Mark done");

    expect(await screen.findByText("Enter an amount like 85.50.")).toBeOnTheScreen();
    expect(listRows("reminders")).toMatchObject([{ lastDoneAt: null }]);
  });

  test("keeps the input when storage fails", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Done/);
    await enterText("Cost", "24");
    phone.device.cacheStorage.setWritesFailing(true);

    await pressControl("Mark done");

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Cost")).toHaveDisplayValue("24");
  });
});

describe("Reminder Form", () => {
  async function saveReminder() {
    await pressControl("Save reminder");
    await screen.findByText("Reminder saved");
  }

  test("prefills the title, interval and due date from a template", async () => {
    await pressOnRemindersTab("Add reminder");

    await pressControl("Inspection", "radio");
    await saveReminder();

    expect(listRows("reminders")).toMatchObject([
      { title: "Inspection", intervalCount: 6, intervalUnit: "month", nextDue: "2027-07-09" },
    ]);
  });

  test("saves a custom interval and notify time", async () => {
    await pressOnRemindersTab("Add reminder");

    await enterText("Repeat every", "2");
    await pressControl(/^Days, weeks or months/);
    await pressControl("Weeks", "radio");
    await pressControl(/^Alert time/);
    await pressControl(/^6:00\sPM/, "radio");
    await saveReminder();

    expect(listRows("reminders")).toMatchObject([
      { intervalCount: 2, intervalUnit: "week", notifyHour: 18 },
    ]);
  });

  test("keeps a chosen due date when the template changes", async () => {
    await pressOnRemindersTab("Add reminder");
    await pressControl(/^Next due/);
    await act(async () => phone.device.datePicker.chooseDate("2027-02-01"));

    await pressControl("Lock battery", "radio");
    await saveReminder();

    expect(listRows("reminders")).toMatchObject([{ nextDue: "2027-02-01" }]);
  });

  test("creates one reminder for each chosen unit", async () => {
    const otherUnit = await addUnit(phone.store, { name: "Unit 3C" });
    await addUnit(phone.store, { name: "Sold cottage", archived: true });
    await pressOnRemindersTab("Add reminder");

    await pressControl("All units", "checkbox");
    await pressControl("Save 2 reminders");

    await screen.findByText("2 reminders saved");
    expect(listRows("reminders")).toMatchObject([{ unitId: unit.id }, { unitId: otherUnit.id }]);
  });

  test("shows a message for each invalid field", async () => {
    await addUnit(phone.store, { name: "Unit 3C" });
    await pressOnRemindersTab("Add reminder");

    await pressControl("Custom", "radio");
    await enterText("Repeat every", "0");
    await pressControl("Save reminder");

    expect(await screen.findByText("Choose a unit.")).toBeOnTheScreen();
    expect(screen.getByText("Give this reminder a title.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a whole number from 1 to 365.")).toBeOnTheScreen();
  });

  test("asks before discarding changes", async () => {
    await pressOnRemindersTab("Add reminder");

    await enterText("Title", "Gutters");
    await pressControl("Close");

    expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
  });

  test("keeps a due date that changed elsewhere while the form was open", async () => {
    const { id } = await addAirFilter();
    await pressOnRemindersTab(/^Edit/);
    await enterText("Title", "Furnace filter");
    await act(() => phone.store.getState().saveRow("reminders", { id, nextDue: "2027-04-09" }));

    await saveReminder();

    expect(listRows("reminders")).toMatchObject([
      { title: "Furnace filter", nextDue: "2027-04-09" },
    ]);
  });

  test("pauses a reminder", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/^Edit/);

    await pressControl("Pause reminder", "switch");
    await saveReminder();

    expect(await findHeading("Paused")).toBeOnTheScreen();
  });

  test("deletes a reminder, keeps its records and returns past its detail screen", async () => {
    const reminder = await addAirFilter();
    await addRecord(phone.store, unit, { reminderId: reminder.id });
    await pressOnRemindersTab(/every 3 months/);
    await pressControl("Edit reminder");

    await pressControl("Delete reminder");
    await pressControl("Delete");

    expect(await findHeading("No reminders yet")).toBeOnTheScreen();
    expect(listRows("records")).toHaveLength(1);
  });

  test("opened from a unit adds the reminder to that unit", async () => {
    const otherUnit = await addUnit(phone.store, { name: "Unit 3C" });
    await renderApp(phone);
    await pressControl(/Unit 3C/);
    await pressTab("Reminders");

    await pressControl("Add reminder");
    await saveReminder();

    expect(await screen.findByRole("button", { name: "Done: Air filter" })).toBeOnTheScreen();
    expect(listRows("reminders")).toMatchObject([{ unitId: otherUnit.id }]);
  });
});

describe("Reminder Detail", () => {
  test("links to all records of a long history", async () => {
    const { id } = await addAirFilter();
    for (const month of range(1, 10)) {
      await addRecord(phone.store, unit, { reminderId: id, date: `2026-0${month}-01` });
    }
    await pressOnRemindersTab(/every 3 months/);

    await pressControl("See all 9");

    expect(await screen.findByText(/9 records/)).toBeOnTheScreen();
  });

  test("pauses its reminder", async () => {
    await addAirFilter();
    await pressOnRemindersTab(/every 3 months/);

    await pressControl("Pause");

    expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });
});

describe("notification permission", () => {
  test("is requested at the first reminder and not before", async () => {
    await setAlertPermission("undetermined");
    await pressOnRemindersTab("Add reminder");
    expect(phone.device.notifier.getPromptCount()).toBe(0);

    await pressControl("Save reminder");

    await findHeading("Upcoming");
    expect(phone.device.notifier.getPromptCount()).toBe(1);
  });

  test("is not requested at a later launch when a refusal leaves it undetermined", async () => {
    await setAlertPermission("undetermined", { answer: "undetermined" });
    await addAirFilter();
    await openRemindersTab();
    screen.unmount();

    phone = await relaunchApp(phone);
    await openRemindersTab();

    await screen.findByText(ALERTS_OFF_MESSAGE);
    expect(phone.device.notifier.getPromptCount()).toBe(1);
  });

  test("when denied, is turned on through the system settings", async () => {
    await setAlertPermission("denied");
    await addAirFilter();

    await pressOnRemindersTab("Turn on");

    expect(phone.device.linkOpener.openedUrls).toEqual(["app-settings:"]);
  });

  test("is read again on foreground, which removes the banner", async () => {
    await setAlertPermission("denied");
    await addAirFilter();
    await openRemindersTab();
    await screen.findByText(ALERTS_OFF_MESSAGE);

    phone.device.notifier.setPermission("granted");
    await returnToForeground();

    expect(screen.queryByText(ALERTS_OFF_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe("a tap on an alert", () => {
  const openAlert = (reminderId) => act(async () => phone.device.notifier.openAlert(reminderId));

  test("opens its reminder with the history", async () => {
    const { id } = await addAirFilter();
    await addRecord(phone.store, unit, { reminderId: id, date: "2026-10-09", costCents: 2450 });
    await addRecord(phone.store, unit, { costCents: 9900 });
    await renderApp(phone);

    await openAlert(id);

    expect(await screen.findByRole("button", { name: /Oct 9, 2026/ })).toBeOnTheScreen();
    expect(screen.getByText("$24.50 in total")).toBeOnTheScreen();
  });

  test("opens its reminder from a cold start", async () => {
    const { id } = await addAirFilter();
    phone.device.notifier.openAlert(id);

    await renderApp(await relaunchApp(phone));

    expect(await findHeading("Air filter")).toBeOnTheScreen();
  });

  test("keeps the input of an open form", async () => {
    const { id } = await addAirFilter();
    await pressOnRemindersTab("Add reminder");
    await enterText("Title", "Gutters");

    await openAlert(id);
    await pressControl("Back");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Gutters");
  });

  test("says so when the reminder was deleted", async () => {
    await renderApp(phone);

    await openAlert("deleted-reminder");

    expect(await findHeading("This reminder is gone")).toBeOnTheScreen();
  });
});
