import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@tidecall/app/src/services/notifications/notifications';
import { EventEmitter } from 'node:events';

/** Keeps what the app shows, and reports only what a test sends it. */
export function createFakeNotifications() {
  const phone = {
    permission: 'granted' as NotificationPermission,
    /** What the person answers at the system's prompt. */
    answer: 'granted' as NotificationPermission,
    prompts: 0,
    settingsOpened: 0,
    channelSettingsOpened: 0,
    shown: [] as LocalNotification[],
    scheduled: new Map<string, LocalNotification & { delayMs: number }>(),
    token: 'first-token',
    /** The data of the notification that launches the app. */
    launchedBy: undefined as unknown,
  };
  const events = new EventEmitter();
  function on(event: string, listener) {
    events.on(event, listener);
    return () => void events.off(event, listener);
  }
  const notifications: Notifications = {
    permission: async () => phone.permission,
    async requestPermission() {
      if (phone.permission !== 'unasked') return phone.permission;
      phone.prompts += 1;
      phone.permission = phone.answer;
      return phone.permission;
    },
    openSettings: async () => void (phone.settingsOpened += 1),
    openUrgentChannelSettings: async () => void (phone.channelSettingsOpened += 1),
    show: async (notification) => void phone.shown.push(notification),
    schedule: async (id, notification, delayMs) =>
      void phone.scheduled.set(id, { ...notification, delayMs }),
    cancel: async (id) => void phone.scheduled.delete(id),
    watchPushToken(listener) {
      listener({ platform: 'ios', token: phone.token });
      return on('token', listener);
    },
    onArrival: (listener) => on('arrival', listener),
    onTap(listener) {
      if (phone.launchedBy) listener(phone.launchedBy);
      phone.launchedBy = undefined;
      return on('tap', listener);
    },
  };
  return {
    ...notifications,
    phone,
    arrive: () => events.emit('arrival'),
    tap: (data: unknown) => events.emit('tap', data),
    renewToken(token: string) {
      phone.token = token;
      events.emit('token', { platform: 'ios', token });
    },
  };
}
