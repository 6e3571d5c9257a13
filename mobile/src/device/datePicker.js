import { Platform } from "react-native";

import DialogDatePicker from "./DialogDatePicker";
import InlineDatePicker from "./InlineDatePicker";

export const datePicker = Platform.select({
  android: { DatePicker: DialogDatePicker, presentation: "dialog" },
  ios: { DatePicker: InlineDatePicker, presentation: "inline" },
});
