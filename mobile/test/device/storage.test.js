import "./mockMissingNativeModules";

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { cacheStorage } from "../../src/device/cacheStorage";
import { secureStorage } from "../../src/device/secureStorage";

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule("expo-secure-store"),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
}));

beforeEach(() => jest.clearAllMocks());

describe("cacheStorage", () => {
  test("returns the entries that were written and not removed", async () => {
    await cacheStorage.multiSet(Object.entries({ kept: "1", removed: "2" }));
    await cacheStorage.multiRemove(["removed"]);

    expect(await cacheStorage.multiGet(await cacheStorage.getAllKeys())).toEqual([["kept", "1"]]);
  });

  test("keeps an empty batch from AsyncStorage, which would throw", async () => {
    await cacheStorage.multiSet([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });
});

describe("secureStorage", () => {
  test("stores the token for this phone only, readable after the first unlock", async () => {
    await secureStorage.writeSessionToken("token-1");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "token-1", {
      keychainAccessible: "afterFirstUnlockThisDeviceOnly",
    });
  });

  test("reads the stored token", async () => {
    SecureStore.getItemAsync.mockImplementation(async (key) => ({ sessionToken: "token-1" })[key]);

    expect(await secureStorage.readSessionToken()).toBe("token-1");
  });

  test("reports a locked keychain as an error, not as a missing token", async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed"));

    await expect(secureStorage.readSessionToken()).rejects.toThrow("not allowed");
  });

  test("deletes the token", async () => {
    await secureStorage.deleteSessionToken();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("sessionToken", expect.anything());
  });
});
