import DateTimePicker from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** The iOS calendar. The sheet that contains it handles dismissal. */
export default function InlineDatePicker({ value, isDark, accentColor, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(value)}
      themeVariant={isDark ? "dark" : "light"}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(formatISO(date, { representation: "date" }))}
    />
  );
}
