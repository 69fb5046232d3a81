import type { RequestListener, Server } from "node:http";
import cors from "cors";
import { pino } from "pino";

import { createServer } from "@server/create-server";

import { fakeVerifiers } from "./billing/fake-verifiers";
import { consoleMailer } from "./console-mailer";
import { listenOnPort } from "./listen";

interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Defaults to the loopback interface. */
  host?: string;
}

export interface DevServer {
  httpServer: Server;
  url: string;
  close(): Promise<void>;
}

/** The preview is served from another port, so every one of its requests is cross-origin. */
function allowCrossOriginRequests(httpServer: Server): void {
  const applyCors = cors({ maxAge: 600 });
  const [handleRequest] = httpServer.listeners("request") as [RequestListener];
  httpServer.off("request", handleRequest);
  httpServer.on("request", (request, response) =>
    applyCors(request, response, () => handleRequest(request, response)),
  );
}

/** The preview sends its token as the WebSocket subprotocol. */
function acceptTokenSubprotocol(httpServer: Server): void {
  httpServer.prependListener("upgrade", ({ headers }) => {
    const token = headers["sec-websocket-protocol"];
    if (token) headers.authorization = `Bearer ${token}`;
  });
}

/** Starts the production server with stand-ins for outside services, and the additions that a browser needs. */
export async function startDevServer({
  databaseUrl,
  mediaDirectory,
  port,
  host,
}: DevServerOptions): Promise<DevServer> {
  const { httpServer, close } = await createServer({
    databaseUrl,
    mediaDirectory,
    receiptVerifiers: fakeVerifiers,
    mailer: consoleMailer,
    logger: pino({ level: "warn" }),
  });
  allowCrossOriginRequests(httpServer);
  acceptTokenSubprotocol(httpServer);
  return { httpServer, url: await listenOnPort(httpServer, port, host), close };
}
