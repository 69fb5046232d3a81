import { formatCount } from "@shared/lib/number-format";

/** What ending a membership changes. */
export interface RemovalEffects {
  /** The stand of the check-in that it closes. */
  standName: string | undefined;
  reservationCount: number;
  taskCount: number;
}

function listReleaseSentences({
  reservationCount,
  taskCount,
}: RemovalEffects): string[] {
  const sentences: string[] = [];
  if (reservationCount > 0)
    sentences.push(
      `${formatCount(reservationCount, "upcoming reservation")} will be canceled.`,
    );
  if (taskCount > 0)
    sentences.push(
      `${formatCount(taskCount, "task")} will be open for anyone to claim.`,
    );
  return sentences;
}

export function buildRemovalWarning(
  displayName: string,
  effects: RemovalEffects,
  isLive: boolean,
): string {
  const consequences = [
    "They lose access, and the lease is erased from their phone.",
    ...listReleaseSentences(effects),
    "Their harvests and payments stay on record.",
  ].join(" ");
  if (effects.standName)
    return `${displayName} is checked in at ${effects.standName}. Removing them checks them out, so make sure they're back safe first.\n\n${consequences}`;
  if (!isLive)
    return `With no signal, this phone can't tell whether ${displayName} is in the woods. If they are, removing them checks them out.\n\n${consequences}`;
  return consequences;
}

export function buildLeaveWarning(effects: RemovalEffects): string {
  const consequences = [
    "The lease is erased from this phone.",
    ...listReleaseSentences(effects),
    "You'll need a new invite code to come back.",
  ].join(" ");
  if (!effects.standName) return consequences;
  return `You're checked in at ${effects.standName}. Leaving checks you out and stops your reminders.\n\n${consequences}`;
}
