import { sql } from "drizzle-orm";
import type { WebSocket } from "ws";

import type { ServerContext } from "@server/context";
import { leases } from "@server/db/schema/leases";
import { convertToApiError } from "@server/lib/api-error";
import { describeError } from "@server/lib/error-description";
import {
  createUnauthenticatedError,
  type Session,
} from "@server/services/sessions";
import type { LeaseChanges } from "@server/sync/changes";

import { LeaseChannel } from "./lease-channel";
import { NotificationBus, type Notification } from "./notification-bus";
import { closeRevokedSockets } from "./revoked-sessions";
import { closeSocket, pingSubscriber, type Subscriber } from "./subscriber";

interface LeaseHubOptions extends Pick<
  ServerContext,
  "database" | "logger" | "getNow"
> {
  databaseUrl: string;
}

/** Delivers committed changes and revocations to the sockets of this and every other instance. */
export class LeaseHub {
  private readonly options: LeaseHubOptions;
  private readonly bus: NotificationBus;
  private readonly channelsByLeaseId = new Map<string, LeaseChannel>();
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  constructor(options: LeaseHubOptions) {
    this.options = options;
    this.bus = new NotificationBus({
      ...options,
      onNotification: (notification) => this.handleNotification(notification),
      onReconnect: () => this.runInBackground(this.sendHeartbeats()),
    });
  }

  async start(heartbeatIntervalMs: number): Promise<void> {
    await this.bus.startListening();
    this.heartbeatTimer = setInterval(() => {
      this.listSubscribers().forEach(pingSubscriber);
      this.runInBackground(this.sendHeartbeats());
    }, heartbeatIntervalMs);
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    await this.bus.close();
  }

  addSocket(socket: WebSocket, leaseId: string, session: Session): void {
    const channel =
      this.channelsByLeaseId.get(leaseId) ??
      new LeaseChannel(this.options, leaseId);
    this.channelsByLeaseId.set(leaseId, channel);
    socket.on("error", this.handleSocketError);
    socket.on("close", () => {
      channel.removeSocket(socket);
      if (channel.isEmpty) this.channelsByLeaseId.delete(leaseId);
    });
    channel
      .addSocket(socket, session)
      .catch((error: unknown) =>
        closeSocket(socket, convertToApiError(error, this.options.logger)),
      );
  }

  /** Call after the commit: NOTIFY inside a transaction serializes the commits of all leases. */
  publishChanges(leaseId: string, changes: LeaseChanges): void {
    // Without LISTEN, a session may have been revoked on another instance unnoticed.
    const shouldVerifySessions = !this.bus.isListening;
    this.runInBackground(
      this.channelsByLeaseId
        .get(leaseId)
        ?.publishChanges(changes, { shouldVerifySessions }),
    );
    this.runInBackground(
      this.bus.sendNotification({
        type: "changes",
        leaseId,
        version: changes.version,
      }),
    );
  }

  async publishRevocation(sessionId: string): Promise<void> {
    this.closeSessionSockets(sessionId);
    await this.bus.sendNotification({ type: "revocation", sessionId });
  }

  private handleNotification(notification: Notification): void {
    if (notification.type === "revocation")
      return this.closeSessionSockets(notification.sessionId);
    const channel = this.channelsByLeaseId.get(notification.leaseId);
    this.runInBackground(channel?.advanceToVersion(notification.version));
  }

  /** ws closes the socket itself; an unhandled "error" event would end the process. */
  private readonly handleSocketError = (error: Error): void => {
    this.options.logger.debug({ error: describeError(error) }, "Socket failed");
  };

  private listSubscribers(): Subscriber[] {
    return [...this.channelsByLeaseId.values()].flatMap((channel) =>
      channel.listSubscribers(),
    );
  }

  private closeSessionSockets(sessionId: string): void {
    for (const subscriber of this.listSubscribers()) {
      if (subscriber.sessionId === sessionId)
        closeSocket(subscriber.socket, createUnauthenticatedError());
    }
  }

  /** Reading the database repairs lost notifications, and keeps phones from showing "Live" while it is down. */
  private async sendHeartbeats(): Promise<void> {
    const { database } = this.options;
    const leaseIds = [...this.channelsByLeaseId.keys()];
    if (leaseIds.length === 0) return;

    await closeRevokedSockets(database, this.listSubscribers());
    const rows = await database
      .select({ id: leases.id, latestVersion: leases.latestVersion })
      .from(leases)
      .where(sql`${leases.id} = any(${sql.param(leaseIds)})`);
    for (const { id, latestVersion } of rows)
      this.runInBackground(
        this.channelsByLeaseId.get(id)?.sendHeartbeats(latestVersion),
      );
  }

  /** A failure is only logged, because the next heartbeat delivers whatever was missed. */
  private runInBackground(delivery: Promise<void> | undefined): void {
    delivery?.catch((error: unknown) =>
      this.options.logger.warn(
        { error: describeError(error) },
        "Delivery failed",
      ),
    );
  }
}
