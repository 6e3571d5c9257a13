import { notificationAsync, selectionAsync } from "expo-haptics";

import { haptics } from "../../src/device/haptics";

jest.mock("expo-haptics");

test("notifySuccess plays the system's success pattern", async () => {
  notificationAsync.mockResolvedValue();

  await haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("a phone that cannot vibrate causes no error", async () => {
  selectionAsync.mockRejectedValue(new Error("A haptics engine is not available"));

  await expect(haptics.notifySelection()).resolves.toBeUndefined();
});
