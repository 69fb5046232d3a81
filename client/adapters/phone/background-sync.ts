import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Services } from "@/services/create-services";

const TASK_NAME = "background-sync";
/** The shortest interval that either platform accepts. Neither guarantees it. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at an entry point's module scope, because a background launch mounts no component. */
export function registerBackgroundSync(
  services: Pick<Services, "syncInBackground">,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await services.syncInBackground();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task "${TASK_NAME}" failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  }).catch((error: unknown) =>
    console.warn(`Failed to register task "${TASK_NAME}"`, error),
  );
}
