import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { DesignSystemProvider } from "@/components/DesignSystemProvider";

export async function renderComponent(element, DatePicker = () => null) {
  render(
    <DesignSystemProvider DatePicker={DatePicker}>
      {element}
    </DesignSystemProvider>,
  );
  // Flushes the state updates that follow the asynchronous loading of icon fonts.
  await act(async () => {});
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
