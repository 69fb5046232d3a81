import { once } from "node:events";
import type { Server } from "node:http";

import type { WebSocketServer } from "ws";

const GOING_AWAY_CLOSE_CODE = 1001;
const IDLE_POLL_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 8000;

/** Stops listening and waits for requests and sockets to end. After `DRAIN_TIMEOUT_MS` it ends them by force. */
export async function drainConnections(
  httpServer: Server,
  socketServer: WebSocketServer,
): Promise<void> {
  socketServer.close();
  for (const socket of socketServer.clients)
    socket.close(GOING_AWAY_CLOSE_CODE);

  // A keep-alive connection stays open after the response that was in progress.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_POLL_INTERVAL_MS,
  );
  const timeoutTimer = setTimeout(() => {
    for (const socket of socketServer.clients) socket.terminate();
    httpServer.closeAllConnections();
  }, DRAIN_TIMEOUT_MS);

  await once(httpServer.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
