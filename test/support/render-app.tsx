import { AppProviders } from '@tidecall/app/root/app-providers';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createFakeDevice } from './fake-device';

const engines: Awaited<ReturnType<typeof openEngine>>[] = [];
afterEach(() => Promise.all(engines.splice(0).map((engine) => engine.queue.stop())));

/** The real routes and engine, on real SQLite, under a phone's preset. */
export async function renderApp(path = '/', device = createFakeDevice()) {
  const engine = await openEngine(device);
  engines.push(engine);
  render(
    <AppProviders device={device}>
      <ExpoRoot context={getMockContext('app/app')} location={path} />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return { device, engine };
}
