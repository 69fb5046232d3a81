import { randomUUID } from "node:crypto";

import { and, eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { passwordResets, users } from "@server/db/schema/accounts";
import { entitlements } from "@server/db/schema/entitlements";
import { memberships } from "@server/db/schema/memberships";
import { mutationResults } from "@server/db/schema/sync";
import { selectRecords } from "@server/db/select-records";
import { runTransaction } from "@server/db/transaction";
import { ApiError } from "@server/lib/api-error";
import { syncMutations } from "@server/sync/sync-mutations";

import { writeLeaseRecords } from "./lease-writes";
import { listLeases } from "./leases";
import { requirePassword } from "./passwords";
import {
  deleteUserSessions,
  publishRevocations,
  type Session,
} from "./sessions";
import { ERASED_PROFILE } from "./users";

/** Uses the ordinary mutation, which also closes check-ins and releases reservations and tasks. */
async function leaveAllLeases(
  context: ServerContext,
  session: Session,
): Promise<void> {
  const { userId } = session;
  const leases = await listLeases(context, userId);
  const ownedLeaseNames = leases
    .filter(({ ownerId }) => ownerId === userId)
    .map(({ name }) => name);
  if (ownedLeaseNames.length > 0)
    throw new ApiError(
      409,
      "owner_required",
      `First hand over or delete each lease you own: ${ownedLeaseNames.join(", ")}.`,
    );

  const now = context.getNow().toISOString();
  await syncMutations(context, session, {
    sentAt: now,
    mutations: leases.map((lease) => ({
      clientId: randomUUID(),
      leaseId: lease.id,
      type: "membership.remove",
      createdAt: now,
      payload: { userId },
    })),
  });
}

/** Includes the leases that the user left earlier, which still carry their name. */
async function eraseRemovedMemberships(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const isRemovedMembership = and(
    eq(memberships.userId, userId),
    eq(memberships.status, "removed"),
  );
  const rows = await context.database
    .select({ leaseId: memberships.leaseId })
    .from(memberships)
    .where(isRemovedMembership);
  for (const { leaseId } of rows) {
    await writeLeaseRecords(context, leaseId, async (lockedLease) => {
      const records = await selectRecords(
        lockedLease,
        "memberships",
        isRemovedMembership,
      );
      return {
        memberships: records.map((membership) => ({
          ...membership,
          ...ERASED_PROFILE,
          blockedUserIds: [],
        })),
      };
    });
  }
}

async function eraseUser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const sessionIds = await runTransaction(
    context.database,
    async (transaction) => {
      await transaction
        .update(users)
        .set({
          ...ERASED_PROFILE,
          // Unique, and never equal to an e-mail address.
          email: userId,
          passwordHash: null,
        })
        .where(eq(users.id, userId));
      // The user can have joined a lease, or become its owner, since `leaveAllLeases` listed them.
      const activeMembershipCount = await transaction.$count(
        memberships,
        and(eq(memberships.userId, userId), eq(memberships.status, "active")),
      );
      if (activeMembershipCount > 0)
        throw new ApiError(
          409,
          "leases_changed",
          "Your leases just changed. Try again.",
        );

      await transaction
        .update(entitlements)
        .set({ payerId: null })
        .where(eq(entitlements.payerId, userId));
      await transaction
        .delete(passwordResets)
        .where(eq(passwordResets.userId, userId));
      await transaction
        .delete(mutationResults)
        .where(eq(mutationResults.userId, userId));
      return deleteUserSessions(transaction, userId);
    },
  );
  await publishRevocations(context, sessionIds);
}

/** The user is erased last, so that an interrupted request can be repeated. */
export async function deleteAccount(
  context: ServerContext,
  session: Session,
  password: string,
): Promise<void> {
  await requirePassword(context, session.userId, password);
  await leaveAllLeases(context, session);
  await eraseRemovedMemberships(context, session.userId);
  await eraseUser(context, session.userId);
}
