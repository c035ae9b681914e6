import { i18n } from '@tidecall/app/src/locales/i18n';
import { useContent } from '@tidecall/app/src/queries/content';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { screen, waitFor } from '@testing-library/react-native';
import { withHotline } from '../content/edited';
import { createFakeDevice } from '../support/fake-device';
import { pressControls } from '../support/press';
import { launchApp, waitForEngine } from '../support/render-app';
import { createSignedInApp } from '../support/signed-in-app';

const STORAGE_FAILURE_TITLE = 'Can’t save or send reports';

const neverResolve = () => new Promise<never>(() => undefined);

beforeEach(() => i18n.changeLanguage('en'));
beforeEach(() => useContent.setState(BUNDLED_CONTENT));

/** Launches a signed-in phone, whose database opens only when `finishOpening` is called. */
async function launchWithSlowDatabase({ path = '/', userName = 'mei', language = 'en' } = {}) {
  const app = await createSignedInApp(userName);
  await app.engine.languageChoice.set(language);
  let resolveOpen;
  const pendingOpen = new Promise((resolve) => (resolveOpen = resolve));
  const device = { ...app.device, openDatabase: () => pendingOpen.then(app.device.openDatabase) };
  launchApp(path, device);
  function finishOpening() {
    resolveOpen();
    return waitForEngine(device);
  }
  return { device, finishOpening };
}

/** Launches a signed-in phone, whose database fails to open for as long as `disk.isFull`. */
async function launchWithFullDisk(path = '/') {
  const app = await createSignedInApp('mei');
  const disk = { isFull: true };
  async function openDatabase() {
    if (disk.isFull) throw new Error('database or disk is full');
    return app.device.openDatabase();
  }
  const device = { ...app.device, openDatabase };
  launchApp(path, device);
  return { device, disk };
}

function expectStoredForms({ reports }, expectedForms: object[]) {
  return waitFor(async () =>
    expect(await reports.list({})).toMatchObject(expectedForms.map((form) => ({ form }))),
  );
}

describe('while the database is opening', () => {
  test('two taps dial the hotline', async () => {
    const { device } = await launchWithSlowDatabase();
    await pressControls(/^Injured/, 'Call now');
    expect(device.dialer.phone.dialled).toEqual(['1823']);
  });

  test('the hotline is the operator’s, as of the last launch', async () => {
    const { device, model, renderPath } = await createSignedInApp('mei');
    model.publishContent(withHotline(BUNDLED_CONTENT, '55500100'));
    await renderPath('/report/emergency?status=injured');
    await screen.findByText('5550 0100');
    screen.unmount();
    useContent.setState(BUNDLED_CONTENT);

    launchApp('/', { ...device, openDatabase: neverResolve });
    await pressControls(/^Injured/, 'Call now');
    expect(device.dialer.phone.dialled).toEqual(['55500100']);
  });

  test('the hotline is the bundled one if the cached contacts are truncated', async () => {
    const device = createFakeDevice({ openDatabase: neverResolve });
    device.launchCache.write('contacts', '[{"phone":"5550');
    launchApp('/report/emergency?status=injured', device);
    expect(await screen.findByText('1823')).toBeOnTheScreen();
  });

  test('the first render is in the chosen language', async () => {
    await launchWithSlowDatabase({ language: 'zh-Hant' });
    expect(screen.getByText('見到鯨豚或海龜？')).toBeOnTheScreen();
  });

  test('a change of language shows at once, and replaces the stored one', async () => {
    const { finishOpening } = await launchWithSlowDatabase();
    await pressControls('Change language', '简体中文');
    expect(screen.getByText('看到鲸豚或海龟？')).toBeOnTheScreen();
    const { languageChoice } = await finishOpening();
    expect([languageChoice.get(), i18n.language]).toEqual(['zh-Hans', 'zh-Hans']);
  });

  test('a draft that was begun and left is saved later, with the profile’s contact', async () => {
    const { finishOpening } = await launchWithSlowDatabase();
    await pressControls(/^Injured/, 'Sea turtle', 'Back');
    await expectStoredForms(await finishOpening(), [
      { status: 'injured', group: 'turtle', contactName: 'Mei Chan' },
    ]);
  });

  test('Capture waits, and then opens by itself', async () => {
    const { finishOpening } = await launchWithSlowDatabase();
    await pressControls(/^Injured/, 'Continue to report');
    expect(screen.getByText('Loading…')).toBeOnTheScreen();
    await finishOpening();
    expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
  });

  test.each([
    ['rosa', 'Review'],
    ['mei', 'Report'],
  ])('a link to Review takes %s to the %s tab', async (userName, expectedTab) => {
    const { finishOpening } = await launchWithSlowDatabase({ path: '/review', userName });
    await finishOpening();
    expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
  });
});

describe('if the database fails to open', () => {
  test('Start says so', async () => {
    await launchWithFullDisk();
    expect(await screen.findByText(STORAGE_FAILURE_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['/report/emergency?status=injured', /Don’t push it back/],
    ['/safety', /1823/],
    ['/species/sousa-chinensis', 'Sousa chinensis'],
  ])('%s still shows its content', async (path, expectedText) => {
    await launchWithFullDisk(path);
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  test('"Try again" saves what was chosen on the emergency panel meanwhile', async () => {
    const { device, disk } = await launchWithFullDisk();
    await screen.findByText(STORAGE_FAILURE_TITLE);
    await pressControls(/^Injured/, 'Sea turtle');
    disk.isFull = false;
    await pressControls('Try again');
    await expectStoredForms(await waitForEngine(device), [{ status: 'injured', group: 'turtle' }]);
  });
});
