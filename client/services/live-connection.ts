import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "@/stores/persisted-store";

import type { LeaseReplica } from "./lease-replica";
import { connectLeaseSocket, type LeaseSocket } from "./lease-socket";
import type { UserContext } from "./user-context";

interface LiveTarget {
  leaseId: string;
  token: string;
  replica: LeaseReplica;
}

/** The socket of the lease on screen. */
interface LiveConnection {
  /** True while the socket is delivering frames and the cache has reached their version. */
  isLiveStore: ReadonlyStore<boolean>;
  /** Connects to `target` without delay, or disconnects for null. */
  setTarget(target: LiveTarget | null): void;
}

export function createLiveConnection(
  { adapters, getToken, leaseCache }: UserContext,
  onConnected: () => void,
): LiveConnection {
  const isLiveStore = createStore<boolean>(() => false);
  let currentTarget: LiveTarget | null = null;
  let socket: LeaseSocket | null = null;
  let serverVersion: number | null = null;

  function setServerVersion(version: number | null): void {
    serverVersion = version;
    const cached =
      currentTarget && leaseCache.getState()[currentTarget.leaseId];
    isLiveStore.setState(
      Boolean(cached && version !== null && cached.version >= version),
    );
  }

  function connectTarget({ leaseId, token, replica }: LiveTarget): LeaseSocket {
    return connectLeaseSocket(adapters, {
      leaseId,
      token,
      onEvent(event) {
        if (serverVersion === null) onConnected();
        replica.applyEvent(event);
        setServerVersion(Math.max(serverVersion ?? 0, event.version));
      },
      onDisconnect() {
        if (token !== getToken()) return setTarget(null);
        setServerVersion(null);
        // A closed socket carries no HTTP status, so a 401 or 403 is learned from this request.
        void replica.catchUp();
      },
    });
  }

  function setTarget(target: LiveTarget | null): void {
    if (
      target?.replica === currentTarget?.replica &&
      target?.token === currentTarget?.token
    ) {
      socket?.reconnectNow();
      return;
    }
    socket?.closeSocket();
    currentTarget = target;
    setServerVersion(null);
    socket = target && connectTarget(target);
  }

  leaseCache.subscribe(() => setServerVersion(serverVersion));
  return { isLiveStore, setTarget };
}
