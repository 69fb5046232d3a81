import { SLOT_LABELS } from "@/constants/slots";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useAdapters, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { truncateName } from "@/lib/text-wrapping";
import { formatDay } from "@/lib/time-format";
import type { LocalDate } from "@shared/records/base";
import type { Slot } from "@shared/records/reservation";
import type { Stand } from "@shared/records/stand";

export type ReserveSlot = (
  stand: Stand,
  date: LocalDate,
  slot: Slot,
) => Promise<void>;

/** Returns a function that queues a reservation, or shows the rule that refuses it. */
export function useReserveSlot(): ReserveSlot {
  const { createId } = useAdapters();
  const { isLiveStore } = useUserServices();
  const submitMutation = useSubmitMutation();
  const showToast = useToast();

  return async (stand, date, slot) => {
    const isCreatedOffline = !isLiveStore.getState();
    const isQueued = await submitMutation("reservation.create", {
      id: createId(),
      standId: stand.id,
      date,
      slot,
      isCreatedOffline,
    });
    if (!isQueued) return;
    if (isCreatedOffline)
      showToast({
        tone: "warning",
        message: `Pending. ${truncateName(stand.name)} isn't yours until this phone finds signal.`,
      });
    else
      showToast({
        message: `Reserving ${stand.name} · ${formatDay(date)} · ${SLOT_LABELS[slot]}`,
      });
  };
}
