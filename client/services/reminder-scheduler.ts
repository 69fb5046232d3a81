import { addSeconds } from "date-fns/addSeconds";
import { createStore } from "zustand/vanilla";

import type { PermissionStatus } from "@/adapters/permission";
import type { ReadonlyStore } from "@/stores/persisted-store";
import { listLeaseIds } from "@/stores/user-stores";

import {
  buildReminderPlan,
  REMINDER_ID_PREFIX,
  type Reminder,
} from "./reminder-plan";
import { createRetryingJob } from "./retrying-job";
import type { UserContext } from "./user-context";

// Android discards a trigger in the past, and iOS may throw on one.
const MIN_LEAD_SECONDS = 5;
const MAX_RETRY_DELAY_MS = 60_000;

interface ReminderStatus {
  /** Null until the permission is first read. */
  permission: PermissionStatus | null;
  hasSchedulingFailed: boolean;
}

export interface ReminderScheduler {
  reminderStatusStore: ReadonlyStore<ReminderStatus>;
  /** Schedules the whole plan again. Resolves after one attempt. */
  rescheduleReminders(): Promise<void>;
  requestReminderPermission(): Promise<PermissionStatus>;
}

/** Keeps the phone's scheduled notifications equal to `buildReminderPlan`. */
export function startReminderScheduler(
  context: UserContext,
): ReminderScheduler {
  const { leaseViewStore, leaseListStore, preferencesStore, signal } = context;
  const { clock, lifecycle, notifications } = context.adapters;
  const reminderStatusStore = createStore<ReminderStatus>(() => ({
    permission: null,
    hasSchedulingFailed: false,
  }));
  const presentedIds = new Set<string>();
  const plannedIds = new Set(getPlan().map(({ id }) => id));
  let scheduledPlanJson = "";
  let hasPrompted = false;

  function getPlan(): Reminder[] {
    return buildReminderPlan(
      leaseViewStore.getState(),
      preferencesStore.getState(),
      clock.getNow(),
    );
  }

  async function removeStaleReminders(plan: Reminder[]): Promise<void> {
    // Without a lease's cache nothing shows that its check-in ended, so its reminders stay.
    const uncachedLeaseIds = listLeaseIds(context).filter(
      (leaseId) => !leaseViewStore.getState()[leaseId],
    );
    for (const id of await notifications.listNotificationIds()) {
      const isRetained =
        plan.some((reminder) => reminder.id === id) ||
        uncachedLeaseIds.some((leaseId) => id.includes(leaseId));
      if (id.startsWith(REMINDER_ID_PREFIX) && !isRetained)
        await notifications.removeNotification(id);
    }
  }

  /** A trigger can be skipped by a clock change or a reboot, so a due reminder is presented once per launch. */
  async function presentDueReminder(earliestTrigger: Date): Promise<void> {
    // The "Check out" action opens the app, so the check-in can end while the plan is being scheduled.
    const dueReminders = getPlan().filter(
      ({ id, at, checkOutTarget }) =>
        checkOutTarget && at < earliestTrigger && !presentedIds.has(id),
    );
    const [dueReminder] = dueReminders;
    if (dueReminder)
      await notifications.scheduleNotification({ ...dueReminder, at: null });
    for (const { id } of dueReminders) presentedIds.add(id);
  }

  /** A watched hunter's Back by time can arrive after they are overdue, which is too late to schedule. */
  async function presentLateWatchReminders(
    plan: Reminder[],
    earliestTrigger: Date,
  ): Promise<void> {
    for (const reminder of plan.filter(({ id }) => !plannedIds.has(id))) {
      if (!reminder.checkOutTarget && reminder.at < earliestTrigger)
        await notifications.scheduleNotification({ ...reminder, at: null });
      plannedIds.add(reminder.id);
    }
  }

  /** Prompts at most once per launch, when the first reminder is needed. */
  async function resolvePermission(
    plan: Reminder[],
  ): Promise<PermissionStatus> {
    const permission = await notifications.getPermission();
    const canPrompt =
      permission === "undetermined" && !hasPrompted && lifecycle.isForeground();
    if (!canPrompt || plan.length === 0) return permission;
    hasPrompted = true;
    return notifications.requestPermission();
  }

  async function applyPlan(): Promise<void> {
    const plan = getPlan();
    scheduledPlanJson = JSON.stringify(plan);
    await removeStaleReminders(plan);

    reminderStatusStore.setState({ permission: await resolvePermission(plan) });

    const earliestTrigger = addSeconds(clock.getNow(), MIN_LEAD_SECONDS);
    for (const reminder of plan) {
      if (signal.aborted) return;
      if (reminder.at >= earliestTrigger)
        await notifications.scheduleNotification(reminder);
    }
    await presentLateWatchReminders(plan, earliestTrigger);
    if (lifecycle.isForeground()) await presentDueReminder(earliestTrigger);
  }

  const job = createRetryingJob(
    async () => {
      try {
        await applyPlan();
        reminderStatusStore.setState({ hasSchedulingFailed: false });
      } catch (error) {
        reminderStatusStore.setState({ hasSchedulingFailed: true });
        throw error;
      }
    },
    { clock, signal, getMaxDelayMs: () => MAX_RETRY_DELAY_MS },
  );

  function handlePlanInputChange(): void {
    if (JSON.stringify(getPlan()) !== scheduledPlanJson) void job.runNow();
  }

  leaseViewStore.subscribe(handlePlanInputChange);
  preferencesStore.subscribe(handlePlanInputChange);
  leaseListStore.subscribe(() => void job.runNow());
  // The system can drop alarms and change the permission without telling the app.
  const unsubscribe = lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground) void job.runNow();
  });
  signal.addEventListener("abort", unsubscribe);
  void job.runNow();

  return {
    reminderStatusStore,
    rescheduleReminders: job.runNow,
    async requestReminderPermission() {
      const permission = await notifications.requestPermission();
      await job.runNow();
      return permission;
    },
  };
}
