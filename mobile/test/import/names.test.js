import { mergeSource } from "../../src/import/choices";
import { NO_TARGET_KEY } from "../../src/import/matchNames";
import { createWorkbook, indexById, planFile } from "./importHarness";

const listUnitNames = (plan) => plan.records.map((record) => record.unitName);

function createLines(headers, values) {
  return [`Date,Work,Cost,${headers}`, ...values.map((value) => `1/14/26,Tap,85,${value}`)];
}

function createSheets(sheetNames, extraColumn = []) {
  const rows = [
    ["Date", "Work", "Cost", extraColumn[0]],
    ["2026-01-14", "Tap", 85, extraColumn[1]],
  ];
  return createWorkbook(Object.fromEntries(sheetNames.map((name) => [name, rows])));
}

describe("matching", () => {
  test("ignores case and spacing in the names of existing rows", async () => {
    const existing = {
      units: indexById([{ id: "unit", name: "Unit 2B", address: null }]),
      contractors: indexById([{ id: "contractor", name: "Alder Plumbing" }]),
    };

    const { items } = await planFile(createLines("Unit,Vendor", ["unit2b,ALDER  plumbing"]), {
      existing,
    });

    expect(items).toMatchObject([{ unit: { id: "unit" }, contractor: { id: "contractor" } }]);
  });

  test("keeps apart units of one name at two properties", async () => {
    const plan = await planFile(createLines("Unit,Property", ["1A,14 Alder", "1A,220 Birch"]));

    expect(listUnitNames(plan)).toEqual(["1A, 14 Alder", "1A, 220 Birch"]);
  });

  test.each([
    ["14 Alder St.", "unit"],
    ["220 Birch Lane", undefined],
  ])("compares the address %s with that of an existing unit", async (address, expectedId) => {
    const existing = { units: indexById([{ id: "unit", name: "1A", address: "14 Alder Street" }]) };

    const { items } = await planFile(createLines("Unit,Property", [`1A,${address}`]), { existing });

    expect(items[0].unit.id).toBe(expectedId);
  });

  test("creates no contractor for a placeholder", async () => {
    expect((await planFile(createLines("Vendor", ["n/a", "-"]))).contractors).toEqual([]);
  });

  test("reports a plan that exceeds the account's unit limit", async () => {
    const unitNames = Array.from({ length: 501 }, (_, index) => `Unit ${index}`);

    const plan = await planFile(createLines("Unit", unitNames));

    expect(plan.exceededLimit).toEqual({ type: "units", maxCount: 500 });
  });
});

describe("merging", () => {
  test("moves earlier merges along with their target", async () => {
    const lines = createLines("Unit", ["2B", "Apt 2B", "Unit 2B"]);
    const { choices, units } = await planFile(lines);
    const [first, second, third] = units.map(({ source }) => source.key);

    const firstMerge = mergeSource(choices, "units", first, second);
    const plan = await planFile(lines, {
      choices: mergeSource(firstMerge, "units", second, third),
    });

    expect(listUnitNames(plan)).toEqual(["Unit 2B", "Unit 2B", "Unit 2B"]);
  });

  test("can leave the records of a payee with no contractor", async () => {
    const lines = createLines("Payee", ["Myself"]);
    const { choices, contractors } = await planFile(lines);

    const merge = mergeSource(choices, "contractors", contractors[0].source.key, NO_TARGET_KEY);

    expect((await planFile(lines, { choices: merge })).records[0].contractorName).toBeNull();
  });
});

describe("rows with no unit", () => {
  test.each([
    [{ source: "name", name: "Garage" }, ["2B", "Garage"]],
    [{ source: "rowAbove" }, ["2B", "2B"]],
    [{ source: "none" }, ["2B"]],
  ])("follow the answer %j", async (unit, expectedNames) => {
    const plan = await planFile(createLines("Unit", ["2B", ""]), {
      choices: { answers: { unit } },
    });

    expect(listUnitNames(plan)).toEqual(expectedNames);
  });

  test("can take the headings above them", async () => {
    const lines = ["Unit 1A", "Date,Work,Cost", "1/14/26,Tap,85", "Unit 2B", "1/15/26,Door,40"];

    const plan = await planFile(lines, { choices: { answers: { unit: { source: "heading" } } } });

    expect(listUnitNames(plan)).toEqual(["Unit 1A", "Unit 2B"]);
  });

  test("take the names of their sheets by default", async () => {
    const plan = await planFile(await createSheets(["1A", "Garden Cottage"]));

    expect(listUnitNames(plan)).toEqual(["1A", "Garden Cottage"]);
  });

  test.each(["Sheet1", "2026", "Repairs March 2026", "Jan 26", "2025-26"])(
    "are not offered the sheet name %s",
    async (sheetName) => {
      const { questions } = await planFile(await createSheets([sheetName]));

      expect(questions).toMatchObject([{ type: "unit", nameSources: [] }]);
    },
  );
});

describe("sheets", () => {
  test("share their units when each is a year", async () => {
    const plan = await planFile(await createSheets(["2025", "2026"], ["Unit", "Upper"]));

    expect(plan).toMatchObject({ units: [{ recordCount: 2 }], questions: [] });
  });

  test("have units of their own when the answer is that each is a property", async () => {
    const bytes = await createSheets(["Alder", "Birch"], ["Unit", "Upper"]);

    const plan = await planFile(bytes, { choices: { answers: { sheetUnits: "separate" } } });

    expect(listUnitNames(plan)).toEqual(["Upper, Alder", "Upper, Birch"]);
  });

  test("report their rows when excluded", async () => {
    const bytes = await createSheets(["1A", "Quotes"]);

    const plan = await planFile(bytes, { choices: { excludedSheetNames: ["Quotes"] } });

    expect(plan.skippedRows).toMatchObject([{ sheetName: "Quotes", rowNumber: 2, cause: "sheet" }]);
  });
});
