import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useCanManage, useLeaseView } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

function SetupRows(): ReactElement {
  const navigation = useStackNavigation();
  const hasDues = useLeaseView(({ lease }) => lease.seasonDuesCents !== null);
  const hasEmergencyDocument = useLeaseView(({ records }) =>
    records.documents.some(({ kind }) => kind === "emergency"),
  );

  return (
    <RowGroup>
      <MenuRow
        icon="settings"
        title="Check the rules"
        summary="Reservations, dark time and harvests"
        onPress={() => navigation.navigate("LeaseSettings")}
      />
      {!hasEmergencyDocument && (
        <MenuRow
          icon="medkit"
          tone="danger"
          title="Add emergency info"
          summary="Who to call and how to get in"
          onPress={() =>
            navigation.navigate("DocumentForm", { kind: "emergency" })
          }
        />
      )}
      {!hasDues && (
        <MenuRow
          icon="wallet"
          title="Set this season's dues"
          summary="Members are billed as they join"
          onPress={() => navigation.navigate("SetDues")}
        />
      )}
      <MenuRow
        icon="key"
        tone="info"
        title="Invite your members"
        summary="Send them a code"
        onPress={() => navigation.navigate("Invites")}
      />
    </RowGroup>
  );
}

/** Guides the manager of a trial lease from its first stand until someone joins. */
export function SetupSteps(): ReactElement | null {
  const canManage = useCanManage();
  const isSettingUp = useLeaseView(
    ({ lease, records }) =>
      lease.plan === "trial" &&
      records.stands.length > 0 &&
      records.memberships.length === 1,
  );
  if (!canManage || !isSettingUp) return null;

  return (
    <>
      <SectionHeader title="Finish setting up" />
      <SetupRows />
    </>
  );
}
