import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { MetadataRow } from "@/components/MetadataRow";
import { useConfirm } from "@/hooks/use-confirm";
import {
  useIsLive,
  useLease,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useNow, useToday } from "@/hooks/use-now";
import { validateCancellation } from "@shared/mutations/reservation-cancellation";
import type { Reservation } from "@shared/records/reservation";

import { formatReservation } from "./reservation-labels";

interface CancelReservationButtonProps {
  reservation: Reservation;
  holderName: string;
}

/** Shows the reason instead when the user cannot cancel `reservation`. */
export function CancelReservationButton({
  reservation,
  holderName,
}: CancelReservationButtonProps): ReactElement {
  const lease = useLease();
  const membership = useOwnMembership();
  const stands = useRecords("stands");
  const checkIns = useRecords("checkIns");
  const now = useNow();
  const today = useToday();
  const isLive = useIsLive();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const rejection = validateCancellation(reservation, checkIns, {
    lease,
    actor: membership,
    receivedAt: now.toISOString(),
  });

  async function handleCancel(): Promise<void> {
    const isOwn = reservation.userId === membership.userId;
    const consequence = isOwn
      ? "Anyone can then take it."
      : "They'll see that a manager canceled it.";
    const isConfirmed = await confirm({
      title: `Cancel ${isOwn ? "your" : `${holderName}'s`} reservation?`,
      message: `${formatReservation(reservation, stands, today)}. ${consequence}`,
      confirmLabel: "Cancel it",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submitMutation(
      "reservation.cancel",
      { id: reservation.id },
      isLive
        ? "Reservation canceled."
        : "Canceled. Camp sees it once this phone finds signal.",
    );
  }

  if (rejection)
    return (
      <MetadataRow icon="lock-closed-outline">{rejection.reason}</MetadataRow>
    );
  return (
    <Button
      label="Cancel reservation"
      variant="dangerTint"
      size="large"
      onPress={handleCancel}
    />
  );
}
