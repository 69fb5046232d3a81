import { useRef } from "react";

import type { ConfirmOptions } from "@/components/overlay/overlay-store";
import { useConfirm } from "@/hooks/use-confirm";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useAdapters, useLeaseId, useUserServices } from "@/hooks/use-services";
import { useStackNavigation } from "@/navigation/stack";
import type { LeaseView } from "@/stores/lease-view-store";
import { findOpenCheckIn } from "@/stores/own-check-in";
import type { CheckIn } from "@shared/records/check-in";
import type { Stand } from "@shared/records/stand";
import { buildDueTimeInput, isNightCheckIn } from "@shared/rules/due-time";
import { isHuntingStandType } from "@shared/rules/stand-types";

import { describeOccupants } from "./hunter-names";
import { listOpenCheckIns } from "./presence";

/** Returns the question to ask before checking in at `stand`, or null when the stand is free. */
function buildConfirmation(
  view: LeaseView,
  stand: Stand,
): ConfirmOptions | null {
  if (!isHuntingStandType(stand.type)) return null;
  const occupantNames = listOpenCheckIns(view.records, view.lease)
    .filter(
      ({ checkIn }) =>
        checkIn.standId === stand.id &&
        checkIn.userId !== view.membership.userId,
    )
    .map(({ membership }) => membership.displayName);
  if (occupantNames.length === 0) return null;
  return {
    title: `${describeOccupants(occupantNames)} ${stand.name}`,
    message: "If you check in too, camp will see you there together.",
    confirmLabel: "Check in anyway",
  };
}

/** A move keeps the note and a Back by time that is still ahead. A move to a camp ends the outing, so it keeps neither. */
function pickRetainedFields(
  view: LeaseView,
  stand: Stand,
  now: Date,
): Partial<Pick<CheckIn, "expectedOutAt" | "note">> {
  const previousCheckIn = findOpenCheckIn(view);
  if (!previousCheckIn || stand.type === "camp") return {};
  const { expectedOutAt, note } = previousCheckIn;
  return expectedOutAt && new Date(expectedOutAt) > now
    ? { expectedOutAt, note }
    : { note };
}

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
  // A double tap would otherwise record two check-ins.
  const isSubmitting = useRef(false);

  async function submitCheckIn(stand: Stand): Promise<boolean> {
    const view = leaseViewStore.getState()[leaseId];
    if (!view) return false;
    const confirmation = buildConfirmation(view, stand);
    if (confirmation && !(await confirm(confirmation))) return false;

    const now = clock.getNow();
    const payload = {
      id: createId(),
      standId: stand.id,
      ...pickRetainedFields(view, stand, now),
    };
    if (!(await submitMutation("checkIn.create", payload))) return false;

    const isNight = isNightCheckIn(
      buildDueTimeInput({ inAt: now.toISOString() }, stand, view.lease),
    );
    if (isNight && stand.type !== "camp" && !payload.expectedOutAt)
      navigation.navigate("BackBy", { checkInId: payload.id });
    return true;
  }

  return async (stand) => {
    if (isSubmitting.current) return false;
    isSubmitting.current = true;
    return submitCheckIn(stand).finally(() => {
      isSubmitting.current = false;
    });
  };
}
