import { eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import {
  RECORD_TABLES,
  SCOPED_COLLECTION_NAMES,
} from "@server/db/record-tables";
import { entitlements } from "@server/db/schema/entitlements";
import { leases } from "@server/db/schema/leases";
import { selectRecords } from "@server/db/select-records";
import { ApiError } from "@server/lib/api-error";
import { describeError } from "@server/lib/error-description";
import { parseInput } from "@server/lib/parse-input";
import { removeLeaseMedia } from "@server/media/photo-files";
import { createDeleteLeaseRequestSchema } from "@shared/api/lease-deletion";

import { requireMember } from "./lease-access";
import { writeLeaseRecords } from "./lease-writes";
import { ERASED_PROFILE } from "./users";

/** In reverse foreign-key order. Memberships stay, as removed, so that phones learn to purge the lease. */
const DELETED_TABLES = SCOPED_COLLECTION_NAMES.filter(
  (name) => name !== "memberships",
)
  .map((name) => RECORD_TABLES[name])
  .reverse();

/** `requestBody` is validated here, because its schema depends on the lease's name. */
export async function deleteLease(
  context: ServerContext,
  leaseId: string,
  userId: string,
  requestBody: unknown,
): Promise<void> {
  await writeLeaseRecords(context, leaseId, async (lockedLease) => {
    const { transaction, lease } = lockedLease;
    await requireMember(transaction, leaseId, userId);
    if (lease.ownerId !== userId)
      throw new ApiError(
        403,
        "forbidden",
        "Only the owner can delete a lease.",
      );
    parseInput(createDeleteLeaseRequestSchema(lease.name), requestBody);

    const deletedAt = context.getNow().toISOString();
    for (const table of DELETED_TABLES)
      await transaction.delete(table).where(eq(table.leaseId, leaseId));
    // Frees the purchase to fund another lease.
    await transaction
      .delete(entitlements)
      .where(eq(entitlements.leaseId, leaseId));
    await transaction
      .update(leases)
      .set({ name: "", deletedAt })
      .where(eq(leases.id, leaseId));
    const memberships = await selectRecords(lockedLease, "memberships");
    return {
      memberships: memberships.map((membership) => ({
        ...membership,
        ...ERASED_PROFILE,
        email: null,
        status: "removed" as const,
        removedAt: membership.removedAt ?? deletedAt,
      })),
    };
  });

  // The deletion has committed and no route serves these files, so a failure is only logged.
  await removeLeaseMedia(context.mediaDirectory, leaseId).catch(
    (error: unknown) =>
      context.logger.error(
        { error: describeError(error), leaseId },
        "Lease media removal failed",
      ),
  );
}
