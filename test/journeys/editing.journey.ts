import { DAY_MS } from '@tidecall/core/time';
import { acknowledgeReport, getReportCard } from './support/filed-reports';
import {
  answer,
  chooseStatus,
  expectScreen,
  fileReport,
  openCapture,
  openDetails,
  submit,
} from './support/flow';
import { expect, test } from './support/journey';
import { OFF_TAI_O } from './support/phone';
import { makeLibraryPhoto, pickFromLibrary } from './support/photos';
import { waitForSubmittedReport } from './support/submitted-report';

const TAP_MUN = { lat: 22.477, lng: 114.361 };

test('an old photo does not set the pin once "When seen" is corrected', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  await openCapture(phone, 'entangled');
  await pickFromLibrary(phone, [
    await makeLibraryPhoto({ takenAt: Date.now() - 200 * DAY_MS, gps: TAP_MUN }),
  ]);
  await phone.tap('Continue');
  await answer(phone);
  await phone.tap(/^When seen/);
  await phone.tap('Just now');
  await phone.tap('Done');

  await phone.tap('No, somewhere else');
  await phone.tap('Yes, it was here');
  await submit(phone);
  expect(await waitForSubmittedReport(mei)).toMatchObject(OFF_TAI_O);
});

test('Submit scrolls to an unanswered position question', async ({ server, openPhone }) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await openCapture(phone, 'injured');
  await phone.tap('Take photo');
  await pickFromLibrary(phone, [await makeLibraryPhoto({ gps: TAP_MUN })]);
  await phone.tap('Continue');
  await answer(phone);
  await phone.tap('Submit');
  await expect(phone.text('Answer the question about the position first')).toBeInViewport();
  expect(await server.database.query('select from reports')).toEqual([]);
});

test('moving "When seen" of a submitted report questions its pin', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await fileReport(phone, 'sighting');
  for (const label of ['Edit report', /^When seen/, '1 day earlier', 'Done'])
    await phone.tap(label);
  await expect(phone.text('Was the animal here?')).toBeVisible();
});

test('Confirmation flags an unsubmitted change into an incident', async ({ server, openPhone }) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await fileReport(phone, 'sighting');
  await phone.tap('Edit report');
  await phone.tap(/^Change status/);
  await chooseStatus(phone, 'entangled');
  await phone.tap('Continue to report');
  await phone.tap('Back');
  await expect(phone.text('You didn’t submit your changes')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Call now' })).toBeInViewport();
});

test('a photo added after the acknowledgement stays visible as unsent', async ({
  server,
  openPhone,
}) => {
  const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
  const phone = await openPhone({ signedInAs: mei });
  await fileReport(phone, 'sighting');
  const report = await waitForSubmittedReport(mei);
  for (const label of ['Edit report', 'Add a photo', 'Take photo', 'Continue'])
    await phone.tap(label);
  await acknowledgeReport(rosa, report);
  await submit(phone);
  await phone.tap('Done');
  await phone.openTab('My Reports');
  await getReportCard(phone, report).click();
  await expect(phone.text('Photos that weren’t sent')).toBeVisible();
});

test('Continue returns to Details after a restart on the emergency panel', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openDetails(phone, 'injured');
  await phone.tap('Hotline');
  await expectScreen(phone, 'Injured');
  await phone.page.reload();
  await phone.tap('Continue to report');
  await expectScreen(phone, 'Details');
});
