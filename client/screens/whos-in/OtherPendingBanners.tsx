import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { PendingBanner } from "@/components/PendingBanner";
import { useLeaseId, useUserServices } from "@/hooks/use-services";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import { useStackNavigation } from "@/navigation/stack";
import type { LeaseView } from "@/stores/lease-view-store";
import { findMembership } from "@shared/lib/record-lookup";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";

import { describePendingCheckIn, findPendingCheckIn } from "./pending-check-in";

function listOtherHunterMessages({
  records,
  membership,
  pendingIds,
}: LeaseView): string[] {
  return records.checkIns
    .filter(
      ({ id, userId }) => pendingIds.has(id) && userId !== membership.userId,
    )
    .flatMap(({ userId }) => findMembership(records.memberships, userId) ?? [])
    .map(({ displayName }) => `Camp still sees ${displayName} as in.`);
}

function listOtherLeaseMessages(
  view: LeaseView,
  unsentMutations: LeaseMutation[],
): string[] {
  const pendingCheckIn = findPendingCheckIn(view, unsentMutations);
  return pendingCheckIn
    ? [`${view.lease.name}: ${describePendingCheckIn(pendingCheckIn)}`]
    : [];
}

/** The unsent changes that the hero card omits: a manager's check-outs of others, and the user's own on another lease. */
export function OtherPendingBanners(): ReactElement[] {
  const navigation = useStackNavigation();
  const leaseId = useLeaseId();
  const { unsentMutations } = useSyncQueue();
  const messages = useStore(
    useUserServices().leaseViewStore,
    useShallow((views) =>
      Object.values(views).flatMap((view) =>
        view.lease.id === leaseId
          ? listOtherHunterMessages(view)
          : listOtherLeaseMessages(view, unsentMutations),
      ),
    ),
  );
  return [...new Set(messages)].map((message) => (
    <PendingBanner
      key={message}
      message={message}
      action={{ label: "View", onPress: () => navigation.navigate("Sync") }}
    />
  ));
}
