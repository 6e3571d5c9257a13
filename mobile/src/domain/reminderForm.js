import { intersection } from "es-toolkit";
import { z } from "zod";
import { t } from "../locales/i18n";
import { pickChangedFields } from "./changedFields";
import {
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "./fieldSchemas";
import { MAX_INTERVAL_COUNT, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "./limits";
import { NEW_CONTRACTOR_ID } from "./recordForm";
import { addInterval, INTERVAL_UNITS } from "./reminderSchedule";
import { REMINDER_TEMPLATES } from "./reminderTemplates";
import { ROW_DEFAULTS } from "./rowDefaults";

const TEMPLATES = Object.keys(REMINDER_TEMPLATES);
const DEFAULT_TEMPLATE = "air_filter";

function isIntervalCount(text) {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL_COUNT;
}

function getTemplateTitle(template) {
  return template === "custom" ? "" : t(`reminderTemplate.${template}`);
}

/** Returns the form values that choosing `template` prefills. A typed title is kept. */
export function getTemplateValues(template, currentTitle) {
  const { monthCount } = REMINDER_TEMPLATES[template];
  const isTitleTyped = !TEMPLATES.map(getTemplateTitle).includes(currentTitle.trim());
  return {
    title: isTitleTyped ? currentTitle : getTemplateTitle(template),
    ...(monthCount && { intervalCount: String(monthCount), intervalUnit: "month" }),
  };
}

/** Returns one interval after `today`, or null while the typed `intervalCount` is invalid. */
export function suggestNextDue({ intervalCount, intervalUnit }, today) {
  if (!isIntervalCount(intervalCount)) return null;
  return addInterval(today, { intervalCount: Number(intervalCount), intervalUnit });
}

/** Preselects the unit with `unitId`, or the only one of `units`. */
export function getNewReminderValues(units, unitId, today) {
  const templateValues = getTemplateValues(DEFAULT_TEMPLATE, "");
  return {
    ...templateValues,
    unitIds: units.map((unit) => unit.id).filter((id) => id === unitId || units.length === 1),
    template: DEFAULT_TEMPLATE,
    nextDue: suggestNextDue(templateValues, today),
    notifyHour: ROW_DEFAULTS.reminders.notifyHour,
  };
}

export function getReminderValues(reminder) {
  return { ...reminder, intervalCount: String(reminder.intervalCount), isPaused: !reminder.active };
}

/**
 * Converts the form's values to `{rows}`: a new reminder for each chosen unit or, when editing, the
 * changes to `initialReminder`. A chosen unit that is no longer among `units` does not count.
 */
export function createReminderSchema(units, initialReminder) {
  const availableIds = units.map((unit) => unit.id);
  const baseSchema = z.object({
    template: z.enum(TEMPLATES),
    title: createRequiredTextSchema(MAX_TITLE_LENGTH, t("reminderForm.titleRequired")),
    intervalCount: z
      .string()
      .refine(isIntervalCount, t("reminderForm.intervalInvalid", { maximum: MAX_INTERVAL_COUNT }))
      .transform(Number),
    intervalUnit: z.enum(INTERVAL_UNITS),
    nextDue: z.string(),
    notifyHour: z.number(),
  });

  if (initialReminder) {
    const unitId = z.enum(availableIds, t("reminderForm.unitRequired"));
    return baseSchema
      .extend({ unitId, isPaused: z.boolean() })
      .transform(({ isPaused, ...fields }) => {
        const changedFields = pickChangedFields({ ...fields, active: !isPaused }, initialReminder);
        return { rows: [{ id: initialReminder.id, ...changedFields }] };
      });
  }

  return baseSchema
    .extend({
      unitIds: z
        .array(z.string())
        .transform((unitIds) => intersection(availableIds, unitIds))
        .refine((unitIds) => unitIds.length > 0, t("reminderForm.unitRequired")),
    })
    .transform(({ unitIds, ...fields }) => ({
      rows: unitIds.map((unitId) => ({ ...fields, unitId })),
    }));
}

/** A field that the form hides is not validated. */
export function createCompletionSchema(locale) {
  return z.preprocess(
    (values) =>
      values.contractorId === NEW_CONTRACTOR_ID ? values : { ...values, contractorName: "" },
    z.discriminatedUnion("logsRecord", [
      z.object({ logsRecord: z.literal(false) }),
      z.object({
        logsRecord: z.literal(true),
        costCents: createAmountSchema(locale),
        contractorId: z.string().nullable(),
        contractorName: createOptionalTextSchema(MAX_TEXT_LENGTH),
        notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
      }),
    ]),
  );
}
