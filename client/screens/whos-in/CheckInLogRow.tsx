import { memo, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { PendingLabel } from "@/components/PendingLabel";
import { RowCard } from "@/components/RowCard";
import { useIsPending, useLeaseView, useRecord } from "@/hooks/use-lease";
import { useDisplayName } from "@/hooks/use-member-name";
import { describeCheckInLocation } from "@/lib/presence";
import { formatClockTime, formatDuration } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import type { CheckIn } from "@shared/records/check-in";

import { useCloserName } from "./use-closer-name";

interface CheckInLogRowProps {
  checkIn: CheckIn;
}

export const CheckInLogRow = memo(function CheckInLogRow({
  checkIn,
}: CheckInLogRowProps): ReactElement {
  const { id, inAt, outAt, note } = checkIn;
  const navigation = useStackNavigation();
  const timeZone = useLeaseView((view) => view.lease.timeZone);
  const stand = useRecord("stands", checkIn.standId);
  const name = useDisplayName(checkIn.userId);
  const closerName = useCloserName(checkIn);
  const isPending = useIsPending(id);
  const inTime = formatClockTime(inAt, timeZone);

  return (
    <RowCard
      title={name}
      subtitle={[stand && describeCheckInLocation(stand), note]
        .filter(Boolean)
        .join(" · ")}
      leading={<Avatar name={name} standType={stand?.type} />}
      trailing={
        outAt ? (
          <AppText variant="bodyStrong">
            {formatDuration(Date.parse(outAt) - Date.parse(inAt))}
          </AppText>
        ) : (
          <Badge label="Still in" tone="blaze" />
        )
      }
      onPress={
        outAt
          ? undefined
          : () => navigation.navigate("Hunter", { checkInId: id })
      }
    >
      <AppText variant="small" tone="secondary">
        {outAt
          ? `${inTime} – ${formatClockTime(outAt, timeZone)}`
          : `Since ${inTime}`}
      </AppText>
      {closerName && (
        <AppText variant="smallStrong" tone="info">
          Checked out by {closerName}
        </AppText>
      )}
      {isPending && <PendingLabel />}
    </RowCard>
  );
});
