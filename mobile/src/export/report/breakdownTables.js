import { sumBy } from "es-toolkit";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { describeOpenRecords } from "./propertyTable";
import { renderRow, renderTable } from "./tableMarkup";

export function renderCategoryTable({ categoryGroups, recordCount, summary }, { formatter }) {
  const columns = [
    { header: t("report.category"), className: "wide" },
    { header: t("report.records"), className: "amount" },
    { header: t("report.cost"), className: "amount" },
  ];
  return renderTable({
    title: t("report.byCategory"),
    columns,
    rows: categoryGroups.map(({ key: category, entries, totalCents }) =>
      renderRow(columns, [
        t(`category.${category}`),
        entries.length,
        formatter.formatAmount(totalCents),
      ]),
    ),
    totalCells: [t("report.total"), recordCount, formatter.formatAmount(summary.totalCents)],
  });
}

export function renderImprovementTable({ improvements, summary }, { formatter }) {
  if (improvements.length === 0) return null;
  const columns = [
    { header: t("report.number"), className: "number" },
    { header: t("report.date"), className: "date" },
    { header: t("report.work"), className: "wide" },
    { header: t("report.unit"), className: "name" },
    { header: t("report.property"), className: "name" },
    { header: t("report.cost"), className: "amount" },
  ];
  return renderTable({
    title: t("expenseTypePlural.improvement"),
    columns,
    rows: improvements.map(({ number, record, unit, property }) =>
      renderRow(columns, [
        number,
        formatter.formatReportDate(record.date),
        record.title,
        unit.name,
        property.name,
        formatter.formatAmount(getSignedCents(record)),
      ]),
    ),
    totalCells: [t("report.total"), formatter.formatAmount(summary.improvementCents)],
  });
}

export function renderContractorTable(
  { contractorGroups, contractorSummary, summary },
  { formatter },
) {
  if (contractorGroups.length === 0) return null;
  const columns = [
    { header: t("report.contractor"), className: "wide" },
    { header: t("report.trade"), className: "wide" },
    { header: t("report.records"), className: "amount" },
    { header: t("report.paid"), className: "amount" },
  ];
  const otherCents = summary.totalCents - contractorSummary.totalCents;
  return renderTable({
    title: t("report.byContractor"),
    columns,
    rows: contractorGroups.map(({ key: contractor, entries, totalCents }) =>
      renderRow(columns, [
        contractor.name,
        contractor.trade,
        entries.length,
        formatter.formatAmount(totalCents),
      ]),
    ),
    totalCells: [
      t("report.total"),
      sumBy(contractorGroups, (group) => group.entries.length),
      formatter.formatAmount(contractorSummary.totalCents),
    ],
    footnotes: [
      describeOpenRecords(contractorSummary, formatter),
      otherCents !== 0 &&
        t("report.withoutContractor", { amount: formatter.formatMoney(otherCents) }),
    ],
  });
}
