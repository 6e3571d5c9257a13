import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import Button from "../../components/common/Button";
import Sheet from "../../components/common/Sheet";
import TextField from "../../components/fields/TextField";
import { createRequiredTextSchema } from "../../domain/fieldSchemas";
import { MAX_UNIT_NAME_LENGTH } from "../../domain/limits";
import { t } from "../../locales/i18n";

function createNameSchema() {
  return z.object({
    name: createRequiredTextSchema(MAX_UNIT_NAME_LENGTH, t("unitForm.nameRequired")),
  });
}

/** Asks for the name of a unit, which is created only when the import runs. */
export default function NewUnitSheet({ onSubmit, onClose }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNameSchema()),
    defaultValues: { name: "" },
  });
  const submitName = handleSubmit(({ name }) => onSubmit(name));

  return (
    <Sheet
      title={t("importing.newUnit.title")}
      footer={<Button label={t("importing.newUnit.submit")} onPress={submitName} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t("importing.newUnit.name")}
        placeholder={t("unitForm.namePlaceholder")}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
