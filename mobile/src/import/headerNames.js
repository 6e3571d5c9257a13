import { mapValues } from "es-toolkit";
import { foldText } from "../domain/text";

const MAX_HEADER_LENGTH = 60;

// Each pattern matches a whole normalized header. A field's patterns are in order of preference.
const HEADER_PATTERNS = mapValues(
  {
    date: [
      "date|datum|fecha|data|when",
      "(transaction|trans|txn|service|repair|work|expense|purchase) date|date of .+",
      "date (paid|completed|done|fixed)|(paid|payment|completed|completion) (date|on)",
      "date [a-z ]+|[a-z ]+ date|day|dated|timestamp|completed|posted|created( at| on)?|buchungstag",
    ],
    credit: [
      "credits?( amount)?|deposits?( amount)?|money in|paid in|income|received|inflow|cash in|in",
      "refunds?( amount)?|refunded|rents?( received)?|rental income",
    ],
    amount: [
      "((total|actual|final|repair|invoice|transaction|expense) )?(amount|amt|costs?)",
      "(debit|withdrawal)s?( amount)?|money out|paid out|outflow|cash out|out",
      "(amount|total|price) (paid|spent)|((grand|line|invoice|order) )?total|(total )?price",
      "paid|spent|spend|charges?|expenses?|payment|fee|bill|sum|value|[$€£]|usd|eur|gbp",
      "betrag|kosten|importe|monto|costo|montant|cout|bedrag|importo|valor",
      "(?!tax|vat|parts?|materials?|labou?r)[a-z ]+ (amount|cost|price)|(amount|cost) [a-z ]+",
    ],
    // Added together when no column holds the whole cost.
    partialAmount: [
      "(parts?|materials?|supplies|labou?r|repairs?|maintenance|cleaning|(sales )?tax|vat)( costs?| amount)?",
    ],
    direction: ["(transaction )?type|debit credit|credit debit|dr cr|income expense|in out"],
    isRefund: ["(is )?refund"],
    taxDeductible: ["(tax )?deductible"],
    expenseType: ["(expense |tax )?type"],
    status: ["([a-z ]+ )?status|done|completed?|fixed"],
    unit: [
      "(rental )?(unit|apt|apartment|flat|suite)( name| number| no| id)?|unit apt|apt unit",
      "property unit|unit property|which unit|wohnung|einheit|unidad|logement|appartement",
    ],
    property: [
      "(property |street |unit )?address|adresse|direccion",
      "(rental )?(property|building|house)( name)?|rental|objekt|propiedad",
    ],
    contractor: [
      "(contractor|vendor|payee|supplier|merchant)( name)?|paid to|(vendor|payee|contractor) (or )?(vendor|payee|contractor|payer)",
      "who( (fixed|did) it)?|(done|fixed|repaired|performed|completed|serviced) by|assigned to",
      "company|(service )?provider|technician|handyman|trades(man|person)|store|counter ?party",
      "name|by|firma|handwerker|proveedor|fournisseur",
    ],
    category: [
      "((expense|repair|tax|schedule e) )?category|kategorie|categoria|categorie",
      "((expense|repair|work|maintenance) )?type|type of [a-z ]+|trade|(gl|expense) account",
    ],
    subcategory: ["sub ?category"],
    title: [
      "title",
      "([a-z ]+ )?description( of [a-z ]+)?|desc|what( [a-z ]+)?",
      "(work|repairs?|job|service|maintenance)( done| performed| completed| made| item| task| details)?",
      "issue|problem|task|item|summary|subject|(transaction )?details?|narrative|particulars|expense",
      "beschreibung|verwendungszweck|descripcion|concepto|libelle|omschrijving|descrizione",
    ],
    quantity: ["qty|quantity"],
    currency: ["currency( code)?"],
    notes: ["notes?|comments?|memo|remarks?"],
  },
  (patterns) => patterns.map((pattern) => new RegExp(`^(${pattern})$`)),
);

/** Reduces "Cost (USD)", "unitName" and "Unit #" to "cost", "unit name" and "unit". */
function normalizeHeader(header) {
  return foldText(header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z]{2})([A-Z][a-z])/g, "$1 $2"))
    .replace(/\(.*\)|\[.*\]|[^a-z\d$€£]/g, " ")
    .replace(/ +/g, " ")
    .trim()
    .replace(/ (in )?([$€£]|usd|eur|gbp|cad|aud|nzd|chf)$/, "");
}

/** Returns how well `header` names `field`: 0 is best, and -1 is not at all. */
export function rankHeader(header, field) {
  const name = normalizeHeader(header);
  return HEADER_PATTERNS[field].findIndex((pattern) => pattern.test(name));
}

const ALL_PATTERNS = Object.values(HEADER_PATTERNS).flat();

export function isKnownHeader(cell) {
  const name = normalizeHeader(String(cell));
  return ALL_PATTERNS.some((pattern) => pattern.test(name));
}
