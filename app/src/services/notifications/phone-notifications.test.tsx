import { waitFor } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { phoneNotifications } from './phone-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
const expoNotifications = jest.mocked(ExpoNotifications);

const grantedResponse = { status: 'granted', granted: true, canAskAgain: true };
test.each([
  [
    'iOS, never asked',
    { status: 'undetermined', granted: false, canAskAgain: true },
    null,
    'unasked',
  ],
  [
    'Android 13, never asked',
    { status: 'denied', granted: false, canAskAgain: true },
    null,
    'unasked',
  ],
  ['refused for good', { status: 'denied', granted: false, canAskAgain: false }, null, 'denied'],
  ['Android, the app’s switch off', { ...grantedResponse, status: 'denied' }, null, 'denied'],
  ['Android, the urgent channel blocked', grantedResponse, { importance: 2 }, 'silenced'],
  ['iOS, sounds off', { ...grantedResponse, ios: { allowsSound: false } }, null, 'silenced'],
  [
    'Android, Do Not Disturb',
    { ...grantedResponse, android: { interruptionFilter: 2 } },
    { importance: 6, bypassDnd: false },
    'do_not_disturb',
  ],
  [
    'Android, Do Not Disturb overridden by the channel',
    { ...grantedResponse, android: { interruptionFilter: 2 } },
    { importance: 6, bypassDnd: true },
    'granted',
  ],
  [
    'Android, total silence',
    { ...grantedResponse, android: { interruptionFilter: 3 } },
    { importance: 6, bypassDnd: true },
    'do_not_disturb',
  ],
  ['Android, allowed', grantedResponse, { importance: 6 }, 'granted'],
  ['iOS, allowed', { ...grantedResponse, ios: { allowsSound: true } }, null, 'granted'],
])('reads the permission: %s', async (_, response, channel, permission) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);
  expoNotifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await phoneNotifications.permission()).toBe(permission);
});

test('the channels that the server names exist before it is given a token', async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({
    type: 'android',
    data: 'dQw4:APA91b-x_Y',
  });
  const listener = jest.fn(() =>
    expoNotifications.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
      id,
      importance,
    ]),
  );
  phoneNotifications.watchPushToken(listener);
  await waitFor(() =>
    expect(listener).toHaveBeenCalledWith({ platform: 'android', token: 'dQw4:APA91b-x_Y' }),
  );
  expect(listener).toHaveReturnedWith([
    ['live-animal', 6],
    ['reports', 5],
  ]);
});

test('the tap that launched the app is given, and then cleared', () => {
  const data = { reportId: 'a-report' };
  expoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();
  phoneNotifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[data]]);
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a scheduled notification has its id, and an interval of at least 1 second', async () => {
  await phoneNotifications.schedule('unsent', { title: 'Not sent', body: '', path: '/' }, 0);
  expect(expoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'unsent', trigger: { type: 'timeInterval', seconds: 1, channelId: 'reports' } }],
  ]);
});
