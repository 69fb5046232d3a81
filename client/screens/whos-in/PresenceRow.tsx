import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { PendingBadge } from "@/components/PendingBadge";
import { RowCard } from "@/components/RowCard";
import { SPACE } from "@/constants/theme";
import { useIsPending, useLeaseView } from "@/hooks/use-lease";
import { useElapsedLabel } from "@/hooks/use-time-labels";
import { describeCheckInLocation, type Presence } from "@/lib/presence";
import { formatClockTime } from "@/lib/time-format";
import { preventBreaksInDetails } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import type { Instant } from "@shared/records/base";

export const PresenceRow = memo(function PresenceRow({
  checkIn,
  stand,
  membership,
  dueAt,
  isOverdue,
}: Presence): ReactElement {
  const navigation = useStackNavigation();
  const timeZone = useLeaseView((view) => view.lease.timeZone);
  const isSelf = useLeaseView(
    (view) => view.membership.userId === checkIn.userId,
  );
  const isPending = useIsPending(checkIn.id);
  const elapsedLabel = useElapsedLabel(checkIn.inAt);
  const hasBadge = isOverdue || isPending;
  const details = [
    describeCheckInLocation(stand),
    checkIn.note || (hasBadge && elapsedLabel),
  ];

  function handlePress(): void {
    if (isPending) navigation.navigate("Sync");
    else navigation.navigate("Hunter", { checkInId: checkIn.id });
  }

  return (
    <RowCard
      title={isSelf ? "You" : membership.displayName}
      accent={isOverdue ? "danger" : undefined}
      leading={<Avatar name={membership.displayName} standType={stand.type} />}
      trailing={
        hasBadge ? (
          <View style={[styles.trailing, styles.badges]}>
            {isOverdue && dueAt && <OverdueBadge dueAt={dueAt} />}
            {isPending && <PendingBadge />}
          </View>
        ) : (
          <View style={[styles.trailing, styles.times]}>
            <AppText variant="bodyStrong">{elapsedLabel}</AppText>
            {dueAt && (
              <AppText variant="small" tone="secondary">
                Due {formatClockTime(dueAt, timeZone)}
              </AppText>
            )}
          </View>
        )
      }
      onPress={handlePress}
    >
      <AppText variant="small" tone="secondary" numberOfLines={3}>
        {preventBreaksInDetails(details.filter(Boolean).join(" · "))}
      </AppText>
    </RowCard>
  );
});

function OverdueBadge({ dueAt }: { dueAt: Instant }): ReactElement {
  const overdueLabel = useElapsedLabel(dueAt);
  return <Badge label={`Overdue ${overdueLabel}`} tone="danger" />;
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", maxWidth: "100%" },
  times: { marginLeft: "auto" },
  badges: { gap: SPACE.xs },
});
