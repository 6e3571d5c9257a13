/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { range } from "es-toolkit";
import { addCalendarDays, toCalendarDate } from "../../src/domain/calendarDate";
import { chooseFutureAlerts, listReminderAlerts } from "../../src/domain/reminderAlerts";
import { completeReminder } from "../../src/domain/reminderCompletion";

function listAlerts(fields) {
  const reminder = { id: "reminder", title: "Air filter", notifyHour: 9, ...fields };
  return listReminderAlerts(reminder, "Unit 2B");
}

/** One reminder on each day from 1 February 2027, whose id is its index. */
function listDailyAlerts(reminderCount) {
  return range(reminderCount).map((index) =>
    listAlerts({ id: index, nextDue: addCalendarDays("2027-02-01", index) }),
  );
}

const toEpochMs = (localDateTime) => new Date(localDateTime).getTime();

test("a reminder has an alert on its due date and four follow-ups", () => {
  expect(listAlerts({ nextDue: "2027-01-10", notifyHour: 18 })).toMatchObject([
    { date: new Date("2027-01-10T18:00"), body: "Unit 2B · due today" },
    { date: new Date("2027-01-11T18:00"), body: "Unit 2B · 1 day overdue" },
    { date: new Date("2027-01-13T18:00"), body: "Unit 2B · 3 days overdue" },
    { date: new Date("2027-01-17T18:00"), body: "Unit 2B · 7 days overdue" },
    { date: new Date("2027-01-24T18:00"), body: "Unit 2B · 14 days overdue" },
  ]);
});

test("a two-day reminder done at 23:30 on 13 March 2027 in New York alerts at 09:00 on 15 March", () => {
  globalThis.setTimeZone("America/New_York");
  const today = toCalendarDate(new Date("2027-03-13T23:30-05:00"));

  const { nextDue } = completeReminder({ intervalCount: 2, intervalUnit: "day" }, today);

  expect(nextDue).toBe("2027-03-15");
  expect(listAlerts({ nextDue })[0].date).toEqual(new Date("2027-03-15T09:00-04:00"));
});

test.each([
  ["America/Los_Angeles", "2027-01-01", 0, "2027-01-01T00:00-08:00"],
  ["Pacific/Auckland", "2027-01-01", 23, "2027-01-01T23:00+13:00"],
  ["America/New_York", "2027-03-14", 9, "2027-03-14T09:00-04:00"],
  ["America/New_York", "2027-03-14", 2, "2027-03-14T03:00-04:00"],
  ["America/New_York", "2027-11-07", 9, "2027-11-07T09:00-05:00"],
])("in %s, nextDue=%s with notifyHour=%i alerts at %s", (zone, nextDue, notifyHour, expected) => {
  globalThis.setTimeZone(zone);

  expect(listAlerts({ nextDue, notifyHour })[0].date).toEqual(new Date(expected));
});

test("an overdue reminder keeps only the follow-ups that are still to come", () => {
  const alertLists = [listAlerts({ nextDue: "2027-01-10" })];

  expect(chooseFutureAlerts(alertLists, toEpochMs("2027-01-13T09:00"))).toMatchObject([
    { date: new Date("2027-01-17T09:00") },
    { date: new Date("2027-01-24T09:00") },
  ]);
});

test("of 72 future reminders, the earliest 60 are chosen", () => {
  const alerts = chooseFutureAlerts(listDailyAlerts(72).reverse(), toEpochMs("2027-01-09T12:00"));

  expect(alerts.map((alert) => alert.reminderId)).toEqual(range(60));
});

test("an overdue reminder keeps its next follow-up when future reminders exceed the limit", () => {
  const alertLists = [...listDailyAlerts(72), listAlerts({ id: "overdue", nextDue: "2027-01-08" })];

  const [firstAlert] = chooseFutureAlerts(alertLists, toEpochMs("2027-01-09T12:00"));

  expect(firstAlert).toMatchObject({ reminderId: "overdue", date: new Date("2027-01-11T09:00") });
});
