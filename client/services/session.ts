import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Adapters } from "@/adapters/adapters";
import { createJsonStorage } from "@/stores/json-storage";
import type { ReadonlyStore } from "@/stores/persisted-store";
import { listLeaseIds } from "@/stores/user-stores";
import type { SessionResponse } from "@shared/api/auth";
import type { User } from "@shared/records/membership";

import { createApiClient } from "./api-client";
import { startUserServices, type UserServices } from "./user-services";

const ACCOUNT_KEY = "account";

interface StoredAccount {
  user: User;
  deviceId: string;
  activeLeaseId: string | null;
}

export interface SessionState {
  status: "loading" | "unreadable" | "ready";
  /** `account` and `userServices` outlive a 401, so the queue and the reminders do too. */
  account: StoredAccount | null;
  userServices: UserServices | null;
  token: string | null;
}

export interface Session {
  sessionStore: ReadonlyStore<SessionState>;
  /** Loads the stored session once. After a failed read, `status` is "unreadable" and a later call tries again. */
  restoreSession(): Promise<void>;
  beginSession(response: SessionResponse): Promise<void>;
  /** Signs out and clears all of the user's data from the phone. */
  endSession(): Promise<void>;
  updateAccount(
    changes: Partial<Pick<StoredAccount, "user" | "activeLeaseId">>,
  ): Promise<void>;
}

export function createSession(adapters: Adapters): Session {
  const { tokenStorage } = adapters;
  const storage = createJsonStorage(adapters.storage, "session/");
  const store = createStore<SessionState>(() => ({
    status: "loading",
    account: null,
    userServices: null,
    token: null,
  }));
  const mutex = new Mutex();

  function getActiveLeaseId(): string | null {
    return store.getState().account?.activeLeaseId ?? null;
  }

  function deselectPurgedLease(): void {
    const { userServices } = store.getState();
    const leaseId = getActiveLeaseId();
    if (
      userServices &&
      leaseId &&
      !listLeaseIds(userServices).includes(leaseId)
    )
      void updateAccount({ activeLeaseId: null });
  }

  async function startServices({
    user,
    deviceId,
  }: StoredAccount): Promise<UserServices> {
    const userServices = await startUserServices(adapters, {
      identity: { userId: user.id, deviceId },
      credentials: {
        getToken: () => store.getState().token,
        subscribeToToken: store.subscribe,
        onTokenRejected: () => store.setState({ token: null }),
      },
      getActiveLeaseId,
    });
    userServices.leaseListStore.subscribe(deselectPurgedLease);
    return userServices;
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status === "ready") return;
    try {
      const account = await storage.readValue<StoredAccount>(ACCOUNT_KEY);
      // The iOS keychain survives a reinstall; a token without a stored account is left over from one.
      if (!account) await tokenStorage.deleteToken();
      const token = await tokenStorage.readToken();
      store.setState({
        status: "ready",
        account,
        token,
        userServices: account && (await startServices(account)),
      });
      // The previous launch may have ended between a purge and its account write.
      deselectPurgedLease();
    } catch {
      store.setState({ status: "unreadable" });
    }
  }

  async function beginSession({ token, user }: SessionResponse): Promise<void> {
    const previous = store.getState();
    if (previous.account?.user.id !== user.id) {
      previous.userServices?.stopServices();
      store.setState({ account: null, userServices: null, token: null });
      await previous.userServices?.clearCachedData();
      await tokenStorage.deleteToken();
    }
    const account = {
      deviceId: adapters.createId(),
      activeLeaseId: null,
      ...store.getState().account,
      user,
    };
    await storage.writeValue(ACCOUNT_KEY, account);
    await tokenStorage.writeToken(token);
    const userServices =
      store.getState().userServices ?? (await startServices(account));
    store.setState({ account, token, userServices });
    void userServices.syncNow();
  }

  async function endSession(): Promise<void> {
    const { token, userServices } = store.getState();
    // Sign-out works with no signal, so it does not depend on the revocation succeeding.
    createApiClient(adapters)
      .post("/auth/sign-out", undefined, {
        headers: { Authorization: `Bearer ${token}` },
      })
      .catch(() => {});
    userServices?.stopServices();
    store.setState({ account: null, userServices: null, token: null });
    await tokenStorage.deleteToken();
    await userServices?.clearAllData();
    await storage.removeValues(ACCOUNT_KEY);
  }

  const updateAccount: Session["updateAccount"] = (changes) =>
    mutex.runExclusive(async () => {
      const previousAccount = store.getState().account;
      if (!previousAccount) return;
      const account = { ...previousAccount, ...changes };
      store.setState({ account });
      // A failed write only makes the next launch open the previous lease.
      await storage.writeValue(ACCOUNT_KEY, account).catch(() => {});
    });

  return {
    sessionStore: store,
    restoreSession: () => mutex.runExclusive(restoreSession),
    beginSession: (response) =>
      mutex.runExclusive(() => beginSession(response)),
    endSession: () => mutex.runExclusive(endSession),
    updateAccount,
  };
}
