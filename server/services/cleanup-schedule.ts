import { millisecondsInHour } from "date-fns/constants";

import type { ServerContext } from "@server/context";
import { describeError } from "@server/lib/error-description";
import { removeUnusedPhotos } from "@server/media/photo-cleanup";

import { deleteExpiredResetCodes } from "./password-reset";
import { deleteExpiredSessions } from "./sessions";

export const CLEANUP_INTERVAL_MS = 6 * millisecondsInHour;

/** Mutation results stay, because a phone can replay a queued write after any length of time. */
async function removeExpiredData(context: ServerContext): Promise<void> {
  await deleteExpiredSessions(context);
  await deleteExpiredResetCodes(context);
  await removeUnusedPhotos(context);
}

/** Removes expired data every `intervalMs`, and returns a function that stops doing so. */
export function startCleanupSchedule(
  context: ServerContext,
  intervalMs: number,
): () => void {
  const interval = setInterval(() => {
    removeExpiredData(context).catch((error: unknown) =>
      context.logger.error({ error: describeError(error) }, "Cleanup failed"),
    );
  }, intervalMs);
  return () => clearInterval(interval);
}
