import * as fc from "fast-check";
import { EXPENSE_TYPES } from "../../src/domain/recordOptions";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";
import { summarizeTax } from "../../src/domain/taxSummary";
import { sumCents } from "../../src/domain/totals";

function summarizeFields(fieldsList, attachmentsByRecord = new Map()) {
  const records = fieldsList.map((fields) => ({ ...ROW_DEFAULTS.records, ...fields }));
  return summarizeTax(records, attachmentsByRecord);
}

test("counts only records marked deductible in the deductible total", () => {
  const summary = summarizeFields([
    { costCents: 10000 },
    { costCents: 5000, taxDeductible: false },
  ]);

  expect(summary).toMatchObject({
    totalCents: 15000,
    deductibleCents: 10000,
    notDeductibleCents: 5000,
  });
});

test("totals improvements apart from other expenses that are not deductible", () => {
  const summary = summarizeFields([
    { costCents: 220000, expenseType: "improvement", taxDeductible: false },
  ]);

  expect(summary).toMatchObject({
    improvementCents: 220000,
    notDeductibleCents: 0,
    deductibleCents: 0,
  });
});

test("counts an improvement as deductible when the landlord marks it so", () => {
  const summary = summarizeFields([{ costCents: 9000, expenseType: "improvement" }]);

  expect(summary).toMatchObject({
    improvementCents: 9000,
    deductibleCents: 9000,
    deductibleCentsByType: { improvement: 9000 },
  });
});

test("subtracts a refund from the total of its type", () => {
  const summary = summarizeFields([
    { costCents: 21240, expenseType: "supplies" },
    { costCents: 1815, expenseType: "supplies", isRefund: true },
  ]);

  expect(summary.deductibleCentsByType.supplies).toBe(19425);
});

test("reports the amount and count of open records", () => {
  const summary = summarizeFields([
    { costCents: 18000, status: "open" },
    { status: "open" },
    { costCents: 500 },
  ]);

  expect(summary).toMatchObject({ openCents: 18000, openCount: 2 });
});

test("lists deductible expenses that have no receipt", () => {
  const summary = summarizeFields(
    ["withReceipt", "withPhoto", "withNothing"].map((id) => ({ id, costCents: 100 })),
    new Map([
      ["withReceipt", [{ kind: "receipt" }]],
      ["withPhoto", [{ kind: "photo" }]],
    ]),
  );

  expect(summary.recordsWithoutReceipt.map(({ id }) => id)).toEqual(["withPhoto", "withNothing"]);
});

test.each([
  ["a record with no cost", { costCents: 0 }],
  ["a refund", { costCents: 100, isRefund: true }],
  ["an expense that is not deductible", { costCents: 100, taxDeductible: false }],
])("expects no receipt for %s", (_, fields) => {
  expect(summarizeFields([fields]).recordsWithoutReceipt).toEqual([]);
});

test("counts each record in exactly one column of the report", () => {
  const fields = fc.record({
    costCents: fc.nat(1_000_000),
    expenseType: fc.constantFrom(...EXPENSE_TYPES),
    taxDeductible: fc.boolean(),
    isRefund: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(fields), (fieldsList) => {
      const { deductibleCentsByType, improvementCents, notDeductibleCents } =
        summarizeFields(fieldsList);
      const { repair, maintenance, supplies } = deductibleCentsByType;

      expect(repair + maintenance + supplies + improvementCents + notDeductibleCents).toBe(
        sumCents(fieldsList),
      );
    }),
    { seed: 4 },
  );
});
