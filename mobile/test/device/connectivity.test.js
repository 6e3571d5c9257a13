import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "../../src/device/network";
import { createTransport } from "../../src/device/transport";

jest.mock("expo-network");

describe("network", () => {
  const wifi = { type: "WIFI", isConnected: true, isInternetReachable: true };
  const cellular = { ...wifi, type: "CELLULAR" };
  const offline = { type: "NONE", isConnected: false, isInternetReachable: false };

  test("a local network with no internet counts as online", async () => {
    getNetworkStateAsync.mockResolvedValue({ ...wifi, isInternetReachable: false });

    expect(await network.isOnline()).toBe(true);
  });

  test.each([
    ["reports a lost and a restored connection", [offline, wifi], [false, true]],
    ["reports a switch between networks", [wifi, cellular], [true, true]],
    ["does not repeat an unchanged state", [wifi, { ...wifi }], [true]],
  ])("%s", (_, states, expected) => {
    const reported = [];
    network.onChange((isOnline) => reported.push(isOnline));

    const [listener] = addNetworkStateListener.mock.lastCall;
    states.forEach((state) => listener(state));

    expect(reported).toEqual(expected);
  });
});

describe("createTransport", () => {
  test.each([
    ["https://mendbook.test", "https://mendbook.test"],
    ["https://mendbook.test/api/", "https://mendbook.test/api"],
    ["http://127.0.0.1:8000", "http://127.0.0.1:8000"],
  ])("reads %s as %s", (value, expected) => {
    expect(createTransport(value).serverUrl).toBe(expected);
  });

  test.each([undefined, "", "mendbook.test"])(
    "names the variable when its value is %p",
    (value) => {
      expect(() => createTransport(value)).toThrow(`EXPO_PUBLIC_SERVER_URL=${value} is not`);
    },
  );

  test("uses XHR, which can upload a file by its URI", () => {
    expect(createTransport("https://mendbook.test").httpAdapter).toBe("xhr");
  });
});
