import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { appState } from "../../src/device/appState";
import { backgroundTask } from "../../src/device/backgroundTask";

jest.mock("expo-background-task");
jest.mock("expo-task-manager");

describe("appState", () => {
  test.each([
    ["active", [[true]]],
    ["background", [[false]]],
    ["inactive", []],
  ])("the %s state produces the calls %j", (state, expectedCalls) => {
    const handleChange = jest.fn();
    appState.onChange(handleChange);

    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(state);

    expect(handleChange.mock.calls).toEqual(expectedCalls);
  });
});

describe("backgroundTask", () => {
  function defineBackgroundTask(run) {
    backgroundTask.define(run);
    const [taskName, executeTask] = defineTask.mock.lastCall;
    return { taskName, executeTask };
  }

  test("reports success when the work resolves", async () => {
    const { executeTask } = defineBackgroundTask(() => Promise.resolve());

    expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  });

  test("reports failure when the work rejects", async () => {
    const { executeTask } = defineBackgroundTask(() => Promise.reject(new Error("locked")));

    expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
  });

  test("registers the defined task with an interval in minutes", async () => {
    const { taskName } = defineBackgroundTask(jest.fn());

    await backgroundTask.register();

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test("unregisters the defined task", async () => {
    const { taskName } = defineBackgroundTask(jest.fn());

    await backgroundTask.unregister();

    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });
});
