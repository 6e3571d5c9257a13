import { createRequest } from "./exportHarness";

function listProperties(units) {
  const { ledger } = createRequest({ units, records: units.map(({ id }) => ({ unitId: id })) });
  return [...new Set(ledger.map((entry) => entry.property))].map(({ name }) => name);
}

function listRecordIds(rows) {
  return createRequest(rows).ledger.map(({ record }) => record.id);
}

test("numbers records by unit name, then by date", () => {
  const { ledger } = createRequest({
    units: [
      { id: "ten", name: "Unit 10" },
      { id: "two", name: "Unit 2" },
    ],
    records: [
      { title: "Third", unitId: "ten", date: "2026-01-01" },
      { title: "Second", unitId: "two", date: "2026-06-01" },
      { title: "First", unitId: "two", date: "2026-02-01" },
    ],
  });

  expect(ledger.map(({ number, record }) => `${number} ${record.title}`)).toEqual([
    "1 First",
    "2 Second",
    "3 Third",
  ]);
});

test("treats addresses that differ in case, spacing or punctuation as one property", () => {
  expect(
    listProperties([
      { id: "a", name: "1A", address: "14 Alder St." },
      { id: "b", name: "2B", address: "14  alder st" },
    ]),
  ).toEqual(["14 Alder St."]);
});

test("treats each unit with no address as its own property", () => {
  expect(
    listProperties([
      { id: "a", name: "Cottage" },
      { id: "b", name: "Loft" },
    ]),
  ).toEqual(["Cottage", "Loft"]);
});

test("gives a record whose contractor was deleted no contractor", () => {
  expect(createRequest({ records: [{ contractorId: "deleted" }] }).ledger[0].contractor).toBeNull();
});

test("numbers records saved together the same in whichever order they are loaded", () => {
  const createdAt = "2026-03-04T10:00:00.000Z";
  const records = [
    { id: "a", createdAt },
    { id: "b", createdAt },
  ];

  expect(listRecordIds({ records: [...records].reverse() })).toEqual(listRecordIds({ records }));
});

test("numbers units of one name the same in whichever order their records are loaded", () => {
  const units = [
    { id: "first", name: "Loft" },
    { id: "second", name: "Loft" },
  ];
  const records = [
    { id: "a", unitId: "first" },
    { id: "b", unitId: "second" },
  ];

  expect(listRecordIds({ units, records: [...records].reverse() })).toEqual(
    listRecordIds({ units, records }),
  );
});
