import { randomInt, randomUUID } from "node:crypto";

import { addHours } from "date-fns/addHours";

import type { ServerContext } from "@server/context";
import { selectRecordsByIds } from "@server/db/select-records";
import { ApiError } from "@server/lib/api-error";
import type { Invite, Role } from "@shared/records/membership";
import { isLeaseExpired, PLAN_EXPIRED_MESSAGE } from "@shared/rules/plans";

import { requireManager } from "./lease-access";
import { writeLease } from "./lease-writes";

/** Omits 0, O, 1, I and L, which are easily misread. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;
const LIFETIME_HOURS = 14 * 24;
const DEFAULT_USE_COUNT = 40;

function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join("");
}

export function createInvite(
  context: ServerContext,
  leaseId: string,
  userId: string,
  role: Role,
): Promise<Invite> {
  return writeLease(context, leaseId, async ({ transaction, lease }) => {
    await requireManager(transaction, leaseId, userId);
    const now = context.getNow();
    if (isLeaseExpired(lease, now.toISOString()))
      throw new ApiError(403, "plan_expired", PLAN_EXPIRED_MESSAGE);

    const invite: Invite = {
      id: randomUUID(),
      leaseId,
      code: generateInviteCode(),
      role,
      createdAt: now.toISOString(),
      expiresAt: addHours(now, LIFETIME_HOURS).toISOString(),
      usesLeft: role === "manager" ? 1 : DEFAULT_USE_COUNT,
    };
    return { records: { invites: [invite] }, result: invite };
  });
}

/** Allowed on an expired lease, like every other way to end access. */
export function revokeInvite(
  context: ServerContext,
  leaseId: string,
  userId: string,
  inviteId: string,
): Promise<Invite> {
  return writeLease(context, leaseId, async (lockedLease) => {
    await requireManager(lockedLease.transaction, leaseId, userId);
    const [invite] = await selectRecordsByIds(lockedLease, "invites", [
      inviteId,
    ]);
    if (!invite)
      throw new ApiError(404, "not_found", "That code isn't on this lease.");

    const revokedInvite = { ...invite, usesLeft: 0 };
    return { records: { invites: [revokedInvite] }, result: revokedInvite };
  });
}
