import type { ReactElement } from "react";

import {
  DialogCard,
  type DialogCardProps,
} from "@/components/overlay/DialogCard";
import { ModalLayer } from "@/components/overlay/ModalLayer";

interface DialogProps extends DialogCardProps {
  /** Defaults to true, for callers that mount the dialog only while it is open. */
  isVisible?: boolean;
}

/** A centered card for a short task. `children` supply its fields and buttons. */
export function Dialog({
  isVisible = true,
  ...cardProps
}: DialogProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <ModalLayer onClose={cardProps.onClose}>
      <DialogCard {...cardProps} />
    </ModalLayer>
  );
}
