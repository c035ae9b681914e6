import { SECOND_MS } from '@tidecall/core/time';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType, type UploadOptions } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';
import { i18n } from '../../locales/i18n';
import { RUN_TIME_LIMITS, type BackgroundExecution, type BackgroundRequest } from './background';

const SERVICE_START_TIMEOUT_MS = 10 * SECOND_MS;

const getServiceOptions = (): BackgroundTaskOptions => ({
  taskName: 'send-backlog',
  taskTitle: i18n.t('background.sending.title'),
  taskDesc: i18n.t('background.sending.body'),
  // The config plugin of expo-notifications generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  foregroundServiceType: ['shortService'],
});

/**
 * Resolves once the task runs, which on Android is after `startForeground`. Android crashes an app
 * that stops its service before that call. The task itself lasts until `stop`.
 */
function startService(): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The task did not start within ${SERVICE_START_TIMEOUT_MS} ms`)),
      SERVICE_START_TIMEOUT_MS,
    );
    function runTask() {
      clearTimeout(timer);
      resolve();
      return new Promise<void>(() => undefined);
    }
    BackgroundService.start(runTask, getServiceOptions()).catch(reject);
  });
}

// The library runs one task at a time, and its `stop` ends whichever is current.
const serviceMutex = new Mutex();

function acquireRunTime(onExpiration: () => void): () => void {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  serviceMutex
    .runExclusive(async () => {
      await startService();
      BackgroundService.on('expiration', onExpiration);
      await released;
      BackgroundService.off('expiration', onExpiration);
      await BackgroundService.stop();
    })
    .catch(onExpiration);
  return () => release();
}

const getBodyDirectory = () => new Directory(Paths.cache, 'background-requests');

async function upload({ method, url, headers, body }: BackgroundRequest, signal: AbortSignal) {
  const options: UploadOptions = { httpMethod: method, headers, signal, sessionType: 'background' };
  if (body.type === 'multipart') {
    const { status } = await new File(body.jpegUri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      // The native default is the file's name, not the documented "file".
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: body.fields,
    });
    return status;
  }

  // A background session sends only whole files.
  const file = new File(getBodyDirectory(), randomUUID());
  try {
    file.create({ intermediates: true });
    file.write(body.type === 'json' ? JSON.stringify(body.value) : body.bytes);
    return (await file.upload(url, options)).status;
  } finally {
    if (file.exists) file.delete();
  }
}

export const phoneBackground: BackgroundExecution = {
  // iOS is "inactive" under a system prompt, such as the one that confirms a call.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  runTimeLimit: Platform.OS === 'ios' ? RUN_TIME_LIMITS.ios : RUN_TIME_LIMITS.android,
  acquireRunTime,
  uploadSession:
    Platform.OS === 'ios'
      ? {
          upload,
          deleteRequestBodies() {
            if (getBodyDirectory().exists) getBodyDirectory().delete();
          },
        }
      : null,
};
