import type { AxiosInstance } from "axios";

import type { Adapters } from "@/adapters/adapters";
import type { LeaseCache } from "@/stores/lease-cache";
import type { DeviceIdentity, LeaseViews } from "@/stores/lease-view-store";
import type { ReadonlyStore } from "@/stores/persisted-store";
import type { UserStores } from "@/stores/user-stores";

/** The dependencies that all services of one signed-in user share. */
export interface UserContext extends UserStores {
  adapters: Adapters;
  identity: DeviceIdentity;
  api: AxiosInstance;
  getToken(): string | null;
  /** Aborted when the user's services stop. */
  signal: AbortSignal;
  leaseCache: LeaseCache;
  leaseViewStore: ReadonlyStore<LeaseViews>;
}
