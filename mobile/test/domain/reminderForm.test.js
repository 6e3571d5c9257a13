import {
  createCompletionSchema,
  createReminderSchema,
  getNewReminderValues,
  getReminderValues,
  getTemplateValues,
} from "../../src/domain/reminderForm";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";

const TODAY = "2027-01-09";
const UNITS = [{ id: "first" }, { id: "second" }];

function parseNewReminder(values) {
  const defaults = getNewReminderValues(UNITS, "first", TODAY);
  return createReminderSchema(UNITS).safeParse({ ...defaults, ...values });
}

test.each([
  ["air_filter", "Air filter", "3"],
  ["lock_battery", "Lock battery", "12"],
  ["inspection", "Inspection", "6"],
])("the %s template prefills the title %s and %s months", (template, title, intervalCount) => {
  expect(getTemplateValues(template, "")).toEqual({ title, intervalCount, intervalUnit: "month" });
});

test("a template keeps a typed title", () => {
  expect(getTemplateValues("inspection", "Fire check").title).toBe("Fire check");
});

test("the custom template clears only a prefilled title", () => {
  expect(getTemplateValues("custom", "Air filter")).toEqual({ title: "" });
});

test("no unit is preselected among several", () => {
  expect(getNewReminderValues(UNITS, undefined, TODAY).unitIds).toEqual([]);
});

test.each([
  ["1", 1],
  [" 03 ", 3],
  ["365", 365],
])("accepts the interval count %j", (intervalCount, expectedCount) => {
  expect(parseNewReminder({ intervalCount }).data.rows[0].intervalCount).toBe(expectedCount);
});

test.each(["", "0", "366", "1.5", "1,5", "-1", "1e2", "two"])(
  "rejects the interval count %j",
  (intervalCount) => {
    expect(parseNewReminder({ intervalCount }).error.issues).toMatchObject([
      { path: ["intervalCount"], message: "Enter a whole number from 1 to 365." },
    ]);
  },
);

test.each([
  ["is blank", "  "],
  ["has 101 characters", "x".repeat(101)],
])("rejects a title that %s", (_, title) => {
  expect(parseNewReminder({ title }).error.issues).toMatchObject([{ path: ["title"] }]);
});

test("creates no reminder for a chosen unit that no longer exists", () => {
  const { rows } = parseNewReminder({ unitIds: ["deleted", "second"] }).data;

  expect(rows).toMatchObject([{ unitId: "second" }]);
});

test("an edit yields only the changed fields", () => {
  const reminder = {
    ...ROW_DEFAULTS.reminders,
    id: "reminder",
    unitId: "first",
    title: "Gutters",
    nextDue: TODAY,
  };
  const values = { ...getReminderValues(reminder), isPaused: true };

  expect(createReminderSchema(UNITS, reminder).parse(values).rows).toEqual([
    { id: "reminder", active: false },
  ]);
});

test("an invalid cost is ignored when no record is logged", () => {
  const schema = createCompletionSchema({ languageTag: "en-US", decimalSeparator: "." });

  expect(schema.parse({ logsRecord: false, costCents: "12abc" })).toEqual({ logsRecord: false });
});
