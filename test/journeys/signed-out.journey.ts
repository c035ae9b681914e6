import { answer, openDetails } from './support/flow';
import { expect, test } from './support/journey';
import { signIn, type Phone } from './support/phone';
import { waitForSubmittedReport } from './support/submitted-report';

async function submitSignedOut(phone: Phone) {
  await openDetails(phone, 'injured');
  await answer(phone);
  await phone.field('Contact name').fill('Ah Keung');
  await phone.field('Contact phone').fill('9123-4567');
  await phone.tap('Submit');
  await expect(phone.text('Sign in to send your report')).toBeVisible();
}

test('registering after Submit sends that report, with a number corrected on the way', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await submitSignedOut(phone);
  await phone.tap('Create an account');
  await expect(phone.field('Name')).toHaveValue('Ah Keung');
  await phone.field('Phone').fill('9123 4576');
  await phone.field('Password').fill('spring tide');
  await phone.tap('Create account');

  await expect(phone.text('Submitted. No responder has confirmed yet')).toBeVisible();
  await expect(phone.text('+852 9123 4576')).toBeVisible();
  const rows = await server.database.query(
    'select login, contact_phone, revision from reports join users on users.id = user_id',
  );
  expect(rows).toEqual([{ login: '+85291234576', contact_phone: '+85291234576', revision: 1 }]);
  await phone.tap('Edit report');
  await expect(phone.field('Contact phone')).toHaveValue('+85291234576');
});

test('a report submitted offline is kept, and offered to the next user to sign in', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ offline: true });
  await submitSignedOut(phone);
  await phone.tap('Back');
  await expect(phone.text('Not sent yet. Nobody has been told. Call now')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text('1 report not sent · needs sign-in')).toBeVisible();

  await phone.goOnline();
  await expect(phone.text('Your report has not been sent')).toBeVisible();
  await phone.text('you have signal, sign in').click();
  await signIn(phone.page, mei);
  await phone.tap('Send as mine');
  expect(await waitForSubmittedReport(mei)).toMatchObject({ contactName: 'Ah Keung' });
});
