import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../components/common/Button";
import FormScreen from "../../components/common/FormScreen";
import ListRow from "../../components/common/ListRow";
import MissingItem from "../../components/common/MissingItem";
import RowList from "../../components/common/RowList";
import TitleBar from "../../components/common/TitleBar";
import { useFormExit } from "../../components/common/useFormExit";
import TextField from "../../components/fields/TextField";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore, useStoreApi } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { useSave } from "../../context/useSave";
import { pickChangedFields } from "../../domain/changedFields";
import { foldText } from "../../domain/text";
import { sumCents } from "../../domain/totals";
import { createUnitSchema } from "../../domain/unitSchema";
import { t } from "../../locales/i18n";
import { selectRecordsByUnit } from "../../store/selectors";
import AddressSuggestions from "./AddressSuggestions";

export default function UnitForm({ navigation, route }) {
  const unitId = route.params?.unitId;
  const store = useStoreApi();
  const save = useSave();
  const { confirm } = useFeedback();
  const { formatCents } = useFormat();
  const units = useAppStore((state) => state.units);
  const [initialUnits] = useState(units);
  const initialUnit = initialUnits.get(unitId);
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(createUnitSchema(units.size - (unitId ? 1 : 0))),
    defaultValues: {
      name: initialUnit?.name ?? "",
      address: initialUnit?.address ?? "",
      problemNotes: initialUnit?.problemNotes ?? "",
    },
  });
  const foldedName = foldText(useWatch({ control, name: "name" }));
  const isNameTaken = [...initialUnits.values()].some(
    ({ id, name }) => id !== unitId && foldText(name) === foldedName,
  );
  const unit = units.get(unitId);
  const isMissing = Boolean(unitId) && !unit;
  const { exitForm, isExiting } = useFormExit(formState.isDirty && !isMissing);

  function submitUnit(extraFields, message, navigate) {
    return handleSubmit(async (values) => {
      const fields = { id: unitId, ...pickChangedFields(values, initialUnit), ...extraFields };
      const isSaved = await save(() => store.getState().saveRow("units", fields), { message });
      if (isSaved) exitForm(navigate);
    })();
  }

  const archiveUnit = () =>
    submitUnit({ archived: true }, t("unitForm.archived"), () => navigation.popToTop());

  async function deleteUnit() {
    const state = store.getState();
    const records = selectRecordsByUnit(state).get(unitId) ?? [];
    const reminders = [...state.reminders.values()].filter((row) => row.unitId === unitId);
    const offersArchive = records.length > 0 && !unit.archived;
    const contents = t("unitForm.deleteMessage", {
      count: records.length,
      total: formatCents(sumCents(records)),
      reminders: t("unitForm.reminderCount", { count: reminders.length }),
    });
    const isConfirmed = await confirm({
      title: t("unitForm.deleteTitle", { name: unit.name }),
      message: offersArchive ? `${contents}\n\n${t("unitForm.archiveAdvice")}` : contents,
      confirmLabel: t("common.delete"),
      isDestructive: true,
      alternative: offersArchive && { label: t("unitForm.archiveInstead"), onPress: archiveUnit },
    });
    if (!isConfirmed) return;
    exitForm(() => navigation.popToTop());
    await save(() => state.deleteRow("units", unitId), { message: t("unitForm.deleted") });
  }

  if (isMissing) return <MissingItem title={t("unitDetail.missing")} />;

  return (
    <FormScreen
      titleBar={<TitleBar leading="close" title={t(unit ? "unitForm.editTitle" : "units.add")} />}
      footer={
        <Button
          label={t("unitForm.save")}
          disabled={isExiting}
          onPress={() => submitUnit({}, t("unitForm.saved"))}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t("unitForm.name")}
        hint={isNameTaken && t("unitForm.nameTaken")}
        placeholder={t("unitForm.namePlaceholder")}
        autoFocus={!unit}
        autoCapitalize="words"
        onNext={() => setFocus("address")}
      />
      <TextField
        control={control}
        name="address"
        label={t("unitForm.address")}
        hint={t("unitForm.addressHint")}
        placeholder={t("common.optional")}
        autoCapitalize="words"
        autoComplete="street-address"
        onNext={() => setFocus("problemNotes")}
      />
      <AddressSuggestions
        control={control}
        onSelect={(address) => setValue("address", address, { shouldDirty: true })}
      />
      <TextField
        control={control}
        name="problemNotes"
        label={t("unitForm.problemNotes")}
        placeholder={t("unitForm.problemNotesPlaceholder")}
        autoFocus={route.params?.focusesNotes}
        multiline
      />
      {unit && (
        <RowList>
          {!unit.archived && (
            <ListRow
              icon="archive-outline"
              title={t("unitForm.archive")}
              subtitle={t("unitForm.archiveHint")}
              onPress={archiveUnit}
            />
          )}
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t("unitForm.delete")}
            onPress={deleteUnit}
          />
        </RowList>
      )}
    </FormScreen>
  );
}
