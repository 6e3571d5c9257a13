import { t } from "../../locales/i18n";
import { markup } from "./markup";
import { renderRow, renderTable } from "./tableMarkup";

const SCHEDULE_E_LINES = { repair: 14, maintenance: 7, supplies: 15 };
const MAX_LISTED_RECORD_NUMBERS = 20;

function listAmountColumns(properties, currency) {
  const columns = Object.entries(SCHEDULE_E_LINES).map(([type, line]) => ({
    header: [
      t(`expenseTypePlural.${type}`),
      currency === "USD" && markup`<br>${t("report.scheduleLine", { line })}`,
    ],
    getCents: (summary) => summary.deductibleCentsByType[type],
  }));
  columns.push({
    header: t("expenseTypePlural.improvement"),
    getCents: (summary) => summary.improvementCents,
  });
  if (properties.some(({ summary }) => summary.notDeductibleCents !== 0)) {
    columns.push({
      header: t("report.notDeductible"),
      getCents: (summary) => summary.notDeductibleCents,
    });
  }
  columns.push({ header: t("report.total"), getCents: (summary) => summary.totalCents });
  return columns.map((column) => ({ ...column, className: "amount" }));
}

function renderPropertyName({ name, units }) {
  const unitNames = units.map((unit) => unit.name).join(", ");
  return [name, unitNames !== name && markup`<div class="secondary">${unitNames}</div>`];
}

function describeMissingReceipts(numbers) {
  const count = numbers.length;
  if (count > MAX_LISTED_RECORD_NUMBERS) return t("report.manyWithoutReceipt", { count });
  return t("report.withoutReceipt", {
    count,
    numbers: numbers.slice(0, -1).join(", "),
    lastNumber: numbers[count - 1],
  });
}

/** Returns a footnote about the open records in `summary`, or false when there are none. */
export function describeOpenRecords({ openCount, openCents }, formatter) {
  return (
    openCount > 0 &&
    t("report.stillOpen", { count: openCount, amount: formatter.formatMoney(openCents) })
  );
}

function listFootnotes({ summary, hasRefunds, numbersWithoutReceipt }, formatter) {
  const improvementCents = summary.deductibleCentsByType.improvement;
  return [
    hasRefunds && t("report.refundsSubtracted"),
    describeOpenRecords(summary, formatter),
    improvementCents !== 0 &&
      t("report.deductibleImprovements", { amount: formatter.formatMoney(improvementCents) }),
    numbersWithoutReceipt.length > 0 && describeMissingReceipts(numbersWithoutReceipt),
  ];
}

export function renderPropertyTable(model, { formatter, user }) {
  const amountColumns = listAmountColumns(model.properties, user.currency);
  const columns = [{ header: t("report.property"), className: "wide" }, ...amountColumns];
  const formatAmounts = (summary) =>
    amountColumns.map((column) => formatter.formatAmount(column.getCents(summary)));

  return renderTable({
    title: t("report.byProperty"),
    columns,
    rows: model.properties.map((property) =>
      renderRow(columns, [renderPropertyName(property), ...formatAmounts(property.summary)]),
    ),
    totalCells: [t("report.total"), ...formatAmounts(model.summary)],
    footnotes: listFootnotes(model, formatter),
  });
}
