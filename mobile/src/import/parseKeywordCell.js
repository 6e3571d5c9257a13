// Parsers for cells that hold one of a few words. Each returns null for any other text.
import { CATEGORIES } from "../domain/recordOptions";

function createKeywordParser(rules) {
  return (cell) => {
    if (cell === "") return null;
    return rules.find(([, pattern]) => pattern.test(cell))?.[0] ?? null;
  };
}

export const parseBoolean = createKeywordParser([
  [true, /^(yes|y|true|1|x|✓|✔)$/i],
  [false, /^(no|n|false|0)$/i],
]);

export const parseStatus = createKeywordParser([
  ["done", /^(done|completed?|closed|fixed|finished|resolved|paid|yes|y|true|x|✓|✔)$/i],
  ["open", /^(open|new|pending|scheduled|in progress|to ?do|waiting|on hold|no|n|false)$/i],
  ["open", /^not (done|started|fixed)$/i],
]);

export const parseExpenseType = createKeywordParser([
  ["repair", /^repairs?$/i],
  ["maintenance", /^maintenance$/i],
  ["supplies", /^supplies$/i],
  ["improvement", /^((capital )?improvements?|capex)$/i],
]);

export const parseDirection = createKeywordParser([
  ["in", /^(credit|cr|c|income|revenue|deposit|in|refund)$/i],
  ["out", /^(debit|dr|d|expenses?|withdrawal|out|check|purchase)$/i],
]);

export function parseCategory(cell) {
  const category = String(cell).toLowerCase();
  return CATEGORIES.includes(category) ? category : null;
}
