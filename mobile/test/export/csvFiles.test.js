import { parse } from "papaparse";
import { createFakeDevice } from "../support/createFakeDevice";
import { createEnvironment, runExport } from "./exportHarness";

async function exportRows(records, { locale = {}, delimiter = "," } = {}) {
  const environment = createEnvironment({ device: createFakeDevice({ locale }) });
  const { bytes } = await runExport({ format: "csv", records }, environment);
  return parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true, delimiter })
    .data;
}

test("starts with the UTF-8 byte order mark that Excel needs", async () => {
  const { bytes } = await runExport({ format: "csv" });

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ["US", ".", ",", "1234.50"],
  ["DE", ",", ";", "1234,50"],
  ["CH", ".", ";", "1234.50"],
])(
  "uses the separators of Excel in %s",
  async (regionCode, decimalSeparator, delimiter, expectedCost) => {
    const [row] = await exportRows([{ costCents: 123450 }], {
      locale: { regionCode, decimalSeparator },
      delimiter,
    });

    expect(row.Cost).toBe(expectedCost);
  },
);

test("writes a refund as a negative number", async () => {
  const [row] = await exportRows([{ costCents: 1815, isRefund: true }]);

  expect(row).toMatchObject({ Cost: "-18.15", Refund: "Yes" });
});

test("writes the title =1+1 as text", async () => {
  const [row] = await exportRows([{ title: "=1+1" }]);

  expect(row.Title).toBe("'=1+1");
});

test("keeps quotes, delimiters, line breaks and any script in one cell", async () => {
  const notes = 'Bob said "replace it", again;\nCañería 水管 🚰';

  expect(await exportRows([{ notes }])).toEqual([expect.objectContaining({ Notes: notes })]);
});
