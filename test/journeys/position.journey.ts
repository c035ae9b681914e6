import { metresBetween } from '@tidecall/core/position/distance';
import { HOUR_MS } from '@tidecall/core/time';
import { expectAccessible } from './support/access';
import { answer, openCapture, openDetails, submit } from './support/flow';
import { expect, test as journey } from './support/journey';
import { OFF_TAI_O, type Phone } from './support/phone';
import { makeLibraryPhoto, pickFromLibrary } from './support/photos';
import { waitForSubmittedReport } from './support/submitted-report';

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

/** Returns the viewport coordinates of the marker for `name` on the full-screen chart. */
async function getPlaceMarkerCentre({ page }: Phone, name: string) {
  const label = page.getByRole('dialog').getByText(name, { exact: true }).first();
  const { x, y, width, height } = await label
    .locator('xpath=preceding-sibling::*[1]')
    .boundingBox();
  return [x + width / 2, y + height / 2];
}

test('a skipper with location denied types the position off his plotter', async ({
  openOfflinePhone,
}) => {
  const phone = await openOfflinePhone({ permissions: ['camera'] });
  const { page, tap, field, text } = phone;
  await openDetails(phone, 'entangled');
  await tap('Type coordinates');
  const coordinates = field('Latitude and longitude');
  await coordinates.fill("22°70.5'N 114°07.5'E");
  await tap('Use this position');
  await expect(text('Minutes must be under 60')).toBeVisible();
  await coordinates.fill('22.175 14.125');
  await expect(text('This is far from Hong Kong')).toBeVisible();
  await coordinates.fill('22.10500 114.07500');
  await expect(text('If your plotter shows minutes')).toBeVisible();
  await coordinates.fill('114.125, 22.175');
  await expect(text('Yes, swap them')).toBeVisible();
  await expectAccessible(page);
  await coordinates.fill('22 10.500 114 07.500');
  await expect(text('south-west of Sham Wan')).toBeVisible();
  await tap('Use this position');

  const plotted = { lat: 22.175, lng: 114.125 };
  expect(await phone.submitAndSync()).toMatchObject({
    ...plotted,
    accuracyM: 10,
    photos: [{ ...plotted, locationEstimated: true }],
  });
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

test('a diver at home is asked where the turtle was, and the photo follows the pin', async ({
  openOfflinePhone,
}) => {
  const phone = await openOfflinePhone({ position: { lat: 22.3193, lng: 114.1694 } });
  const { page, tap, text } = phone;
  await openCapture(phone, 'sighting');
  await pickFromLibrary(phone, [await makeLibraryPhoto({ takenAt: Date.now() - 5 * HOUR_MS })]);
  await tap('Continue');
  await expect(text('Was the animal here?')).toBeVisible();
  await expect(text('Photo 1: location estimated')).toBeVisible();
  await expect(phone.submitButton).toBeDisabled();
  await expectAccessible(page);
  await tap('No, somewhere else');
  await page.mouse.click(...(await getPlaceMarkerCentre(phone, 'Tap Mun')));
  await tap('Use this position');

  const { lat, lng, ...report } = await phone.submitAndSync();
  expect(metresBetween({ lat, lng }, { lat: 22.477, lng: 114.361 })).toBeLessThan(1000);
  expect(report).toMatchObject({
    locationEstimated: true,
    photos: [{ lat, lng, locationEstimated: true }],
  });
});

/** Opens the chart, and places the pin on the Soko Islands at the closest zoom. */
async function placePinByHand(phone: Phone) {
  await openDetails(phone, 'sighting');
  await phone.tap('Place the pin');
  const picker = phone.page.getByRole('dialog');
  await expect(picker.getByRole('button', { name: 'Use this position' })).toBeDisabled();
  await phone.page.mouse.click(...(await getPlaceMarkerCentre(phone, 'Soko Islands')));
  await expect(phone.text('Within 2.6 km')).toBeVisible();
  await expect(phone.text('Zoom in and tap again')).toBeVisible();
  for (let zoomCount = 0; zoomCount < 5; zoomCount += 1) await phone.tap('Zoom in');
  await expect(picker.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  const [x, y] = await getPlaceMarkerCentre(phone, 'Soko Islands');
  await phone.page.mouse.click(x, y);
  await expect(phone.text('Within 420 m')).toBeVisible();
  return [x, y];
}

async function dragPointer({ page }: Phone, [x, y]: number[], [deltaX, deltaY]: number[]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 10 });
  await page.mouse.up();
}

test('a pin placed by hand is sent with the accuracy of its zoom', async ({ openOfflinePhone }) => {
  const phone = await openOfflinePhone({ permissions: [] });
  await placePinByHand(phone);
  await expect(phone.page.getByRole('dialog').getByRole('radio', { name: 'Chart' })).toBeChecked();
  await expectAccessible(phone.page);
  await phone.tap('Use this position');
  expect(await phone.submitAndSync()).toMatchObject({ accuracyM: 420, locationEstimated: true });
});

test('dragging the pin moves it', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [] });
  const [x, y] = await placePinByHand(phone);
  await dragPointer(phone, [x, y - 20], [-100, 0]);
  await expect(phone.text(/(900 m|1 km) west of Soko Islands/)).toBeVisible();
});

test('panning the chart leaves the pin in place', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [] });
  const [, y] = await placePinByHand(phone);
  await dragPointer(phone, [60, 150], [60, 90]);
  await expect
    .poll(async () => (await getPlaceMarkerCentre(phone, 'Soko Islands'))[1])
    .toBeGreaterThan(y + 60);
  await expect(phone.text('Near Soko Islands')).toBeVisible();
});
