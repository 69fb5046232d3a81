import { Mutex } from "async-mutex";
import type { WebSocket } from "ws";

import type { ServerContext } from "@server/context";
import { runReadTransaction } from "@server/db/transaction";
import { requireMember } from "@server/services/lease-access";
import type { Session } from "@server/services/sessions";
import { loadLeaseChanges, type LeaseChanges } from "@server/sync/changes";

import { broadcastChanges } from "./broadcast-changes";
import { closeRevokedSockets } from "./revoked-sessions";
import { sendHeartbeat, type Subscriber } from "./subscriber";

type ChannelContext = Pick<ServerContext, "database" | "getNow">;

/** One lease's sockets on this instance. Its operations run one at a time, so frames leave in version order. */
export class LeaseChannel {
  private readonly context: ChannelContext;
  private readonly leaseId: string;
  private readonly mutex = new Mutex();
  /** A socket maps to null until it is authorized. */
  private readonly subscribersBySocket = new Map<
    WebSocket,
    Subscriber | null
  >();
  /** The version up to which changes have been broadcast. Nothing is due before the first subscriber. */
  private version = Infinity;

  constructor(context: ChannelContext, leaseId: string) {
    this.context = context;
    this.leaseId = leaseId;
  }

  get isEmpty(): boolean {
    return this.subscribersBySocket.size === 0;
  }

  listSubscribers(): Subscriber[] {
    return [...this.subscribersBySocket.values()].filter(
      (subscriber) => subscriber !== null,
    );
  }

  /** Checks access again, since a removal or revocation may have been published during the handshake. */
  addSocket(socket: WebSocket, session: Session): Promise<void> {
    this.subscribersBySocket.set(socket, null);
    return this.mutex.runExclusive(async () => {
      const { database } = this.context;
      const { viewer, latestVersion } = await requireMember(
        database,
        this.leaseId,
        session.userId,
      );
      if (!this.subscribersBySocket.has(socket)) return;

      const subscriber = {
        userId: viewer.userId,
        role: viewer.role,
        socket,
        sessionId: session.id,
        initialVersion: latestVersion,
        unansweredPingCount: 0,
      };
      socket.on("pong", () => {
        subscriber.unansweredPingCount = 0;
      });
      this.subscribersBySocket.set(socket, subscriber);
      this.version = Math.min(this.version, latestVersion);
      await closeRevokedSockets(database, [subscriber]);
      sendHeartbeat(subscriber, latestVersion);
    });
  }

  removeSocket(socket: WebSocket): void {
    this.subscribersBySocket.delete(socket);
  }

  /** Broadcasts a write of this instance, from memory unless an earlier version is still missing. */
  publishChanges(
    changes: LeaseChanges,
    { shouldVerifySessions }: { shouldVerifySessions: boolean },
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (shouldVerifySessions)
        await closeRevokedSockets(
          this.context.database,
          this.listSubscribers(),
        );
      if (changes.sinceVersion === this.version) this.sendChanges(changes);
      else if (changes.version > this.version) await this.sendStoredChanges();
    });
  }

  advanceToVersion(version: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (version > this.version) await this.sendStoredChanges();
    });
  }

  sendHeartbeats(latestVersion: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (latestVersion !== this.version) await this.sendStoredChanges();
      for (const subscriber of this.listSubscribers())
        sendHeartbeat(
          subscriber,
          Math.max(this.version, subscriber.initialVersion),
        );
    });
  }

  private async sendStoredChanges(): Promise<void> {
    const changes = await runReadTransaction(
      this.context.database,
      (transaction) =>
        loadLeaseChanges(transaction, this.leaseId, this.version),
    );
    // A restored backup moves the version back. The phones reconnect and fetch a snapshot.
    if (changes.version < this.version)
      for (const { socket } of this.listSubscribers()) socket.close();
    if (changes.version !== this.version) this.sendChanges(changes);
  }

  private sendChanges(changes: LeaseChanges): void {
    broadcastChanges(
      this.listSubscribers(),
      changes,
      this.context.getNow().toISOString(),
    );
    this.version = changes.version;
  }
}
