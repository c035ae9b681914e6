import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { sendInBackground } from './periodic-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('database is locked'))],
])('the task reports %s to the system', async (resultName, sendQueue) => {
  sendInBackground(sendQueue);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult[resultName]);
});
