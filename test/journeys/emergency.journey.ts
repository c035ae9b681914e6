import { expectTopTips } from './support/tips';
import { chooseStatus, expectScreen, shownRefCode } from './support/flow';
import { expect, test } from './support/journey';

const MACAU_WATERS = { lat: 22.13, lng: 113.6 };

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

test('dialling takes two taps with no account, permission or network', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [], offline: true });
  await chooseStatus(phone, 'live_stranded');
  await expect(phone.page.getByRole('button', { name: 'Call now' })).toBeInViewport({ ratio: 1 });
  await phone.tap('Call now');
  await expect(phone.text('tel:1823')).toBeVisible();
});

test('the call script gives the position in words and in degrees and minutes', async ({
  openPhone,
}) => {
  const phone = await openPhone({ offline: true });
  await chooseStatus(phone, 'dead');
  await expect(phone.text('2.5 km west of Tai O')).toBeVisible();
  await expect(phone.text("22°14.826'N 113°50.412'E")).toBeVisible();
});

test('a pin in Macau waters gets the default hotline and a note', async ({ openPhone }) => {
  const phone = await openPhone({ position: MACAU_WATERS, offline: true });
  await chooseStatus(phone, 'injured');
  await expect(phone.text('No responder is listed for this area')).toBeVisible();
  await expect(phone.text('1823')).toBeVisible();
});

test('"Call now" saves a draft whose reference code survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await chooseStatus(phone, 'injured');
  const refCode = await shownRefCode(phone);
  await phone.tap('Call now');
  await phone.tap('Back');
  await expect(phone.text('Finish your report')).toBeVisible();

  await phone.page.reload();
  await phone.tap(/^Finish your report/);
  await expectScreen(phone, 'Injured');
  expect(await shownRefCode(phone)).toBe(refCode);
});

test('opening the panel and leaving creates no draft', async ({ openPhone }) => {
  const phone = await openPhone();
  await chooseStatus(phone, 'injured');
  await expect(phone.text('west of Tai O')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('My Reports');
  await expect(phone.text('No reports yet')).toBeVisible();
});
