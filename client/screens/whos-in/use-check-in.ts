import { useConfirm } from "@/hooks/use-confirm";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useAdapters, useLeaseId, useUserServices } from "@/hooks/use-services";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { getCurrentSlot } from "@/lib/current-slot";
import { useStackNavigation } from "@/navigation/stack";
import { findOpenCheckIn } from "@/stores/own-check-in";
import type { Stand } from "@shared/records/stand";
import { buildDueTimeInput, isNightCheckIn } from "@shared/rules/due-time";

import { pickRetainedFields } from "./retained-fields";
import {
  buildCheckInConfirmation,
  listStandClaims,
} from "./stand-availability";

/**
 * Returns a function that checks the user in at a stand and resolves to whether it did.
 * After a night check-in it opens the Back by screen, so callers must not navigate afterwards.
 */
export function useCheckIn(): (stand: Stand) => Promise<boolean> {
  const leaseId = useLeaseId();
  const { leaseViewStore } = useUserServices();
  const { clock, createId } = useAdapters();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();

  async function submitCheckIn(stand: Stand): Promise<boolean> {
    const view = leaseViewStore.getState()[leaseId];
    if (!view) return false;
    const claims = listStandClaims(
      view.records,
      view.membership.userId,
      getCurrentSlot(clock.getNow(), view.lease.timeZone),
    );
    const confirmation = buildCheckInConfirmation(stand, claims);
    if (confirmation && !(await confirm(confirmation))) return false;

    const now = clock.getNow();
    // A check-in at a camp retains neither `note` nor `expectedOutAt`.
    const previousCheckIn =
      stand.type === "camp" ? undefined : findOpenCheckIn(view);
    const payload = {
      id: createId(),
      standId: stand.id,
      ...pickRetainedFields(previousCheckIn, now),
    };
    if (!(await submitMutation("checkIn.create", payload))) return false;

    const isNight = isNightCheckIn(
      buildDueTimeInput({ inAt: now.toISOString() }, stand, view.lease),
    );
    // The timer lets the check-in show before the next screen renders.
    if (isNight && stand.type !== "camp" && !payload.expectedOutAt)
      clock.startTimer(
        () => navigation.navigate("BackBy", { checkInId: payload.id }),
        0,
      );
    return true;
  }

  const submitOnce = useSingleFlight(submitCheckIn);
  return async (stand) => (await submitOnce(stand)) ?? false;
}
