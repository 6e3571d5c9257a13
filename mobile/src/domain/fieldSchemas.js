// Zod schemas that convert the text of a form field to the value that a row stores.
import { z } from "zod";
import { t } from "../locales/i18n";
import { MAX_COST_CENTS, MAX_EMAIL_LENGTH } from "./limits";
import { formatAmount } from "./money";
import { parseAmount } from "./parseAmount";
import { countCodePoints, sanitizeText } from "./text";

export function createTextSchema(maxLength) {
  return z
    .string()
    .transform(sanitizeText)
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: ({ input }) =>
        t("validation.tooLong", { count: countCodePoints(input) - maxLength, maxLength }),
    });
}

export function createRequiredTextSchema(maxLength, requiredMessage) {
  return createTextSchema(maxLength).refine((text) => text !== "", requiredMessage);
}

/** Empty text becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

/** Empty text becomes null. */
export function createOptionalEmailSchema() {
  return createOptionalTextSchema(MAX_EMAIL_LENGTH).refine(
    (text) => text === null || /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text),
    t("validation.email"),
  );
}

/** Converts typed text to cents; empty text is 0. */
export function createAmountSchema({ languageTag, decimalSeparator }) {
  return z.string().transform((text, context) => {
    const { cents, error } = parseAmount(text, decimalSeparator);
    if (!error) return cents;
    context.addIssue({
      code: "custom",
      message: t(`validation.amount.${error}`, {
        example: formatAmount(8550, languageTag),
        maximum: formatAmount(MAX_COST_CENTS, languageTag),
      }),
    });
    return z.NEVER;
  });
}
