import { intersection, mapValues, pick, pickBy, sumBy } from "es-toolkit";
import { z } from "zod";
import { t } from "../locales/i18n";
import {
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "./fieldSchemas";
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "./limits";
import { formatPlainAmount } from "./money";
import { parseAmount } from "./parseAmount";
import { ROW_DEFAULTS } from "./rowDefaults";
import { allocateShares, appendBillNote } from "./sharedCost";
import { countCodePoints } from "./text";

/** The value of `contractorId` while the landlord types a name into `contractorName`. */
export const NEW_CONTRACTOR_ID = "new";

// The fields whose form value is the stored value.
const CHOICE_SCHEMAS = {
  date: z.string(),
  contractorId: z.string().nullable(),
  status: z.string(),
  expenseType: z.string(),
  taxDeductible: z.boolean(),
  isRefund: z.boolean(),
};

/** Returns the form values for a saved record, or for a new one given only `{unitId, date}`. */
export function createRecordFormValues(fields, decimalSeparator) {
  const record = { ...ROW_DEFAULTS.records, ...fields };
  const isSaved = record.id !== undefined;
  return {
    ...pick(record, ["unitId", "title", ...Object.keys(CHOICE_SCHEMAS)]),
    category: isSaved ? record.category : null,
    cost: record.costCents === 0 ? "" : formatPlainAmount(record.costCents, decimalSeparator),
    notes: record.notes ?? "",
    contractorName: "",
    isSplit: false,
    splitUnitIds: [],
    typedShares: {},
    suggestedTitle: null,
    isCategoryChosen: isSaved,
    isContractorChosen: isSaved,
  };
}

/** Clears the values of fields that are not shown, so that they cannot fail validation. */
function clearHiddenValues(values, unitIds) {
  const splitUnitIds = values.isSplit ? intersection(unitIds, values.splitUnitIds) : undefined;
  return {
    ...values,
    unitId: values.isSplit ? undefined : values.unitId,
    contractorName: values.contractorId === NEW_CONTRACTOR_ID ? values.contractorName : "",
    splitUnitIds,
    typedShares: pickBy(
      values.typedShares,
      (text, unitId) => splitUnitIds?.includes(unitId) && text?.trim(),
    ),
  };
}

/** Returns the shares of a split that is still being typed, ignoring amounts that do not parse. */
export function previewShares(values, { unitIds, decimalSeparator }) {
  const { cost, splitUnitIds = [], typedShares } = clearHiddenValues(values, unitIds);
  const parseCents = (text) => parseAmount(text, decimalSeparator).cents;
  return allocateShares(parseCents(cost) ?? 0, splitUnitIds, mapValues(typedShares, parseCents));
}

/**
 * Converts form values to a submission: the fields common to every record, `contractorName`, and
 * `shares`, one `{unitId, costCents}` per record. `unitIds` are the units that can be chosen.
 */
export function createRecordSchema({ unitIds, locale, formatCents }) {
  const amountSchema = createAmountSchema(locale);
  const valuesSchema = z.object({
    ...CHOICE_SCHEMAS,
    unitId: z.enum(unitIds, t("quickLog.unitRequired")).optional(),
    title: createRequiredTextSchema(MAX_TITLE_LENGTH, t("quickLog.titleRequired")),
    cost: amountSchema,
    category: z.string().catch(ROW_DEFAULTS.records.category),
    contractorName: createOptionalTextSchema(MAX_TEXT_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    splitUnitIds: z.array(z.string()).min(2, t("quickLog.split.tooFewUnits")).optional(),
    typedShares: z.record(z.string(), amountSchema),
  });

  function createSubmission({ unitId, cost, splitUnitIds, typedShares, ...fields }, context) {
    if (!splitUnitIds) return { ...fields, shares: [{ unitId, costCents: cost }] };

    const addIssue = (name, message) => context.addIssue({ code: "custom", path: [name], message });
    const shares = allocateShares(cost, splitUnitIds, typedShares);
    const sharedCents = sumBy(shares, (share) => share.costCents);
    if (sharedCents !== cost) {
      const amounts = { shared: formatCents(sharedCents), total: formatCents(cost) };
      addIssue("splitUnitIds", t("quickLog.split.mismatch", amounts));
    }

    const bill = {
      totalCents: cost,
      isRefund: fields.isRefund,
      unitCount: shares.length,
      formatCents,
    };
    const notes = appendBillNote(fields.notes, bill);
    const excessLength = countCodePoints(notes ?? "") - MAX_NOTES_LENGTH;
    if (excessLength > 0) addIssue("notes", t("quickLog.split.longNotes", { count: excessLength }));

    return { ...fields, notes, shares };
  }

  return z.preprocess(
    (values) => clearHiddenValues(values, unitIds),
    valuesSchema.transform(createSubmission),
  );
}
