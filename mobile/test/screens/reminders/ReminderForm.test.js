import { act, screen } from "@testing-library/react-native";
import { enterText, pressControl, pressTab, renderApp } from "../../support/renderApp";
import { addRecord, addUnit } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import {
  addAirFilter,
  createOfflinePhone,
  findHeading,
  pressOnRemindersTab,
} from "./reminderSteps";

let phone;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

describe("Reminder Form", () => {
  async function saveReminder() {
    await pressControl("Save reminder");
    await screen.findByText("Reminder saved");
  }

  test("prefills the title, interval and due date from a template", async () => {
    await pressOnRemindersTab(phone, "Add reminder");

    await pressControl("Inspection", "radio");
    await saveReminder();

    expect(listRows(phone, "reminders")).toMatchObject([
      { title: "Inspection", intervalCount: 6, intervalUnit: "month", nextDue: "2027-07-09" },
    ]);
  });

  test("saves a custom interval and notify time", async () => {
    await pressOnRemindersTab(phone, "Add reminder");

    await enterText("Repeat every", "2");
    await pressControl(/^Days, weeks or months/);
    await pressControl("Weeks", "radio");
    await pressControl(/^Alert time/);
    await pressControl(/^6:00\sPM/, "radio");
    await saveReminder();

    expect(listRows(phone, "reminders")).toMatchObject([
      { intervalCount: 2, intervalUnit: "week", notifyHour: 18 },
    ]);
  });

  test("keeps a chosen due date when the template changes", async () => {
    await pressOnRemindersTab(phone, "Add reminder");
    await pressControl(/^Next due/);
    await act(async () => phone.device.datePicker.chooseDate("2027-02-01"));

    await pressControl("Lock battery", "radio");
    await saveReminder();

    expect(listRows(phone, "reminders")).toMatchObject([{ nextDue: "2027-02-01" }]);
  });

  test("creates one reminder for each chosen unit", async () => {
    const otherUnit = await addUnit(phone.store, { name: "Unit 3C" });
    await addUnit(phone.store, { name: "Sold cottage", archived: true });
    await pressOnRemindersTab(phone, "Add reminder");

    await pressControl("All units", "checkbox");
    await pressControl("Save 2 reminders");

    await screen.findByText("2 reminders saved");
    expect(listRows(phone, "reminders")).toMatchObject([
      { unitId: phone.unit.id },
      { unitId: otherUnit.id },
    ]);
  });

  test("shows a message for each invalid field", async () => {
    await addUnit(phone.store, { name: "Unit 3C" });
    await pressOnRemindersTab(phone, "Add reminder");

    await pressControl("Custom", "radio");
    await enterText("Repeat every", "0");
    await pressControl("Save reminder");

    expect(await screen.findByText("Choose a unit.")).toBeOnTheScreen();
    expect(screen.getByText("Give this reminder a title.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a whole number from 1 to 365.")).toBeOnTheScreen();
  });

  test("asks before discarding changes", async () => {
    await pressOnRemindersTab(phone, "Add reminder");

    await enterText("Title", "Gutters");
    await pressControl("Close");

    expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
  });

  test("keeps a due date that changed elsewhere while the form was open", async () => {
    const { id } = await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Edit/);
    await enterText("Title", "Furnace filter");
    await act(() => phone.store.getState().saveRow("reminders", { id, nextDue: "2027-04-09" }));

    await saveReminder();

    expect(listRows(phone, "reminders")).toMatchObject([
      { title: "Furnace filter", nextDue: "2027-04-09" },
    ]);
  });

  test("pauses a reminder", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Edit/);

    await pressControl("Pause reminder", "switch");
    await saveReminder();

    expect(await findHeading("Paused")).toBeOnTheScreen();
  });

  test("deletes a reminder, keeps its records and returns past its detail screen", async () => {
    const reminder = await addAirFilter(phone);
    await addRecord(phone.store, phone.unit, { reminderId: reminder.id });
    await pressOnRemindersTab(phone, /every 3 months/);
    await pressControl("Edit reminder");

    await pressControl("Delete reminder");
    await pressControl("Delete");

    expect(await findHeading("No reminders yet")).toBeOnTheScreen();
    expect(listRows(phone, "records")).toHaveLength(1);
  });

  test("opened from a unit adds the reminder to that unit", async () => {
    const otherUnit = await addUnit(phone.store, { name: "Unit 3C" });
    await renderApp(phone);
    await pressControl(/Unit 3C/);
    await pressTab("Reminders");

    await pressControl("Add reminder");
    await saveReminder();

    expect(await screen.findByRole("button", { name: "Done: Air filter" })).toBeOnTheScreen();
    expect(listRows(phone, "reminders")).toMatchObject([{ unitId: otherUnit.id }]);
  });
});
