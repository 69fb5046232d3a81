import { subHours } from "date-fns/subHours";

import { getLocalDate, getWeekStart } from "@shared/lib/local-time";
import type { LeaseRecords } from "@shared/records/collections";
import { CHANNELS, type Message } from "@shared/records/message";
import {
  CHECK_IN_HISTORY_DAY_COUNT,
  compareMessages,
  getDoneTaskCutoff,
  hasCancellationNotice,
  isMessageReported,
  MESSAGE_COUNT_PER_CHANNEL,
} from "@shared/rules/working-set";

function trimMessages(messages: Message[]): Message[] {
  return CHANNELS.flatMap((channel) =>
    messages
      .filter((message) => message.channel === channel)
      .sort((first, second) => compareMessages(second, first))
      .filter(
        (message, index) =>
          index < MESSAGE_COUNT_PER_CHANNEL || isMessageReported(message),
      ),
  );
}

/** Returns a time that the server's clock has passed. A phone clock that runs ahead would trim current records. */
function getLatestServerTime({ checkIns }: LeaseRecords): Date {
  return new Date(
    checkIns.reduce((time, { inAt }) => Math.max(time, Date.parse(inAt)), 0),
  );
}

/** Drops history that a snapshot would omit, so the cache does not grow with use. */
export function trimToWorkingSet(records: LeaseRecords): LeaseRecords {
  const [lease] = records.leases;
  if (!lease) return records;
  const now = getLatestServerTime(records);
  const checkInCutoff = subHours(
    now,
    CHECK_IN_HISTORY_DAY_COUNT * 24,
  ).toISOString();
  const monday = getWeekStart(getLocalDate(now, lease.timeZone));
  const taskCutoff = getDoneTaskCutoff(lease, now);

  return {
    ...records,
    checkIns: records.checkIns.filter(
      (checkIn) => checkIn.outAt === null || checkIn.outAt >= checkInCutoff,
    ),
    reservations: records.reservations.filter(
      (reservation) =>
        reservation.date >= monday || hasCancellationNotice(reservation),
    ),
    messages: trimMessages(records.messages),
    tasks: records.tasks.filter(
      (task) => task.completedAt === null || task.completedAt >= taskCutoff,
    ),
    harvests: records.harvests.filter(
      (harvest) =>
        harvest.date >= lease.seasonStart || harvest.reviewStatus === "flagged",
    ),
  };
}
