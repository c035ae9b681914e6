import { ExpoRoot } from 'expo-router';
import type { DeviceServices } from '../src/services/device-services';
import { AppProviders } from './app-providers';

const routes = require.context('../app');

/** The whole app, built from the services that its entry point hands in. */
export function Tidecall({ device }: { device: DeviceServices }) {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
