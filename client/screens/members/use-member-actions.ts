import { useConfirm } from "@/hooks/use-confirm";
import { useIsLive, useLeaseView } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useAdapters, useUserServices } from "@/hooks/use-services";
import { applyMutationLocally } from "@/stores/lease-view-store";
import { findRecord } from "@shared/lib/record-lookup";
import type { Membership, Role } from "@shared/records/membership";

import {
  buildLeaveWarning,
  buildRemovalWarning,
  type RemovalEffects,
} from "./removal-warning";

interface MemberActions {
  changeRole(role: Role): Promise<void>;
  transferOwnership(): Promise<void>;
  removeMember(): Promise<void>;
  leaveLease(): Promise<void>;
}

/** Each action that the user cannot undo asks first. None shows a success toast, because it may still be pending. */
export function useMemberActions(membership: Membership): MemberActions {
  const { lease, records } = useLeaseView((view) => view);
  const { identity } = useUserServices();
  const { clock, createId } = useAdapters();
  const isLive = useIsLive();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const { userId, displayName } = membership;

  /** Dry-runs the mutation, so that the warning cannot disagree with the rule. */
  function previewRemoval(): RemovalEffects {
    const outcome = applyMutationLocally(
      records,
      {
        type: "membership.remove",
        payload: { userId },
        clientId: createId(),
        leaseId: lease.id,
        createdAt: clock.getNow().toISOString(),
      },
      identity,
    );
    const changes = outcome.status === "accepted" ? outcome.records : {};
    return {
      standName: findRecord(records.stands, changes.checkIns?.[0]?.standId)
        ?.name,
      reservationCount: changes.reservations?.length ?? 0,
      taskCount: changes.tasks?.length ?? 0,
    };
  }

  async function changeRole(role: Role): Promise<void> {
    if (role === membership.role) return;
    const isConfirmed =
      userId !== identity.userId ||
      (await confirm({
        title: "Step down as manager?",
        message: "Only another manager can make you one again.",
        confirmLabel: "Step down",
        isDestructive: true,
      }));
    if (isConfirmed)
      await submitMutation("membership.changeRole", { userId, role });
  }

  async function transferOwnership(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: `You stay a manager of ${lease.name}. Only the new owner can hand it back.`,
      confirmLabel: "Hand over",
      isDestructive: true,
    });
    if (isConfirmed)
      await submitMutation("membership.transferOwnership", { userId });
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: buildRemovalWarning(displayName, previewRemoval(), isLive),
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await submitMutation("membership.remove", { userId });
  }

  async function leaveLease(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave ${lease.name}?`,
      message: buildLeaveWarning(previewRemoval()),
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (isConfirmed) await submitMutation("membership.remove", { userId });
  }

  return { changeRole, transferOwnership, removeMember, leaveLease };
}
