import { createHash } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";
import { and, eq, lt, lte, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { failedAttempts } from "@server/db/schema/accounts";
import { ApiError } from "@server/lib/api-error";

const WINDOW_MINUTES = 15;

export interface AttemptLimit {
  maxCount: number;
  /** What the refusal calls the attempts, in the plural. */
  label: string;
}

const FAILED_ATTEMPT_LIMIT: AttemptLimit = {
  maxCount: 10,
  label: "wrong tries",
};

/** Counts one attempt for `key`, which names the action and the account. Throws a 429 past the limit. */
export async function countAttempt(
  { database, getNow }: ServerContext,
  key: string,
  { maxCount, label }: AttemptLimit,
): Promise<typeof failedAttempts.$inferSelect> {
  const now = getNow();
  await database
    .delete(failedAttempts)
    .where(lte(failedAttempts.expiresAt, now.toISOString()));

  const [counter] = await database
    .insert(failedAttempts)
    .values({
      // A key can hold an e-mail address, which must not outlive its account.
      key: createHash("sha256").update(key).digest("base64url"),
      attemptCount: 1,
      expiresAt: addMinutes(now, WINDOW_MINUTES).toISOString(),
    })
    .onConflictDoUpdate({
      target: failedAttempts.key,
      set: { attemptCount: sql`${failedAttempts.attemptCount} + 1` },
      setWhere: lt(failedAttempts.attemptCount, maxCount),
    })
    .returning();
  if (!counter) {
    throw new ApiError(
      429,
      "too_many_attempts",
      `That's ${maxCount} ${label}. Try again in ${WINDOW_MINUTES} minutes.`,
    );
  }
  return counter;
}

/** Returns the result of `runAttempt`, where undefined means a wrong secret. Throws a 429 once `key` has failed too often. */
export async function limitFailedAttempts<Result>(
  context: ServerContext,
  key: string,
  runAttempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  // The attempt counts as failed before it runs, so parallel requests cannot exceed the limit.
  const counter = await countAttempt(context, key, FAILED_ATTEMPT_LIMIT);
  const result = await runAttempt();
  if (result !== undefined) {
    await context.database
      .update(failedAttempts)
      .set({ attemptCount: sql`${failedAttempts.attemptCount} - 1` })
      .where(
        and(
          eq(failedAttempts.key, counter.key),
          eq(failedAttempts.expiresAt, counter.expiresAt),
        ),
      );
  }
  return result;
}
