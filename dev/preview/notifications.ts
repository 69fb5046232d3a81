import type {
  CheckInReference,
  LocalNotification,
  Notifications,
} from "@/adapters/notifications";

import { getBrowserPermission } from "./permission";

/** Presents desktop notifications while the page is open. They have no buttons, so a click offers "Check out". */
export function createPreviewNotifications(): Notifications {
  const timeoutIds = new Map<string, number>();
  const listeners = new Set<(target: CheckInReference) => void>();

  function presentNotification({
    id,
    title,
    body,
    checkOutTarget,
  }: LocalNotification): void {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      if (checkOutTarget && window.confirm("Check out?"))
        listeners.forEach((listener) => listener(checkOutTarget));
    };
  }

  return {
    getPermission: () => getBrowserPermission("notifications"),
    async requestPermission() {
      await Notification.requestPermission();
      return getBrowserPermission("notifications");
    },
    async scheduleNotification(notification) {
      const { id, at } = notification;
      const delayMs = at ? at.getTime() - Date.now() : 0;
      window.clearTimeout(timeoutIds.get(id));
      timeoutIds.set(
        id,
        window.setTimeout(presentNotification, delayMs, notification),
      );
    },
    listNotificationIds: async () => [...timeoutIds.keys()],
    async removeNotification(id) {
      window.clearTimeout(timeoutIds.get(id));
      timeoutIds.delete(id);
    },
    subscribeToCheckOutAction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
