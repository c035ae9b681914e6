import type { Notifications } from '@tidecall/app/src/services/notifications/notifications';
import { showToast } from '@tidecall/app/src/stores/toast';

const never = () => () => undefined;

/** No push reaches a browser, and a toast stands in for the phone's own notification. */
export const browserNotifications: Notifications = {
  permission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSettings: async () => undefined,
  show: async ({ title }) => showToast(title),
  openUrgentChannelSettings: async () => undefined,
  // The preview is never suspended, so nothing that is scheduled for that case comes due.
  schedule: async () => undefined,
  cancel: async () => undefined,
  watchPushToken: never,
  onArrival: never,
  onTap: never,
};
