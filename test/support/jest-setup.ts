import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// A screen's first render compiles its modules, which is slow on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

// The query cache keeps five-minute timers, which must not keep the runner alive.
const originalSetTimeout = setTimeout;
globalThis.setTimeout = (...args) => originalSetTimeout(...args).unref();

// jest-expo's generated mock returns undefined where the native module returns a state.
jest.mock('expo-network', () => ({
  useNetworkState: () => ({ type: 'CELLULAR', isConnected: true, isInternetReachable: true }),
}));

// Reanimated's own mock, which expo-router's testing library installs, omits this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
