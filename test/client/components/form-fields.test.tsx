import { AccessibilityInfo, Platform } from "react-native";
import { zodResolver } from "@hookform/resolvers/zod";
import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/Button";
import { DateField } from "@/components/form/DateField";
import { FormContent } from "@/components/form/FormContent";
import { MoneyField } from "@/components/form/MoneyField";
import { NumberField } from "@/components/form/NumberField";
import { SelectField } from "@/components/form/SelectField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";

import { pressControl, renderComponent } from "./render-component";

function SingleFieldForm({
  Field,
  schema = z.any(),
  defaultValue,
  onSave,
  ...fieldProps
}) {
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: defaultValue },
  });
  return (
    <FormContent
      control={control}
      submitLabel="Save"
      onSubmit={handleSubmit(({ value }) => onSave(value))}
    >
      <Field control={control} name="value" label="Value" {...fieldProps} />
      <Button label="Reset" onPress={() => reset()} />
      <Button
        label="Fail"
        onPress={() => setError("root", { message: "Couldn't save." })}
      />
    </FormContent>
  );
}

async function renderField(Field, props = {}, DatePicker = undefined) {
  const onSave = jest.fn();
  await renderComponent(
    <SingleFieldForm Field={Field} onSave={onSave} {...props} />,
    DatePicker,
  );
  return onSave;
}

function enterText(text) {
  fireEvent.changeText(screen.getByLabelText("Value"), text);
}

test("a number field submits the parsed number", async () => {
  const onSave = await renderField(NumberField, { unit: "lb" });

  enterText("1,200 lbs");
  await pressControl("button", "Save");

  expect(onSave).toHaveBeenCalledWith(1200);
});

test("a number field shows how it interpreted the text", async () => {
  await renderField(NumberField, { unit: "in" });

  enterText("18,5");

  expect(screen.getByText("Read as 18.5 in")).toBeOnTheScreen();
});

test("a number field keeps unreadable text beside the schema's error", async () => {
  await renderField(NumberField, {
    schema: z.number("Enter a number.").nullable(),
  });

  enterText("a lot");
  await pressControl("button", "Save");

  expect(screen.getByLabelText("Value")).toHaveDisplayValue("a lot");
  expect(screen.getByText("Enter a number.")).toBeOnTheScreen();
});

test("an emptied number field submits null", async () => {
  const onSave = await renderField(NumberField, { defaultValue: 8 });

  enterText("");
  await pressControl("button", "Save");

  expect(onSave).toHaveBeenCalledWith(null);
});

test("a number field follows a form reset", async () => {
  await renderField(NumberField, { defaultValue: 8 });
  enterText("12");

  await pressControl("button", "Reset");

  expect(screen.getByLabelText("Value")).toHaveDisplayValue("8");
});

test("a money field submits cents", async () => {
  const onSave = await renderField(MoneyField);

  enterText("$1,200.50");
  await pressControl("button", "Save");

  expect(onSave).toHaveBeenCalledWith(120050);
});

test("an empty date field opens its picker within the allowed range", async () => {
  const DatePicker = ({ value, onConfirm }) => (
    <Button label="Done" onPress={() => onConfirm(value)} />
  );
  await renderField(DateField, { maxDate: "2020-11-14" }, DatePicker);

  await pressControl("button", "Value");
  await pressControl("button", "Done");

  expect(screen.getByText("Sat, Nov 14, 2020")).toBeOnTheScreen();
});

test("a cleared date field submits null", async () => {
  const onSave = await renderField(DateField, {
    defaultValue: "2027-11-13",
    isClearable: true,
  });

  await pressControl("button", "Clear Value");
  await pressControl("button", "Save");

  expect(onSave).toHaveBeenCalledWith(null);
});

test("the none option of a select field submits null", async () => {
  const onSave = await renderField(SelectField, {
    defaultValue: "oat",
    noneLabel: "No stand",
    options: [{ value: "oat", label: "Oat Patch" }],
  });

  await pressControl("button", "Value");
  await pressControl("radio", "No stand");
  await pressControl("button", "Save");

  expect(onSave).toHaveBeenCalledWith(null);
});

test("pressing a switch field toggles its value", async () => {
  const onSave = await renderField(SwitchField, { defaultValue: false });

  await pressControl("switch", "Value");
  await pressControl("button", "Save");

  expect(onSave).toHaveBeenCalledWith(true);
});

test("a form shows its root error", async () => {
  await renderField(NumberField);

  await pressControl("button", "Fail");

  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save.");
});

test("a text field's Next key leaves the keyboard open", async () => {
  await renderField(TextField, { returnKeyType: "next" });

  expect(screen.getByLabelText("Value")).toHaveProp("submitBehavior", "submit");
});

if (Platform.OS === "ios") {
  test("a failed save is announced to VoiceOver", async () => {
    await renderField(TextField);

    await pressControl("button", "Fail");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Couldn't save.",
    );
  });
}
