import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'check-alerts';
/** The shortest interval that Android allows. Both systems run the task less often to save battery. */
const INTERVAL_MINUTES = 15;

/** Call it at the entry point's module scope, because the system runs the task without rendering the app. */
export function defineBackgroundCheck(runCheck: () => Promise<boolean>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    const isSuccessful = await runCheck().catch(() => false);
    return isSuccessful ? BackgroundTask.BackgroundTaskResult.Success : BackgroundTask.BackgroundTaskResult.Failed;
  });
}

export function setBackgroundCheckEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
