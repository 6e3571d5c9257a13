import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../components/common/Button";
import FormScreen from "../../components/common/FormScreen";
import ListRow from "../../components/common/ListRow";
import MissingItem from "../../components/common/MissingItem";
import RowList from "../../components/common/RowList";
import TitleBar from "../../components/common/TitleBar";
import { useFormExit } from "../../components/common/useFormExit";
import ChipField from "../../components/fields/ChipField";
import SwitchField from "../../components/fields/SwitchField";
import TextField from "../../components/fields/TextField";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore, useStoreApi } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { listReminderRecords } from "../../domain/reminderCompletion";
import {
  createReminderSchema,
  getNewReminderValues,
  getReminderValues,
  getTemplateValues,
} from "../../domain/reminderForm";
import { REMINDER_TEMPLATES } from "../../domain/reminderTemplates";
import { t } from "../../locales/i18n";
import { selectRecords, selectUnits } from "../../store/selectors";
import { TEMPLATE_ICONS } from "../../styles/icons";
import ReminderUnitsField from "./ReminderUnitsField";
import ScheduleFields from "./ScheduleFields";

export default function ReminderForm({ navigation, route }) {
  const { reminderId, unitId } = route.params ?? {};
  const store = useStoreApi();
  const save = useSave();
  const { confirm } = useFeedback();
  const today = useAppStore((state) => state.today);
  const reminder = useAppStore((state) => state.reminders.get(reminderId));
  const scrollRef = useRef(null);
  const [initialReminder] = useState(reminder);
  const units = useAppStore(selectUnits).filter(
    (unit) => !unit.archived || unit.id === initialReminder?.unitId,
  );
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(createReminderSchema(units, initialReminder)),
    defaultValues: initialReminder
      ? getReminderValues(initialReminder)
      : getNewReminderValues(units, unitId, today),
  });
  const unitCount = useWatch({ control, name: "unitIds" })?.length || 1;
  const isNew = !reminderId;
  const isMissing = !isNew && !reminder;
  const { isDirty, isSubmitted } = formState;
  const { exitForm, isExiting } = useFormExit(isDirty && !isMissing);

  function applyTemplate(template) {
    for (const [name, value] of Object.entries(getTemplateValues(template, getValues("title")))) {
      setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  async function saveReminders({ rows }) {
    const writes = rows.map((fields) => ({ collection: "reminders", fields }));
    const message = t("reminderForm.saved", { count: rows.length });
    if (await save(() => store.getState().saveRows(writes), { message })) exitForm();
  }

  // An invalid text field takes the focus, which scrolls to it; the unit chips cannot.
  function scrollToUnitError(errors) {
    if (errors.unitIds || errors.unitId) scrollRef.current.scrollTo({ y: 0 });
  }

  async function deleteReminder() {
    const state = store.getState();
    const isConfirmed = await confirm({
      title: t("reminderForm.deleteTitle"),
      message: t("reminderForm.deleteMessage", {
        title: reminder.title,
        unitName: state.units.get(reminder.unitId).name,
        count: listReminderRecords(selectRecords(state), reminderId).length,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isAboveDetail = navigation.getState().routes.at(-2).name === "ReminderDetail";
    exitForm(() => navigation.pop(isAboveDetail ? 2 : 1));
    await save(() => state.deleteRow("reminders", reminderId), {
      message: t("reminderForm.deleted"),
    });
  }

  if (isMissing && !isExiting) return <MissingItem title={t("reminders.missing")} />;

  return (
    <FormScreen
      scrollRef={scrollRef}
      titleBar={
        <TitleBar leading="close" title={t(isNew ? "reminders.add" : "reminderForm.editTitle")} />
      }
      footer={
        <Button
          label={t("reminderForm.save", { count: unitCount })}
          disabled={isExiting}
          onPress={() => handleSubmit(saveReminders, scrollToUnitError)()}
        />
      }
    >
      <ReminderUnitsField control={control} setValue={setValue} units={units} isNew={isNew} />
      <ChipField
        control={control}
        name="template"
        label={t("reminderForm.template")}
        options={Object.keys(REMINDER_TEMPLATES).map((template) => ({
          value: template,
          label: t(`reminderTemplate.${template}`),
          icon: TEMPLATE_ICONS[template],
        }))}
        isWrapped
        onSelect={applyTemplate}
      />
      <TextField
        control={control}
        name="title"
        label={t("reminderForm.title")}
        placeholder={t("reminderForm.titlePlaceholder")}
        returnKeyType="done"
      />
      <ScheduleFields control={control} setValue={setValue} isNew={isNew} />
      {!isNew && (
        <RowList>
          <SwitchField
            control={control}
            name="isPaused"
            icon="pause-outline"
            label={t("reminderForm.pause")}
            hint={t("reminderForm.pauseHint")}
          />
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t("reminderForm.delete")}
            disabled={isExiting}
            onPress={deleteReminder}
          />
        </RowList>
      )}
    </FormScreen>
  );
}
