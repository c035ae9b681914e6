import type { BackgroundExecution } from '@tidecall/app/src/services/background/background';

const doNothing = () => undefined;

/** A browser keeps a hidden tab running, so the preview never needs extra run time. */
export const browserBackground: BackgroundExecution = {
  isForeground: () => true,
  subscribe: () => doNothing,
  runTimeLimit: { durationMs: 0, countsFrom: 'background' },
  acquireRunTime: () => doNothing,
  uploadSession: null,
};
