import { markup } from "./markup";

/** A column is `{header, className}`. `details` spans the row below its cells. */
export function renderRow(columns, cells, { className = "", details } = {}) {
  const cellsMarkup = columns.map(
    (column, index) => markup`<div class="${column.className}">${cells[index]}</div>`,
  );
  return markup`<div class="row ${className}"><div class="cells">${cellsMarkup}</div>${details}</div>`;
}

/** Joins the `sentences` that are not false. */
export function renderFootnote(sentences) {
  const text = sentences.filter(Boolean).join(" ");
  return text && markup`<p class="secondary footnote">${text}</p>`;
}

function renderTotalRow([label, ...amounts]) {
  const columns = [{ className: "wide" }, ...amounts.map(() => ({ className: "amount" }))];
  return renderRow(columns, [label, ...amounts], { className: "total" });
}

/** Keeps the title with the first row, and the total with the last, across page breaks. */
export function renderTable({ title, columns, rows, totalCells, footnotes = [] }) {
  const headers = columns.map((column) => column.header);
  const head = markup`<h2>${title}</h2>${renderRow(columns, headers, { className: "head" })}`;
  const foot = [renderTotalRow(totalCells), renderFootnote(footnotes)];
  const blocks = rows.map(
    (row, index) =>
      markup`<div class="unbroken">${index === 0 && head}${row}${index === rows.length - 1 && foot}</div>`,
  );
  return markup`<section>${blocks}</section>`;
}
