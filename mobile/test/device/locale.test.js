import { getLocales } from "expo-localization";

import { readLocale } from "../../src/device/locale";

jest.mock("expo-localization");

const GERMANY = {
  languageTag: "de-DE",
  regionCode: "DE",
  currencyCode: "EUR",
  decimalSeparator: ",",
};
const NO_REGION = {
  languageTag: "en",
  regionCode: null,
  currencyCode: null,
  decimalSeparator: null,
};

test("reads the user's preferred locale", () => {
  getLocales.mockReturnValue([GERMANY, NO_REGION]);

  expect(readLocale()).toEqual(GERMANY);
});

test("a locale with no region uses dollars and a decimal point", () => {
  getLocales.mockReturnValue([NO_REGION]);

  expect(readLocale()).toMatchObject({ currencyCode: "USD", decimalSeparator: "." });
});
