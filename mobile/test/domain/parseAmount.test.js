import * as fc from "fast-check";
import { MAX_COST_CENTS } from "../../src/domain/limits";
import { formatMoney } from "../../src/domain/money";
import { parseAmount } from "../../src/domain/parseAmount";

test.each([
  ["19.99", 1999],
  ["85,5", 8550],
  ["$1,234.56", 123456],
  ["1.234,56", 123456],
  ["1 234,56", 123456],
  [".5", 50],
  ["", 0],
  [" 12. ", 1200],
  ["1.204,50 €", 120450],
  ["CHF 1'234.50", 123450],
  ["₹1,23,456.00", 12345600],
  ["10000000.00", MAX_COST_CENTS],
])("reads %j as %i cents with either decimal separator", (text, cents) => {
  expect([parseAmount(text, "."), parseAmount(text, ",")]).toEqual([{ cents }, { cents }]);
});

test.each([
  ["1,250", "."],
  ["1.250", ","],
])("reads %j as grouped when the decimal separator is %j", (text, decimalSeparator) => {
  expect(parseAmount(text, decimalSeparator)).toEqual({ cents: 125000 });
});

test.each([
  ["1.250", "tooManyDecimals"],
  ["0,125", "tooManyDecimals"],
  ["12abc", "invalid"],
  ["12 50", "invalid"],
  ["1,2,3", "invalid"],
  ["1e3", "invalid"],
  ["$", "invalid"],
  ["-5", "negative"],
  ["10000000.01", "tooLarge"],
])("rejects %j as %s", (text, error) => {
  expect(parseAmount(text, ".")).toEqual({ error });
});

test.each([
  ["en-US", "USD", "."],
  ["de-DE", "EUR", ","],
  ["fr-FR", "EUR", ","],
  ["en-IN", "INR", "."],
])("reads back every amount formatted for %s", (languageTag, currency, decimalSeparator) => {
  const property = fc.property(fc.nat(MAX_COST_CENTS), (cents) => {
    expect(parseAmount(formatMoney(cents, { languageTag, currency }), decimalSeparator)).toEqual({
      cents,
    });
  });

  fc.assert(property, { seed: 1 });
});

test("returns whole cents or an error for arbitrary text", () => {
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d., $()-]{0,14}$/));
  const property = fc.property(text, (input) => {
    const { cents, error } = parseAmount(input, ".");
    expect(error !== undefined || (Number.isInteger(cents) && cents >= 0)).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
