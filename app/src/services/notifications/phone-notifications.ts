import { pushDeviceSchema } from '@tidecall/core/accounts/schemas';
import { ALERT_CHANNELS } from '@tidecall/core/alerts';
import { openSettings } from 'expo-linking';
import * as System from 'expo-notifications';
import { i18n } from '../../locales/i18n';
import type { NotificationPermission, Notifications } from './notifications';

/** Android shows no prompt until a channel exists. Calling this again only renames them. */
function createChannels() {
  return Promise.all([
    System.setNotificationChannelAsync(ALERT_CHANNELS.urgent, {
      name: i18n.t('alerts.channel.urgent'),
      importance: System.AndroidImportance.HIGH,
      vibrationPattern: [0, 600, 200, 600, 200, 600],
    }),
    System.setNotificationChannelAsync(ALERT_CHANNELS.ordinary, {
      name: i18n.t('alerts.channel.ordinary'),
      importance: System.AndroidImportance.DEFAULT,
    }),
  ]);
}

async function permissionOf({
  granted,
  status,
  canAskAgain,
  ios,
}: System.NotificationPermissionsStatus): Promise<NotificationPermission> {
  // Android's status is "denied" before it has ever asked, and when the app's switch is off.
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  if (status === System.PermissionStatus.DENIED) return 'denied';
  const urgent = await System.getNotificationChannelAsync(ALERT_CHANNELS.urgent);
  const isChannelQuiet = urgent !== null && urgent.importance < System.AndroidImportance.DEFAULT;
  return isChannelQuiet || ios?.allowsSound === false ? 'silenced' : 'granted';
}

export const phoneNotifications: Notifications = {
  permission: async () => permissionOf(await System.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return permissionOf(await System.requestPermissionsAsync());
  },
  openSettings,

  async show({ title, body, path }) {
    await createChannels();
    await System.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { path } },
      trigger: { channelId: ALERT_CHANNELS.ordinary },
    });
  },

  watchPushToken(listener) {
    let isStopped = false;
    function report({ type, data }: System.DevicePushToken) {
      const device = pushDeviceSchema.safeParse({ platform: type, token: data }).data;
      if (device && !isStopped) listener(device);
    }
    const starting = createChannels()
      .then(System.getDevicePushTokenAsync)
      .then(report)
      .then(() => System.addPushTokenListener(report))
      // A phone without Google's services has no token. Mail and the open app still alert.
      .catch(() => undefined);
    return () => {
      isStopped = true;
      void starting.then((subscription) => subscription?.remove());
    };
  },

  onArrival(listener) {
    // Without a handler, the system shows nothing while the app is open.
    System.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = System.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  onTap(listener) {
    function report(response: System.NotificationResponse | null) {
      if (!response) return;
      System.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    report(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
