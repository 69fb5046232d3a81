import { setTimeout as delay } from "node:timers/promises";

import type { InternalAxiosRequestConfig } from "axios";

import type { OpenSocket } from "@/adapters/socket";
import type { SyncResult } from "@shared/api/sync";

import {
  createNetworkError,
  createResponseError,
  type TestNetwork,
} from "../fixtures/phone/test-network";

export const REQUEST_FAULTS = [
  "lostRequest",
  "lateRequest",
  "lostResponse",
  "lateResponse",
  "serverError",
] as const;
export const SOCKET_FAULTS = [
  "closed",
  "silent",
  "lostFrame",
  "duplicateFrame",
] as const;

type RequestFault = (typeof REQUEST_FAULTS)[number];
type SocketFault = (typeof SOCKET_FAULTS)[number];

/** Long enough for a retry and for several socket frames to overtake a late request or response. */
const LATE_DELIVERY_DELAY_MS = 150;

/** Wraps `network` with injected faults. */
export function createFaultyNetwork(network: TestNetwork) {
  /** Each request takes the next fault. */
  const requestFaults: RequestFault[] = [];
  /** Every result that the server produced, whether or not the phone received it. */
  const syncResults: SyncResult[] = [];
  const deliveries: Promise<unknown>[] = [];
  let injectIntoSocket: ((fault: SocketFault) => void) | undefined;

  async function sendToServer(
    request: InternalAxiosRequestConfig,
    delayMs: number,
  ) {
    if (delayMs > 0) await delay(delayMs);
    // A request that has left the phone reaches the server even if the app is killed.
    const response = await network.httpAdapter({
      ...request,
      signal: undefined,
    });
    if (request.url === "/sync")
      syncResults.push(...JSON.parse(response.data).results);
    return response;
  }

  function deliverRequest(request: InternalAxiosRequestConfig, delayMs = 0) {
    const delivery = sendToServer(request, delayMs);
    deliveries.push(delivery.catch(() => {}));
    return delivery;
  }

  async function httpAdapter(request: InternalAxiosRequestConfig) {
    switch (requestFaults.shift()) {
      case "lostRequest":
        throw createNetworkError();
      case "lateRequest":
        void deliverRequest(request, LATE_DELIVERY_DELAY_MS);
        throw createNetworkError();
      case "lostResponse":
        await Promise.allSettled([deliverRequest(request)]);
        throw createNetworkError();
      case "lateResponse":
        return deliverRequest(request).finally(() =>
          delay(LATE_DELIVERY_DELAY_MS),
        );
      case "serverError":
        throw createResponseError(request, 503);
      case undefined:
        return deliverRequest(request);
    }
  }

  const openSocket: OpenSocket = (options) => {
    let socketFault: SocketFault | null = null;
    const socket = network.openSocket({
      ...options,
      onMessage(data) {
        if (socketFault === "silent") return;
        if (socketFault !== "lostFrame") options.onMessage(data);
        if (socketFault === "duplicateFrame") options.onMessage(data);
        socketFault = null;
      },
      onClose() {
        if (socketFault !== "silent") options.onClose();
      },
    });
    injectIntoSocket = (fault) => {
      socketFault = fault;
      if (fault === "closed") socket.close();
    };
    return socket;
  };

  return {
    httpAdapter,
    openSocket,
    requestFaults,
    syncResults,
    injectSocketFault: (fault: SocketFault) => injectIntoSocket?.(fault),
    waitForDeliveries: () => Promise.all(deliveries.splice(0)),
  };
}
