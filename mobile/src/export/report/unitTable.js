import { isPdf } from "../../domain/attachments";
import { getSignedCents } from "../../domain/totals";
import { getAddressLine } from "../../domain/unitAddress";
import { t } from "../../locales/i18n";
import { markup } from "./markup";
import { getReceiptLabel, selectThumbnailAttachments } from "./reportFiles";
import { renderRow, renderTable } from "./tableMarkup";

function renderWork({ record, unit }, { getLabel }) {
  // The unit is repeated because a page can begin in the middle of a unit's table.
  const facts = [
    unit.name,
    getLabel(`category.${record.category}`),
    getLabel(`expenseType.${record.expenseType}`),
  ];
  const isImprovement = record.expenseType === "improvement";
  const flags = [
    record.isRefund && "report.refund",
    record.status === "open" && "status.open",
    !isImprovement && !record.taxDeductible && "report.notDeductible",
    isImprovement && record.taxDeductible && "report.markedDeductible",
  ]
    .filter(Boolean)
    .map((key) => markup` · <span class="flag">${getLabel(key)}</span>`);
  return markup`<b>${record.title}</b><div class="secondary">${facts.join(" · ")}${flags}</div>`;
}

function describeReceipts(entry, { formatter, options }) {
  if (entry.receipts.length === 0) return formatter.getLabel("report.noReceipt");
  if (!options.withAppendix) return formatter.getLabel("report.receiptOnFile");
  return entry.receipts.map((attachment) => getReceiptLabel({ entry, attachment })).join(", ");
}

function renderThumbnail(attachment, { formatter, thumbnails }) {
  if (isPdf(attachment)) {
    return markup`<div class="thumbnail tile"><b>${formatter.getLabel("report.pdf")}</b>${attachment.fileName}</div>`;
  }
  const base64 = thumbnails.get(attachment.id);
  if (!base64) {
    return markup`<div class="thumbnail tile unavailable">${formatter.getLabel("report.photoUnavailable")}</div>`;
  }
  // Base64 has no character to escape, and scanning it would dominate the rendering time.
  return { html: `<img class="thumbnail" alt="" src="data:image/jpeg;base64,${base64}">` };
}

function renderThumbnails(entry, context) {
  const attachments = selectThumbnailAttachments(entry);
  const hiddenCount = entry.receipts.length + entry.photos.length - attachments.length;
  return [
    attachments.map((attachment) => renderThumbnail(attachment, context)),
    hiddenCount > 0 &&
      markup`<div class="secondary">${t("report.moreFiles", { count: hiddenCount })}</div>`,
  ];
}

function renderRecord(columns, entry, context) {
  const { formatter, options } = context;
  const { record } = entry;
  const cells = [
    entry.number,
    formatter.formatReportDate(record.date),
    renderWork(entry, formatter),
    entry.contractor?.name,
    describeReceipts(entry, context),
    formatter.formatAmount(getSignedCents(record)),
  ];
  const notes = options.withNotes && record.notes && markup`<p class="notes">${record.notes}</p>`;
  const thumbnails = options.withPhotos && renderThumbnails(entry, context);
  return renderRow(columns, cells, {
    details: markup`<div class="details">${notes}${thumbnails}</div>`,
  });
}

export function renderUnitTable({ key: unit, entries, totalCents }, context) {
  const columns = [
    { header: t("report.number"), className: "number" },
    { header: t("report.date"), className: "date" },
    { header: t("report.work"), className: "wide" },
    { header: t("report.fixedBy"), className: "name" },
    { header: t("report.receipt"), className: "receipt" },
    { header: t("report.cost"), className: "amount" },
  ];
  return renderTable({
    title: [unit.name, getAddressLine(unit)].filter(Boolean).join(", "),
    columns,
    rows: entries.map((entry) => renderRecord(columns, entry, context)),
    totalCells: [
      t("report.unitTotal", { unitName: unit.name }),
      context.formatter.formatAmount(totalCents),
    ],
  });
}
