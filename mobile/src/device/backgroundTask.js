import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "mendbook-sync";
// The shortest interval that Android allows. Both systems choose the actual time.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Call at module scope: the system runs the task without mounting any component. */
  define(run) {
    defineTask(TASK_NAME, async () => {
      try {
        await run();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
