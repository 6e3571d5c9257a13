import { z } from "zod";
import { t } from "../locales/i18n";
import {
  createOptionalEmailSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "./fieldSchemas";
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from "./limits";

export function createContractorSchema() {
  return z.object({
    name: createRequiredTextSchema(MAX_TEXT_LENGTH, t("contractorForm.nameRequired")),
    trade: createOptionalTextSchema(MAX_TEXT_LENGTH),
    phone: createOptionalTextSchema(MAX_TEXT_LENGTH),
    email: createOptionalEmailSchema(),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}
