import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { GroupLabel } from "@/components/GroupLabel";
import { RowGroup } from "@/components/RowGroup";
import { ScrollContent } from "@/components/ScrollContent";
import { getStateName } from "@/constants/states";
import { useCanManage, useIsManager, useLease } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MenuRow } from "@/screens/common/MenuRow";
import { SettingRow } from "@/screens/common/SettingRow";
import { HarvestRulesMenuRow } from "@/screens/harvests/HarvestRulesMenuRow";
import { SubscriptionMenuRow } from "@/screens/subscription/SubscriptionMenuRow";

import { SeasonChangeRows } from "./SeasonChangeRows";
import {
  formatReservationRules,
  formatSeasonDates,
  formatSunsetOffset,
} from "./settings-labels";
import { formatTimeZone } from "./time-zones";
import { useDarkTime } from "./use-dark-time";

function SettingsMenu(): ReactElement {
  const navigation = useStackNavigation();
  const lease = useLease();
  const canManage = useCanManage();
  const tonight = useDarkTime(lease.checkoutReminderMinutesAfterSunset);
  const sunsetOffset = formatSunsetOffset(
    lease.checkoutReminderMinutesAfterSunset,
  );

  return (
    <>
      <RowGroup>
        <SettingRow
          icon="location"
          title="Name and location"
          value={`${lease.name}\n${getStateName(lease.state)} · ${formatTimeZone(lease.timeZone)}`}
          onEdit={() => navigation.navigate("LeaseDetails")}
        />
      </RowGroup>

      <GroupLabel title="Rules" />
      <RowGroup>
        <SettingRow
          icon="calendar"
          title="Reservation rules"
          value={formatReservationRules(lease)}
          onEdit={() => navigation.navigate("ReservationRules")}
        />
        <SettingRow
          icon="moon"
          title="Dark time"
          value={
            tonight
              ? `${sunsetOffset}\n${tonight.darkTime} tonight`
              : sunsetOffset
          }
          onEdit={() => navigation.navigate("DarkTime")}
        />
        <HarvestRulesMenuRow />
      </RowGroup>

      <GroupLabel title="People and plan" />
      <RowGroup>
        <MenuRow
          icon="key"
          tone="info"
          title="Invite codes"
          summary="Bring in a member or a guest"
          onPress={() => navigation.navigate("Invites")}
        />
        <MenuRow
          icon="people"
          tone="info"
          title="Members"
          summary="Change a role or remove someone"
          onPress={() => navigation.navigate("Members")}
        />
        <SubscriptionMenuRow />
      </RowGroup>

      <GroupLabel title={`${lease.season} season`} />
      <RowGroup>
        <SettingRow
          icon="calendar-number"
          title="Season dates"
          value={formatSeasonDates(lease)}
          onEdit={() => navigation.navigate("SeasonDates")}
        />
      </RowGroup>
      {canManage && <SeasonChangeRows />}
    </>
  );
}

export function LeaseSettingsScreen(): ReactElement {
  const isManager = useIsManager();

  return (
    <LeaseScreenLayout title="Lease Settings">
      <ScrollContent>
        {isManager ? (
          <SettingsMenu />
        ) : (
          <EmptyState
            illustration="documents"
            title="Only managers change settings"
            message="Ask a manager if something needs to change."
          />
        )}
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
