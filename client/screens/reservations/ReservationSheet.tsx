import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { StandTile } from "@/components/StandTile";
import {
  useIsPending,
  useIsReadOnly,
  useLease,
  useMembership,
  useOwnMembership,
  useRecord,
} from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { formatClockTime, formatDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { PhoneButtons } from "@/screens/common/PhoneButtons";
import { formatStandSummary } from "@/screens/stands/stand-summary";
import { getLocalDate } from "@shared/lib/local-time";

import { CancelReservationButton } from "./CancelReservationButton";
import { formatHuntTime } from "./reservation-labels";

interface ReservationSheetProps {
  reservationId: string;
  onClose: () => void;
}

/** Renders nothing once the reservation is cancelled or rejected. */
export function ReservationSheet({
  reservationId,
  onClose,
}: ReservationSheetProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { timeZone } = useLease();
  const { userId } = useOwnMembership();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const isPending = useIsPending(reservationId);
  const reservation = useRecord("reservations", reservationId);
  const stand = useRecord("stands", reservation?.standId);
  const holder = useMembership(reservation?.userId);
  if (reservation?.status !== "active" || !stand || !holder) return null;

  const { createdAt, standId } = reservation;
  const isOwn = holder.userId === userId;

  function handleOpenStand(): void {
    onClose();
    navigation.navigate("StandDetail", { standId });
  }

  return (
    <BottomSheet
      title={formatHuntTime(reservation, today)}
      subtitle={`Booked ${formatDay(getLocalDate(createdAt, timeZone))} at ${formatClockTime(createdAt, timeZone)}`}
      onClose={onClose}
    >
      {isPending && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Pending. Camp can't see this yet."
          message="Someone else may get the stand before this phone finds signal."
        />
      )}
      <RowGroup variant="outlined">
        <ListRow
          title={stand.name}
          subtitle={formatStandSummary(stand)}
          leading={<StandTile type={stand.type} />}
          hasChevron
          onPress={handleOpenStand}
        />
        <ListRow
          title={holder.displayName}
          subtitle={isOwn ? "Your reservation" : "Has this stand"}
          leading={<Avatar name={holder.displayName} />}
          trailing={
            !isOwn && holder.phone ? (
              <PhoneButtons
                name={holder.displayName}
                phoneNumber={holder.phone}
              />
            ) : undefined
          }
        />
      </RowGroup>
      {!isReadOnly && (
        <CancelReservationButton
          reservation={reservation}
          holderName={holder.displayName}
        />
      )}
    </BottomSheet>
  );
}
