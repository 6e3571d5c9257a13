import { inferCategory } from "./inferCategory";
import { sortRecordsNewestFirst } from "./ordering";
import { addInterval } from "./reminderSchedule";
import { REMINDER_TEMPLATES } from "./reminderTemplates";

/** Returns the records that a reminder has logged, newest first. */
export function listReminderRecords(records, reminderId) {
  return sortRecordsNewestFirst(records.filter((record) => record.reminderId === reminderId));
}

/** Returns the record whose values prefill the next completion, if there is one. */
export function findLastCompletion(records, reminderId) {
  return listReminderRecords(records, reminderId).find((record) => !record.isRefund);
}

/** Returns the fields of `reminder` that change when it is done on `today`. */
export function completeReminder(reminder, today) {
  return { id: reminder.id, lastDoneAt: today, nextDue: addInterval(today, reminder) };
}

/** Returns the fields that a record logged by `reminder` takes from it. */
export function createCompletionRecord(reminder, today, lastRecord) {
  return {
    unitId: reminder.unitId,
    reminderId: reminder.id,
    title: reminder.title,
    date: today,
    expenseType: "maintenance",
    category:
      lastRecord?.category ??
      REMINDER_TEMPLATES[reminder.template].category ??
      inferCategory(reminder.title) ??
      "other",
  };
}
