import {
  completeReminder,
  createCompletionRecord,
  findLastCompletion,
} from "../../src/domain/reminderCompletion";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";

const TODAY = "2027-01-09";
const reminder = {
  ...ROW_DEFAULTS.reminders,
  id: "reminder",
  unitId: "unit",
  title: "Walk around",
  nextDue: "2026-12-20",
};

test("the next due date counts from the day of completion, not from the old due date", () => {
  expect(completeReminder(reminder, TODAY)).toEqual({
    id: "reminder",
    lastDoneAt: TODAY,
    nextDue: "2027-02-09",
  });
});

test("a monthly reminder done on 31 January 2028 is due on 29 February", () => {
  expect(completeReminder(reminder, "2028-01-31").nextDue).toBe("2028-02-29");
});

test("the logged record is maintenance linked to the reminder", () => {
  expect(createCompletionRecord(reminder, TODAY)).toEqual({
    unitId: "unit",
    reminderId: "reminder",
    title: "Walk around",
    date: TODAY,
    expenseType: "maintenance",
    category: "other",
  });
});

test.each([
  ["the template", { template: "lock_battery" }, undefined, "locks"],
  ["a custom title", { title: "Clear the sink drain" }, undefined, "plumbing"],
  ["the last record", { template: "air_filter" }, { category: "appliance" }, "appliance"],
])("the record's category comes from %s", (_, fields, lastRecord, expectedCategory) => {
  const record = createCompletionRecord({ ...reminder, ...fields }, TODAY, lastRecord);

  expect(record.category).toBe(expectedCategory);
});

test("the last completion is the reminder's newest record that is not a refund", () => {
  const records = [
    { id: "older", reminderId: "reminder", date: "2026-06-01" },
    { id: "newer", reminderId: "reminder", date: "2026-09-01" },
    { id: "refund", reminderId: "reminder", date: "2026-10-01", isRefund: true },
    { id: "unlinked", reminderId: null, date: "2026-11-01" },
  ];

  expect(findLastCompletion(records, "reminder").id).toBe("newer");
});
