import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { phoneTokenStorage } from "@/adapters/phone/token-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test("reads the token that was written", async () => {
  await phoneTokenStorage.writeToken("abc123");

  expect(await phoneTokenStorage.readToken()).toBe("abc123");
});

test("discards a token that the keychain kept through a reinstall", async () => {
  await phoneTokenStorage.writeToken("abc123");
  await AsyncStorage.clear();

  expect(await phoneTokenStorage.readToken()).toBeNull();
});

test("rejects on a keychain error instead of reporting no token", async () => {
  await phoneTokenStorage.writeToken("abc123");
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error("Keychain locked"));

  await expect(phoneTokenStorage.readToken()).rejects.toThrow(
    "Keychain locked",
  );
});
