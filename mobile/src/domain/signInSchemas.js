import { z } from "zod";
import { t } from "../locales/i18n";
import { createOptionalEmailSchema } from "./fieldSchemas";

export const SIGN_IN_CODE_LENGTH = 6;

/** A pasted code may contain spaces or the words around it. */
export function extractDigits(text) {
  return text.replace(/\D/g, "");
}

export function createEmailStepSchema() {
  return z.object({
    email: createOptionalEmailSchema().refine((email) => email !== null, t("validation.email")),
  });
}

export function createCodeStepSchema() {
  return z.object({
    code: z
      .string()
      .transform(extractDigits)
      .refine((code) => code.length === SIGN_IN_CODE_LENGTH, t("signInCode.incomplete")),
  });
}
