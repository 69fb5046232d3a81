import { Platform } from "react-native";
import * as Location from "expo-location";

import { phoneLocation } from "@/adapters/phone/location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const expoLocation = jest.requireMock("expo-location");

beforeEach(() => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  [{ granted: true, ios: { accuracy: "full" } }, "granted"],
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (response, expected) => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await phoneLocation.getPermission()).toBe(expected);
});

test("reports a refused prompt as denied even if the system can ask again", async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await phoneLocation.requestPermission()).toBe("denied");
});

test("watches at the highest accuracy without Android's settings dialog", async () => {
  await phoneLocation.watchPosition(jest.fn());

  const [options] = expoLocation.watchPositionAsync.mock.lastCall;
  expect(options).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    mayShowUserSettingsDialog: false,
  });
});

test("delivers a fix with its accuracy radius", async () => {
  const listener = jest.fn();
  await phoneLocation.watchPosition(listener);
  const [, emitPosition] = expoLocation.watchPositionAsync.mock.lastCall;

  emitPosition({
    coords: { latitude: 30.87, longitude: -99.11, accuracy: 8 },
    timestamp: Date.now(),
  });

  expect(listener).toHaveBeenCalledWith({
    lat: 30.87,
    lng: -99.11,
    accuracyMeters: 8,
  });
});

describe("a fix with a timestamp an hour old", () => {
  async function emitOldFix() {
    const listener = jest.fn();
    await phoneLocation.watchPosition(listener);
    const [, emitPosition] = expoLocation.watchPositionAsync.mock.lastCall;
    emitPosition({
      coords: { latitude: 30.87, longitude: -99.11, accuracy: 8 },
      timestamp: Date.now() - 3_600_000,
    });
    return listener;
  }

  if (Platform.OS === "ios") {
    test("is discarded as cached", async () => {
      expect(await emitOldFix()).not.toHaveBeenCalled();
    });
  } else {
    test("is delivered, because the phone's clock may be wrong", async () => {
      expect(await emitOldFix()).toHaveBeenCalled();
    });
  }
});

test("stops the native watcher on unsubscribe", async () => {
  const subscription = { remove: jest.fn() };
  expoLocation.watchPositionAsync.mockResolvedValue(subscription);
  const unsubscribe = await phoneLocation.watchPosition(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test("rejects when location services are off", async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(phoneLocation.watchPosition(jest.fn())).rejects.toThrow(
    "Location services are disabled",
  );
});
