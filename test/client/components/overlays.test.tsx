import { Modal } from "react-native";
import { act, screen, within } from "@testing-library/react-native";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { useConfirm } from "@/hooks/use-confirm";
import { useToast } from "@/hooks/use-toast";

import { pressControl, renderComponent } from "./render-component";

function SheetWithConfirmation({ onAnswer = jest.fn(), onClose = jest.fn() }) {
  const confirm = useConfirm();
  return (
    <BottomSheet title="Oat Patch" onClose={onClose}>
      <Button
        label="Delete"
        onPress={async () =>
          onAnswer(
            await confirm({
              title: "Delete Oat Patch?",
              confirmLabel: "Delete",
            }),
          )
        }
      />
    </BottomSheet>
  );
}

function ToastButton({ onUndo }) {
  const showToast = useToast();
  return (
    <Button
      label="Save"
      onPress={() =>
        showToast({
          message: "Saved",
          action: { label: "Undo", onPress: onUndo },
        })
      }
    />
  );
}

function FailingButton() {
  const showToast = useToast();
  return (
    <Button
      label="Save"
      onPress={() => showToast({ message: "Not saved", tone: "danger" })}
    />
  );
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation to %s", async (label, expected) => {
  const onAnswer = jest.fn();
  await renderComponent(<SheetWithConfirmation onAnswer={onAnswer} />);
  await pressControl("button", "Delete");

  await pressControl("button", label);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test("a confirmation renders inside the open sheet's modal", async () => {
  await renderComponent(<SheetWithConfirmation />);

  await pressControl("button", "Delete");

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText("Delete Oat Patch?"),
  ).toBeOnTheScreen();
});

test("the back button cancels a confirmation and leaves its sheet open", async () => {
  const onAnswer = jest.fn();
  const onClose = jest.fn();
  await renderComponent(
    <SheetWithConfirmation onAnswer={onAnswer} onClose={onClose} />,
  );
  await pressControl("button", "Delete");

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(onClose).not.toHaveBeenCalled();
});

test("a toast's action runs once and dismisses the toast", async () => {
  const onUndo = jest.fn();
  await renderComponent(<ToastButton onUndo={onUndo} />);
  await pressControl("button", "Save");

  await pressControl("button", "Undo");

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Saved")).toBeNull();
});

test("an error toast can be dismissed", async () => {
  await renderComponent(<FailingButton />);
  await pressControl("button", "Save");

  await pressControl("button", "Dismiss");

  expect(screen.queryByText("Not saved")).toBeNull();
});
