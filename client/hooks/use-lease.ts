import { useStore } from "zustand";

import type { LeaseView } from "@/stores/lease-view-store";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type {
  CollectionName,
  LeaseRecords,
  RecordTypes,
} from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import { isLeaseExpired } from "@shared/rules/plans";
import { isManager } from "@shared/rules/roles";

import { useLeaseId, useServices, useUserServices } from "./use-services";

/** `selector` must return a primitive or an existing object; wrap any other in zustand's `useShallow`. */
export function useLeaseView<Selection>(
  selector: (view: LeaseView) => Selection,
): Selection {
  const leaseId = useLeaseId();
  return useStore(useUserServices().leaseViewStore, (views) => {
    const view = views[leaseId];
    if (!view) throw new Error(`Lease ${leaseId} has no cached view`);
    return selector(view);
  });
}

export function useLease(): Lease {
  return useLeaseView((view) => view.lease);
}

export function useOwnMembership(): Membership {
  return useLeaseView((view) => view.membership);
}

export function useIsManager(): boolean {
  return useLeaseView((view) => isManager(view.membership));
}

/** Returns a collection in no particular order. Its identity changes only when one of its records does. */
export function useRecords<Name extends CollectionName>(
  name: Name,
): LeaseRecords[Name] {
  return useLeaseView((view) => view.records[name]);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useLeaseView((view) =>
    findRecord<RecordTypes[Name]>(view.records[name], id),
  );
}

/** Also finds a removed member, whose name stays on past records. */
export function useMembership(
  userId: string | null | undefined,
): Membership | undefined {
  return useLeaseView((view) =>
    findMembership(view.records.memberships, userId),
  );
}

export function useIsPending(recordId: string): boolean {
  return useLeaseView((view) => view.pendingIds.has(recordId));
}

export function useIsLive(): boolean {
  return useStore(useUserServices().isLiveStore);
}

/** True once the plan has expired. */
export function useIsReadOnly(): boolean {
  const lease = useLease();
  return useStore(useServices().nowStore, (now) =>
    isLeaseExpired(lease, now.toISOString()),
  );
}

/** True for a manager whose plan has not expired. */
export function useCanManage(): boolean {
  const isReadOnly = useIsReadOnly();
  return useIsManager() && !isReadOnly;
}
