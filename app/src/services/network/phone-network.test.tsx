import { addNetworkStateListener } from 'expo-network';
import { phoneNetwork } from './phone-network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const UNVALIDATED = { ...CELLULAR, isInternetReachable: false };

test.each([
  ['going offline', 0, [OFFLINE]],
  ['duplicate events, as on iOS', 1, [CELLULAR, CELLULAR]],
  ['a connection and then its validation, as on Android', 2, [UNVALIDATED, CELLULAR]],
  ['a drop and a reconnection', 2, [CELLULAR, OFFLINE, CELLULAR]],
])('%s: the listener is called %i times', (_description, expectedCallCount, states) => {
  const listener = jest.fn();
  phoneNetwork.onReconnect(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  states.forEach((state) => emitState(state));
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
