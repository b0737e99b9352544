import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'background-work';
// Android's floor. Both systems treat it as a wish and may run the task much later, or never.
const MINIMUM_INTERVAL_MINUTES = 15;

/** `work` resolves to whether it succeeded. */
export function defineBackgroundTask(work: () => Promise<boolean>): void {
  defineTask(TASK, async () => ((await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

export async function scheduleBackgroundTask(): Promise<void> {
  await registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
