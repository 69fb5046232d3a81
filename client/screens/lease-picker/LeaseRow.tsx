import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { PendingBadge } from "@/components/PendingBadge";
import { RowCard } from "@/components/RowCard";
import { ROLE_BADGES } from "@/constants/roles";
import { getStateName } from "@/constants/states";
import { useServices, useUserServices } from "@/hooks/use-services";
import { findOwnCheckIn } from "@/stores/own-check-in";
import type { LeaseListItem } from "@shared/api/leases";

interface LeaseRowProps {
  item: LeaseListItem;
}

export function LeaseRow({ item }: LeaseRowProps): ReactElement {
  const { updateAccount } = useServices();
  const views = useStore(useUserServices().leaseViewStore);
  const view = views[item.id];
  const { name, state } = view?.lease ?? item;
  const tile = <IconTile icon={{ material: "pine-tree" }} tone="success" />;

  if (view?.membership.status === "removed") {
    return (
      <RowCard
        title={name}
        subtitle="You'll leave once you have signal"
        leading={tile}
        trailing={<PendingBadge />}
      />
    );
  }

  const ownCheckIn = findOwnCheckIn(views);
  return (
    <RowCard
      title={name}
      subtitle={
        ownCheckIn?.lease.id === item.id
          ? `Checked in at ${ownCheckIn.stand.name}`
          : getStateName(state)
      }
      leading={tile}
      trailing={<Badge {...ROLE_BADGES[view?.membership.role ?? item.role]} />}
      onPress={() => updateAccount({ activeLeaseId: item.id })}
    />
  );
}
