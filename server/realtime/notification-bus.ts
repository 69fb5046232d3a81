import { Mutex } from "async-mutex";
import { Client } from "pg";
import type { Logger } from "pino";
import { z } from "zod";

import { getClientConfig, type Database } from "@server/db/database";
import { describeError } from "@server/lib/error-description";

const CHANNEL_NAME = "standboard";
const RECONNECT_DELAY_MS = 500;

const notificationSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("changes"),
    leaseId: z.string(),
    version: z.int(),
  }),
  z.object({ type: z.literal("revocation"), sessionId: z.string() }),
]);

export type Notification = z.output<typeof notificationSchema>;

interface NotificationBusOptions {
  databaseUrl: string;
  database: Database;
  logger: Logger;
  onNotification: (notification: Notification) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Carries notifications to every instance, the sender included, with LISTEN and NOTIFY. */
export class NotificationBus {
  private readonly options: NotificationBusOptions;
  private readonly unsentPayloads: string[] = [];
  private readonly sendMutex = new Mutex();
  private client: Client | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(options: NotificationBusOptions) {
    this.options = options;
  }

  get isListening(): boolean {
    return this.client !== null;
  }

  /** Uses a dedicated client, because LISTEN ends silently when the pool closes an idle one. */
  async startListening(): Promise<void> {
    const client = new Client(getClientConfig(this.options.databaseUrl));
    client.on("error", (error) =>
      this.logWarning(error, "LISTEN connection lost"),
    );
    client.on("notification", ({ payload = "" }) =>
      this.handlePayload(payload),
    );
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL_NAME}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.isClosed) return client.end();
    this.client = client;
    client.once("end", () => this.scheduleReconnect());
  }

  /** Never rejects: the next heartbeat repairs a lost notification. */
  async sendNotification(notification: Notification): Promise<void> {
    this.unsentPayloads.push(JSON.stringify(notification));
    await this.sendMutex.runExclusive(() => this.flushPayloads());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await Promise.all([
      this.sendMutex.runExclusive(() => this.flushPayloads()),
      this.client?.end(),
    ]);
  }

  /** The notifications that arrive while one statement is running share the next. */
  private async flushPayloads(): Promise<void> {
    const payloads = this.unsentPayloads.splice(0);
    if (payloads.length === 0) return;
    await this.options.database.$client
      .query({
        name: "notify",
        text: "select pg_notify($1, unnest($2::text[]))",
        values: [CHANNEL_NAME, payloads],
      })
      .catch((error: unknown) => this.logWarning(error, "NOTIFY failed"));
  }

  private scheduleReconnect(): void {
    this.client = null;
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.startListening().then(this.options.onReconnect, (error: unknown) => {
        this.logWarning(error, "LISTEN reconnect failed");
        this.scheduleReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }

  private handlePayload(payload: string): void {
    try {
      this.options.onNotification(
        notificationSchema.parse(JSON.parse(payload)),
      );
    } catch (error) {
      this.logWarning(error, "Notification ignored");
    }
  }

  private logWarning(error: unknown, message: string): void {
    this.options.logger.warn({ error: describeError(error) }, message);
  }
}
