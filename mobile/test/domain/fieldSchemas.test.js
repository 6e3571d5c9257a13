import {
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "../../src/domain/fieldSchemas";

const getMessage = (schema, text) => schema.safeParse(text).error.issues[0].message;

test("counts an emoji as one character", () => {
  expect(createTextSchema(2).parse("🚰🚰")).toBe("🚰🚰");
});

test("states how far text is over its limit", () => {
  expect(getMessage(createTextSchema(2), "abcde")).toBe("That's 3 characters over the limit of 2.");
});

test("removes characters that the server cannot store", () => {
  expect(createTextSchema(10).parse("a\0b\ud83dc")).toBe("abc");
});

test("treats whitespace as a missing required value", () => {
  expect(getMessage(createRequiredTextSchema(10, "Required"), "  ")).toBe("Required");
});

test("converts empty optional text to null", () => {
  expect(createOptionalTextSchema(10).parse(" ")).toBeNull();
});

test("gives an example amount in the phone's locale", () => {
  const schema = createAmountSchema({ languageTag: "de-DE", decimalSeparator: "," });

  expect(getMessage(schema, "12abc")).toBe("Enter an amount like 85,50.");
});
