import {
  addInterval,
  addSnoozeDays,
  buildReminderItems,
  countDueReminders,
  getReminderState,
} from "../../src/domain/reminderSchedule";

const TODAY = "2027-01-09";

test.each([
  ["2027-01-31", 1, "month", "2027-02-28"],
  ["2028-02-29", 12, "month", "2029-02-28"],
  ["2027-01-31", 3, "month", "2027-04-30"],
  ["2026-12-25", 2, "week", "2027-01-08"],
  ["2027-03-01", 365, "day", "2028-02-29"],
])("%s plus %i %s is %s", (date, intervalCount, intervalUnit, expectedDate) => {
  expect(addInterval(date, { intervalCount, intervalUnit })).toBe(expectedDate);
});

test("a snooze adds 3 days to the due date", () => {
  expect(addSnoozeDays("2026-12-20")).toBe("2026-12-23");
});

test.each([
  ["2027-01-08", true, "overdue"],
  ["2027-01-09", true, "today"],
  ["2027-01-10", true, "upcoming"],
  ["2027-01-08", false, "paused"],
])("on 9 January, nextDue=%s with active=%s is %s", (nextDue, active, expectedState) => {
  expect(getReminderState({ nextDue, active }, TODAY)).toBe(expectedState);
});

describe("a list of reminders", () => {
  const reminders = [
    { id: "march", nextDue: "2027-03-01", active: true },
    { id: "november", nextDue: "2026-11-01", active: false },
    { id: "february", nextDue: "2027-02-01", active: true },
    { id: "january", nextDue: TODAY, active: true },
    { id: "december", nextDue: "2026-12-01", active: true },
  ];

  test("counts the active reminders that are overdue or due today", () => {
    expect(countDueReminders(reminders, TODAY)).toBe(2);
  });

  test("is ordered by section, overdue first, and then by due date", () => {
    expect(buildReminderItems(reminders, TODAY).map((item) => item.key)).toEqual([
      "overdue",
      "december",
      "today",
      "january",
      "upcoming",
      "february",
      "march",
      "paused",
      "november",
    ]);
  });

  test("has no heading for an empty section", () => {
    const items = buildReminderItems(reminders.slice(0, 1), TODAY);

    expect(items.map((item) => item.key)).toEqual(["upcoming", "march"]);
  });
});
