import { useDeferredValue, useMemo, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import TextField from "../../../components/fields/TextField";
import { useDevice } from "../../../context/DeviceContext";
import { useStoreApi } from "../../../context/StoreContext";
import { pickChangedFields } from "../../../domain/changedFields";
import {
  buildTitleIndex,
  findSuggestedRecords,
  getValuesForSuggestion,
  getValuesForTitle,
} from "../../../domain/recordSuggestions";
import { t } from "../../../locales/i18n";
import { selectRecords } from "../../../store/selectors";

const NO_RECORDS = [];

/** The title, with chips for earlier titles. Either can fill the category and the contractor. */
export default function TitleField({ form, hasSuggestions, autoFocus }) {
  const { control, getValues, setValue, setFocus } = form;
  const { haptics } = useDevice();
  const { isSubmitted } = useFormState({ control });
  const [title, suggestedTitle] = useWatch({ control, name: ["title", "suggestedTitle"] });
  const store = useStoreApi();
  // Read once, so that saving the record does not index the history again.
  const [records] = useState(() => (hasSuggestions ? selectRecords(store.getState()) : NO_RECORDS));
  // The form appears first, and a long history is indexed in a second render.
  const deferredRecords = useDeferredValue(records, NO_RECORDS);
  const titleIndex = useMemo(() => buildTitleIndex(deferredRecords), [deferredRecords]);
  const suggestedRecords = suggestedTitle ? [] : findSuggestedRecords(titleIndex, title);

  function applyValues(values) {
    for (const [name, value] of Object.entries(pickChangedFields(values, getValues()))) {
      setValue(name, value, { shouldValidate: isSubmitted });
    }
  }

  function selectSuggestion(record) {
    haptics.notifySelection();
    applyValues(getValuesForSuggestion(getValues(), record));
    setFocus("cost");
  }

  return (
    <View style={styles.container}>
      <TextField
        control={control}
        name="title"
        label={t("quickLog.title")}
        placeholder={t("quickLog.titlePlaceholder")}
        autoFocus={autoFocus}
        onChangeText={(text) => applyValues(getValuesForTitle(getValues(), text))}
        onNext={() => setFocus("cost")}
      />
      {suggestedRecords.length > 0 && (
        <ChipRow role="group" aria-label={t("quickLog.suggestions")}>
          {suggestedRecords.map((record) => (
            <Chip
              key={record.id}
              label={record.title}
              icon="time-outline"
              onPress={() => selectSuggestion(record)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
