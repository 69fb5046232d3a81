import { useConfirm } from "@/hooks/use-confirm";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useAdapters } from "@/hooks/use-services";
import { useCancellationWarning } from "@/screens/stands/use-cancellation-warning";
import { useConfirmPosition } from "@/screens/stands/use-confirm-position";
import type { EnqueueResult } from "@/services/mutation-queue";
import type { Stand } from "@shared/records/stand";

import { buildStandChanges, type StandFormOutput } from "./stand-form-values";

/** Returns a function that updates `stand`, or creates one if it is undefined. It resolves to null when the user declines a confirmation. */
export function useSaveStand(
  stand: Stand | undefined,
): (values: StandFormOutput) => Promise<EnqueueResult | null> {
  const { createId } = useAdapters();
  const confirm = useConfirm();
  const enqueueMutation = useEnqueueMutation();
  const confirmPosition = useConfirmPosition();
  const cancellationWarning = useCancellationWarning(stand?.id);

  async function confirmCancellations(): Promise<boolean> {
    if (!cancellationWarning) return true;
    return confirm({
      title: "Stop taking reservations?",
      message: cancellationWarning,
      confirmLabel: "Stop reservations",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
  }

  return async (values) => {
    const { position, ...fields } = values;
    if (!stand) {
      if (!(await confirmPosition(fields, position))) return null;
      return enqueueMutation("stand.create", {
        id: createId(),
        ...fields,
        ...position,
      });
    }

    const changes = buildStandChanges(stand, values);
    const isMoved = "lat" in changes || "propertyId" in changes;
    if (
      isMoved &&
      !(await confirmPosition({ ...fields, id: stand.id }, position))
    )
      return null;
    if (changes.reservable === false && !(await confirmCancellations()))
      return null;
    return enqueueMutation("stand.update", { id: stand.id, ...changes });
  };
}
