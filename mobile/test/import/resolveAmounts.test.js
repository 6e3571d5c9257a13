import { planFile } from "./importHarness";

const MIXED_SIGNS = [
  "Date,Unit,Description,Amount",
  "1/14/26,2B,LOWES,-45",
  "1/15/26,2B,J SMITH,900",
];

test("asks for the sign of an expense when unexplained rows have both", async () => {
  expect((await planFile(MIXED_SIGNS)).questions).toMatchObject([
    { type: "expenseSign", rowNumber: 2 },
  ]);
});

test("imports negative rows as refunds when expenses are positive", async () => {
  const plan = await planFile(MIXED_SIGNS, { choices: { answers: { expenseSign: "positive" } } });

  expect(plan.records).toMatchObject([{ costCents: 4500, isRefund: true }, { isRefund: false }]);
});

test("leaves out unexplained income when expenses are negative", async () => {
  const plan = await planFile(MIXED_SIGNS, { choices: { answers: { expenseSign: "negative" } } });

  expect(plan).toMatchObject({
    totalCents: 4500,
    skippedRows: [{ categoryName: "Money received" }],
  });
});

test.each([
  [
    "debit and credit columns",
    [
      "Date,Description,Paid out,Paid in",
      "1/14/26,LOWES,45,",
      "1/15/26,BANK CREDIT,,900",
      "1/16/26,LOWES REFUND,,5",
    ],
  ],
  [
    "a debit or credit column",
    [
      "Date,Description,Amount,Type",
      "1/14/26,LOWES,45,debit",
      "1/15/26,J SMITH,900,credit",
      "1/16/26,LOWES RETURN,5,credit",
    ],
  ],
  [
    "CR suffixes",
    [
      "Date,Description,Amount",
      "1/14/26,LOWES,45",
      "1/15/26,J SMITH,900 CR",
      "1/16/26,LOWES REFUND,5 CR",
    ],
  ],
])("separates expenses, income and refunds in a statement with %s", async (_, lines) => {
  expect(await planFile(lines)).toMatchObject({
    records: [
      { costCents: 4500, isRefund: false },
      { costCents: 500, isRefund: true },
    ],
    skippedRows: [{ rowNumber: 3, cause: "category" }],
  });
});

test("deselects rent and mortgage by title when the file has no categories", async () => {
  const titles = [
    "February rent",
    "ROCKET MORTGAGE",
    "Rent carpet cleaner",
    "Roof insurance claim",
  ];

  const { records } = await planFile([
    "Date,Work,Cost",
    ...titles.map((title) => `1/14/26,${title},5`),
  ]);

  expect(records.map((record) => record.title)).toEqual(titles.slice(2));
});

test("takes categories from the account headings of an accounting report", async () => {
  const lines = [
    ",Date,Name,Amount",
    "Repairs,,,",
    ",1/14/26,Joe,85",
    "Insurance,,,",
    ",1/15/26,State Farm,900",
  ];

  expect((await planFile(lines)).categories).toMatchObject([
    { name: "Repairs", isSelected: true },
    { name: "Insurance", isSelected: false },
  ]);
});

test("imports a deselected category once it is selected", async () => {
  const lines = ["Date,Category,Cost", "1/14/26,Utilities,85"];
  const [{ key }] = (await planFile(lines)).categories;

  const plan = await planFile(lines, { choices: { categorySelections: { [key]: true } } });

  expect(plan.totalCents).toBe(8500);
});

test("reads 1.250 by the decimal separator of the other amounts", async () => {
  const plan = await planFile(["Date;Work;Cost", "14.1.26;Tap;85,50", "15.1.26;Boiler;1.250"]);

  expect(plan.totalCents).toBe(133550);
});

test("reports 1.250 when neither the file nor the locale explains it", async () => {
  const plan = await planFile(["Date,Work,Cost", "1/14/26,Boiler,1.250"]);

  expect(plan.skippedRows).toMatchObject([{ cause: "ambiguousAmount", value: "1.250" }]);
});
