import { and, eq, gt, isNull } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { dues } from "@server/db/schema/dues";
import { leases } from "@server/db/schema/leases";
import { invites, memberships } from "@server/db/schema/memberships";
import { selectRecords, selectRecordsByIds } from "@server/db/select-records";
import { ApiError } from "@server/lib/api-error";
import { INVALID_CODE_MESSAGE, type LeaseListItem } from "@shared/api/leases";
import { buildMissingDues } from "@shared/mutations/dues";
import type { Instant } from "@shared/records/base";
import type { Lease } from "@shared/records/lease";
import type { Invite, Membership } from "@shared/records/membership";
import { getEffectivePlan, getMemberCap } from "@shared/rules/plans";
import { redactLease } from "@shared/rules/visibility";

import { limitFailedAttempts } from "./failed-attempts";
import { writeLease, type LockedLease } from "./lease-writes";
import { buildMembership } from "./memberships";
import { getUser } from "./users";

/** The fields of an invite that never change, and so can be read before the lease is locked. */
interface InviteReference {
  id: string;
  leaseId: string;
  createdVersion: number;
}

function createInvalidCodeError(): ApiError {
  return new ApiError(400, "invalid_code", INVALID_CODE_MESSAGE);
}

async function findInviteReference(
  { database }: ServerContext,
  code: string,
): Promise<InviteReference | undefined> {
  const [reference] = await database
    .select({
      id: invites.id,
      leaseId: invites.leaseId,
      createdVersion: invites.createdVersion,
    })
    .from(invites)
    .innerJoin(leases, eq(leases.id, invites.leaseId))
    .where(and(eq(invites.code, code), isNull(leases.deletedAt)));
  return reference;
}

async function requireUsableInvite(
  lockedLease: LockedLease,
  reference: InviteReference,
  userId: string,
  now: Instant,
): Promise<Invite> {
  const [invite] = await selectRecordsByIds(lockedLease, "invites", [
    reference.id,
  ]);
  const [laterRemoval] = await selectRecords(
    lockedLease,
    "memberships",
    and(
      eq(memberships.userId, userId),
      gt(memberships.accessVersion, reference.createdVersion),
    ),
  );
  if (
    !invite ||
    invite.usesLeft === 0 ||
    invite.expiresAt <= now ||
    laterRemoval
  )
    throw createInvalidCodeError();
  return invite;
}

async function requireCapacity(
  { transaction, lease }: LockedLease,
  now: Instant,
): Promise<void> {
  const plan = getEffectivePlan(lease, now);
  if (plan === "expired")
    throw new ApiError(
      403,
      "plan_expired",
      "This lease's plan has ended. Ask its manager to renew it.",
    );
  const memberCount = await transaction.$count(
    memberships,
    and(eq(memberships.leaseId, lease.id), eq(memberships.status, "active")),
  );
  if (memberCount >= getMemberCap(plan))
    throw new ApiError(409, "lease_full", "This lease is full.");
}

function buildJoinedLease(
  lease: Lease,
  membership: Membership,
  now: Instant,
): LeaseListItem {
  return { ...redactLease(lease, membership, now), role: membership.role };
}

/** For an active member it changes nothing, so a lost response is safe to retry even with a one-use code. */
export async function joinLease(
  context: ServerContext,
  userId: string,
  code: string,
): Promise<LeaseListItem> {
  const reference = await limitFailedAttempts(
    context,
    `invite-code/${userId}`,
    () => findInviteReference(context, code),
  );
  if (!reference) throw createInvalidCodeError();

  return writeLease(context, reference.leaseId, async (lockedLease) => {
    const { transaction, lease } = lockedLease;
    const now = context.getNow().toISOString();
    const [previousMembership] = await selectRecords(
      lockedLease,
      "memberships",
      eq(memberships.userId, userId),
    );
    if (previousMembership?.status === "active")
      return {
        records: {},
        result: buildJoinedLease(lease, previousMembership, now),
      };

    const invite = await requireUsableInvite(
      lockedLease,
      reference,
      userId,
      now,
    );
    await requireCapacity(lockedLease, now);

    const user = await getUser(transaction, userId);
    const membership = {
      ...buildMembership(user, {
        leaseId: lease.id,
        role: invite.role,
        joinedAt: now,
      }),
      blockedUserIds: previousMembership?.blockedUserIds ?? [],
    };
    const existingDues = await selectRecords(
      lockedLease,
      "dues",
      eq(dues.userId, userId),
    );
    return {
      records: {
        memberships: [membership],
        invites: [{ ...invite, usesLeft: invite.usesLeft - 1 }],
        dues: buildMissingDues(lease, membership, existingDues),
      },
      result: buildJoinedLease(lease, membership, now),
    };
  });
}
