import { isPdf } from "../../domain/attachments";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { renderDocument } from "./htmlDocument";
import { markup } from "./markup";
import { getReceiptLabel, MAX_INVOICE_PAGE_COUNT } from "./reportFiles";
import { createReportFormatter } from "./reportFormatter";

function renderPlaceholder({ attachment }, omissionReason) {
  return markup`<div class="placeholder">
    <b>${t(isPdf(attachment) ? "report.pdfUnavailable" : "report.photoUnavailable")}</b>
    <p>${attachment.fileName}</p>
    <p class="secondary">${t(`report.omission.${omissionReason}`, { maximum: MAX_INVOICE_PAGE_COUNT })}</p>
  </div>`;
}

function renderPage({ file, pageIndex, pageCount, omissionReason }, formatter) {
  const { number, record, unit, contractor } = file.entry;
  const title = t(pageCount > 1 ? "report.receiptPageTitle" : "report.receiptTitle", {
    label: getReceiptLabel(file),
    pageNumber: pageIndex + 1,
    pageCount,
  });
  const facts = [
    t("report.recordNumber", { number }),
    formatter.formatFullDate(record.date),
    unit.name,
    contractor?.name,
  ];

  // Each line is kept from wrapping, because the receipt is drawn at a fixed distance from the top.
  return markup`<article>
    <header>
      <div class="wide">
        <h2>${title}</h2>
        <p class="single-line">${record.title}</p>
        <p class="single-line secondary">${facts.filter(Boolean).join(" · ")}</p>
      </div>
      <div class="figure">
        <span class="secondary">${t("report.recordedCost")}</span>
        <b>${formatter.formatMoney(getSignedCents(record))}</b>
      </div>
    </header>
    ${omissionReason && renderPlaceholder(file, omissionReason)}
  </article>`;
}

/** Renders one labelled page for each of `appendixPages`, with empty space for its receipt. */
export function renderAppendixHtml(request, { languageTag, fonts, appendixPages }) {
  const formatter = createReportFormatter(request, languageTag);
  return renderDocument(markup`${appendixPages.map((page) => renderPage(page, formatter))}`, fonts);
}
