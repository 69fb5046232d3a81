import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "@server/db/database";
import { defineStatement } from "@server/db/prepared-statements";
import { getRecordColumns } from "@server/db/record-tables";
import { leases } from "@server/db/schema/leases";
import { memberships } from "@server/db/schema/memberships";
import { ApiError } from "@server/lib/api-error";
import { MEMBERSHIP_REMOVED_CODE } from "@shared/api/sync";
import { idSchema } from "@shared/lib/field-schemas";
import type { Lease } from "@shared/records/lease";
import { isManager, type Viewer } from "@shared/rules/roles";

export const LEASE_NOT_FOUND_MESSAGE = "That lease wasn't found.";

export interface LeaseAccess {
  lease: Lease;
  viewer: Viewer;
  latestVersion: number;
  /** The version that last changed the viewer's role or status. */
  accessVersion: number;
  workingSetVersion: number;
}

const getAccessStatement = defineStatement((executor) =>
  executor
    .select({
      lease: getRecordColumns(leases),
      viewer: { userId: memberships.userId, role: memberships.role },
      latestVersion: leases.latestVersion,
      accessVersion: memberships.accessVersion,
      workingSetVersion: leases.workingSetVersion,
      status: memberships.status,
    })
    .from(memberships)
    .innerJoin(leases, eq(leases.id, memberships.leaseId))
    .where(
      and(
        eq(memberships.leaseId, sql.placeholder("leaseId")),
        eq(memberships.userId, sql.placeholder("userId")),
      ),
    )
    .prepare("select_lease_access"),
);

export function createLeaseNotFoundError(): ApiError {
  return new ApiError(404, "not_found", LEASE_NOT_FOUND_MESSAGE);
}

export function createMembershipRemovedError(): ApiError {
  return new ApiError(
    403,
    MEMBERSHIP_REMOVED_CODE,
    "You're no longer on this lease.",
  );
}

/** Validates the lease id in a request path. A malformed one is a 404, like any unknown lease. */
export function parseLeaseId(input: unknown): string {
  const result = idSchema.safeParse(input);
  if (!result.success) throw createLeaseNotFoundError();
  return result.data;
}

/** Throws a 404 if the user never belonged to the lease, and a 403 if they no longer do. */
export async function requireMember(
  executor: Executor,
  leaseId: string,
  userId: string,
): Promise<LeaseAccess> {
  const [row] = await getAccessStatement(executor).execute({ leaseId, userId });
  if (!row) throw createLeaseNotFoundError();

  const { status, ...access } = row;
  if (status === "removed") throw createMembershipRemovedError();
  return access;
}

export async function requireManager(
  executor: Executor,
  leaseId: string,
  userId: string,
): Promise<LeaseAccess> {
  const access = await requireMember(executor, leaseId, userId);
  if (!isManager(access.viewer))
    throw new ApiError(403, "forbidden", "Only a manager can do that.");
  return access;
}
