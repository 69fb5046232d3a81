import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { FloatingActionButton } from "@/components/FloatingActionButton";

import { pressControl, renderComponent } from "./render-component";

async function renderButton(window, onPress = () => {}) {
  Dimensions.set({ window: { width: 390, scale: 2, ...window } });
  await renderComponent(
    <FloatingActionButton icon="add" label="Add task" onPress={onPress} />,
  );
}

test("the label is visible in a regular window", async () => {
  await renderButton({ height: 844, fontScale: 1 });

  expect(screen.getByText("Add task")).toBeOnTheScreen();
});

test.each([
  { height: 568, fontScale: 1 },
  { height: 844, fontScale: 2 },
])(
  "the label is omitted at height $height and font scale $fontScale",
  async (window) => {
    await renderButton(window);

    expect(screen.queryByText("Add task")).toBeNull();
  },
);

test("the button keeps its accessible name in a compact window", async () => {
  const onPress = jest.fn();
  await renderButton({ height: 568, fontScale: 1 }, onPress);

  await pressControl("button", "Add task");

  expect(onPress).toHaveBeenCalledTimes(1);
});
