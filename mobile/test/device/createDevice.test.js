import "./mockMissingNativeModules";

import { difference, mapValues } from "es-toolkit";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createPreviewDevice } from "../../dev/fakes/createPreviewDevice";
import { createDevice } from "../../src/device/createDevice";
import { createFakeDevice } from "../support/createFakeDevice";

jest.mock("expo-notifications");
jest.mock("expo-splash-screen");
jest.mock("idb-keyval", () => ({ createStore: jest.fn(), entries: async () => [] }));
jest.mock("../../dev/serviceUrls", () => ({ serverUrl: "https://mendbook.test" }));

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

describe.each([
  ["Jest", createFakeDevice],
  ["preview", createPreviewDevice],
])("the %s device", (_, createFake) => {
  beforeEach(() => {
    // The preview reads the browser's language and polls for due alerts.
    Object.defineProperty(globalThis, "navigator", {
      value: { language: "en-US" },
      configurable: true,
    });
    jest.useFakeTimers();
  });

  test("has every member of every adapter", async () => {
    expect(describeInterface(await createFake())).toMatchObject(describeInterface(createDevice()));
  });

  test("has no capability that the phone lacks", async () => {
    expect(difference(Object.keys(await createFake()), Object.keys(createDevice()))).toEqual([]);
  });
});
