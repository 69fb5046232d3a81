import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";

import { GroupLabel } from "@/components/GroupLabel";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ScrollContent } from "@/components/ScrollContent";
import { useLease } from "@/hooks/use-lease";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MenuRow } from "@/screens/common/MenuRow";
import { formatCount } from "@shared/lib/number-format";

import { hasExactAlarmSetting, openExactAlarmSetting } from "./exact-alarms";
import { ReminderStatusCard } from "./ReminderStatusCard";

function PhoneSettingsGroup(): ReactElement {
  return (
    <RowGroup>
      {hasExactAlarmSetting() && (
        <MenuRow
          icon="alarm"
          tone="warning"
          title="Alarms & reminders"
          summary="Allow Standboard here, or a reminder can be an hour late."
          onPress={openExactAlarmSetting}
        />
      )}
      {Platform.OS === "android" && (
        <MenuRow
          icon="battery-half"
          tone="neutral"
          title="Battery"
          summary="A restricted app gets no reminders. Choose Unrestricted."
          onPress={() => Linking.openSettings()}
        />
      )}
      <MenuRow
        icon="volume-high"
        tone="neutral"
        title="Sound and notifications"
        summary={
          Platform.OS === "ios"
            ? "A silenced phone won't ring. Leave Time Sensitive on to get through a Focus."
            : "A silenced phone won't ring. Let reminders through Do Not Disturb."
        }
        onPress={() => Linking.openSettings()}
      />
    </RowGroup>
  );
}

export function RemindersScreen(): ReactElement {
  const minuteCount = useLease().checkoutReminderMinutesAfterSunset;

  return (
    <LeaseScreenLayout title="Reminders">
      <ScrollContent>
        <ReminderStatusCard />
        <GroupLabel title="When they ring" />
        <RowGroup>
          <ListRow
            title={
              minuteCount === 0
                ? "At sunset"
                : `${formatCount(minuteCount, "minute")} after sunset`
            }
            subtitle="If you're still checked in anywhere but camp"
            leading={<IconTile icon="moon" tone="info" size="small" />}
          />
          <ListRow
            title="Every hour after that"
            subtitle="Until you check out"
            leading={<IconTile icon="repeat" tone="info" size="small" />}
          />
          <ListRow
            title="At your Back by time"
            subtitle="If you set one"
            leading={<IconTile icon="time" tone="info" size="small" />}
          />
        </RowGroup>
        <GroupLabel title="Phone settings" />
        <PhoneSettingsGroup />
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
