import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { HeroCard } from "@/components/HeroCard";
import { StandTile } from "@/components/StandTile";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { useNow } from "@/hooks/use-now";
import { useElapsedLabel, useTimeFormatter } from "@/hooks/use-time-labels";
import { isOverdueAt } from "@/lib/presence";
import { useStackNavigation } from "@/navigation/stack";
import type { OwnCheckIn } from "@/stores/own-check-in";
import { computeDueAt } from "@shared/rules/due-time";

import { CheckOutButton } from "./CheckOutButton";
import { OtherOccupantsBanner } from "./OtherOccupantsBanner";
import { PendingCheckInBanner } from "./PendingCheckInBanner";

interface CheckedInCardProps {
  ownCheckIn: OwnCheckIn;
  onMove: () => void;
}

export function CheckedInCard({
  ownCheckIn,
  onMove,
}: CheckedInCardProps): ReactElement {
  const { checkIn, stand, lease } = ownCheckIn;
  const navigation = useStackNavigation();
  const now = useNow();
  const formatTime = useTimeFormatter();
  const elapsedLabel = useElapsedLabel(checkIn.inAt);
  const dueAt = computeDueAt(checkIn, stand, lease);
  // Without icons, the two secondary buttons share one row on a small phone.
  const hasButtonIcons = !useIsCompactWindow();
  const backByIcon = dueAt ? "time-outline" : "create-outline";

  return (
    <HeroCard
      label={`Checked in · ${elapsedLabel}`}
      title={stand.name}
      maxTitleLineCount={2}
      subtitle={
        dueAt ? `Due back ${formatTime(dueAt)}` : "No reminders at camp"
      }
      leading={<StandTile type={stand.type} size="large" isInverse />}
    >
      {checkIn.note ? (
        <AppText variant="small" tone="onBrand" numberOfLines={2}>
          “{checkIn.note}”
        </AppText>
      ) : null}
      {isOverdueAt(dueAt, now) && (
        <Banner
          isOnBrand
          tone="danger"
          title="You're overdue"
          message="Check out, or set a later time."
        />
      )}
      <OtherOccupantsBanner stand={stand} />
      <PendingCheckInBanner />
      <CheckOutButton key={checkIn.id} ownCheckIn={ownCheckIn} hasIcon />
      <Columns minColumnWidth={hasButtonIcons ? undefined : 112}>
        <Button
          label="Move stand"
          icon={hasButtonIcons ? "swap-horizontal" : undefined}
          variant="translucent"
          onPress={onMove}
        />
        <Button
          label={dueAt ? "Back by" : "Note"}
          icon={hasButtonIcons ? backByIcon : undefined}
          variant="translucent"
          onPress={() =>
            navigation.navigate("BackBy", { checkInId: checkIn.id })
          }
        />
      </Columns>
    </HeroCard>
  );
}
