import "./mockMissingNativeModules";

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { datePicker } from "../../src/device/datePicker";
import DialogDatePicker from "../../src/device/DialogDatePicker";

const { DatePicker } = datePicker;
const PROPS = { value: "2027-01-01", onChange: jest.fn(), onDismiss: jest.fn() };

function getNativeOptions() {
  return Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker }).mock
    .lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("is a dialog on Android and inline on iOS", () => {
  expect(datePicker.presentation).toBe(Platform.select({ android: "dialog", ios: "inline" }));
});

test("opens on local midnight of the calendar date", () => {
  render(<DatePicker {...PROPS} />);

  expect(getNativeOptions().value).toEqual(new Date(2027, 0, 1));
});

test.each([0, 23])("reports the local calendar date of a choice at hour %i", (hour) => {
  render(<DatePicker {...PROPS} />);

  getNativeOptions().onValueChange({}, new Date(2026, 11, 31, hour));

  expect(PROPS.onChange).toHaveBeenCalledWith("2026-12-31");
});

describe("dialog", () => {
  test("keeps its selection when the form renders again", () => {
    const { rerender } = render(<DialogDatePicker {...PROPS} />);

    rerender(<DialogDatePicker {...PROPS} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("reports a dismissal", () => {
    render(<DialogDatePicker {...PROPS} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(PROPS.onDismiss).toHaveBeenCalled();
  });

  test("closes when unmounted", () => {
    render(<DialogDatePicker {...PROPS} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});
