import { hasUnsentCheckIn } from "@/stores/queue-store";

import type { Credentials } from "./api-client";
import type { UserContext } from "./user-context";

const NOTIFICATION = {
  id: "sign-in-required",
  title: "Sign in to reach camp",
  body: "This phone was signed out, so it can't send your check-in or check-out. Sign in again or tell someone where you are.",
  at: null,
};

/** Shows a notification while a rejected token blocks a queued check-in mutation. */
export function startSignInAlert(
  { adapters: { notifications }, queueStore, signal }: UserContext,
  { getToken, subscribeToToken }: Credentials,
): void {
  let isShown = false;

  function updateNotification(): void {
    const isBlocked =
      getToken() === null && hasUnsentCheckIn(queueStore.getState());
    if (isBlocked === isShown || signal.aborted) return;
    isShown = isBlocked;
    const update = isBlocked
      ? notifications.scheduleNotification(NOTIFICATION)
      : notifications.removeNotification(NOTIFICATION.id);
    // If this fails, the sign-in screen still reports the unsent changes.
    update.catch(() => {});
  }

  queueStore.subscribe(updateNotification);
  signal.addEventListener("abort", subscribeToToken(updateNotification));
}
