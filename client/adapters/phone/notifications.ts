import { Platform } from "react-native";
import * as ExpoNotifications from "expo-notifications";
import { z } from "zod";

import type { Unsubscribe } from "@/adapters/lifecycle";
import type {
  CheckInReference,
  LocalNotification,
  Notifications,
} from "@/adapters/notifications";
import type { PermissionStatus } from "@/adapters/permission";

const CHANNEL_ID = "check-out-reminders";
// Category identifiers must not contain ":" or "-".
const CHECK_OUT_CATEGORY_ID = "checkOutReminder";
const CHECK_OUT_ACTION_ID = "checkOut";
const MIN_TRIGGER_DELAY_MS = 5000;

const checkInReferenceSchema = z.object({
  leaseId: z.string(),
  checkInId: z.string(),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Check-out reminders",
    importance: ExpoNotifications.AndroidImportance.HIGH,
    // The default is false, and Android ignores a change once the channel exists.
    enableVibrate: true,
  });
}

async function createCheckOutCategory(): Promise<void> {
  await ExpoNotifications.setNotificationCategoryAsync(CHECK_OUT_CATEGORY_ID, [
    {
      identifier: CHECK_OUT_ACTION_ID,
      buttonTitle: "Check out",
      // A background action reaches no listener once the app has been killed.
      options: { opensAppToForeground: true },
    },
  ]);
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel =
    await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } =
    await ExpoNotifications.getPermissionsAsync();
  if (status === "granted")
    return (await isChannelBlocked()) ? "denied" : "granted";
  // Android 13 reports "denied" before the first prompt, and `granted` ignores the app-level switch.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows no prompt until a channel exists.
  await createChannel();
  await ExpoNotifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return (await getPermission()) === "granted" ? "granted" : "denied";
}

function buildTrigger(
  at: Date | null,
): ExpoNotifications.NotificationTriggerInput {
  // A date that passes before the system registers it never fires, so it is presented immediately.
  if (at === null || at.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS)
    return { channelId: CHANNEL_ID };
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
    date: at,
    channelId: CHANNEL_ID,
  };
}

async function scheduleNotification({
  id,
  title,
  body,
  at,
  checkOutTarget,
}: LocalNotification): Promise<void> {
  await createChannel();
  if (checkOutTarget) await createCheckOutCategory();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: "timeSensitive",
      ...(checkOutTarget && {
        categoryIdentifier: CHECK_OUT_CATEGORY_ID,
        data: { ...checkOutTarget },
      }),
    },
    trigger: buildTrigger(at),
  });
}

async function listNotificationIds(): Promise<string[]> {
  // In this order, a notification that fires between the two calls is still listed.
  const scheduledRequests =
    await ExpoNotifications.getAllScheduledNotificationsAsync();
  const presentedNotifications =
    await ExpoNotifications.getPresentedNotificationsAsync();
  const requests = [
    ...scheduledRequests,
    ...presentedNotifications.map(({ request }) => request),
  ];
  return [...new Set(requests.map(({ identifier }) => identifier))];
}

async function removeNotification(id: string): Promise<void> {
  await ExpoNotifications.cancelScheduledNotificationAsync(id);
  await ExpoNotifications.dismissNotificationAsync(id);
}

function subscribeToCheckOutAction(
  listener: (target: CheckInReference) => void,
): Unsubscribe {
  function handleResponse(
    response: ExpoNotifications.NotificationResponse | null,
  ): void {
    if (response?.actionIdentifier !== CHECK_OUT_ACTION_ID) return;
    ExpoNotifications.clearLastNotificationResponse();
    const target = checkInReferenceSchema.safeParse(
      response.notification.request.content.data,
    );
    if (target.success) listener(target.data);
  }

  const subscription =
    ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createPhoneNotifications(): Notifications {
  // Without a handler, nothing is presented while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    scheduleNotification,
    listNotificationIds,
    removeNotification,
    subscribeToCheckOutAction,
  };
}
