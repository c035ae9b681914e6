import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { expectAccessible } from './support/access';
import { expect, test } from './support/journey';

const deadTip = BUNDLED_CONTENT.tips.find(({ status }) => status === 'dead');

test('Check 1: a fresh install with no network has the Guide and Safety', async ({ openPhone }) => {
  const { page, tap, choose, openTab, field, text } = await openPhone({ offline: true });
  await openTab('Guide');
  await expect(text('Chinese white dolphin')).toBeVisible();
  await expectAccessible(page);
  await choose('Turtles');
  await expect(text('Chinese white dolphin')).toBeHidden();
  await field('Search species').fill(' CHELONIA  mydas');
  await tap(/Green turtle/);
  await tap(/Hawksbill/);
  await expect(text('Critically endangered')).toBeVisible();
  await tap('Back');
  await tap('Back');

  await openTab('Safety');
  await expect(text('1823')).toBeVisible();
  await tap('Dead');
  await expect(text(deadTip.text.en)).toBeVisible();
  await expectAccessible(page);
});

test('Check 11: in Simplified Chinese, so are the Guide, the tips and the profile', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const { page, tap, choose, openTab, text, goOffline, goOnline } = await openPhone({
    signedInAs: mei,
  });
  await goOffline();
  await openTab('Profile');
  await choose('简体中文');
  await openTab('图鉴');
  await expect(text('中华白海豚')).toBeVisible();
  await page.reload();
  await openTab('安全');
  await tap('已死亡');
  await expect(text(deadTip.text['zh-Hans'])).toBeVisible();

  await goOnline();
  await expect.poll(async () => (await mei.get('/me')).body.language).toBe('zh-Hans');
});

test('Check 12: "Report this species" presets the group and the species', async ({ openPhone }) => {
  const { page, tap, text } = await openPhone({ path: '/species/chelonia-mydas' });
  await tap('Report this species');
  await expect(page).toHaveURL(/report\/details/);
  await expect(page.getByRole('radio', { name: 'Sea turtle' })).toBeChecked();
  await expect(text('Green turtle')).toBeVisible();
});
