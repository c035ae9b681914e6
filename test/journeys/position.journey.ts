import { DAY_MS } from '@tidecall/core/time';
import { makeJpeg } from '../support/samples';
import { expectAccessible, setTextSize } from './support/access';
import { answer, openCapture, openDetails, submit } from './support/flow';
import { expect, test as journey } from './support/journey';
import { OFF_TAI_O } from './support/phone';
import { pickFromLibrary } from './support/photos';
import { waitForSubmittedReport } from './support/submitted-report';

const HOME = { lat: 22.3193, lng: 114.1694 };

const test = journey.extend({
  /** Signs in, then goes offline. `submitAndSync` reconnects and returns the server's report. */
  openOfflinePhone: ({ server, openPhone }, use) =>
    use(async (options = {}) => {
      const mei = await server.signUp('mei');
      const phone = await openPhone({ signedInAs: mei, ...options });
      await phone.goOffline();
      async function submitAndSync() {
        await answer(phone);
        await submit(phone);
        await phone.goOnline();
        return waitForSubmittedReport(mei);
      }
      const submitButton = phone.page.getByRole('button', { name: 'Submit', exact: true });
      return { ...phone, submitAndSync, submitButton };
    }),
});

test('the pin stays with the animal while the boat moves 2 km', async ({ openOfflinePhone }) => {
  const phone = await openOfflinePhone();
  const { page, tap, text } = phone;
  await openDetails(phone, 'dead');
  await expect(text('Within 8 m · from this phone')).toBeVisible();
  await phone.moveTo({ ...OFF_TAI_O, lat: OFF_TAI_O.lat - 0.018 });
  await tap('Use where I am now');
  await expect(text("22°13.746'N 113°50.412'E")).toBeVisible();
  await tap('Close');
  await page.reload();
  await expect(text("22°14.826'N 113°50.412'E")).toBeVisible();
  expect(await phone.submitAndSync()).toMatchObject({
    ...OFF_TAI_O,
    locationEstimated: false,
    photos: [OFF_TAI_O],
  });
});

test('a diver at home is asked when and where, and both photos follow the answers', async ({
  openOfflinePhone,
}) => {
  const phone = await openOfflinePhone({ position: HOME });
  const { page, tap, text } = phone;
  await openCapture(phone, 'sighting');
  await pickFromLibrary(phone, [await makeJpeg({ width: 320, height: 240 })]);
  await tap('Take photo');
  await tap('Continue');
  await expect(text('Was the animal here?')).toBeVisible();
  await expect(phone.submitButton).toBeDisabled();
  await expectAccessible(page);
  await tap('No, somewhere else');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await tap('Type a place or coordinates');
  await phone.field('Place name or coordinates').fill('22 10.500 114 07.500');
  await tap('Use this position');
  await tap('Submit');
  await expect(text('Answer the question about the time first')).toBeVisible();
  for (const label of ['Earlier', '1 day earlier', 'Done']) await tap(label);

  const { observedAt, ...report } = await phone.submitAndSync();
  const diveSite = { lat: 22.175, lng: 114.125 };
  expect(Date.now() - Date.parse(observedAt)).toBeGreaterThan(DAY_MS);
  expect(report).toMatchObject({
    ...diveSite,
    timeEstimated: true,
    photos: [
      { ...diveSite, locationEstimated: true, takenAt: observedAt, timeEstimated: true },
      { ...diveSite, locationEstimated: true, timeEstimated: false },
    ],
  });
});

test('at 200% text, Details shows the accuracy of a zoomed-out pin and says to zoom in', async ({
  openPhone,
}) => {
  const phone = await openPhone({ permissions: [] });
  await setTextSize(phone.page, 200);
  await openDetails(phone, 'sighting');
  await phone.tap('Place the pin');
  await expect(phone.page.getByRole('button', { name: 'Zoom in', exact: true })).toBeVisible();
  await phone.page.mouse.click(120, 200);
  await phone.tap('Use this position');
  await expect(phone.text(/^Zoom in: the pin could be [\d.]+ km out/)).toBeInViewport({ ratio: 1 });
});

test('a position that the browser cached an hour ago does not become the pin', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.evaluate(({ lat, lng }) => {
    const coords = { latitude: lat, longitude: lng, accuracy: 5 };
    navigator.geolocation.watchPosition = (onPosition) => {
      onPosition({ coords, timestamp: Date.now() - 3_600_000 });
      document.body.dataset.isWatching = 'true';
      return 0;
    };
  }, HOME);
  await openDetails(phone, 'sighting');
  await expect(phone.page.locator('body')).toHaveAttribute('data-is-watching');
  await expect(phone.text('Finding your position')).toBeVisible();
});
