import type { Server } from "node:http";
import path from "node:path";

import type { Logger } from "pino";

import { HEARTBEAT_INTERVAL_MS } from "@shared/api/sync";

import type { ReceiptVerifiers } from "./billing/receipt-verifier";
import {
  ENTITLEMENT_POLL_INTERVAL_MS,
  startVerificationSchedule,
} from "./billing/verification-schedule";
import type { ServerContext } from "./context";
import { createApp } from "./create-app";
import { connectDatabase, migrateDatabase } from "./db/database";
import { createHttpServer } from "./lib/create-http-server";
import { drainConnections } from "./lib/drain-connections";
import type { Mailer } from "./mail/mailer";
import { LeaseHub } from "./realtime/lease-hub";
import { attachSocketServer } from "./realtime/socket-server";
import {
  CLEANUP_INTERVAL_MS,
  startCleanupSchedule,
} from "./services/cleanup-schedule";

// Resolves from both server/ and the bundle in dist/.
const MIGRATIONS_DIRECTORY = path.join(__dirname, "../migrations");

export interface ServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  logger: Logger;
  /** Purchases from a store with no verifier are refused. */
  receiptVerifiers?: ReceiptVerifiers;
  mailer?: Mailer;
  getNow?: () => Date;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustProxyHopCount?: number;
  heartbeatIntervalMs?: number;
  entitlementPollIntervalMs?: number;
  cleanupIntervalMs?: number;
}

interface ApiServer {
  httpServer: Server;
  /** Finishes the requests in progress, then closes every socket and database connection. */
  close: () => Promise<void>;
}

/** Migrates the database and returns a server that is not yet listening. */
export async function createServer({
  databaseUrl,
  mediaDirectory,
  logger,
  receiptVerifiers = {},
  mailer,
  getNow = () => new Date(),
  trustProxyHopCount = 0,
  heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS,
  entitlementPollIntervalMs = ENTITLEMENT_POLL_INTERVAL_MS,
  cleanupIntervalMs = CLEANUP_INTERVAL_MS,
}: ServerOptions): Promise<ApiServer> {
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  const database = connectDatabase(databaseUrl, logger);
  const hub = new LeaseHub({ databaseUrl, database, logger, getNow });
  await hub.start(heartbeatIntervalMs);

  const context: ServerContext = {
    database,
    hub,
    logger,
    mediaDirectory,
    receiptVerifiers,
    mailer,
    getNow,
  };
  const httpServer = createHttpServer(createApp(context, trustProxyHopCount));
  const socketServer = attachSocketServer(httpServer, context);
  const stopCleanupSchedule = startCleanupSchedule(context, cleanupIntervalMs);
  const stopVerificationSchedule = startVerificationSchedule(
    context,
    entitlementPollIntervalMs,
  );

  return {
    httpServer,
    async close() {
      stopCleanupSchedule();
      await Promise.all([
        stopVerificationSchedule(),
        drainConnections(httpServer, socketServer),
      ]);
      await hub.close();
      await database.$client.end();
    },
  };
}
