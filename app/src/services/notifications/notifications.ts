import type { PushDevice } from '@tidecall/core/accounts/schemas';

/** `silenced` and `do_not_disturb` are granted too, but a live animal's alert would make no sound. */
export type NotificationPermission =
  'unasked' | 'denied' | 'silenced' | 'do_not_disturb' | 'granted';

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
  /** Android only: opens the page that has the channel's "Override Do Not Disturb" switch. */
  openUrgentChannelSettings(): Promise<void>;
  /** Shows at once, in the background too. Without permission nothing shows. */
  show(notification: LocalNotification): Promise<void>;
  /** Shows after `delayMs`, also if the app is suspended. Replaces a pending one with this `id`. */
  schedule(id: string, notification: LocalNotification, delayMs: number): Promise<void>;
  /** Cancels the notification scheduled with `id`, and dismisses it if it has been shown. */
  cancel(id: string): Promise<void>;
  /** Reports this phone's push token and each new one. With no signal it may report nothing. */
  watchPushToken(listener: (device: PushDevice) => void): () => void;
  /** A notification has arrived while the app is open. */
  onArrival(listener: () => void): () => void;
  /** Gives the data of each tapped notification, first of the one that launched the app. */
  onTap(listener: (data: unknown) => void): () => void;
}
