import { getCellText, isFilled } from "./cells";
import { rankHeader } from "./headerNames";
import {
  parseBoolean,
  parseCategory,
  parseDirection,
  parseExpenseType,
  parseStatus,
} from "./parseKeywordCell";

const KEYWORD_PARSERS = {
  category: parseCategory,
  status: parseStatus,
  expenseType: parseExpenseType,
  taxDeductible: parseBoolean,
  isRefund: parseBoolean,
  direction: parseDirection,
};
const LINE_BREAK_OR_TAB = /[^\S ]\s*/g;

function getNoteLabel({ header }) {
  return header === "" || rankHeader(header, "notes") >= 0 ? "" : `${header.replace(/:$/, "")}: `;
}

function joinCells(cells) {
  const text = cells.length === 1 ? getCellText(cells[0]) : cells.map(getCellText).join(" · ");
  return text.replace(LINE_BREAK_OR_TAB, " ");
}

/**
 * Sorts the filled cells of each row by `fields[index]`, the field of each column. A word that a
 * keyword column does not recognize is also kept as a note.
 *
 * @returns {{row: object, noteLines: string[], getCells: Function, getText: Function}[]}
 *   `getText(field)` returns the field's cells on one line.
 */
export function mapRows(layout, fields) {
  const noteLabels = layout.columns.map(getNoteLabel);

  return layout.rows.map((row) => {
    const cellsByField = {};
    const textByField = {};
    const noteLines = [];
    row.cells.forEach((cell, index) => {
      if (!isFilled(cell)) return;
      const field = fields[index] === "partialAmount" ? "amount" : fields[index];
      (cellsByField[field] ??= []).push(cell);
      if (field === "notes" || KEYWORD_PARSERS[field]?.(cell) === null) {
        noteLines.push(noteLabels[index] + getCellText(cell));
      }
    });

    return {
      row,
      noteLines,
      getCells: (field) => cellsByField[field] ?? [],
      getText: (field) =>
        cellsByField[field] ? (textByField[field] ??= joinCells(cellsByField[field])) : "",
    };
  });
}
