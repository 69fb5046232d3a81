import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { MetadataRow } from "@/components/MetadataRow";
import { useLease, useOwnMembership, useRecords } from "@/hooks/use-lease";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import type { LocalDate } from "@shared/records/base";
import { canMemberReserve } from "@shared/rules/reservations";

import { formatReservation } from "../reservation-labels";

/** Shows only the most urgent notice, which leaves the grid room on a small screen. */
export function GridNotice({
  today,
}: {
  today: LocalDate;
}): ReactElement | null {
  const lease = useLease();
  const membership = useOwnMembership();
  const stands = useRecords("stands");
  const { rejections, dismissRejection } = useSyncQueue();
  const rejection = rejections.findLast(
    ({ mutation }) =>
      mutation.leaseId === lease.id && mutation.type === "reservation.create",
  );

  if (rejection?.mutation.type === "reservation.create")
    return (
      <Banner
        tone="danger"
        title={rejection.reason}
        message={formatReservation(rejection.mutation.payload, stands, today)}
        onDismiss={() => dismissRejection(rejection.mutation.clientId)}
      />
    );
  if (canMemberReserve(membership, lease)) return null;
  return (
    <MetadataRow icon="lock-closed-outline">
      Guests can look, but only members reserve here.
    </MetadataRow>
  );
}
