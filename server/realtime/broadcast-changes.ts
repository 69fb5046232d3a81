import { isDeepStrictEqual } from "node:util";

import { createMembershipRemovedError } from "@server/services/lease-access";
import type { LeaseChanges } from "@server/sync/changes";
import type { Changes } from "@shared/api/sync";
import { findMembership } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import { getVisibleChanges } from "@shared/rules/visibility";

import {
  closeSocket,
  sendFrame,
  sendHeartbeat,
  serializeEvent,
  type Subscriber,
} from "./subscriber";

/** Sends each subscriber what they may see. Consecutive subscribers who see the same share one frame. */
export function broadcastChanges(
  subscribers: Iterable<Subscriber>,
  { sinceVersion, version, records, isWorkingSetExtended }: LeaseChanges,
  now: Instant,
): void {
  // Several versions in one frame can hide a role that changed and changed back.
  const hasSeveralVersions = version - sinceVersion > 1;
  let previous: { changes: Changes; frame: Buffer } | undefined;

  for (const subscriber of subscribers) {
    if (version <= subscriber.initialVersion) continue;
    const membership = findMembership(
      records.memberships ?? [],
      subscriber.userId,
    );
    if (membership?.status === "removed") {
      closeSocket(subscriber.socket, createMembershipRemovedError());
      continue;
    }
    const mayHaveNewRole =
      membership && (membership.role !== subscriber.role || hasSeveralVersions);
    if (membership) subscriber.role = membership.role;
    if (mayHaveNewRole || isWorkingSetExtended) {
      // The phone sees that it is behind, asks for changes and gets a snapshot.
      sendHeartbeat(subscriber, version);
      continue;
    }

    const changes = getVisibleChanges(records, subscriber, now);
    if (!previous || !isDeepStrictEqual(changes, previous.changes))
      previous = {
        changes,
        frame: serializeEvent({
          type: "changes",
          sinceVersion,
          version,
          ...changes,
        }),
      };
    sendFrame(subscriber, previous.frame);
  }
}
