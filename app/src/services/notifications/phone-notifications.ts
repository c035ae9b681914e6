import { pushDeviceSchema } from '@tidecall/core/accounts/schemas';
import { ALERT_CHANNELS } from '@tidecall/core/alerts';
import { tryParse } from '@tidecall/core/base-schemas';
import { SECOND_MS } from '@tidecall/core/time';
import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import * as System from 'expo-notifications';
import { i18n } from '../../locales/i18n';
import type { LocalNotification, NotificationPermission, Notifications } from './notifications';

// Android's INTERRUPTION_FILTER_PRIORITY. Lower values mean off; higher ones allow no override.
const PRIORITY_ONLY_FILTER = 2;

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
  android,
}: System.NotificationPermissionsStatus): Promise<NotificationPermission> {
  // Android's status is "denied" before it has ever asked, and when the app's switch is off.
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  if (status === System.PermissionStatus.DENIED) return 'denied';
  const urgent = await System.getNotificationChannelAsync(ALERT_CHANNELS.urgent);
  const isChannelQuiet = urgent !== null && urgent.importance < System.AndroidImportance.DEFAULT;
  if (isChannelQuiet || ios?.allowsSound === false) return 'silenced';
  const filter = android?.interruptionFilter ?? 0;
  const isOverridden = filter === PRIORITY_ONLY_FILTER && urgent?.bypassDnd;
  return filter >= PRIORITY_ONLY_FILTER && !isOverridden ? 'do_not_disturb' : 'granted';
}

function toContent({ title, body, path }: LocalNotification): System.NotificationContentInput {
  return { title, body, sound: true, data: { path } };
}

export const phoneNotifications: Notifications = {
  permission: async () => permissionOf(await System.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return permissionOf(await System.requestPermissionsAsync());
  },
  openSettings,
  openUrgentChannelSettings: () =>
    sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
      {
        key: 'android.provider.extra.APP_PACKAGE',
        value: Constants.expoConfig?.android?.package ?? '',
      },
      { key: 'android.provider.extra.CHANNEL_ID', value: ALERT_CHANNELS.urgent },
    ]),

  async show(notification) {
    await createChannels();
    await System.scheduleNotificationAsync({
      content: toContent(notification),
      trigger: { channelId: ALERT_CHANNELS.ordinary },
    });
  },
  async schedule(id, notification, delayMs) {
    await createChannels();
    await System.scheduleNotificationAsync({
      identifier: id,
      content: toContent(notification),
      trigger: {
        type: System.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS throws on an interval of 0.
        seconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)),
        channelId: ALERT_CHANNELS.ordinary,
      },
    });
  },
  async cancel(id) {
    await System.cancelScheduledNotificationAsync(id);
    await System.dismissNotificationAsync(id);
  },

  watchPushToken(listener) {
    let isStopped = false;
    function report({ type, data }: System.DevicePushToken) {
      const device = tryParse(pushDeviceSchema, { platform: type, token: data });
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
