// Starts index.js, so the whole app runs on the real adapters over mocked native modules.
import "./mockMissingNativeModules";

import { render, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { deleteItemAsync, getItemAsync } from "expo-secure-store";
import { hideAsync } from "expo-splash-screen";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";

jest.mock("expo-background-task");
jest.mock("expo-network");
jest.mock("expo-notifications");
jest.mock("expo-secure-store");
jest.mock("expo-splash-screen");
jest.mock("expo-task-manager");
jest.mock("../../src/device/transport", () => ({
  createTransport: require("../support/fakes/connectivity").createUnreachableTransport,
}));

// The store outlives the app's components, and its real timers would keep Jest running.
jest.useFakeTimers();
jest.spyOn(AppRegistry, "registerComponent");
addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
getNetworkStateAsync.mockResolvedValue({ type: "NONE", isConnected: false });
getItemAsync.mockResolvedValue(null);
deleteItemAsync.mockResolvedValue();

require("../../index");

test("a first launch replaces the splash screen with Sign in", async () => {
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRootComponent();

  render(<Root />);

  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
  expect(hideAsync).toHaveBeenCalled();
});

test("the background task runs with no component mounted", async () => {
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});
