import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";

import { WebSocketServer } from "ws";

import type { ServerContext } from "@server/context";
import { convertToApiError, type ApiError } from "@server/lib/api-error";
import { parseLeaseId, requireMember } from "@server/services/lease-access";
import { authenticateSession } from "@server/services/sessions";

const EVENTS_PATH_PATTERN = /^\/leases\/([^/]+)\/events(?:\?|$)/;

/** Phones send only control frames. */
const MAX_INCOMING_FRAME_BYTES = 256;

function refuseUpgrade(
  connection: Duplex,
  { status, code, message }: ApiError,
): void {
  const body = JSON.stringify({ code, message });
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Cache-Control: no-store",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
    "",
    body,
  ];
  connection.end(lines.join("\r\n"), () => connection.destroy());
}

/** Not a closure, so that an open socket does not retain its handshake request. */
function destroyConnection(this: Duplex): void {
  this.destroy();
}

/** Serves the WebSocket at `/leases/:id/events`. */
export function attachSocketServer(
  httpServer: Server,
  context: ServerContext,
): WebSocketServer {
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_INCOMING_FRAME_BYTES,
  });

  async function handleUpgrade(
    request: IncomingMessage,
    connection: Duplex,
    head: Buffer,
  ): Promise<void> {
    const session = await authenticateSession(
      context,
      request.headers.authorization,
    );
    const leaseId = parseLeaseId(
      EVENTS_PATH_PATTERN.exec(request.url ?? "")?.[1],
    );
    await requireMember(context.database, leaseId, session.userId);
    socketServer.handleUpgrade(request, connection, head, (socket) =>
      context.hub.addSocket(socket, leaseId, session),
    );
  }

  httpServer.on("upgrade", (request, connection, head) => {
    connection.on("error", destroyConnection);
    handleUpgrade(request, connection, head).catch((error: unknown) =>
      refuseUpgrade(connection, convertToApiError(error, context.logger)),
    );
  });
  return socketServer;
}
