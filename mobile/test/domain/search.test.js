import { buildSearchIndex, searchRecords } from "../../src/domain/search";

const units = new Map([
  ["flat", { id: "flat", name: "Café flat" }],
  ["cottage", { id: "cottage", name: "Cottage" }],
]);
const contractors = new Map([["bob", { id: "bob", name: "Bob's Plumbing" }]]);
const records = [
  {
    id: "faucet",
    unitId: "flat",
    date: "2026-01-05",
    title: "Leaking faucet",
    costCents: 8550,
    contractorId: "bob",
  },
  {
    id: "heater",
    unitId: "cottage",
    date: "2026-03-02",
    title: "Leaking heater",
    costCents: 124000,
    notes: "Six-year warranty",
  },
];
const searchIndex = buildSearchIndex(records, units, contractors);

test.each([
  ["part of a title, newest first", "LEAK", ["heater", "faucet"]],
  ["a note", "warranty", ["heater"]],
  ["a unit without its accent", "cafe", ["faucet"]],
  ["a contractor with a typographic apostrophe", "bob’s", ["faucet"]],
  ["a contractor without its apostrophe", "bobs", ["faucet"]],
  ["an amount with a space before its currency symbol", "85,50 €", ["faucet"]],
  ["every word in any order", "cottage leaking", ["heater"]],
  ["a formatted amount", "$1,240.00", ["heater"]],
  ["the start of an amount", "1,2", ["heater"]],
  ["an amount with a decimal comma", "85,50", ["faucet"]],
  ["nothing for a blank query", "  ", []],
  ["nothing for the text of an absent value", "undefined", []],
])("finds %s", (_, query, expectedIds) => {
  expect(searchRecords(searchIndex, query, ".").map((record) => record.id)).toEqual(expectedIds);
});

test.each([
  ["unit 2", "Unit 1", "Unit 2"],
  ["drain flat a", "Flat B", "Flat A, 12 Oak St"],
])("finds for %j no record of %s", (query, otherName, expectedName) => {
  const names = [otherName, expectedName];
  const index = buildSearchIndex(
    names.map((unitId) => ({ unitId, date: "2026-01-05", title: "Drain", costCents: 25000 })),
    new Map(names.map((name) => [name, { id: name, name }])),
    new Map(),
  );

  expect(searchRecords(index, query, ".")).toMatchObject([{ unitId: expectedName }]);
});
