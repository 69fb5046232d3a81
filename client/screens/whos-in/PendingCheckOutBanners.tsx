import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { Banner } from "@/components/Banner";
import { useLeaseView } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import type { LeaseView } from "@/stores/lease-view-store";
import { findMembership } from "@shared/lib/record-lookup";
import type { Membership } from "@shared/records/membership";

function listPendingHunters({
  records,
  membership,
  pendingIds,
}: LeaseView): Membership[] {
  return records.checkIns
    .filter(
      ({ id, userId }) => pendingIds.has(id) && userId !== membership.userId,
    )
    .flatMap(({ userId }) => findMembership(records.memberships, userId) ?? []);
}

/** A manager's unsent check-outs of other hunters, whose rows have left only this phone's list. */
export function PendingCheckOutBanners(): ReactElement[] {
  const navigation = useStackNavigation();
  const hunters = useLeaseView(useShallow(listPendingHunters));
  return hunters.map(({ id, displayName }) => (
    <Banner
      key={id}
      tone="warning"
      icon="cloud-offline"
      title="Pending"
      message={`Camp still sees ${displayName} as in.`}
      action={{ label: "View", onPress: () => navigation.navigate("Sync") }}
    />
  ));
}
