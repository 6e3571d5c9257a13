import { zodResolver } from "@hookform/resolvers/zod";
import { mapValues } from "es-toolkit";
import { useState } from "react";
import { useForm } from "react-hook-form";
import Button from "../../components/common/Button";
import FormScreen from "../../components/common/FormScreen";
import MissingItem from "../../components/common/MissingItem";
import TitleBar from "../../components/common/TitleBar";
import { useFormExit } from "../../components/common/useFormExit";
import TextField from "../../components/fields/TextField";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { pickChangedFields } from "../../domain/changedFields";
import { createContractorSchema } from "../../domain/contractorSchema";
import { ROW_DEFAULTS } from "../../domain/rowDefaults";
import { t } from "../../locales/i18n";

export default function ContractorForm({ route }) {
  const contractorId = route.params?.contractorId;
  const save = useSave();
  const saveRow = useAppStore((state) => state.saveRow);
  const contractor = useAppStore((state) => state.contractors.get(contractorId));
  const [initialContractor] = useState(contractor);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(createContractorSchema()),
    defaultValues: mapValues(
      ROW_DEFAULTS.contractors,
      (_, name) => initialContractor?.[name] ?? "",
    ),
  });
  const isMissing = Boolean(contractorId) && !contractor;
  const { exitForm, isExiting } = useFormExit(formState.isDirty && !isMissing);

  async function saveContractor(values) {
    const fields = { id: contractorId, ...pickChangedFields(values, initialContractor) };
    const isSaved = await save(() => saveRow("contractors", fields), {
      message: t("contractorForm.saved"),
    });
    if (isSaved) exitForm();
  }

  if (isMissing) return <MissingItem title={t("contractorDetail.missing")} />;

  return (
    <FormScreen
      titleBar={
        <TitleBar
          leading="close"
          title={t(contractor ? "contractorForm.editTitle" : "contractors.add")}
        />
      }
      footer={
        <Button
          label={t("contractorForm.save")}
          disabled={isExiting}
          onPress={handleSubmit(saveContractor)}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t("contractorForm.name")}
        placeholder={t("contractorForm.namePlaceholder")}
        autoFocus={!contractor}
        autoCapitalize="words"
        onNext={() => setFocus("trade")}
      />
      <TextField
        control={control}
        name="trade"
        label={t("contractorForm.trade")}
        placeholder={t("contractorForm.tradePlaceholder")}
        onNext={() => setFocus("phone")}
      />
      <TextField
        control={control}
        name="phone"
        label={t("contractorForm.phone")}
        placeholder={t("common.optional")}
        icon="call-outline"
        keyboardType="phone-pad"
        onNext={() => setFocus("email")}
      />
      <TextField
        control={control}
        name="email"
        label={t("contractorForm.email")}
        placeholder={t("common.optional")}
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus("notes")}
      />
      <TextField
        control={control}
        name="notes"
        label={t("contractorForm.notes")}
        placeholder={t("contractorForm.notesPlaceholder")}
        multiline
      />
    </FormScreen>
  );
}
