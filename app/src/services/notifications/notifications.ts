import type { PushDevice } from '@tidecall/core/accounts/schemas';

/** `silenced` is granted too, but a live animal's alert would make no sound. */
export type NotificationPermission = 'unasked' | 'denied' | 'silenced' | 'granted';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

/** Each subscription lasts until the function that it returns is called. */
export interface Notifications {
  /** Never prompts. */
  permission(): Promise<NotificationPermission>;
  /** Opens the system's prompt, if the system still shows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Shows at once, in the background too. Without permission nothing shows. */
  show(notification: LocalNotification): Promise<void>;
  /** Reports this phone's push token and each new one. With no signal it may report nothing. */
  watchPushToken(listener: (device: PushDevice) => void): () => void;
  /** A notification has arrived while the app is open. */
  onArrival(listener: () => void): () => void;
  /** Gives the data of each tapped notification, first of the one that launched the app. */
  onTap(listener: (data: unknown) => void): () => void;
}
