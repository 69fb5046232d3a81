import { memo, type ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { PendingLabel } from "@/components/PendingLabel";
import { RowCard } from "@/components/RowCard";
import { useIsPending } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import type { Membership } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";

import { getPresenceLabel, getRoleBadge } from "./roster";

interface MemberRowProps {
  membership: Membership;
  ownerId: string;
  isSelf: boolean;
  /** The stand of the member's open check-in. */
  stand?: Stand;
  isOverdue?: boolean;
}

export const MemberRow = memo(function MemberRow({
  membership,
  ownerId,
  isSelf,
  stand,
  isOverdue = false,
}: MemberRowProps): ReactElement {
  const navigation = useStackNavigation();
  const isPending = useIsPending(membership.id);
  const { displayName, userId } = membership;

  return (
    <RowCard
      title={isSelf ? `${displayName} (you)` : displayName}
      subtitle={
        stand && `${getPresenceLabel(stand, isOverdue)} · ${stand.name}`
      }
      accent={isOverdue ? "danger" : undefined}
      leading={<Avatar name={displayName} standType={stand?.type} />}
      trailing={<Badge {...getRoleBadge(membership, ownerId)} />}
      onPress={() => navigation.navigate("Member", { userId })}
    >
      {isPending && <PendingLabel />}
    </RowCard>
  );
});
