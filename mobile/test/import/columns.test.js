import { setAnswer, setColumnField } from "../../src/import/choices";
import { planFile } from "./importHarness";

async function planRecord(headerLine, rowLine) {
  return (await planFile([headerLine, rowLine])).records[0];
}

test.each([
  "Date,Unit,Description,Contractor,Cost",
  "Date of repair,Apt #,Work performed,Paid to,Amount ($)",
  "transaction_date,unit_name,item,vendor_name,total_usd",
  "ServiceDate,Flat,Issue,Who fixed it?,Price:",
])("maps the headers %s", async (headerLine) => {
  expect(await planRecord(headerLine, "1/14/26,2B,Tap,Joe,85")).toMatchObject({
    date: "2026-01-14",
    unitName: "2B",
    title: "Tap",
    contractorName: "Joe",
    costCents: 8500,
  });
});

test("decides the meaning of Expense and Paid by their values", async () => {
  expect(await planRecord("Date,Expense,Paid,Amount", "1/14/26,Tap,Yes,85")).toMatchObject({
    title: "Tap",
    costCents: 8500,
    notes: "Paid: Yes",
  });
});

test.each([
  ["payee", "Date,Payee,Category,Cost", "1/14/26,Joe,Plumbing,85", "Joe"],
  ["category", "Date,Category,Cost", "1/14/26,Plumbing,85", "Plumbing"],
])("uses the %s when there is no title column", async (_, headerLine, rowLine, expectedTitle) => {
  expect((await planRecord(headerLine, rowLine)).title).toBe(expectedTitle);
});

test("keeps the whole of an over-long title in the notes", async () => {
  const title = "x".repeat(101);

  expect(await planRecord("Date,Title", `1/14/26,${title}`)).toMatchObject({
    title: `${"x".repeat(99)}…`,
    notes: title,
  });
});

test("keeps an unknown status in the notes", async () => {
  const { records } = await planFile([
    "Date,Title,Status",
    "1/14/26,Tap,In progress",
    "1/15/26,Door,Ask Joe",
  ]);

  expect(records).toMatchObject([{ status: "open", notes: null }, { notes: "Status: Ask Joe" }]);
});

test("imports a capital expense as an improvement that is not deductible", async () => {
  expect(
    await planRecord("Date,Category,Sub-Category,Amount", "1/14/26,Capital Expenses,New Roof,9000"),
  ).toMatchObject({ expenseType: "improvement", taxDeductible: false, category: "structural" });
});

test("adds parts and labor when no column has the whole cost", async () => {
  expect((await planRecord("Date,Work,Parts,Labor", "1/14/26,Tap,35.50,50")).costCents).toBe(8550);
});

test("does not add parts and labor to a total column", async () => {
  const record = await planRecord("Date,Work,Parts cost,Labor cost,Total", "1/14/26,Tap,35,50,85");

  expect(record.costCents).toBe(8500);
});

test("uses the answer when two columns could be the cost", async () => {
  const lines = ["Date,Unit,Work,Cost,Tax,Total", "1/14/26,2B,Tap,100,8,108"];
  const { choices, layouts, questions } = await planFile(lines);

  const plan = await planFile(lines, { choices: setAnswer(choices, layouts, questions[0], 5) });

  expect(plan.totalCents).toBe(10800);
});

test("moves the previous title column to the notes when another is chosen", async () => {
  const lines = ["Date,Description,Memo,Cost", "1/14/26,POS 4012,Tap,85"];
  const { choices, layouts } = await planFile(lines);

  const plan = await planFile(lines, { choices: setColumnField(choices, layouts[0], 2, "title") });

  expect(plan.records).toMatchObject([{ title: "Tap", notes: "Description: POS 4012" }]);
});

test.each([
  ["no header", ['"01/16/2026","-45.12","*","1043","LOWES"']],
  ["unknown headers", ["Giorno;Lavoro;Spesa", "16/01/2026;LOWES;45,12"]],
])("infers the columns of a file with %s and warns", async (_, lines) => {
  expect(await planFile(lines)).toMatchObject({
    records: [{ date: "2026-01-16", title: "LOWES", costCents: 4512 }],
    warnings: [{ type: "inferredColumns" }],
  });
});

test("does not take an invoice number for the cost", async () => {
  expect(await planFile(["Date,Work,Invoice", "1/14/26,Tap,1043"])).toMatchObject({
    totalCents: 0,
    warnings: [{ type: "noAmount", count: 1 }],
  });
});

test("warns about notes that exceed the limit", async () => {
  const { warnings } = await planFile([
    "Date,Work,Cost,Notes",
    `1/14/26,Tap,5,${"x".repeat(4001)}`,
  ]);

  expect(warnings).toMatchObject([{ type: "longNotes", count: 1 }]);
});

test("warns about amounts in another currency", async () => {
  const { warnings } = await planFile(["Date,Work,Cost", "1/14/26,Tap,£5", "1/15/26,Door,$5"]);

  expect(warnings).toEqual([{ type: "currency", marks: "£", currency: "USD" }]);
});

test("skips repeated headers and reports subtotals", async () => {
  const header = "Date,Work,Cost";
  const lines = [
    header,
    "1/14/26,Tap,85",
    "January total,,85",
    header,
    "2/14/26,Door,40",
    "2/28/26,Subtotal,40",
  ];

  expect(await planFile(lines)).toMatchObject({
    totalCents: 12500,
    skippedRows: [
      { rowNumber: 3, cause: "total" },
      { rowNumber: 6, cause: "total" },
    ],
  });
});

test("imports a dated row whose text only starts with Total", async () => {
  const record = await planRecord(
    "Date,Work,Vendor,Cost",
    "1/14/26,Total repipe,Total Plumbing,85",
  );

  expect(record.costCents).toBe(8500);
});

test("does not subtract a deposit that stands beside a cost", async () => {
  expect(await planRecord("Date,Work,Cost,Deposit", "1/14/26,Roof,1000,200")).toMatchObject({
    costCents: 100000,
    notes: "Deposit: 200",
  });
});

test("warns that a cost is not multiplied by a quantity", async () => {
  const { warnings } = await planFile(["Date,Item,Qty,Unit price", "1/14/26,Filter,4,18.99"]);

  expect(warnings).toEqual([{ type: "quantity" }]);
});

test("keeps a source category that is not one of ours in the notes", async () => {
  const record = await planRecord("Date,Work,Category", "1/14/26,Mow,Landscaping");

  expect(record).toMatchObject({ category: "other", notes: "Category: Landscaping" });
});

test.each(["Miete", "Hipoteca", "Loyer"])(
  "starts with the category %s deselected",
  async (name) => {
    const { records } = await planFile([
      "Datum;Wohnung;Beschreibung;Betrag;Kategorie",
      "14.01.2026;EG;Wasserhahn;185,50;Reparatur",
      `15.01.2026;EG;Januar;900,00;${name}`,
    ]);

    expect(records).toMatchObject([{ title: "Wasserhahn" }]);
  },
);
