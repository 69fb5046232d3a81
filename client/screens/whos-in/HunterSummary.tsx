import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Columns } from "@/components/Columns";
import { HeroCard } from "@/components/HeroCard";
import { StandTile } from "@/components/StandTile";
import { useIsPending, useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import {
  useElapsedLabel,
  useStaleSinceLabel,
  useTimeFormatter,
} from "@/hooks/use-time-labels";
import {
  describeCheckInLocation,
  isOverdueAt,
  type CheckInDetails,
} from "@/lib/presence";
import { formatDuration } from "@/lib/time-format";
import { computeDueAt } from "@shared/rules/due-time";

import { useCloserName } from "./use-closer-name";

function LabeledTime({
  label,
  time,
}: {
  label: string;
  time: string;
}): ReactElement {
  return (
    <View accessible>
      <AppText variant="small" tone="onBrandSecondary">
        {label}
      </AppText>
      <AppText variant="heading" tone="onBrand">
        {time}
      </AppText>
    </View>
  );
}

export function HunterSummary({
  checkIn,
  stand,
  membership,
}: CheckInDetails): ReactElement {
  const { inAt, outAt, note } = checkIn;
  const lease = useLease();
  const now = useNow();
  const formatTime = useTimeFormatter();
  const elapsedLabel = useElapsedLabel(inAt);
  const closerName = useCloserName(checkIn);
  const staleSinceLabel = useStaleSinceLabel();
  const isPending = useIsPending(checkIn.id);
  const dueAt = outAt ? null : computeDueAt(checkIn, stand, lease);
  const closedLabel = closerName
    ? `Checked out by ${closerName}`
    : "Checked out";

  return (
    <HeroCard
      label={outAt ? closedLabel : `Checked in · ${elapsedLabel}`}
      title={membership.displayName}
      subtitle={outAt ? stand.name : describeCheckInLocation(stand)}
      leading={<StandTile type={stand.type} size="large" isInverse />}
    >
      {dueAt && isOverdueAt(dueAt, now) && (
        <Banner
          isOnBrand
          tone="danger"
          title={`Overdue ${formatDuration(now.getTime() - dueAt.getTime())}`}
          message="Call or text first. If there's no answer, go to the stand."
        />
      )}
      <Columns minColumnWidth={110}>
        <LabeledTime label="Time in" time={formatTime(inAt)} />
        {dueAt && (
          <LabeledTime
            label={checkIn.expectedOutAt ? "Back by" : "Due back"}
            time={formatTime(dueAt)}
          />
        )}
        {outAt && <LabeledTime label="Time out" time={formatTime(outAt)} />}
      </Columns>
      {note ? (
        <AppText selectable tone="onBrand">
          “{note}”
        </AppText>
      ) : null}
      {(isPending || staleSinceLabel !== null) && (
        <Banner
          isOnBrand
          tone="warning"
          icon="cloud-offline"
          title={
            isPending
              ? "Pending. Camp can't see this yet."
              : `No signal · as of ${staleSinceLabel}`
          }
        />
      )}
    </HeroCard>
  );
}
