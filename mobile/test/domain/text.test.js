import { foldText } from "../../src/domain/text";

test.each([" ", "  ", "\t", "\u00a0", " \r\n ", "\n "])("folds %j to one space", (whitespace) => {
  expect(foldText(`${whitespace}Air${whitespace}filter${whitespace}`)).toBe("air filter");
});
