import { AppProviders } from '@tidecall/app/root/app-providers';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { EngineBoundary } from '@tidecall/app/src/providers/engine-boundary';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { View } from 'react-native';
import { createFakeDevice } from './fake-device';

const engines: Awaited<ReturnType<typeof openEngine>>[] = [];
afterEach(() => Promise.all(engines.splice(0).map((engine) => engine.queue.stop())));

/** Renders the real routes under a phone's preset, and does not wait for the engine. */
export function launchApp(path: string, device: ReturnType<typeof createFakeDevice>) {
  render(
    <AppProviders device={device}>
      <ExpoRoot context={getMockContext('app/app')} location={path} />
      <EngineBoundary>
        <View testID="engine-open" />
      </EngineBoundary>
    </AppProviders>,
  );
}

export async function waitForEngine(device: ReturnType<typeof createFakeDevice>) {
  await screen.findByTestId('engine-open');
  const engine = await openEngine(device);
  engines.push(engine);
  return engine;
}

/** The real routes and engine, on real SQLite. */
export async function renderApp(path = '/', device = createFakeDevice()) {
  launchApp(path, device);
  const engine = await waitForEngine(device);
  await screen.findAllByRole('heading');
  return { device, engine };
}
