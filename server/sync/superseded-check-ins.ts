import { and, eq, isNull, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { checkIns } from "@server/db/schema/check-ins";
import { mutationResults } from "@server/db/schema/sync";
import { selectRecords } from "@server/db/select-records";
import { defineStatement } from "@server/db/transaction";
import { writeLeaseRecords } from "@server/services/lease-writes";
import { buildClosedCheckIn } from "@shared/mutations/check-in";

/** Selects a user's check-ins in every lease from the oldest open one on, by `inAt` and then by arrival. */
const getTimelineStatement = defineStatement((executor) => {
  const isOwn = eq(checkIns.userId, sql.placeholder("userId"));
  // OFFSET 0 keeps the planner on the index of open check-ins; min() alone scans the user's history.
  const oldestOpenInAt = sql`select min(in_at) from
    (select ${checkIns.inAt} from ${checkIns} where ${isOwn} and ${isNull(checkIns.outAt)} offset 0) as open_check_ins`;
  return executor
    .select({
      id: checkIns.id,
      leaseId: checkIns.leaseId,
      inAt: checkIns.inAt,
      outAt: checkIns.outAt,
    })
    .from(checkIns)
    .leftJoin(
      mutationResults,
      and(
        eq(mutationResults.userId, checkIns.userId),
        eq(mutationResults.clientId, checkIns.clientId),
      ),
    )
    .where(and(isOwn, sql`${checkIns.inAt} >= (${oldestOpenInAt})`))
    .orderBy(
      checkIns.inAt,
      sql`${mutationResults.processedAt} nulls first`,
      checkIns.leaseId,
    )
    .prepare("select_check_in_timeline");
});

/**
 * Closes each open check-in of the user at the `inAt` of their next one in another lease, whether
 * or not that one is still open. It runs after the commit, since a transaction locks one lease only.
 * Of two concurrent requests, the one that commits last sees both check-ins.
 */
export async function closeSupersededCheckIns(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const timeline = await getTimelineStatement(context.database).execute({
    userId,
  });
  for (const [index, { id, leaseId, outAt }] of timeline.entries()) {
    if (outAt !== null) continue;
    const nextCheckIn = timeline
      .slice(index + 1)
      .find((checkIn) => checkIn.leaseId !== leaseId);
    if (!nextCheckIn) continue;

    await writeLeaseRecords(context, leaseId, async (lockedLease) => {
      const openCheckIns = await selectRecords(
        lockedLease,
        "checkIns",
        and(eq(checkIns.id, id), isNull(checkIns.outAt)),
      );
      return {
        checkIns: openCheckIns.map((checkIn) =>
          buildClosedCheckIn(checkIn, nextCheckIn.inAt, userId),
        ),
      };
    });
  }
}
