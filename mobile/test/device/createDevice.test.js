import "./mockMissingNativeModules";

import { mapValues } from "es-toolkit";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createDevice } from "../../src/device/createDevice";
import { createFakeDevice } from "../support/createFakeDevice";

jest.mock("expo-notifications");
jest.mock("expo-splash-screen");

/** Maps each capability to the types of its members. */
function describeInterface(device) {
  const memberTypes = mapValues(device, (capability) =>
    mapValues(capability, (member) => typeof member),
  );
  // axios accepts either the name of an adapter or a function.
  memberTypes.transport.httpAdapter &&= "adapter";
  return memberTypes;
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = "https://mendbook.test";
});

test("takes the server's address from EXPO_PUBLIC_SERVER_URL", () => {
  expect(createDevice().transport.serverUrl).toBe("https://mendbook.test");
});

test("keeps the splash screen until the app hides it", () => {
  createDevice();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test("each Jest fake has its adapter's interface", () => {
  expect(describeInterface(createFakeDevice())).toMatchObject(describeInterface(createDevice()));
});

test("the Jest fakes add no capability that the phone lacks", () => {
  expect(Object.keys(createFakeDevice())).toEqual(Object.keys(createDevice()));
});
