import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../device/interfaces";

const TOKEN_KEY = "rampside.sessionToken";

/** The location task reads the token while the iPhone is locked. A backup must not carry it to another phone. */
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
