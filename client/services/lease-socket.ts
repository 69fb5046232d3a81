import type { Adapters } from "@/adapters/adapters";
import type { CancelTimer } from "@/adapters/clock";
import type { Socket } from "@/adapters/socket";
import type { LeaseEvent } from "@shared/api/sync";

import { computeRetryDelayMs } from "./retrying-job";

// Two missed heartbeats. A phone cannot detect a half-open socket in any other way.
const SILENCE_TIMEOUT_MS = 45_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 8000;

interface LeaseSocketOptions {
  leaseId: string;
  token: string;
  onEvent(event: LeaseEvent): void;
  onDisconnect(): void;
}

export interface LeaseSocket {
  /** Skips the remaining backoff delay. Does nothing while a socket is open or opening. */
  reconnectNow(): void;
  closeSocket(): void;
}

/** Keeps a socket to one lease open, reconnecting with backoff. */
export function connectLeaseSocket(
  {
    apiUrl,
    clock,
    openSocket,
  }: Pick<Adapters, "apiUrl" | "clock" | "openSocket">,
  { leaseId, token, onEvent, onDisconnect }: LeaseSocketOptions,
): LeaseSocket {
  let currentSocket: Socket | null = null;
  let cancelTimer: CancelTimer | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = null;
    cancelTimer?.();
    socket?.close();
  }

  function handleDisconnect(): void {
    closeSocket();
    restartTimer(
      openConnection,
      computeRetryDelayMs(failureCount, MAX_RECONNECT_DELAY_MS),
    );
    failureCount += 1;
    onDisconnect();
  }

  function openConnection(): void {
    if (currentSocket) return;
    restartTimer(handleDisconnect, HANDSHAKE_TIMEOUT_MS);
    const socket = openSocket({
      url: `${apiUrl.replace(/^http/, "ws")}/leases/${leaseId}/events`,
      token,
      onMessage(data) {
        if (socket !== currentSocket) return;
        failureCount = 0;
        restartTimer(handleDisconnect, SILENCE_TIMEOUT_MS);
        onEvent(JSON.parse(data) as LeaseEvent);
      },
      onClose() {
        if (socket === currentSocket) handleDisconnect();
      },
    });
    currentSocket = socket;
  }

  openConnection();
  return { reconnectNow: openConnection, closeSocket };
}
