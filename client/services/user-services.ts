import type { Adapters } from "@/adapters/adapters";
import { createJsonStorage } from "@/stores/json-storage";
import { openLeaseCache } from "@/stores/lease-cache";
import { CACHE_KEY_PREFIX } from "@/stores/lease-cache-storage";
import {
  createLeaseViewStore,
  type DeviceIdentity,
} from "@/stores/lease-view-store";
import { listLeaseIds, openUserStores } from "@/stores/user-stores";

import { createAuthenticatedApiClient, type Credentials } from "./api-client";
import { startCheckInMonitor } from "./check-in-monitor";
import { startCheckOutActionHandler } from "./check-out-action";
import { createLeaseDirectory, type LeaseDirectory } from "./lease-directory";
import { deletePhotoFiles } from "./local-photos";
import { createMutationQueue, type MutationQueue } from "./mutation-queue";
import { startPhotoQueue, type PhotoQueue } from "./photo-queue";
import { startReceiptRecorder, type ReceiptRecorder } from "./receipt-recorder";
import {
  startReminderScheduler,
  type ReminderScheduler,
} from "./reminder-scheduler";
import { trackServerTime } from "./server-time";
import { startSignInAlert } from "./sign-in-alert";
import { createSyncEngine, type SyncEngine } from "./sync-engine";
import type { UserContext } from "./user-context";

export interface UserServices
  extends
    UserContext,
    MutationQueue,
    PhotoQueue,
    SyncEngine,
    LeaseDirectory,
    ReceiptRecorder,
    ReminderScheduler {
  /** Stops timers, sockets and storage writes, and discards responses in flight. */
  stopServices(): void;
  /** Removes cached leases, images and notifications, and keeps unsent writes for this user's next sign-in. */
  clearCachedData(): Promise<void>;
  clearAllData(): Promise<void>;
}

interface UserServicesOptions {
  identity: DeviceIdentity;
  credentials: Credentials;
  getActiveLeaseId(): string | null;
}

/** Loads one user's stored data and starts their services. Sends no request. */
export async function startUserServices(
  adapters: Adapters,
  { identity, credentials, getActiveLeaseId }: UserServicesOptions,
): Promise<UserServices> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const storage = createJsonStorage(
    adapters.storage,
    `user/${identity.userId}/`,
  );
  const stores = await openUserStores(storage);
  const leaseCache = await openLeaseCache(
    storage,
    listLeaseIds(stores),
    adapters.createId,
  );
  const context: UserContext = {
    ...stores,
    adapters,
    identity,
    api: createAuthenticatedApiClient(adapters, credentials, signal),
    getToken: credentials.getToken,
    signal,
    leaseCache,
    leaseViewStore: createLeaseViewStore(
      leaseCache,
      stores.queueStore,
      identity,
    ),
  };

  trackServerTime(context);
  const syncEngine = createSyncEngine(context, getActiveLeaseId);
  const mutationQueue = createMutationQueue(
    context,
    () => void syncEngine.flushQueue(),
  );
  const photoQueue = startPhotoQueue(context);
  const receiptRecorder = startReceiptRecorder(context, syncEngine);
  startCheckInMonitor(context);
  startCheckOutActionHandler(context, mutationQueue);
  startSignInAlert(context, credentials);

  async function clearCachedData(): Promise<void> {
    for (const id of await adapters.notifications.listNotificationIds())
      await adapters.notifications.removeNotification(id);
    await storage.removeValues(CACHE_KEY_PREFIX);
    await adapters.photos.clearImageCache();
  }

  return {
    ...context,
    ...syncEngine,
    ...mutationQueue,
    ...photoQueue,
    ...receiptRecorder,
    ...createLeaseDirectory(context, syncEngine),
    ...startReminderScheduler(context),
    async syncNow() {
      await syncEngine.syncNow();
      // Not awaited, because an upload can take minutes on a weak link.
      void photoQueue.uploadPhotos();
      void receiptRecorder.recordUnfinishedPurchases();
    },
    stopServices() {
      abortController.abort();
      storage.disableWrites();
    },
    clearCachedData,
    async clearAllData() {
      await clearCachedData();
      await storage.removeValues("");
      deletePhotoFiles(context);
    },
  };
}
