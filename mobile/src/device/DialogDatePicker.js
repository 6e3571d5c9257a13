import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent } from "react";

/**
 * Shows Android's date dialog while mounted. The library's own component is not used, because it
 * resets the dialog's selection whenever a render gives it a new callback.
 */
export default function DialogDatePicker({ value, onChange, onDismiss }) {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseISO(value),
      onValueChange: (event, date) => handleChange(formatISO(date, { representation: "date" })),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  }, [value]);

  useEffect(() => () => DateTimePickerAndroid.dismiss("date"), []);

  return null;
}
