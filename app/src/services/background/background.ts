import { SECOND_MS } from '@tidecall/core/time';

export const RUN_TIME_LIMITS = {
  // iOS grants about 30 s, and the hand-off to its upload session needs the last of them.
  ios: { durationMs: 20 * SECOND_MS, countsFrom: 'background' },
  // Android stops a short service 3 minutes after its start, and tells JavaScript nothing.
  android: { durationMs: 170 * SECOND_MS, countsFrom: 'acquisition' },
} as const;

export type BackgroundRequestBody =
  | { type: 'bytes'; bytes: Uint8Array }
  | { type: 'json'; value: unknown }
  | { type: 'multipart'; fields: Record<string, string>; jpegUri: string };

export interface BackgroundRequest {
  method: 'POST' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  body: BackgroundRequestBody;
}

/** Sends requests while the app is suspended, and waits for a signal for as long as it takes. */
export interface UploadSession {
  /** Resolves to the HTTP status. The result is lost if the process ends first. */
  upload(request: BackgroundRequest, signal: AbortSignal): Promise<number>;
  /** Deletes the body files that an earlier process left behind. */
  deleteRequestBodies(): void;
}

/** What the system lets the app do after it leaves the foreground. */
export interface BackgroundExecution {
  isForeground(): boolean;
  /** Calls `listener` whenever `isForeground()` may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** How long acquired run time can be relied on, and the event from which the system counts. */
  runTimeLimit: { durationMs: number; countsFrom: 'acquisition' | 'background' };
  /**
   * Keeps timers and requests running until the returned function is called. `onExpiration` runs
   * if the system refuses, or ends the run time first.
   */
  acquireRunTime(onExpiration: () => void): () => void;
  /** Null on Android, which has no such service. */
  uploadSession: UploadSession | null;
}
