import { t } from "../../locales/i18n";
import {
  renderCategoryTable,
  renderContractorTable,
  renderImprovementTable,
} from "./breakdownTables";
import { renderDocument } from "./htmlDocument";
import { markup } from "./markup";
import { renderPropertyTable } from "./propertyTable";
import { listAppendixFiles } from "./reportFiles";
import { createReportFormatter } from "./reportFormatter";
import { createReportModel } from "./reportModel";
import { renderFootnote } from "./tableMarkup";
import { renderUnitTable } from "./unitTable";

function renderHeader({ summary, unitGroups, recordCount }, { formatter, range, user }) {
  const scope = [
    t("exportFile.range", {
      start: formatter.formatReportDate(range.start),
      end: formatter.formatFullDate(range.end),
    }),
    t("common.unitCount", { count: unitGroups.length }),
    t("common.recordCount", { count: recordCount }),
    user.currency,
  ];
  const renderFigure = (label, cents) =>
    markup`<div class="figure"><span class="secondary">${label}</span><b>${formatter.formatMoney(cents)}</b></div>`;

  return markup`<header>
    <div class="wide"><h1>${t("report.title")}</h1>${scope.join(" · ")}</div>
    ${renderFigure(t("report.markedDeductible"), summary.deductibleCents)}
    ${renderFigure(t("report.total"), summary.totalCents)}
  </header>`;
}

function renderByline({ formatter, user, today, ledger, options, selectedUnits }) {
  const sentences = [
    t("report.preparedBy", { email: user.email, date: formatter.formatFullDate(today) }),
    selectedUnits.length > 0 && t("report.selectedUnitsOnly"),
    listAppendixFiles(ledger, options).length > 0 && t("report.appendixNote"),
  ];
  return renderFootnote(sentences);
}

/**
 * @param {object} request See `exportRecords`.
 * @param {object} resources
 * @param {string} resources.languageTag
 * @param {{weight: string, base64: string}[]} resources.fonts
 * @param {Map<string, string>} resources.thumbnails Base64 JPEG data by attachment id.
 */
export function renderReportHtml(request, { languageTag, fonts, thumbnails }) {
  const model = createReportModel(request.ledger);
  const context = {
    ...request,
    thumbnails,
    formatter: createReportFormatter(request, languageTag),
  };
  const sections = [
    renderHeader(model, context),
    renderByline(context),
    renderPropertyTable(model, context),
    renderCategoryTable(model, context),
    renderImprovementTable(model, context),
    renderContractorTable(model, context),
    model.unitGroups.map((unitGroup) => renderUnitTable(unitGroup, context)),
  ];
  return renderDocument(markup`${sections}`, fonts);
}
