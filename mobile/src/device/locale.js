import { getLocales } from "expo-localization";

export function readLocale() {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode: currencyCode ?? "USD",
    decimalSeparator: decimalSeparator ?? ".",
  };
}
