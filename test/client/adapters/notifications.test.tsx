import { Platform } from "react-native";
import { AndroidImportance } from "expo-notifications";

import { createPhoneNotifications } from "@/adapters/phone/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.requireMock("expo-notifications");
const NOW = new Date("2027-11-13T20:00:00.000Z");
const TARGET = { leaseId: "lease-1", checkInId: "check-in-1" };

function buildResponse(actionIdentifier, data) {
  return { actionIdentifier, notification: { request: { content: { data } } } };
}

/** Returns the request that expo-notifications received. */
async function scheduleReminder(overrides) {
  await createPhoneNotifications().scheduleNotification({
    id: "reminder-1",
    title: "Still out?",
    body: "Check out.",
    at: null,
    ...overrides,
  });
  return expoNotifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, "now").mockReturnValue(NOW.getTime());
});

describe("permission", () => {
  test.each([
    [
      "allowed",
      { status: "granted", granted: true, canAskAgain: true },
      "granted",
    ],
    [
      "refused",
      { status: "denied", granted: false, canAskAgain: false },
      "denied",
    ],
    [
      "not yet requested on iOS",
      { status: "undetermined", granted: false, canAskAgain: true },
      "undetermined",
    ],
    [
      "not yet requested on Android 13",
      { status: "denied", granted: false, canAskAgain: true },
      "undetermined",
    ],
    [
      "switched off on Android 13",
      { status: "denied", granted: true, canAskAgain: true },
      "denied",
    ],
  ])("maps a permission that is %s", async (_, response, expected) => {
    expoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createPhoneNotifications().getPermission()).toBe(expected);
  });

  test("reports a refused prompt as denied even if the system can ask again", async () => {
    expoNotifications.getPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
      canAskAgain: true,
    });

    expect(await createPhoneNotifications().requestPermission()).toBe("denied");
  });
});

if (Platform.OS === "android") {
  describe("channel", () => {
    test("counts a blocked channel as denied", async () => {
      expoNotifications.getPermissionsAsync.mockResolvedValue({
        status: "granted",
      });
      expoNotifications.getNotificationChannelAsync.mockResolvedValue({
        importance: AndroidImportance.NONE,
      });

      expect(await createPhoneNotifications().getPermission()).toBe("denied");
    });

    test("creates the channel before the prompt", async () => {
      const calls: string[] = [];
      expoNotifications.setNotificationChannelAsync.mockImplementation(() =>
        calls.push("channel"),
      );
      expoNotifications.requestPermissionsAsync.mockImplementation(() =>
        calls.push("prompt"),
      );
      expoNotifications.getPermissionsAsync.mockResolvedValue({
        status: "granted",
      });

      await createPhoneNotifications().requestPermission();

      expect(calls).toEqual(["channel", "prompt"]);
    });

    test("schedules on a vibrating channel of high importance", async () => {
      const { trigger } = await scheduleReminder({});

      expect(
        expoNotifications.setNotificationChannelAsync,
      ).toHaveBeenCalledWith(
        trigger.channelId,
        expect.objectContaining({
          importance: AndroidImportance.HIGH,
          enableVibrate: true,
        }),
      );
    });
  });
}

describe("scheduling", () => {
  test("schedules a future reminder as a time-sensitive date trigger", async () => {
    const at = new Date("2027-11-14T00:36:00.000Z");

    expect(await scheduleReminder({ id: "reminder-7", at })).toMatchObject({
      identifier: "reminder-7",
      content: { interruptionLevel: "timeSensitive" },
      trigger: { type: "date", date: at },
    });
  });

  test.each([
    ["no date", null],
    ["a past date", new Date("2027-11-13T19:00:00.000Z")],
    ["a date 2 seconds ahead", new Date("2027-11-13T20:00:02.000Z")],
  ])("presents a reminder with %s immediately", async (_, at) => {
    const { trigger } = await scheduleReminder({ at });

    expect(trigger).toEqual({ channelId: "check-out-reminders" });
  });

  test("adds a Check out action that opens the app", async () => {
    const { content } = await scheduleReminder({ checkOutTarget: TARGET });

    expect(expoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [
        {
          identifier: "checkOut",
          buttonTitle: "Check out",
          options: { opensAppToForeground: true },
        },
      ],
    );
  });

  test("presents a reminder while the app is in the foreground", async () => {
    createPhoneNotifications();
    const [handler] = expoNotifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test("lists scheduled and displayed notifications once each", async () => {
    expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: "a" },
      { identifier: "b" },
    ]);
    expoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: "b" } },
      { request: { identifier: "c" } },
    ]);

    expect(await createPhoneNotifications().listNotificationIds()).toEqual([
      "a",
      "b",
      "c",
    ]);
  });

  test("removes a notification whether it is scheduled or displayed", async () => {
    await createPhoneNotifications().removeNotification("reminder-1");

    expect(
      expoNotifications.cancelScheduledNotificationAsync,
    ).toHaveBeenCalledWith("reminder-1");
    expect(expoNotifications.dismissNotificationAsync).toHaveBeenCalledWith(
      "reminder-1",
    );
  });
});

describe("Check out action", () => {
  function subscribeListener() {
    const listener = jest.fn();
    createPhoneNotifications().subscribeToCheckOutAction(listener);
    const [emitResponse] =
      expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    return { listener, emitResponse };
  }

  test("delivers the check-in that the reminder was scheduled for", async () => {
    const { content } = await scheduleReminder({ checkOutTarget: TARGET });
    const { listener, emitResponse } = subscribeListener();

    emitResponse(buildResponse("checkOut", content.data));

    expect(listener).toHaveBeenCalledWith(TARGET);
  });

  test("delivers the action that launched the app", () => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(
      buildResponse("checkOut", TARGET),
    );

    expect(subscribeListener().listener).toHaveBeenCalledWith(TARGET);
  });

  test("clears a delivered action, so that the next subscriber does not receive it", () => {
    subscribeListener().emitResponse(buildResponse("checkOut", TARGET));

    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("ignores a tap on the notification itself", () => {
    const { listener, emitResponse } = subscribeListener();

    emitResponse(
      buildResponse("expo.modules.notifications.actions.DEFAULT", TARGET),
    );

    expect(listener).not.toHaveBeenCalled();
  });
});
