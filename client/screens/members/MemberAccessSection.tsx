import { useState, type ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { GroupLabel } from "@/components/GroupLabel";
import { RowGroup } from "@/components/RowGroup";
import { SelectSheet } from "@/components/SelectSheet";
import { ROLE_BADGES } from "@/constants/roles";
import {
  useCanManage,
  useIsManager,
  useLease,
  useOwnMembership,
} from "@/hooks/use-lease";
import { MenuRow } from "@/screens/common/MenuRow";
import { ROLES, type Membership, type Role } from "@shared/records/membership";

import { ROLE_DESCRIPTIONS } from "./roster";
import { useMemberActions } from "./use-member-actions";

const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_BADGES[role].label,
  description: ROLE_DESCRIPTIONS[role],
}));

interface MemberAccessSectionProps {
  membership: Membership;
}

/** Role change, ownership transfer, removal and leaving, as far as the viewer is allowed each. */
export function MemberAccessSection({
  membership,
}: MemberAccessSectionProps): ReactElement | null {
  const { ownerId } = useLease();
  const ownUserId = useOwnMembership().userId;
  const isManager = useIsManager();
  const canChangeRole = useCanManage();
  const actions = useMemberActions(membership);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);

  const isSelf = membership.userId === ownUserId;
  const canTransferOwnership =
    ownUserId === ownerId && membership.role === "manager";

  function handleSelectRole(role: Role): void {
    setIsRoleSheetOpen(false);
    void actions.changeRole(role);
  }

  if (!isManager && !isSelf) return null;
  if (membership.userId === ownerId) {
    return (
      <Banner
        message={
          isSelf
            ? "To leave or step down, first open another manager under Members and hand over ownership."
            : "The owner can't be removed or given another role."
        }
      />
    );
  }

  return (
    <>
      <GroupLabel title="Access" />
      {(canChangeRole || canTransferOwnership) && (
        <RowGroup>
          {canChangeRole && (
            <MenuRow
              icon="shield-checkmark"
              tone="info"
              title="Change role"
              summary={ROLE_BADGES[membership.role].label}
              onPress={() => setIsRoleSheetOpen(true)}
            />
          )}
          {canTransferOwnership && (
            <MenuRow
              icon="ribbon"
              tone="blaze"
              title="Hand over ownership"
              summary="You stay a manager"
              onPress={actions.transferOwnership}
            />
          )}
        </RowGroup>
      )}
      {isSelf ? (
        <Button
          label="Leave this lease"
          icon="exit"
          variant="dangerTint"
          onPress={actions.leaveLease}
        />
      ) : (
        <Button
          label="Remove from lease"
          icon="person-remove"
          variant="dangerTint"
          onPress={actions.removeMember}
        />
      )}
      {isRoleSheetOpen && (
        <SelectSheet
          title={`Role for ${membership.displayName}`}
          options={ROLE_OPTIONS}
          value={membership.role}
          onSelect={handleSelectRole}
          onClose={() => setIsRoleSheetOpen(false)}
        />
      )}
    </>
  );
}
