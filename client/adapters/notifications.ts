import type { Unsubscribe } from "./lifecycle";
import type { PermissionStatus } from "./permission";

export interface CheckInReference {
  leaseId: string;
  checkInId: string;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Null presents the notification immediately. */
  at: Date | null;
  /** When set, the notification carries a "Check out" action for this check-in. */
  checkOutTarget?: CheckInReference;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Ids of notifications that are scheduled or still displayed. */
  listNotificationIds(): Promise<string[]>;
  /** Cancels a scheduled notification and dismisses a displayed one. */
  removeNotification(id: string): Promise<void>;
  /** Also delivers the action that launched the app. */
  subscribeToCheckOutAction(
    listener: (target: CheckInReference) => void,
  ): Unsubscribe;
}
