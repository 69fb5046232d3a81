import { millisecondsInDay } from "date-fns/constants";

import { compareNames } from "@/lib/name-order";
import { addDaysToDate, getInstant } from "@shared/lib/local-time";
import type { Lease } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";
import type { StandAttributes } from "@shared/records/stand-attributes";
import type { Task } from "@shared/records/task";

import { isTaskDone, listDoneTasks, listServiceTasks } from "./task-lists";

export const CORN_BAG_LBS = 50;

export interface CornEstimate {
  remainingLbs: number;
  remainingDayCount: number;
  /** The feeder's capacity or, if that is unknown, what it held after the last fill. */
  fullLbs: number;
}

/** Returns the done feeder tasks whose lease-local completion date is within the season. */
export function listSeasonFills(
  tasks: Task[],
  {
    seasonStart,
    seasonEnd,
    timeZone,
  }: Pick<Lease, "seasonStart" | "seasonEnd" | "timeZone">,
): Task[] {
  const startAt = getInstant(seasonStart, "00:00", timeZone);
  const endAt = getInstant(addDaysToDate(seasonEnd, 1), "00:00", timeZone);
  return tasks.filter(
    (task) =>
      task.type === "feeder" &&
      isTaskDone(task) &&
      task.completedAt >= startAt &&
      task.completedAt < endAt,
  );
}

export function sumCornLbs(fills: Task[]): number {
  return fills.reduce((totalLbs, { cornLbs }) => totalLbs + (cornLbs ?? 0), 0);
}

/**
 * Replays one feeder's `fills`: each adds to what was left, up to `capacityLbs`, and the level
 * falls by `dailyFeedLbs` a day. Returns null without a done fill or a feed rate.
 */
export function estimateCorn(
  fills: Task[],
  { capacityLbs, dailyFeedLbs }: StandAttributes,
  now: Date,
): CornEstimate | null {
  const orderedFills = listDoneTasks(fills).reverse();
  if (orderedFills.length === 0 || !dailyFeedLbs) return null;

  let filledLbs = 0;
  let remainingLbs = 0;
  for (const [index, fill] of orderedFills.entries()) {
    const endAt = orderedFills[index + 1]?.completedAt ?? now.toISOString();
    const elapsedMs = Math.max(
      Date.parse(endAt) - Date.parse(fill.completedAt),
      0,
    );
    filledLbs = Math.min(
      remainingLbs + (fill.cornLbs ?? 0),
      capacityLbs ?? Infinity,
    );
    remainingLbs = Math.max(
      filledLbs - (dailyFeedLbs * elapsedMs) / millisecondsInDay,
      0,
    );
  }
  return {
    remainingLbs: Math.ceil(remainingLbs),
    remainingDayCount: Math.ceil(remainingLbs / dailyFeedLbs),
    fullLbs: capacityLbs ?? Math.ceil(filledLbs),
  };
}

/** Returns the unarchived feeders by fewest days of corn left. Those with no estimate come last. */
export function listFeedersByUrgency(
  stands: Stand[],
  tasks: Task[],
  now: Date,
): Stand[] {
  return stands
    .filter(({ type, isArchived }) => type === "feeder" && !isArchived)
    .map((feeder) => {
      const estimate = estimateCorn(
        listServiceTasks(tasks, feeder),
        feeder.attributes,
        now,
      );
      return {
        feeder,
        dayCount: estimate?.remainingDayCount ?? Number.MAX_SAFE_INTEGER,
      };
    })
    .sort(
      (first, second) =>
        first.dayCount - second.dayCount ||
        compareNames(first.feeder.name, second.feeder.name),
    )
    .map(({ feeder }) => feeder);
}
