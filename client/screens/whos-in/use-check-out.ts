import { useAdapters, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { truncateName } from "@/lib/text-wrapping";
import { findOwnCheckIn, type OwnCheckIn } from "@/stores/own-check-in";
import type { CheckIn } from "@shared/records/check-in";

import { pickRetainedFields } from "./retained-fields";

/** Returns a function that closes the user's own check-in, on any lease, and offers to undo that. */
export function useCheckOut(): (ownCheckIn: OwnCheckIn) => Promise<void> {
  const { enqueueMutation, leaseViewStore } = useUserServices();
  const { clock, createId } = useAdapters();
  const showToast = useToast();

  /** A closed check-in never reopens, so this creates its successor. */
  async function undoCheckOut(checkIn: CheckIn): Promise<void> {
    if (findOwnCheckIn(leaseViewStore.getState())) return;
    const result = await enqueueMutation(checkIn.leaseId, "checkIn.create", {
      id: createId(),
      standId: checkIn.standId,
      ...pickRetainedFields(checkIn, clock.getNow()),
    });
    if (result.status === "rejected")
      showToast({ message: result.reason, tone: "danger" });
  }

  return async ({ checkIn, stand }) => {
    const result = await enqueueMutation(checkIn.leaseId, "checkIn.close", {
      id: checkIn.id,
    });
    showToast(
      result.status === "rejected"
        ? { message: result.reason, tone: "danger" }
        : {
            message: `Checked out of ${truncateName(stand.name)}`,
            action: { label: "Undo", onPress: () => undoCheckOut(checkIn) },
          },
    );
  };
}
