/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { toCalendarDate } from "../../src/domain/calendarDate";
import { formatMoney } from "../../src/domain/money";
import {
  createRecordFormValues,
  createRecordSchema,
  previewShares,
} from "../../src/domain/recordForm";

const UNIT_IDS = ["a", "b", "c"];
const SPLIT = { cost: "100", isSplit: true, splitUnitIds: UNIT_IDS };

const schema = createRecordSchema({
  unitIds: UNIT_IDS,
  locale: { languageTag: "en-US", decimalSeparator: "." },
  formatCents: (cents) => formatMoney(cents, { languageTag: "en-US", currency: "USD" }),
});

function createValues(overrides) {
  const values = createRecordFormValues({ unitId: "a", date: "2027-01-15" }, ".");
  return { ...values, title: "Leaking faucet", ...overrides };
}

const parseValues = (overrides) => schema.parse(createValues(overrides));

function getErrors(overrides) {
  const { issues } = schema.safeParse(createValues(overrides)).error;
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}

test("needs only a unit and a title", () => {
  expect(parseValues()).toMatchObject({
    category: "other",
    status: "done",
    notes: null,
    taxDeductible: true,
    shares: [{ unitId: "a", costCents: 0 }],
  });
});

test("reports every invalid field at once", () => {
  const errors = getErrors({ unitId: null, title: "  ", cost: "12abc" });

  expect(Object.keys(errors)).toEqual(["unitId", "title", "cost"]);
});

test("rejects a unit that is no longer offered", () => {
  expect(getErrors({ unitId: "deleted" })).toEqual({ unitId: "Choose the unit this was for." });
});

test("ignores the name of a new contractor after another is chosen", () => {
  const submission = parseValues({ contractorId: "x", contractorName: "n".repeat(201) });

  expect(submission.contractorName).toBeNull();
});

test("shows a saved cost with the locale's decimal separator", () => {
  expect(createRecordFormValues({ id: "r", costCents: 125050 }, ",").cost).toBe("1250,50");
});

test("keeps 31 December when saved again in Los Angeles and Auckland", () => {
  globalThis.setTimeZone("America/Los_Angeles");
  let record = { id: "r", unitId: "a", title: "Leak" };
  record.date = toCalendarDate(new Date("2026-12-31T18:00:00-08:00"));

  for (const timeZone of ["America/Los_Angeles", "Pacific/Auckland"]) {
    globalThis.setTimeZone(timeZone);
    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      record = { ...record, ...schema.parse(createRecordFormValues(record, ".")) };
    }
  }

  expect(record.date).toBe("2026-12-31");
});

describe("a split", () => {
  test("needs no single unit", () => {
    expect(parseValues({ ...SPLIT, unitId: null }).shares).toHaveLength(3);
  });

  test("names a refund in the notes", () => {
    expect(parseValues({ ...SPLIT, isRefund: true }).notes).toBe(
      "Share of a $100.00 refund split between 3 units.",
    );
  });

  test("adds the whole bill to the notes", () => {
    expect(parseValues({ ...SPLIT, notes: "North side" }).notes).toBe(
      "North side\nShare of a $100.00 bill split between 3 units.",
    );
  });

  test("adds no note without a cost", () => {
    expect(parseValues({ ...SPLIT, cost: "" }).notes).toBeNull();
  });

  test("needs two units that still exist", () => {
    expect(getErrors({ ...SPLIT, splitUnitIds: ["a", "deleted"] })).toEqual({
      splitUnitIds: "Choose at least 2 units.",
    });
  });

  test("rejects shares that differ from the bill by a cent", () => {
    expect(getErrors({ ...SPLIT, typedShares: { a: "33.33", b: "33.33", c: "33.33" } })).toEqual({
      splitUnitIds: "The shares add up to $99.99, but the whole bill is $100.00.",
    });
  });

  test("names the share that is not an amount", () => {
    expect(Object.keys(getErrors({ ...SPLIT, typedShares: { b: "x" } }))).toEqual([
      "typedShares.b",
    ]);
  });

  test("calculates a share that was cleared", () => {
    expect(parseValues({ ...SPLIT, typedShares: { b: " " } }).shares[1].costCents).toBe(3333);
  });

  test("ignores the typed share of a deselected unit", () => {
    const { shares } = parseValues({ ...SPLIT, splitUnitIds: ["a", "b"], typedShares: { c: "x" } });

    expect(shares.map((share) => share.costCents)).toEqual([5000, 5000]);
  });

  test("rejects notes that leave no room for the whole bill", () => {
    expect(getErrors({ ...SPLIT, notes: "n".repeat(4000) }).notes).toMatch(/^Remove 47 characters/);
  });

  test("previews the shares that it saves", () => {
    const values = createValues({
      ...SPLIT,
      splitUnitIds: ["c", "a", "b"],
      typedShares: { a: "0,01" },
    });

    expect(previewShares(values, { unitIds: UNIT_IDS, decimalSeparator: "." })).toEqual(
      schema.parse(values).shares,
    );
  });
});
