import * as fc from "fast-check";
import { MAX_COST_CENTS } from "../../src/domain/limits";
import { formatMoney } from "../../src/domain/money";
import { parseAmountCell } from "../../src/import/parseAmountCell";

test.each([
  "-18.99",
  "−18.99",
  "-$18.99",
  "$-18.99",
  "($18.99)",
  "$ (18.99)",
  "18.99-",
  "-18,99 €",
  -18.99,
])("reads %j as a negative amount", (cell) => {
  expect(parseAmountCell(cell, ".")).toEqual({ cents: -1899 });
});

test.each([
  ["", 0],
  ["$ -", 0],
  ["40,-", 4000],
  ["1.204,50 €", 120450],
  ["１２．５０", 1250],
  ["50.00 DR", 5000],
  ["1.45E+03", 145000],
  ["33.333333", 3333],
  [0.1 + 0.2, 30],
  [1.005, 101],
])("reads %j as %i cents", (cell, expectedCents) => {
  expect(parseAmountCell(cell, ".")).toEqual({ cents: expectedCents });
});

test.each([
  ["TBD", "invalid"],
  ["#REF!", "invalid"],
  ["about 40", "invalid"],
  ["100-150", "invalid"],
  ["--5", "invalid"],
  ["1.250", "tooManyDecimals"],
  ["10000000.01", "tooLarge"],
  ["1e999", "tooLarge"],
])("rejects %j as %s", (cell, expectedError) => {
  expect(parseAmountCell(cell, ".")).toEqual({ error: expectedError });
});

test("returns an error or whole cents within the limit for any cell", () => {
  const amountLikeText = fc.stringMatching(/^[-($€ ]{0,2}[\d.,e ]{0,12}[-)€cr]{0,2}$/);

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), amountLikeText, fc.double()), (cell) => {
      const { cents = 0 } = parseAmountCell(cell, ".");
      expect(Number.isInteger(cents) && Math.abs(cents) <= MAX_COST_CENTS).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test("reads any amount as common locales format it", () => {
  const formats = fc.constantFrom(
    { languageTag: "en-US", currency: "USD" },
    { languageTag: "de-DE", currency: "EUR" },
    { languageTag: "de-CH", currency: "CHF" },
    { languageTag: "fr-FR", currency: "EUR" },
    { languageTag: "sv-SE", currency: "SEK" },
    { languageTag: "en-IN", currency: "INR" },
  );

  fc.assert(
    fc.property(
      fc.integer({ min: -MAX_COST_CENTS, max: MAX_COST_CENTS }),
      formats,
      (cents, format) => {
        expect(parseAmountCell(formatMoney(cents, format), ".")).toEqual({ cents });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
