import type { WebSocket } from "ws";

import type { ApiError } from "@server/lib/api-error";
import type { LeaseEvent } from "@shared/api/sync";
import type { Viewer } from "@shared/rules/roles";

/** RFC 6455 leaves close codes from 4000 to applications. */
const APPLICATION_CLOSE_CODE_BASE = 4000;
const MAX_UNANSWERED_PING_COUNT = 3;

export interface Subscriber extends Viewer {
  socket: WebSocket;
  sessionId: string;
  /** The lease version at which the socket was authorized. */
  initialVersion: number;
  unansweredPingCount: number;
}

export function serializeEvent(event: LeaseEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

export function sendFrame({ socket }: Subscriber, frame: Buffer): void {
  socket.send(frame, { binary: false });
}

export function sendHeartbeat(subscriber: Subscriber, version: number): void {
  sendFrame(subscriber, serializeEvent({ type: "heartbeat", version }));
}

/** Closes with 4000 plus the HTTP status as the code, and the error code as the reason. */
export function closeSocket(socket: WebSocket, error: ApiError): void {
  socket.close(APPLICATION_CLOSE_CODE_BASE + error.status, error.code);
}

/** Terminates a socket that stays silent: a phone that loses signal sends no close frame. */
export function pingSubscriber(subscriber: Subscriber): void {
  if (subscriber.unansweredPingCount >= MAX_UNANSWERED_PING_COUNT)
    return subscriber.socket.terminate();
  subscriber.unansweredPingCount += 1;
  subscriber.socket.ping();
}
