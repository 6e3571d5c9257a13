import { listEntryFiles } from "../../src/export/ledger";
import { renderReportHtml } from "../../src/export/report/reportHtml";
import { createRequest, INVOICE, PHOTO, RECEIPT } from "./exportHarness";

/** Each thumbnail's data is its attachment's id. */
function renderHtml(requestFields) {
  const request = createRequest(requestFields);
  const ids = listEntryFiles(request.ledger)
    .filter(({ attachment }) => !attachment.isUnavailable)
    .map(({ attachment }) => attachment.id);
  return renderReportHtml(request, {
    languageTag: "en-US",
    fonts: [],
    thumbnails: new Map(ids.map((id) => [id, id])),
  });
}

function renderText(requestFields) {
  return renderHtml(requestFields)
    .split("<body>")[1]
    .replace(/(<[^>]*>|\s)+/g, " ");
}

test("states the range, counts, currency and totals in the header", () => {
  const text = renderText({
    records: [{ costCents: 10000 }, { costCents: 5000, taxDeductible: false }],
  });

  expect(text).toContain(
    "Jan 1 to Dec 31, 2026 · 1 unit · 2 records · USD Marked deductible $100.00 Total $150.00",
  );
});

test("subtracts a refund from the total", () => {
  expect(
    renderText({ records: [{ costCents: 21240 }, { costCents: 1815, isRefund: true }] }),
  ).toContain("Total $194.25");
});

test.each([
  ["Unit 1, 5 Elm Ave", "Unit 1, 5 Elm Ave"],
  ["15 Elm Ave", "15 Elm Ave, 5 Elm Ave."],
])("heads the records of %j at 5 Elm Ave. with %j", (name, expectedHeading) => {
  const html = renderHtml({ units: [{ id: "unit", name, address: "5 Elm Ave." }] });

  expect(html).toContain(`<h2>${expectedHeading}</h2>`);
});

test("totals the units at one address by expense type", () => {
  const text = renderText({
    units: ["1A", "2B"].map((name) => ({ id: name, name, address: "14 Alder Street" })),
    records: [
      { unitId: "1A", costCents: 100 },
      { unitId: "2B", costCents: 200, expenseType: "maintenance" },
      { unitId: "2B", costCents: 300, expenseType: "supplies" },
      { unitId: "1A", costCents: 400, expenseType: "improvement", taxDeductible: false },
      { unitId: "1A", costCents: 500, taxDeductible: false },
    ],
  });

  expect(text).toContain(
    "Improvements Not deductible Total 14 Alder Street 1A, 2B 1.00 2.00 3.00 4.00 5.00 15.00",
  );
});

test("has no column for expenses that are not deductible when there are none", () => {
  expect(renderText()).not.toContain("Not deductible");
});

test("names the Schedule E lines for USD", () => {
  expect(renderText()).toContain(
    "Repairs Sch. E line 14 Maintenance Sch. E line 7 Supplies Sch. E line 15",
  );
});

test("names no Schedule E line for another currency", () => {
  expect(renderText({ user: { email: "a@example.com", currency: "GBP" } })).not.toContain("Sch. E");
});

test("lists categories from the largest total", () => {
  const text = renderText({
    records: [
      { category: "locks", costCents: 100 },
      { category: "hvac", costCents: 900 },
    ],
  });

  expect(text).toContain("HVAC 1 9.00 Locks 1 1.00 Total 2 10.00");
});

test("itemises improvements", () => {
  const text = renderText({
    records: [{ title: "New heat pump", expenseType: "improvement", costCents: 220000 }],
  });

  expect(text).toMatch(/Improvements No\. .* 1 Mar 4 New heat pump Unit 2B Unit 2B 2,200\.00/);
});

test("says when the deductible total includes an improvement", () => {
  expect(renderText({ records: [{ expenseType: "improvement", costCents: 9000 }] })).toContain(
    "includes $90.00 of improvements",
  );
});

test("totals the amounts paid to each contractor", () => {
  const text = renderText({
    contractors: [{ id: "alder", name: "Alder Plumbing", trade: "Plumber" }],
    records: [
      { contractorId: "alder", costCents: 100 },
      { contractorId: "alder", costCents: 250 },
      { costCents: 700 },
    ],
  });

  expect(text).toContain("Alder Plumbing Plumber 2 3.50");
});

test("states the amount that is still open", () => {
  expect(renderText({ records: [{ status: "open", costCents: 18000 }] })).toContain(
    "Includes $180.00 from 1 record that is still open.",
  );
});

test("names the deductible records that have no receipt", () => {
  const text = renderText({
    records: [{ costCents: 100 }, { costCents: 100, attachments: [RECEIPT] }, { costCents: 100 }],
  });

  expect(text).toContain("Deductible records 1 and 3 have no receipt.");
});

test("adds the year to each date when the range spans two years", () => {
  expect(renderText({ range: { start: "2025-04-06", end: "2026-04-05" } })).toContain(
    "1 Mar 4, 2026 Leaking faucet",
  );
});

test("says when the landlord chose only some units", () => {
  expect(renderText({ selectedUnits: [{ name: "Unit 2B" }] })).toContain(
    "Covers only the units named below.",
  );
});

test("escapes user text in every field", () => {
  const text = "<script>alert(1)</script>";

  const html = renderHtml({
    user: { email: text, currency: "USD" },
    units: [{ id: "unit", name: text, address: `${text}.` }],
    contractors: [{ id: "contractor", name: text, trade: text }],
    records: [
      {
        title: text,
        notes: text,
        contractorId: "contractor",
        expenseType: "improvement",
        attachments: [{ ...INVOICE, fileName: text }],
      },
    ],
  });

  expect(html).not.toContain("<script>");
});

test("forbids scripts and network requests", () => {
  expect(renderHtml()).toContain(
    `http-equiv="Content-Security-Policy" content="default-src 'none';`,
  );
});

test("shows a receipt added after four photos as the first of four thumbnails", () => {
  const html = renderHtml({ records: [{ attachments: [PHOTO, PHOTO, PHOTO, PHOTO, RECEIPT] }] });

  expect(html.match(/record-0-\d/g)).toEqual([
    "record-0-4",
    "record-0-0",
    "record-0-1",
    "record-0-2",
  ]);
});

test('shows "photo unavailable" in place of a photo that has no thumbnail', () => {
  expect(renderText({ records: [{ attachments: [{ ...PHOTO, isUnavailable: true }] }] })).toContain(
    "photo unavailable",
  );
});

test("omits photos on request", () => {
  expect(
    renderHtml({ records: [{ attachments: [PHOTO] }], options: { withPhotos: false } }),
  ).not.toContain("<img");
});

test("omits notes on request", () => {
  expect(
    renderText({ records: [{ notes: "Private" }], options: { withNotes: false } }),
  ).not.toContain("Private");
});

test("refers to each of a record's receipts in the appendix", () => {
  expect(
    renderText({ records: [{ attachments: [RECEIPT, INVOICE] }], options: { withAppendix: true } }),
  ).toContain("R1a, R1b");
});
