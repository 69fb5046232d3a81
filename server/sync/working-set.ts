import { subHours } from "date-fns/subHours";
import {
  and,
  desc,
  eq,
  gte,
  isNull,
  ne,
  not,
  notInArray,
  or,
} from "drizzle-orm";

import { RECORD_TABLES } from "@server/db/record-tables";
import type { Executor } from "@server/db/database";
import { selectRecords, type LeaseScope } from "@server/db/select-records";
import { getLocalDate, getWeekStart } from "@shared/lib/local-time";
import { mergeRecords } from "@shared/lib/record-merge";
import type { LeaseRecords } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import { CHANNELS, type Message } from "@shared/records/message";
import {
  CHECK_IN_HISTORY_DAY_COUNT,
  getDoneTaskCutoff,
  MESSAGE_COUNT_PER_CHANNEL,
} from "@shared/rules/working-set";

const {
  checkIns,
  documents,
  dues,
  harvests,
  messages,
  payments,
  reservations,
  tasks,
  workWeekends,
} = RECORD_TABLES;

async function loadRecentAndReportedMessages(
  scope: LeaseScope,
): Promise<Message[]> {
  let records = {
    messages: await selectRecords(
      scope,
      "messages",
      and(not(messages.isDeleted), ne(messages.reporterIds, [])),
    ),
  };
  for (const channel of CHANNELS) {
    const recentMessages = await selectRecords(
      scope,
      "messages",
      and(not(messages.isDeleted), eq(messages.channel, channel)),
      {
        orderBy: [messages.receivedAt, messages.sentAt, messages.id].map(desc),
        limit: MESSAGE_COUNT_PER_CHANNEL,
      },
    );
    records = mergeRecords(records, { messages: recentMessages });
  }
  return records.messages;
}

/** Loads what a phone keeps offline: recent records, those that still need an answer, and the small collections. */
export async function loadWorkingSet(
  transaction: Executor,
  lease: Lease,
  now: Date,
): Promise<LeaseRecords> {
  const scope = { transaction, lease };
  const monday = getWeekStart(getLocalDate(now, lease.timeZone));
  const taskCutoff = getDoneTaskCutoff(lease, now);
  const checkInCutoff = subHours(
    now,
    CHECK_IN_HISTORY_DAY_COUNT * 24,
  ).toISOString();

  const isCurrentReservation = or(
    gte(reservations.date, monday),
    and(
      notInArray(reservations.cancellationReason, [
        "holder",
        "membership_ended",
      ]),
      not(reservations.isCancellationDismissed),
    ),
  );
  const isCurrentCheckIn = or(
    isNull(checkIns.outAt),
    gte(checkIns.outAt, checkInCutoff),
  );
  const isCurrentTask = and(
    not(tasks.isDeleted),
    or(isNull(tasks.completedAt), gte(tasks.completedAt, taskCutoff)),
  );
  const isCurrentHarvest = and(
    not(harvests.isDeleted),
    or(
      gte(harvests.date, lease.seasonStart),
      eq(harvests.reviewStatus, "flagged"),
    ),
  );

  // Rows that share an id are adjacent, so that it repeats within gzip's 32 KB window.
  return {
    leases: [lease],
    memberships: await selectRecords(scope, "memberships"),
    invites: await selectRecords(scope, "invites"),
    properties: await selectRecords(scope, "properties"),
    stands: await selectRecords(scope, "stands"),
    reservations: await selectRecords(
      scope,
      "reservations",
      isCurrentReservation,
      { orderBy: [reservations.userId] },
    ),
    checkIns: await selectRecords(scope, "checkIns", isCurrentCheckIn, {
      orderBy: [checkIns.userId],
    }),
    tasks: await selectRecords(scope, "tasks", isCurrentTask, {
      orderBy: [tasks.type, tasks.standId],
    }),
    workWeekends: await selectRecords(
      scope,
      "workWeekends",
      not(workWeekends.isDeleted),
    ),
    messages: await loadRecentAndReportedMessages(scope),
    harvestRules: await selectRecords(scope, "harvestRules"),
    harvests: await selectRecords(scope, "harvests", isCurrentHarvest, {
      orderBy: [harvests.userId],
    }),
    dues: await selectRecords(scope, "dues", undefined, {
      orderBy: [dues.userId],
    }),
    payments: await selectRecords(scope, "payments", undefined, {
      orderBy: [payments.userId],
    }),
    documents: await selectRecords(
      scope,
      "documents",
      not(documents.isDeleted),
    ),
  };
}
