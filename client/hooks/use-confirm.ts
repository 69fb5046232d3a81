import { AccessibilityInfo, Keyboard } from "react-native";

import {
  useOverlayStore,
  type ConfirmOptions,
} from "@/components/overlay/overlay-store";

/** Returns a function that shows a confirmation and resolves to whether the user accepted it. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const store = useOverlayStore();

  return (options) => {
    store.getState().confirmation?.onAnswer(false);
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(options.title);

    return new Promise((resolve) => {
      function handleAnswer(isConfirmed: boolean): void {
        store.setState({ confirmation: null });
        resolve(isConfirmed);
      }
      store.setState({ confirmation: { ...options, onAnswer: handleAnswer } });
    });
  };
}
