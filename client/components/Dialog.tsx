import type { ReactElement } from "react";

import {
  DialogCard,
  type DialogCardProps,
} from "@/components/overlay/DialogCard";
import { ModalLayer } from "@/components/overlay/ModalLayer";

/** A centered card for a short task, open while mounted. `children` supply its fields and buttons. */
export function Dialog(props: DialogCardProps): ReactElement {
  return (
    <ModalLayer onClose={props.onClose}>
      <DialogCard {...props} />
    </ModalLayer>
  );
}
