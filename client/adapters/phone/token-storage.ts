import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "@/adapters/storage";

const TOKEN_KEY = "session-token";
/** The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this key is stale. */
const INSTALL_MARKER_KEY = "install-marker";

// The background task reads the token while the phone is locked.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
}

export const phoneTokenStorage: TokenStorage = {
  async readToken() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await deleteToken();
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },
  async writeToken(token) {
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
  },
  deleteToken,
};
