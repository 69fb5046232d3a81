import { randomUUID } from "node:crypto";

import { addHours } from "date-fns/addHours";
import { and, eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { getRecordColumns } from "@server/db/record-tables";
import { saveRecords } from "@server/db/save-records";
import { leases } from "@server/db/schema/leases";
import { memberships } from "@server/db/schema/memberships";
import { runTransaction } from "@server/db/transaction";
import { ApiError } from "@server/lib/api-error";
import type { CreateLeaseRequest, LeaseListItem } from "@shared/api/leases";
import { getLocalDate } from "@shared/lib/local-time";
import { findRecord } from "@shared/lib/record-lookup";
import type { Lease } from "@shared/records/lease";
import { TRIAL_DAY_COUNT } from "@shared/rules/plans";
import { getDefaultSeason } from "@shared/rules/seasons";
import { redactLease } from "@shared/rules/visibility";

import { buildMembership } from "./memberships";
import { getUser } from "./users";

const FIRST_VERSION = 1;

export async function listLeases(
  { database, getNow }: ServerContext,
  userId: string,
): Promise<LeaseListItem[]> {
  const rows = await database
    .select({ lease: getRecordColumns(leases), role: memberships.role })
    .from(memberships)
    .innerJoin(leases, eq(leases.id, memberships.leaseId))
    .where(
      and(eq(memberships.userId, userId), eq(memberships.status, "active")),
    )
    .orderBy(leases.name, leases.id);
  const now = getNow().toISOString();
  return rows.map(({ lease, role }) => ({
    ...redactLease(lease, { userId, role }, now),
    role,
  }));
}

function buildTrialLease(
  request: CreateLeaseRequest,
  ownerId: string,
  now: Date,
): Lease {
  return {
    ...request,
    ...getDefaultSeason(getLocalDate(now, request.timeZone)),
    ownerId,
    plan: "trial",
    trialEndsAt: addHours(now, TRIAL_DAY_COUNT * 24).toISOString(),
    planExpiresAt: null,
    planRenewsAt: null,
    bookingWindowDays: 7,
    weeklyHuntLimit: null,
    canGuestsReserve: false,
    checkoutReminderMinutesAfterSunset: 60,
    seasonDuesCents: null,
  };
}

/** Repeating the request returns the owner's existing lease, so a lost response is safe to retry. */
export async function createLease(
  context: ServerContext,
  userId: string,
  request: CreateLeaseRequest,
): Promise<LeaseListItem> {
  const now = context.getNow();
  const leaseId = request.id;
  await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction
      .insert(leases)
      .values({
        ...buildTrialLease(request, userId, now),
        version: FIRST_VERSION,
      })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    const owner = await getUser(transaction, userId);
    await saveRecords(transaction, leaseId, FIRST_VERSION, {
      memberships: [
        buildMembership(owner, {
          leaseId,
          role: "manager",
          joinedAt: now.toISOString(),
        }),
      ],
      properties: [
        { id: randomUUID(), leaseId, name: request.name, boundary: [] },
      ],
    });
  });

  const lease = findRecord(await listLeases(context, userId), leaseId);
  if (lease?.ownerId !== userId)
    throw new ApiError(409, "duplicate_id", "That lease already exists.");
  return lease;
}
