// A browser does not report its region's currency.
const CURRENCY_CODES_BY_REGION = {
  AU: "AUD",
  CA: "CAD",
  DE: "EUR",
  ES: "EUR",
  FR: "EUR",
  GB: "GBP",
  JP: "JPY",
  NZ: "NZD",
};

export function getLocale() {
  const languageTag = navigator.language;
  const regionCode = new Intl.Locale(languageTag).region ?? null;
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1.5);
  return {
    languageTag,
    regionCode,
    currencyCode: CURRENCY_CODES_BY_REGION[regionCode] ?? "USD",
    decimalSeparator: numberParts.find(({ type }) => type === "decimal").value,
  };
}
