import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./token-storage";

jest.mock("expo-secure-store", () => {
  const items = new Map();

  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after_first_unlock",
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

it("reads the token that it wrote", async () => {
  await tokenStorage.writeToken("token-1");

  expect(await tokenStorage.readToken()).toBe("token-1");
});

it("reads null after the token is deleted", async () => {
  await tokenStorage.writeToken("token-1");

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it("keeps the token readable while the phone is locked", async () => {
  await tokenStorage.writeToken("token-1");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    "token-1",
    {
      keychainAccessible: "after_first_unlock",
    },
  );
});

it("rejects when the store cannot be read", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("keychain locked"));

  await expect(tokenStorage.readToken()).rejects.toThrow("keychain locked");
});
