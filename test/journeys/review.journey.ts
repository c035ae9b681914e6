import { describePosition } from '@tidecall/core/position/describe';
import { incidentBody, makeJpeg } from '../support/samples';
import { expectAccessible } from './support/access';
import { getReportCard, getHistoryList, getFirstPhoto } from './support/filed-reports';
import { fileReport } from './support/flow';
import { expect, test } from './support/journey';
import { OFF_TAI_O, signIn } from './support/phone';

test('Check 7 and Check 8: an entangled report alerts a reviewer, whose answer reaches the reporter', async ({
  server,
  openPhone,
}) => {
  const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
  const reviewer = await openPhone({ signedInAs: rosa });
  const reporter = await openPhone({ signedInAs: mei });
  await reviewer.openTab('Review');
  await expect(reviewer.text('No incident is waiting')).toBeVisible();

  const refCode = await fileReport(reporter, 'entangled');
  await reporter.tap('Done');

  const place = describePosition(OFF_TAI_O, 'en');
  const mail = await server.mail.waitFor(({ to }) => to === rosa.email);
  expect(mail.subject).toMatch(new RegExp(`Entangled.*${place}.*${refCode}`));
  const banner = reviewer.page.getByRole('alert', { name: 'New incident' });
  await expect(banner).toContainText(new RegExp(`Entangled or hooked.*${place}`));
  await expect(reviewer.page.getByRole('tab', { name: 'Review, 1 new' })).toBeVisible();
  await expect(getReportCard(reviewer, { refCode })).toContainText('Submitted');

  await banner.getByText('Entangled or hooked').click();
  await expect(banner).toBeHidden();
  const shownBytes = await getFirstPhoto(reviewer).evaluate(
    async ({ src }: HTMLImageElement) => (await (await fetch(src)).blob()).size,
  );
  const [report] = (await rosa.get(`/reports?refCode=${refCode}`)).body.items;
  const stamped = await rosa.get(`/reports/${report.id}/photos/${report.photos[0].id}`);
  expect(shownBytes).toBe(stamped.body.length);
  await reviewer.tap('Photo 1 of 1');
  await expect(reviewer.page.getByRole('dialog').locator('img')).toBeVisible();
  await reviewer.tap('Close');

  await reviewer.tap('Acknowledge');
  await reviewer.field(/^Note to the reporter/).fill('A boat is leaving Tai O now');
  await reviewer.tap('Confirm');
  await expect(getHistoryList(reviewer)).toContainText('Rosa Lam');

  await reporter.openTab('My Reports');
  await expect(getReportCard(reporter, { refCode })).toContainText(/Acknowledged.*New update/);
  await getReportCard(reporter, { refCode }).click();
  await expect(getHistoryList(reporter).getByRole('listitem').last()).toHaveText(
    /Acknowledged.*A boat is leaving Tai O now$/,
  );
});

test('a mail link opens after signing in, and the report is acknowledged before its photos', async ({
  server,
  openPhone,
}) => {
  const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
  const report = incidentBody();
  const upload = async (width: number, kind: 'preview' | 'full') =>
    mei.upload(report.id, report.photos[0].id, await makeJpeg({ width }), kind);
  await mei.post('/reports', report);
  const mail = await server.mail.waitFor(({ to }) => to === rosa.email);

  const phone = await openPhone({ path: /tidecall:\/(\S+)/.exec(mail.text)[1] });
  await phone.tap('Sign in');
  await signIn(phone.page, rosa);
  await expect(phone.text('Received, photos on their way')).toBeVisible();
  await expect(phone.text('This photo hasn’t arrived')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Call reporter' })).toBeVisible();
  await upload(600, 'preview');

  await phone.tap('Acknowledge without waiting for photos');
  await phone.tap('Confirm');
  await expect(getHistoryList(phone).getByRole('listitem')).toHaveText([
    /Received/,
    /Submitted.*Mei Chan/,
    /Acknowledged.*Rosa Lam/,
  ]);
  await expect(getFirstPhoto(phone)).toHaveJSProperty('naturalWidth', 600);
  await upload(1600, 'full');
  await expectAccessible(phone.page);
  await expect(getFirstPhoto(phone)).toHaveJSProperty('naturalWidth', 1600);
});
