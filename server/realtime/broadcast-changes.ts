import { NIL as NIL_UUID } from "uuid";

import { createMembershipRemovedError } from "@server/services/lease-access";
import type { LeaseChanges } from "@server/sync/changes";
import { findMembership } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { Viewer } from "@shared/rules/roles";
import { getVisibleChanges } from "@shared/rules/visibility";

import {
  closeSocket,
  sendFrame,
  sendHeartbeat,
  serializeEvent,
  type Subscriber,
} from "./subscriber";

/**
 * Returns a getter of the frame that a viewer may see. The viewers whose id is in none of `records`
 * share one frame for each role. It is built for an anonymous viewer, so it holds nothing personal.
 */
function createFrameGetter(
  { sinceVersion, version, records }: LeaseChanges,
  now: Instant,
): (viewer: Viewer) => Buffer {
  const recordsJson = JSON.stringify(records);
  const framesByViewerKey = new Map<string, Buffer>();
  return ({ role, userId }) => {
    const viewer = {
      role,
      userId: recordsJson.includes(userId) ? userId : NIL_UUID,
    };
    const viewerKey = `${viewer.role}/${viewer.userId}`;
    const frame =
      framesByViewerKey.get(viewerKey) ??
      serializeEvent({
        type: "changes",
        sinceVersion,
        version,
        ...getVisibleChanges(records, viewer, now),
      });
    framesByViewerKey.set(viewerKey, frame);
    return frame;
  };
}

/** Sends each subscriber what they may see. */
export function broadcastChanges(
  subscribers: Iterable<Subscriber>,
  changes: LeaseChanges,
  now: Instant,
): void {
  const { sinceVersion, version, records, isWorkingSetExtended } = changes;
  // Several versions in one frame can hide a role that changed and changed back.
  const hasSeveralVersions = version - sinceVersion > 1;
  const getFrame = createFrameGetter(changes, now);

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
    sendFrame(subscriber, getFrame(subscriber));
  }
}
