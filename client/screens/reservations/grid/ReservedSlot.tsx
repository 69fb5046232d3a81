import type { ReactElement } from "react";

import {
  useIsPending,
  useMembership,
  useOwnMembership,
} from "@/hooks/use-lease";
import { getFirstName } from "@/lib/hunter-names";
import type { Reservation } from "@shared/records/reservation";

import { SlotButton } from "./SlotButton";

interface ReservedSlotProps {
  reservation: Reservation;
  /** Names the stand, day and slot for a screen reader. */
  label: string;
  onPress: () => void;
}

export function ReservedSlot({
  reservation: { id, slot, userId },
  label,
  onPress,
}: ReservedSlotProps): ReactElement {
  const isOwn = useOwnMembership().userId === userId;
  const isPending = useIsPending(id);
  const holderName = useMembership(userId)?.displayName ?? "Someone";

  if (isOwn)
    return (
      <SlotButton
        slot={slot}
        variant={isPending ? "pending" : "own"}
        detail={isPending ? "Pending" : "You"}
        aria-label={`${label}, ${isPending ? "pending" : "yours"}`}
        onPress={onPress}
      />
    );
  return (
    <SlotButton
      slot={slot}
      variant="taken"
      detail={getFirstName(holderName)}
      aria-label={`${label}, taken by ${holderName}`}
      onPress={onPress}
    />
  );
}
