import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'send-queued-reports';
const SHORTEST_INTERVAL_MINUTES = 15;

/**
 * Has the system call `send` when it allows. Call this at the top level of the entry module: a
 * background launch runs that module and mounts no component.
 */
export function sendInBackground(send: () => Promise<void>): void {
  defineTask(TASK, () =>
    send().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses, reports still go whenever the app is open.
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(() => undefined);
}
