import { expectAccessible } from './support/access';
import { expect, test } from './support/journey';
import { signIn } from './support/phone';

test('a fisher registers with no e-mail, edits his details and signs in again', async ({
  openPhone,
}) => {
  const { page, tap, field, text } = await openPhone({ path: '/profile' });
  await tap('Create an account');
  await tap('Privacy notice');
  await expect(text('Reports are never public')).toBeVisible();
  await tap('Back');

  await field('Name').fill(' 黃志傑 ');
  await field('Phone').fill('9123 456');
  await field('Password').fill('short');
  await tap('Create account');
  await expect(text('This number is too short')).toBeVisible();
  await expect(text('Use at least 8 characters')).toBeVisible();
  await expectAccessible(page);

  await field('Phone').fill('９１２３　４５６７');
  await field('Password').fill('spring tide');
  await tap('Create account');
  await expect(text('+852 9123 4567')).toBeVisible();
  await expectAccessible(page);

  await tap('Edit details');
  await field('E-mail (optional)').fill(' Kit@Example.org');
  await field('Password').fill('spring tide');
  await tap('Save');
  await expect(text('From now on, sign in with kit@example.org')).toBeVisible();

  await tap('Sign out');
  await tap('Yes, sign out');
  await tap('Sign in');
  await field('E-mail or phone').fill('kit@example.org');
  await field('Password').fill('neap tide');
  await tap('Sign in');
  await expect(text('That login and password don’t match')).toBeVisible();
  await signIn(page, { authId: 'KIT@example.org ', password: 'spring tide' });
  await page.reload();
  await expect(text('黃志傑')).toBeVisible();
});

test('a forgotten password is reset by a mailed code, which ends other sign-ins', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const { tap, field, text } = await openPhone({ path: '/profile' });
  await tap('Sign in');
  await field('E-mail or phone').fill(mei.authId);
  await tap('Forgot your password?');
  await tap('Get a code');
  const [code] = (await server.mail.waitFor(({ to }) => to === mei.email)).text.match(
    /\d{4} ?\d{4}/,
  );

  await field('Reset code').fill('1234');
  await field('New password').fill('slack water');
  await tap('Set password and sign in');
  await expect(text('This code is wrong or has expired')).toBeVisible();
  await field('Reset code').fill(code);
  await tap('Set password and sign in');

  await expect(text(mei.id)).toBeVisible();
  expect((await mei.get('/me')).status).toBe(401);
});

test('deleting an account needs a signal, and then erases it', async ({ server, openPhone }) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  await phone.openTab('Profile');
  await phone.goOffline();
  await phone.tap('Delete account and data');
  await phone.tap('Delete for good');
  await expect(phone.text('Can’t reach Tidecall')).toBeVisible();

  await phone.goOnline();
  await phone.tap('Delete for good');
  await expect(phone.text('Your account and data are deleted')).toBeVisible();
  await expect(phone.text('You’re not signed in')).toBeVisible();
  expect(await server.database.query('select from users')).toEqual([]);
});
