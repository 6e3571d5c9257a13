import { findRepeatProblems } from "../../src/domain/repeatProblems";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";

const TODAY = "2027-01-15";
const repair = {
  ...ROW_DEFAULTS.records,
  category: "plumbing",
  date: "2026-06-01",
  costCents: 1000,
};

test("reports a category with three repairs in 12 months", () => {
  expect(findRepeatProblems([repair, repair, repair], TODAY)).toMatchObject([
    { category: "plumbing", repairCount: 3, totalCents: 3000 },
  ]);
});

test.each([
  ["older than 12 months", { date: "2026-01-14" }],
  ["logged from a reminder", { reminderId: "reminder" }],
  ["routine maintenance", { expenseType: "maintenance" }],
  ["a refund", { isRefund: true }],
])("does not count a record that is %s", (_, fields) => {
  expect(findRepeatProblems([repair, repair, { ...repair, ...fields }], TODAY)).toEqual([]);
});

test("does not report the category other", () => {
  const otherRepair = { ...repair, category: "other" };

  expect(findRepeatProblems([otherRepair, otherRepair, otherRepair], TODAY)).toEqual([]);
});
