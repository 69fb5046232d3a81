import { Platform } from "react-native";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act } from "@testing-library/react-native";

import { PhoneDatePicker } from "@/adapters/phone/PhoneDatePicker";

import { pressControl, renderComponent } from "./render-component";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getNativePickerOptions() {
  const nativePicker =
    Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker;
  return jest.mocked(nativePicker).mock.lastCall[0];
}

async function selectNativeDate(date) {
  act(() => getNativePickerOptions().onValueChange({}, date));
  if (Platform.OS === "ios") await pressControl("button", "Done");
}

test("opens the native picker on the given day in the device's time zone", async () => {
  await renderComponent(
    <PhoneDatePicker
      mode="date"
      label="Due"
      value="2027-11-13"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(getNativePickerOptions().value).toEqual(new Date(2027, 10, 13));
});

test.each([
  ["date", "2027-11-13", "2027-11-20"],
  ["time", "12:00", "06:30"],
] as const)(
  "confirms a %s in the format of %s",
  async (mode, value, expected) => {
    const onConfirm = jest.fn();
    await renderComponent(
      <PhoneDatePicker
        mode={mode}
        label="Due"
        value={value}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />,
    );

    await selectNativeDate(new Date(2027, 10, 20, 6, 30));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  },
);
