import { useEffect, useState } from "react";
import { useNavigation, usePreventRemove } from "@react-navigation/native";

import type { ConfirmOptions } from "@/components/overlay/overlay-store";
import { useConfirm } from "@/hooks/use-confirm";

const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: "Discard your changes?",
  message: "What you entered hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/**
 * Asks before the screen is removed while `isDirty`. Returns `leaveScreen`, to call after a save:
 * it disables the guard and then runs `navigate`, which defaults to going back.
 */
export function useDiscardGuard(
  isDirty: boolean,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isDirty && exit === null, async ({ data }) => {
    if (await confirm(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  // Navigating from an effect lets the disabled guard commit first.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return (navigate) =>
    setExit(
      (currentExit) =>
        currentExit ?? { navigate: navigate ?? navigation.goBack },
    );
}

/** Wraps the `onClose` of a sheet or dialog so that it asks first while `isDirty`. */
export function useGuardedClose(
  isDirty: boolean,
  onClose: () => void,
): () => void {
  const confirm = useConfirm();
  return async () => {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  };
}
