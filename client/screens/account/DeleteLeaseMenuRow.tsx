import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { useLeaseView } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

/** Renders only for the owner, on a card of its own. */
export function DeleteLeaseMenuRow(): ReactElement | null {
  const navigation = useStackNavigation();
  const isOwner = useLeaseView(
    ({ lease, membership }) => lease.ownerId === membership.userId,
  );
  if (!isOwner) return null;
  return (
    <RowGroup>
      <MenuRow
        icon="trash"
        tone="danger"
        title="Delete lease"
        summary="Erase it for every member"
        onPress={() => navigation.navigate("DeleteLease")}
      />
    </RowGroup>
  );
}
