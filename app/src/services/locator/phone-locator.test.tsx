import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { phoneLocator } from './phone-locator';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const settle = () => new Promise((done) => setTimeout(done));
const granted = (ios, android) => ({
  status: 'granted',
  granted: true,
  ...Platform.select({
    ios: { ios: { scope: 'whenInUse', accuracy: ios } },
    android: { android: { accuracy: android } },
  }),
});

it.each([
  ['unasked', { status: 'undetermined', granted: false }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['approximate', granted('reduced', 'coarse')],
  ['precise', granted('full', 'fine')],
])('reads the permission as %s', async (permission, answer) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await phoneLocator.permission()).toBe(permission);
});

function startWatching() {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const fixes = [];
  const stop = phoneLocator.watch((fix) => fixes.push(fix), jest.fn());
  const [options, report] = Location.watchPositionAsync.mock.lastCall;
  const send = (accuracy: number, speed = -1) =>
    report({
      coords: { latitude: 22.25, longitude: 113.85, accuracy, heading: -1, speed },
      timestamp: 1799280000000.4,
    });
  return { fixes, options, remove, send, stop };
}

it('rounds accuracy up, drops iOS’s invalid fix and takes Android’s 0 as unknown', () => {
  const { fixes, send } = startWatching();
  for (const accuracy of [4.2, -1, 0]) send(accuracy);
  const fix = { lat: 22.25, lng: 113.85, at: 1799280000000 };
  expect(fixes).toEqual([
    { ...fix, accuracyM: 5 },
    { ...fix, accuracyM: null },
  ]);
});

it('passes on the speed, and takes iOS’s -1 as unknown', () => {
  const { fixes, send } = startWatching();
  for (const speed of [10.3, 0, -1]) send(5, speed);
  expect(fixes.map(({ speedMps }) => speedMps)).toEqual([10.3, 0, undefined]);
});

it('asks for fixes at rest, and for no dialog over "Call now"', () => {
  expect(startWatching().options).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('stops GPS even when told to before it has started', async () => {
  const { fixes, remove, send, stop } = startWatching();
  stop();
  send(5);
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(fixes).toEqual([]);
});

it('reports a watch that fails to start', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  const onFailure = jest.fn();
  phoneLocator.watch(jest.fn(), onFailure);
  await settle();
  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('opens the location switch itself where the phone allows that', async () => {
  await phoneLocator.openSettings('phone');
  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});
