import { expectAccessible } from './support/access';
import { answer, chooseStatus, expectScreen, shownRefCode, submit } from './support/flow';
import { expect, test } from './support/journey';
import { waitForSubmittedReport } from './support/submitted-report';
import { expectTopTips } from './support/tips';

test('Check 2: "Injured" shows the hotline and its tips, and "Call now" dials it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await chooseStatus(phone, 'injured');
  await expect(phone.text(/AFCD.*OPCFHK/)).toBeInViewport();
  await expectTopTips(phone, { status: 'injured' });
  await phone.tap('Call now');
  await expect(phone.text('tel:1823')).toBeVisible();
});

test('with no account, permission or network, advice is in view and dialling takes two taps', async ({
  openPhone,
}) => {
  const phone = await openPhone({ permissions: [], offline: true });
  await chooseStatus(phone, 'injured');
  for (const text of ['1823', 'Call now', 'Don’t push it back', 'More advice']) {
    await expect(phone.text(text)).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(phone.page);
  await phone.tap('Call now');
  await expect(phone.text('tel:1823')).toBeVisible();
  await expect(phone.text('What to tell them')).toBeInViewport();
});

test('the code that was read to the hotline arrives, after a restart and another status', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  await chooseStatus(phone, 'injured');
  const refCode = await shownRefCode(phone);
  await phone.tap('Call now');
  await phone.tap('Back');
  await expect(phone.text('Finish your report')).toBeVisible();

  await phone.page.reload();
  for (const label of [/^Finish your report/, 'Continue to report', 'Take photo', 'Back'])
    await phone.tap(label);
  await expectScreen(phone, 'Injured');
  await phone.tap('Back');
  await chooseStatus(phone, 'dead');
  await expect(phone.text('Carry on with that report')).toBeInViewport();
  for (const label of [/Carry on/, 'Continue to report', 'Continue']) await phone.tap(label);
  await answer(phone);
  await submit(phone);
  expect(await waitForSubmittedReport(mei)).toMatchObject({
    refCode,
    status: 'dead',
    photos: [{}],
  });
});
