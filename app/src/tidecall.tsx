import { ExpoRoot } from 'expo-router';
import { AppProviders } from './providers/app-providers';
import type { DeviceServices } from './services/device-services';

const routes = require.context('../app');

/** The whole app, built from the services that its entry point hands in. */
export function Tidecall({ device }: { device: DeviceServices }) {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
