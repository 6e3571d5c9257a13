import { z } from "zod";
import { t } from "../locales/i18n";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "./fieldSchemas";
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH, MAX_UNIT_COUNT, MAX_UNIT_NAME_LENGTH } from "./limits";

export function createUnitSchema(otherUnitCount) {
  return z.object({
    name: createRequiredTextSchema(MAX_UNIT_NAME_LENGTH, t("unitForm.nameRequired")).refine(
      () => otherUnitCount < MAX_UNIT_COUNT,
      t("unitForm.tooManyUnits", { maximum: MAX_UNIT_COUNT }),
    ),
    address: createOptionalTextSchema(MAX_TEXT_LENGTH),
    problemNotes: createTextSchema(MAX_NOTES_LENGTH),
  });
}
