import { addCalendarDays } from "../../src/domain/calendarDate";

const TITLES = ["Leaking faucet", "Air filter", "Replace outlet", "Paint hallway", "Rekey door"];
const CONTRACTOR_NAMES = ["Alder Plumbing", "Bright Electric", "City Locks", ""];
const UNIT_COUNT = 8;

/** Returns a CSV of `rowCount` distinct repairs over ten years, each costing $12.50. */
export function createRepairLog(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const [year, month, day] = addCalendarDays("2017-01-01", index % 3650).split("-");
    return [
      `${month}/${day}/${year}`,
      `Unit ${(index % UNIT_COUNT) + 1}`,
      `${TITLES[index % TITLES.length]} ${index + 1}`,
      CONTRACTOR_NAMES[index % CONTRACTOR_NAMES.length],
      "$12.50",
      `"Invoice ${index + 1}, paid by check"`,
    ].join(",");
  });
  return ["Date,Unit,Description,Contractor,Cost,Notes", ...lines].join("\r\n");
}
