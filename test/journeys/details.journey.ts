import { answer, openCapture, openDetails, submit } from './support/flow';
import { expect, test } from './support/journey';
import { makeLibraryPhoto, pickFromLibrary } from './support/photos';
import { waitForSubmittedReport } from './support/submitted-report';

const TAP_MUN = { lat: 22.477, lng: 114.361 };

test('Check 3: an injured report with no photo is blocked', async ({ server, openPhone }) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await openDetails(phone, 'injured', false);
  await answer(phone);
  await phone.tap('Submit');
  await expect(phone.text('Add at least one photo')).toBeInViewport();
  expect(await server.database.query('select from reports')).toEqual([]);
});

test('Check 5: with location denied, Submit needs a pin placed by hand', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: ['camera'] });
  const submitButton = phone.page.getByRole('button', { name: 'Submit' });
  await openDetails(phone, 'sighting');
  await expect(submitButton).toBeDisabled();

  await phone.tap('Set the position first');
  await phone.tap('Place the pin');
  await phone.page.getByRole('dialog').getByTestId('chart').click();
  await phone.tap('Use this position');
  await expect(submitButton).toBeEnabled();
});

test('Check 10: counts of 0 and 1000 are rejected, and 12 is accepted', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  await openDetails(phone, 'sighting');
  await answer(phone);
  for (const invalidCount of ['0', '1000']) {
    await phone.field('How many?').fill(invalidCount);
    await phone.tap('Submit');
    await expect(phone.text('Enter a whole number from 1 to 999')).toBeInViewport();
  }
  await phone.field('How many?').fill('12');
  await submit(phone);
  expect(await waitForSubmittedReport(mei)).toMatchObject({ count: 12, revision: 1 });
});

test('a draft survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await openDetails(phone, 'dead');
  await phone.field('Notes (optional)').fill('在礁石旁 🐢');
  await phone.choose('Sea turtle');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('My Reports');
  await expect(phone.text('Sea turtle')).toBeVisible();

  await phone.page.reload();
  await phone.tap(/Dead.*Draft/);
  await phone.tap('Finish this report');
  await expect(phone.field('Notes (optional)')).toHaveValue('在礁石旁 🐢');
  await expect(phone.page.getByRole('radio', { name: 'Sea turtle' })).toBeChecked();
  await expect(phone.page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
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
