import type { CreateLeaseRequest, LeaseListItem } from "@shared/api/leases";
import { findRecord } from "@shared/lib/record-lookup";
import type { Lease } from "@shared/records/lease";

import type { SyncEngine } from "./sync-engine";
import type { UserContext } from "./user-context";

/** The user's leases. Each method needs a connection and rejects with the request's error. */
export interface LeaseDirectory {
  refreshLeases(): Promise<void>;
  createLease(request: CreateLeaseRequest): Promise<Lease>;
  joinLease(code: string): Promise<Lease>;
}

export function createLeaseDirectory(
  { api, leaseListStore }: UserContext,
  syncEngine: SyncEngine,
): LeaseDirectory {
  async function refreshLeases(): Promise<void> {
    const { data } = await api.get<{ items: LeaseListItem[] }>("/leases");
    // Absence from the list never purges a lease. It stays until its own catch-up answers 403.
    await leaseListStore.updateState((leases) => [
      ...data.items,
      ...(leases ?? []).filter((lease) => !findRecord(data.items, lease.id)),
    ]);
    // Caching every lease makes each usable offline and restores reminders on a replacement phone.
    void syncEngine.syncNow();
  }

  async function requestLease(path: string, body: object): Promise<Lease> {
    const { data } = await api.post<{ lease: Lease }>(path, body);
    await syncEngine.handleLeaseJoined(data.lease.id);
    await refreshLeases();
    return data.lease;
  }

  return {
    refreshLeases,
    createLease: (request) => requestLease("/leases", request),
    joinLease: (code) => requestLease("/leases/join", { code }),
  };
}
