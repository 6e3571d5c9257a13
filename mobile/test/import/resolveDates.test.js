import { createWorkbook, planFile } from "./importHarness";

async function planDates(dateTexts, options) {
  const lines = ["Date,Unit,Work,Cost", ...dateTexts.map((text) => `${text},2B,Tap,85`)];
  const { records, questions } = await planFile(lines, options);
  return { dates: records.map((record) => record.date), questionCount: questions.length };
}

test("takes the order from a date that exists in only one", async () => {
  expect(await planDates(["03/04/2026", "25/12/2026"])).toEqual({
    dates: ["2026-04-03", "2026-12-25"],
    questionCount: 0,
  });
});

test("does not ask when the order changes no date", async () => {
  expect((await planDates(["03/03/2026", "2026-03-04"])).questionCount).toBe(0);
});

test.each([
  ["no date settles the order", ["03/04/2026", "05/06/2026"]],
  ["the file has both orders", ["03/04/2026", "25/04/2026", "04/25/2026"]],
  ["only a date with another separator settles it", ["3.4.26", "1/14/26"]],
  ["only a date with other padding settles it", ["03/04/2026", "1/14/26"]],
])("asks when %s", async (_, dateTexts) => {
  expect((await planDates(dateTexts)).questionCount).toBe(1);
});

test("applies the answer only to the dates that are unsettled", async () => {
  const choices = { answers: { dateOrder: "dayFirst" } };

  const { dates } = await planDates(["1/14/26", "3/2/26", "09.04.2026"], { choices });

  expect(dates).toEqual(["2026-01-14", "2026-03-02", "2026-04-09"]);
});

test.each([
  ["en-US", "2026-03-04"],
  ["en-GB", "2026-04-03"],
])("previews an unanswered date in the order of %s", async (languageTag, expectedDate) => {
  const locale = { languageTag, decimalSeparator: "." };

  expect((await planDates(["03/04/2026"], { locale })).dates).toEqual([expectedDate]);
});

test("takes a missing year from the name of the sheet", async () => {
  const bytes = await createWorkbook({
    "Repairs 2025": [
      ["Date", "Work"],
      ["Jan 14", "Tap"],
    ],
  });

  expect((await planFile(bytes)).records).toMatchObject([{ date: "2025-01-14" }]);
});

test.each([
  ["de-DE", "20. März 2026", "2026-03-20"],
  ["de-DE", "3. Okt. 2026", "2026-10-03"],
  ["de-DE", "3 October 2026", "2026-10-03"],
  ["es-ES", "2 de enero de 2026", "2026-01-02"],
  ["fr-FR", "1er aout 2026", "2026-08-01"],
  ["pl-PL", "5 listopada 2026", "2026-11-05"],
  ["hr-HR", "5. listopada 2026.", "2026-10-05"],
  ["ja-JP", "2026年3月4日", "2026-03-04"],
])("on a %s phone reads %j as %s", async (languageTag, dateText, expectedDate) => {
  const locale = { languageTag, decimalSeparator: "," };

  expect((await planDates([dateText], { locale })).dates).toEqual([expectedDate]);
});

test("does not read a leading two-digit year as the day", async () => {
  const locale = { languageTag: "ja-JP", decimalSeparator: "." };

  expect((await planDates(["26年3月4日"], { locale })).dates).toEqual([]);
});

test.each([
  ["20. März 2026", "unknownMonth"],
  ["2 de enero de 2026", "unknownMonth"],
  ["30 February 2026", "invalidDate"],
  ["Spring 2026", "invalidDate"],
  ["Q1 2026", "invalidDate"],
])("on an English phone leaves out %j as %s", async (dateText, cause) => {
  const { skippedRows } = await planFile(["Date,Unit,Work,Cost", `${dateText},2B,Tap,85`]);

  expect(skippedRows).toMatchObject([{ cause, value: dateText }]);
});
