import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../components/common/Button";
import Divider from "../../components/common/Divider";
import FormScreen from "../../components/common/FormScreen";
import ListRow from "../../components/common/ListRow";
import Surface from "../../components/common/Surface";
import TitleBar from "../../components/common/TitleBar";
import { useFormExit } from "../../components/common/useFormExit";
import AmountField from "../../components/fields/AmountField";
import SwitchField from "../../components/fields/SwitchField";
import TextField from "../../components/fields/TextField";
import { useDevice } from "../../context/DeviceContext";
import { useAppStore, useStoreApi } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { useSave } from "../../context/useSave";
import { formatPlainAmount } from "../../domain/money";
import {
  completeReminder,
  createCompletionRecord,
  findLastCompletion,
} from "../../domain/reminderCompletion";
import { createCompletionSchema } from "../../domain/reminderForm";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import { TEMPLATE_ICONS } from "../../styles/icons";
import ContractorField from "../records/form/ContractorField";
import { planContractorLink } from "../records/form/contractorLink";

/** Marks `reminder` done today and, unless that is switched off, logs a record linked to it. */
export default function CompletionForm({ reminder }) {
  const navigation = useNavigation();
  const store = useStoreApi();
  const save = useSave();
  const { ids, locale } = useDevice();
  const { formatCents, formatShortDate } = useFormat();
  const today = useAppStore((state) => state.today);
  const unitName = useAppStore((state) => state.units.get(reminder.unitId)?.name);
  const [lastRecord] = useState(() =>
    findLastCompletion(selectRecords(store.getState()), reminder.id),
  );
  const lastCents = lastRecord?.costCents ?? 0;
  const form = useForm({
    resolver: zodResolver(createCompletionSchema(locale)),
    defaultValues: {
      logsRecord: true,
      costCents: lastCents > 0 ? formatPlainAmount(lastCents, locale.decimalSeparator) : "",
      contractorId: lastRecord?.contractorId ?? null,
      contractorName: "",
      notes: "",
    },
  });
  const { control, handleSubmit, formState } = form;
  const showsRecordFields = useWatch({ control, name: "logsRecord" });
  const { exitForm, isExiting } = useFormExit(formState.isDirty);
  const completedFields = completeReminder(reminder, today);
  const date = formatShortDate(completedFields.nextDue);

  function listRecordWrites(id, values) {
    const state = store.getState();
    const { contractorId, contractorWrites } = planContractorLink(state, values, ids.createId);
    const fields = {
      ...createCompletionRecord(reminder, today, lastRecord),
      id,
      costCents: values.costCents,
      contractorId,
      notes: values.notes,
    };
    return [...contractorWrites, { collection: "records", fields }];
  }

  async function submitCompletion(values) {
    const recordId = ids.createId();
    const writes = [
      { collection: "reminders", fields: completedFields },
      ...(values.logsRecord ? listRecordWrites(recordId, values) : []),
    ];
    const action = values.costCents > 0 && {
      label: t("completion.addReceipt"),
      onPress: () => navigation.navigate("RecordDetail", { recordId }),
    };
    const toast = { message: t("completion.saved", { date }), action };
    if (await save(() => store.getState().saveRows(writes), toast)) exitForm();
  }

  return (
    <FormScreen
      titleBar={<TitleBar leading="close" title={t("completion.title")} />}
      footer={
        <Button
          label={t("completion.submit")}
          icon="checkmark"
          disabled={isExiting}
          onPress={handleSubmit(submitCompletion)}
        />
      }
    >
      <Surface>
        <ListRow
          icon={TEMPLATE_ICONS[reminder.template]}
          title={reminder.title}
          subtitle={t("completion.nextDue", { unitName, date })}
        />
        <Divider />
        <SwitchField
          control={control}
          name="logsRecord"
          label={t("completion.logRecord")}
          hint={t("completion.logRecordHint")}
        />
      </Surface>
      {showsRecordFields && (
        <>
          <AmountField
            control={control}
            name="costCents"
            label={t("completion.cost")}
            hint={
              lastCents > 0 &&
              t("completion.lastCost", {
                amount: formatCents(lastCents),
                date: formatShortDate(lastRecord.date),
              })
            }
            selectTextOnFocus
          />
          <ContractorField form={form} />
          <TextField
            control={control}
            name="notes"
            label={t("completion.notes")}
            placeholder={t("completion.notesPlaceholder")}
            multiline
          />
        </>
      )}
    </FormScreen>
  );
}
