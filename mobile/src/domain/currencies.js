import { data as isoCurrencies } from "currency-codes";
import { partition } from "es-toolkit";
import { foldText } from "./text";

// ISO 4217 lists metals, bond units and test codes under placeholder countries such as "ZZ08_Gold".
const isIssuedByCountry = (currency) => !/^zz\d/i.test(currency.countries[0]);

/** Returns the {code, name} of each currency that matches `query`, with `preferredCodes` first. */
export function searchCurrencies(query, preferredCodes) {
  const foldedQuery = foldText(query);
  const matches = isoCurrencies
    .filter(isIssuedByCountry)
    .filter(({ code, currency, countries }) =>
      foldText(`${code} ${currency} ${countries}`).includes(foldedQuery),
    )
    .map(({ code, currency }) => ({ code, name: currency }));
  return partition(matches, ({ code }) => preferredCodes.includes(code)).flat();
}
