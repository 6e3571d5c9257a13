import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { pressControl, renderApp, TAB_ROLE } from "../../support/renderApp";
import { addRecord } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import {
  addAirFilter,
  createOfflinePhone,
  findHeading,
  openRemindersTab,
  pressOnRemindersTab,
} from "./reminderSteps";

let phone;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

describe("Reminders tab", () => {
  test("offers to add a unit when there is none", async () => {
    await phone.store.getState().deleteRow("units", phone.unit.id);

    await pressOnRemindersTab(phone, "Add unit");

    expect(await findHeading("Add unit")).toBeOnTheScreen();
  });

  test("does not claim to be empty during the first download", async () => {
    const { syncStatus } = phone.store.getState();
    phone.store.setState({ syncStatus: { ...syncStatus, isFirstDownload: true } });

    await openRemindersTab(phone);

    expect(await findHeading("Getting your records")).toBeOnTheScreen();
  });

  test("lists overdue reminders first, then those due today, upcoming and paused", async () => {
    await addAirFilter(phone, { title: "Gutters", nextDue: "2026-11-01", active: false });
    await addAirFilter(phone, { title: "Inspection", nextDue: "2027-01-23" });
    await addAirFilter(phone, { title: "Lock battery", nextDue: "2027-01-09" });
    await addAirFilter(phone, { nextDue: "2027-01-05" });

    await openRemindersTab(phone);

    const cards = await screen.findAllByRole("button", { name: /every 3 months/ });
    expect(cards[0]).toHaveTextContent(/Air filter.*4 days overdue/);
    expect(cards[1]).toHaveTextContent(/Lock battery.*Today/);
    expect(cards[2]).toHaveTextContent(/Inspection.*Jan 23/);
    expect(cards[3]).toHaveTextContent(/Gutters.*Paused/);
  });

  test("leaves out the reminders of an archived unit", async () => {
    await addAirFilter(phone);
    await phone.store.getState().saveRow("units", { id: phone.unit.id, archived: true });

    await openRemindersTab(phone);

    expect(await findHeading("No reminders yet")).toBeOnTheScreen();
  });

  test("counts a reminder that fell due while the app was in the background", async () => {
    await addAirFilter(phone, { nextDue: "2027-01-10" });
    await renderApp(phone);

    phone.device.clock.setTime("2027-01-10T08:00");
    await act(async () => phone.device.appState.setForeground(true));

    expect(await screen.findByRole(TAB_ROLE, { name: "Reminders, 1 due" })).toBeOnTheScreen();
  });

  test("resumes a paused reminder", async () => {
    await addAirFilter(phone, { active: false });

    await pressOnRemindersTab(phone, "Resume: Air filter, Unit 2B");

    expect(await findHeading("Due today")).toBeOnTheScreen();
  });
});

describe("Snooze", () => {
  test("moves a reminder due 20 December to 23 December, and says it is still overdue", async () => {
    await addAirFilter(phone, { nextDue: "2026-12-20" });

    await pressOnRemindersTab(phone, /^Snooze 3 days/);

    expect(await screen.findByText("Moved to Dec 23, 2026. It's still overdue.")).toBeOnTheScreen();
    expect(listRows(phone, "reminders")).toMatchObject([
      { nextDue: "2026-12-23", lastDoneAt: null },
    ]);
  });

  test("offers 3 days from today for a reminder that is still overdue", async () => {
    await addAirFilter(phone, { nextDue: "2026-12-20" });
    await pressOnRemindersTab(phone, /^Snooze 3 days/);

    await pressControl("Snooze until Jan 12");

    await findHeading("Upcoming");
    expect(listRows(phone, "reminders")).toMatchObject([{ nextDue: "2027-01-12" }]);
  });

  test.each([
    [200, "2027-01-12"],
    [1000, "2027-01-15"],
  ])("pressed twice in %i ms moves 9 January to %s", async (intervalMs, expectedDue) => {
    await addAirFilter(phone, { nextDue: "2027-01-09" });
    await pressOnRemindersTab(phone, /^Snooze 3 days/);
    await screen.findByText("Snoozed until Jan 12");

    phone.device.clock.advance(intervalMs);
    await pressControl(/^Snooze 3 days/);

    expect(listRows(phone, "reminders")).toMatchObject([{ nextDue: expectedDue }]);
  });

  test("can be undone", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Snooze 3 days/);

    await pressControl("Undo");

    expect(await findHeading("Due today")).toBeOnTheScreen();
  });
});

describe("Reminder Detail", () => {
  test("links to all records of a long history", async () => {
    const { id } = await addAirFilter(phone);
    for (const month of range(1, 10)) {
      await addRecord(phone.store, phone.unit, { reminderId: id, date: `2026-0${month}-01` });
    }
    await pressOnRemindersTab(phone, /every 3 months/);

    await pressControl("See all 9");

    expect(await screen.findByText(/9 records/)).toBeOnTheScreen();
  });

  test("pauses its reminder", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /every 3 months/);

    await pressControl("Pause");

    expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });
});
