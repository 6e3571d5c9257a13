import {
  formatMoney,
  formatPlainAmount,
  getCurrencySymbol,
  splitCents,
} from "../../src/domain/money";
import { getSignedCents, sumCents } from "../../src/domain/totals";

const US_DOLLARS = { languageTag: "en-US", currency: "USD" };

test("gives the remainder of a split to the first shares", () => {
  expect(splitCents(10000, 3)).toEqual([3334, 3333, 3333]);
});

test("subtracts a refund from a total", () => {
  expect(sumCents([{ costCents: 21240 }, { costCents: 1815, isRefund: true }])).toBe(19425);
});

test("formats a refund of zero without a minus sign", () => {
  expect(formatMoney(getSignedCents({ costCents: 0, isRefund: true }), US_DOLLARS)).toBe("$0.00");
});

test("keeps two decimals in a currency that has none", () => {
  expect(formatMoney(8550, { languageTag: "en-US", currency: "JPY" })).toBe("¥85.50");
});

test("pads a plain amount below one unit", () => {
  expect(formatPlainAmount(-5, ",")).toBe("-0,05");
});

test("finds a currency symbol that follows the number", () => {
  expect(getCurrencySymbol({ languageTag: "de-DE", currency: "EUR" })).toBe("€");
});
