import { and, eq, gt, isNull, ne, sql, type SQL } from "drizzle-orm";
import { alias, type PgColumn } from "drizzle-orm/pg-core";

import type { ServerContext } from "@server/context";
import { defineStatement } from "@server/db/prepared-statements";
import { checkIns } from "@server/db/schema/check-ins";
import { mutationResults } from "@server/db/schema/sync";
import { selectRecords } from "@server/db/select-records";
import { writeLeaseRecords } from "@server/services/lease-writes";
import { buildClosedCheckIn } from "@shared/mutations/check-in";

/** Orders check-ins by `inAt` and then by arrival. */
function buildSortKey({
  inAt,
  userId,
  clientId,
  leaseId,
}: Record<"inAt" | "userId" | "clientId" | "leaseId", PgColumn>): SQL {
  const arrivedAt = sql`select ${mutationResults.processedAt} from ${mutationResults}
    where ${mutationResults.userId} = ${userId} and ${mutationResults.clientId} = ${clientId}`;
  return sql`(${inAt}, coalesce((${arrivedAt}), '-infinity'), ${leaseId})`;
}

const getSupersededStatement = defineStatement((executor) => {
  const other = alias(checkIns, "other");
  const nextCheckIn = executor
    .select({ inAt: other.inAt })
    .from(other)
    .where(
      and(
        eq(other.userId, checkIns.userId),
        ne(other.leaseId, checkIns.leaseId),
        gt(buildSortKey(other), buildSortKey(checkIns)),
      ),
    )
    .orderBy(other.inAt)
    .limit(1)
    .as("next_check_in");
  return executor
    .select({
      id: checkIns.id,
      leaseId: checkIns.leaseId,
      nextInAt: nextCheckIn.inAt,
    })
    .from(checkIns)
    .crossJoinLateral(nextCheckIn)
    .where(
      and(
        eq(checkIns.userId, sql.placeholder("userId")),
        isNull(checkIns.outAt),
      ),
    )
    .prepare("select_superseded_check_ins");
});

/**
 * Closes each open check-in of the user at the `inAt` of their next one in another lease, whether
 * or not that one is still open. It runs after the commit, since a transaction locks one lease only.
 */
export async function closeSupersededCheckIns(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const rows = await getSupersededStatement(context.database).execute({
    userId,
  });
  for (const { id, leaseId, nextInAt } of rows) {
    await writeLeaseRecords(context, leaseId, async (lockedLease) => {
      const openCheckIns = await selectRecords(
        lockedLease,
        "checkIns",
        and(eq(checkIns.id, id), isNull(checkIns.outAt)),
      );
      return {
        checkIns: openCheckIns.map((checkIn) =>
          buildClosedCheckIn(checkIn, nextInAt, userId),
        ),
      };
    });
  }
}
