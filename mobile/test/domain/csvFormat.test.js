import * as fc from "fast-check";
import { escapeCsvText, unescapeCsvText } from "../../src/domain/csvFormat";

test.each(["=1+1", "+1 555 0100", "-2+3", "@SUM(A1)", "\t=1", " =1"])(
  "escapes the formula %j",
  (text) => {
    expect(escapeCsvText(text)).toBe(`'${text}`);
  },
);

test.each(["007", "1-2", "3/4", "1E5"])(
  "escapes %j, which Excel converts to a number or date",
  (text) => {
    expect(escapeCsvText(text)).toBe(`'${text}`);
  },
);

test.each(["Leaking faucet", "2B", "101", "3/4 inch valve", "'90s boiler", ""])(
  "leaves %j unchanged",
  (text) => {
    expect(escapeCsvText(text)).toBe(text);
  },
);

test("unescaping restores any escaped text", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."'=+-@01/ a\t") });

  fc.assert(
    fc.property(texts, (text) => {
      expect(unescapeCsvText(escapeCsvText(text))).toBe(text);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
