import { addMinutes } from "date-fns/addMinutes";
import { and, eq, lt, lte, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { failedAttempts } from "@server/db/schema/accounts";
import { ApiError } from "@server/lib/api-error";

const MAX_FAILED_ATTEMPT_COUNT = 10;
const WINDOW_MINUTES = 15;

/**
 * Returns the result of `runAttempt`, where undefined means a wrong secret. Throws a 429 once `key`,
 * which names the action and the account, has failed too often.
 */
export async function limitFailedAttempts<Result>(
  { database, getNow }: ServerContext,
  key: string,
  runAttempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const now = getNow();
  await database
    .delete(failedAttempts)
    .where(lte(failedAttempts.expiresAt, now.toISOString()));

  // The attempt counts as failed before it runs, so parallel requests cannot exceed the limit.
  const [counter] = await database
    .insert(failedAttempts)
    .values({
      key,
      attemptCount: 1,
      expiresAt: addMinutes(now, WINDOW_MINUTES).toISOString(),
    })
    .onConflictDoUpdate({
      target: failedAttempts.key,
      set: { attemptCount: sql`${failedAttempts.attemptCount} + 1` },
      setWhere: lt(failedAttempts.attemptCount, MAX_FAILED_ATTEMPT_COUNT),
    })
    .returning();
  if (!counter) {
    throw new ApiError(
      429,
      "too_many_attempts",
      `That's ${MAX_FAILED_ATTEMPT_COUNT} wrong tries. Try again in ${WINDOW_MINUTES} minutes.`,
    );
  }

  const result = await runAttempt();
  if (result !== undefined) {
    await database
      .update(failedAttempts)
      .set({ attemptCount: sql`${failedAttempts.attemptCount} - 1` })
      .where(
        and(
          eq(failedAttempts.key, key),
          eq(failedAttempts.expiresAt, counter.expiresAt),
        ),
      );
  }
  return result;
}
