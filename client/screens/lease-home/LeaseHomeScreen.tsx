import type { ReactElement } from "react";

import { GroupLabel } from "@/components/GroupLabel";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { RowGroup } from "@/components/RowGroup";
import { ScrollContent } from "@/components/ScrollContent";
import { ROLE_BADGES } from "@/constants/roles";
import { getStateName } from "@/constants/states";
import {
  useIsManager,
  useLease,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { useServices } from "@/hooks/use-services";
import type { ScreenProps } from "@/navigation/stack";
import { DeleteLeaseMenuRow } from "@/screens/account/DeleteLeaseMenuRow";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MenuRow } from "@/screens/common/MenuRow";
import { DocumentsMenuRow } from "@/screens/documents/DocumentsMenuRow";
import { DuesMenuRow } from "@/screens/dues/DuesMenuRow";
import { HarvestsMenuRow } from "@/screens/harvests/HarvestsMenuRow";
import { PropertiesMenuRow } from "@/screens/map/properties/PropertiesMenuRow";
import { ReservationsMenuRow } from "@/screens/reservations/ReservationsMenuRow";
import { LeaseSettingsMenuRow } from "@/screens/settings/LeaseSettingsMenuRow";
import { SyncMenuRow } from "@/screens/sync/SyncMenuRow";
import { CheckInLogMenuRow } from "@/screens/whos-in/CheckInLogMenuRow";
import { WorkWeekendsMenuRow } from "@/screens/work-weekends/WorkWeekendsMenuRow";
import { listActiveMemberships } from "@shared/lib/record-lookup";

export function LeaseHomeScreen({
  navigation,
}: ScreenProps<"LeaseHome">): ReactElement {
  const { updateAccount } = useServices();
  const lease = useLease();
  const membership = useOwnMembership();
  const isManager = useIsManager();
  const memberCount = listActiveMemberships(useRecords("memberships")).length;

  return (
    <LeaseScreenLayout title="Lease">
      <ScrollContent>
        <HeroCard
          label={`${lease.season} season`}
          title={lease.name}
          subtitle={`${getStateName(lease.state)} · ${ROLE_BADGES[membership.role].label}`}
          leading={
            <IconTile icon={{ material: "pine-tree" }} size="large" isInverse />
          }
        />

        <GroupLabel title="Hunting" />
        <RowGroup>
          <ReservationsMenuRow />
          <HarvestsMenuRow />
          <CheckInLogMenuRow />
        </RowGroup>

        <GroupLabel title="Club" />
        <RowGroup>
          <WorkWeekendsMenuRow />
          <DuesMenuRow />
          <DocumentsMenuRow />
          <MenuRow
            icon="people"
            tone="info"
            title="Members"
            summary={`${memberCount} on the lease`}
            onPress={() => navigation.navigate("Members")}
          />
        </RowGroup>

        {isManager && (
          <>
            <GroupLabel title="Manage" />
            <RowGroup>
              <LeaseSettingsMenuRow />
              <PropertiesMenuRow />
            </RowGroup>
          </>
        )}

        <GroupLabel title="You" />
        <RowGroup>
          <MenuRow
            icon="person"
            tone="neutral"
            title="Account"
            summary={
              membership.phone
                ? membership.displayName
                : "Add your phone so camp can reach you"
            }
            onPress={() => navigation.navigate("Account")}
          />
          <MenuRow
            icon="notifications"
            tone="neutral"
            title="Reminders"
            summary="Test your check-out reminder"
            onPress={() => navigation.navigate("Reminders")}
          />
          <SyncMenuRow />
          <MenuRow
            icon="swap-horizontal"
            tone="neutral"
            title="Switch lease"
            summary="Open, join or create another"
            onPress={() => updateAccount({ activeLeaseId: null })}
          />
        </RowGroup>
        <DeleteLeaseMenuRow />
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
