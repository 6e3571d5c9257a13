// Prints what importing a file into an empty account would add, with the default choices in en-US.
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import process from "node:process";
import { DEFAULT_CHOICES } from "../src/import/choices";
import { assertFileSize } from "../src/import/fileLimits";
import { ImportFileError } from "../src/import/ImportFileError";
import { planImport, readLayouts } from "../src/import/planImport";
import { readSpreadsheet } from "../src/import/readSpreadsheet";
import { t } from "../src/locales/i18n";

const locale = { languageTag: "en-US", decimalSeparator: "." };
const existing = { units: new Map(), contractors: new Map(), records: new Map(), currency: "USD" };

async function printPreview(filePath) {
  assertFileSize((await stat(filePath)).size);
  const spreadsheet = await readSpreadsheet(await readFile(filePath), path.basename(filePath));
  const layouts = readLayouts(spreadsheet, DEFAULT_CHOICES.fieldsByLayout, locale);
  const plan = planImport({ spreadsheet, layouts, choices: DEFAULT_CHOICES, existing, locale });

  const preview = {
    records: plan.items.map(({ record, unit, contractor }) => ({
      date: record.date,
      title: record.title,
      unitName: unit.name,
      contractorName: contractor?.name ?? null,
      costCents: record.costCents,
      isRefund: record.isRefund,
    })),
    totalCents: plan.totalCents,
    skippedRows: plan.skippedRows.map((row) => ({
      ...row,
      message: t(`importing.cause.${row.cause}`, row),
    })),
    ambiguities: plan.questions,
  };
  console.log(JSON.stringify(preview, null, 2));
  for (const warning of plan.warnings) {
    console.warn(t(`importing.warning.${warning.type}`, warning));
  }
}

const [fileArgument] = process.argv.slice(2);
if (fileArgument) {
  // npm runs a script in the package's directory and keeps the caller's in INIT_CWD.
  printPreview(path.resolve(process.env.INIT_CWD ?? "", fileArgument)).catch((error) => {
    const isFileError = error instanceof ImportFileError;
    console.error(
      isFileError ? t(`importing.fileError.${error.code}`, error.details) : error.message,
    );
    process.exitCode = 1;
  });
} else {
  console.error("Usage: npm run --silent import:preview -- FILE");
  process.exitCode = 2;
}
