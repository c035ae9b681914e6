import { AppProviders } from '@tidecall/app/root/app-providers';
import { openContentCache } from '@tidecall/app/src/engine/content/content-cache';
import { OperatorContact } from '@tidecall/app/src/features/content/operator-contact';
import { useContent } from '@tidecall/app/src/queries/content';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { createFakeDevice } from '../support/fake-device';
import { launchApp } from '../support/render-app';
import { sightingBody } from '../support/samples';
import { createSignedInApp } from '../support/signed-in-app';
import { OPERATOR, withOrca } from './edited';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

beforeEach(() => useContent.setState(BUNDLED_CONTENT));

const refreshContent = (engine) => openContentCache(engine, () => {}).refresh();
const rejectAsFull = () => Promise.reject(new Error('database or disk is full'));

describe('the failure screen', () => {
  test('gives the saved direct and 24-hour lines if the database can still be read', async () => {
    const { model, engine, device } = await createSignedInApp('mei');
    const [hotline] = BUNDLED_CONTENT.contacts;
    const directLine = { ...hotline, id: 'direct', phone: '55500100', hours: '09:00-18:00' };
    model.publishContent({ ...BUNDLED_CONTENT, contacts: [directLine, hotline] });
    await refreshContent(engine);

    const { all } = await device.openDatabase();
    const readOnlyConnection = { all, exec: rejectAsFull, close: async () => {} };
    launchApp('/profile', { ...device, openDatabase: async () => readOnlyConnection });
    expect(
      await screen.findByText(/call 5550 0100 \(09:00-18:00\) or 1823 \(24 hours\)/),
    ).toBeOnTheScreen();
  });

  test('gives the bundled hotline if the database cannot be opened', async () => {
    launchApp('/profile', createFakeDevice({ openDatabase: rejectAsFull }));
    expect(await screen.findByText(/call 1823\./)).toBeOnTheScreen();
  });

  test('dials the hotline with no engine', async () => {
    const device = createFakeDevice({ openDatabase: rejectAsFull });
    launchApp('/profile', device);
    fireEvent.press(await screen.findByRole('button', { name: 'Call now' }));
    expect(device.dialer.phone.dialled).toEqual(['1823']);
  });
});

test.each([
  ['mei', '/my-reports'],
  ['rosa', '/review'],
])('%s’s new phone names a removed species under %s', async (userName, path) => {
  const { model, engine, submitReport, renderPath } = await createSignedInApp(userName);
  model.publishContent(withOrca(BUNDLED_CONTENT));
  const { id } = submitReport(sightingBody({ speciesId: 'orcinus-orca' }));
  model.publishContent(BUNDLED_CONTENT);
  await Promise.all([refreshContent(engine), engine.reports.refresh('all')]);

  await renderPath(`${path}/${id}`);
  expect(await screen.findAllByText(/Killer whale/)).not.toHaveLength(0);
});

test('the operator’s address is copied if no mail app opens', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  useContent.setState({ operator: OPERATOR });
  render(
    <AppProviders device={createFakeDevice()}>
      <OperatorContact />
    </AppProviders>,
  );
  fireEvent.press(await screen.findByText(OPERATOR.email));
  expect(openURL).toHaveBeenCalledWith(`mailto:${OPERATOR.email}`);
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(OPERATOR.email));
});
