import { getDeductibleForType } from "../../src/domain/taxTreatment";

test.each([
  ["repair", true, "improvement", false],
  ["improvement", false, "repair", true],
  ["improvement", true, "improvement", true],
  ["repair", false, "supplies", false],
])(
  "changing %s with taxDeductible=%s to %s gives %s",
  (expenseType, taxDeductible, nextType, expected) => {
    expect(getDeductibleForType({ expenseType, taxDeductible }, nextType)).toBe(expected);
  },
);
