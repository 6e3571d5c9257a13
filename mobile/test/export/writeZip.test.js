import { strFromU8, unzipSync } from "fflate";
import { exportAllData } from "../../src/export/createExport";
import {
  createEnvironment,
  createRequest,
  createRowMap,
  INVOICE,
  PHOTO,
  RECEIPT,
  runExport,
} from "./exportHarness";

async function exportArchive(records) {
  return unzipSync((await runExport({ format: "zip", records })).bytes);
}

async function exportAllDataArchive({ withFiles }) {
  const environment = createEnvironment();
  const { uri } = await exportAllData(
    {
      ...createRequest({ records: [{ attachments: [PHOTO] }] }),
      units: createRowMap("units", [
        { id: "unit", name: "Unit 2B", problemNotes: "Slow drain", archived: true },
      ]),
      contractors: createRowMap("contractors", [{ id: "bob", name: "Bob", phone: "+1 555 0100" }]),
      reminders: createRowMap("reminders", [
        { id: "filter", unitId: "unit", title: "Air filter", nextDue: "2027-02-01" },
      ]),
      withFiles,
    },
    environment,
  );
  return unzipSync(environment.device.files.readUri(uri));
}

test("names each file after its record", async () => {
  const archive = await exportArchive([{ attachments: [PHOTO, RECEIPT, INVOICE] }]);

  expect(Object.keys(archive)).toEqual([
    "Records.csv",
    "Receipts/001a 2026-03-04 Unit 2B - Leaking faucet.jpg",
    "Receipts/001b 2026-03-04 Unit 2B - Leaking faucet - Invoice #7 (final).pdf",
    "Photos/001 2026-03-04 Unit 2B - Leaking faucet.jpg",
  ]);
});

test("stores an original byte for byte", async () => {
  const content = Buffer.alloc(200_000, "%PDF invoice");

  const [, storedBytes] = Object.values(
    await exportArchive([{ attachments: [{ ...INVOICE, content }] }]),
  );

  expect(content.equals(storedBytes)).toBe(true);
});

test("removes path separators and reserved characters from a name", async () => {
  const archive = await exportArchive([{ title: '../..\\a: "b"?', attachments: [PHOTO] }]);

  expect(Object.keys(archive)[1]).toBe("Photos/001 2026-03-04 Unit 2B - .. .. a b.jpg");
});

test("keeps a name within 255 bytes", async () => {
  const archive = await exportArchive([{ title: "水".repeat(100), attachments: [INVOICE] }]);

  expect(Buffer.byteLength(Object.keys(archive)[1].split("/")[1])).toBeLessThanOrEqual(255);
});

test("gives each of a record's 40 photos its own name", async () => {
  const archive = await exportArchive([{ attachments: Array(40).fill(PHOTO) }]);

  expect(Object.keys(archive)).toHaveLength(41);
});

test("lists a file that cannot be downloaded inside the archive", async () => {
  const archive = await exportArchive([{ attachments: [{ ...RECEIPT, isUnavailable: true }] }]);

  expect(strFromU8(archive["Missing files.txt"])).toContain(
    "Receipts/001 2026-03-04 Unit 2B - Leaking faucet.jpg",
  );
});

test.each([
  ["Units.csv", "Unit 2B,,Slow drain,Yes"],
  ["Contractors.csv", "Bob,,'+1 555 0100,,"],
  ["Reminders.csv", "Unit 2B,Air filter,1,Month,2027-02-01,9:00,Yes,"],
])("the export of all data includes %s", async (path, expectedRow) => {
  const archive = await exportAllDataArchive({ withFiles: true });

  expect(strFromU8(archive[path]).split("\r\n")[1]).toBe(expectedRow);
});

test.each([true, false])("the export of all data follows withFiles=%s", async (withFiles) => {
  const paths = Object.keys(await exportAllDataArchive({ withFiles }));

  expect(paths.some((path) => path.startsWith("Photos/"))).toBe(withFiles);
});
