import { getExportFileName } from "../../src/export/fileNames";
import { createRequest } from "./exportHarness";

test.each([
  ["Maintenance report 2026.pdf", {}],
  [
    "Maintenance records 2026-03-01 to 2026-03-31.csv",
    { format: "csv", range: { start: "2026-03-01", end: "2026-03-31" } },
  ],
  ["Maintenance report 2026 Apt 2 3.pdf", { selectedUnits: [{ name: "Apt #2/3" }] }],
])("names an export %s", (expectedName, requestFields) => {
  expect(getExportFileName(createRequest(requestFields))).toBe(expectedName);
});
