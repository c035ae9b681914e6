import { MINUTE_MS } from '@tidecall/core/time';
import { startTestServer } from '../support/test-server';
import { expectAccessible } from './support/access';
import { getHistoryList } from './support/filed-reports';
import { fileReport } from './support/flow';
import { expect, test as baseTest } from './support/journey';
import type { Phone } from './support/phone';
import { waitForSubmittedReport } from './support/submitted-report';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    // Phones correct their times by the Date header, so it must follow the advanced clock.
    function setDateHeader(_request, response, next) {
      response.setHeader('Date', server.clock().toUTCString());
      next();
    }
    const server = await startTestServer({ parts: { middleware: [setDateHeader] } });
    await use(server);
    await server.close();
  },
});

const getTimelineItems = (phone: Phone) => getHistoryList(phone).getByRole('listitem');

test('90 minutes on a beach, partly offline, end with one timeline on both phones', async ({
  server,
  openPhone,
}) => {
  const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
  const phones = await Promise.all([mei, rosa].map((signedInAs) => openPhone({ signedInAs })));
  const [reporter, responder] = phones;
  await Promise.all(phones.map(({ page }) => page.clock.install()));
  const teamMessage = reporter.page.getByRole('status', { name: 'From the team' });
  const latestUpdate = responder.page.getByRole('status', { name: 'Latest update' });

  async function advanceMinutes(minutes: number) {
    // After a reload, a jump of the clock would fire the timeout of the icon font's request.
    for (const { page } of phones)
      await expect(page.locator('[style*=ionicons]').first()).toBeAttached();
    await server.advanceClock(minutes * MINUTE_MS);
    await Promise.all(phones.map(({ page }) => page.clock.fastForward(minutes * MINUTE_MS)));
  }

  await fileReport(reporter, 'live_stranded', { setting: 'On shore', activity: 'Beach' });
  const { id } = await waitForSubmittedReport(mei);

  await test.step('minute 5: the acknowledgement asks for a photo', async () => {
    await advanceMinutes(5);
    await responder.page.goto(`/review/${id}`);
    await responder.tap('Acknowledge');
    await responder.field(/^Note to the reporter/).fill('Please send one more photo');
    await responder.tap('Confirm');
    await expect(getHistoryList(responder)).toContainText('Acknowledged');
    await advanceMinutes(1);
    await expect(teamMessage).toContainText('Please send one more photo');
  });

  await test.step('minute 15: an update with a photo waits 15 minutes for signal', async () => {
    await reporter.goOffline();
    await advanceMinutes(9);
    await reporter.tap('Send an update');
    await reporter.choose('Weaker');
    for (const label of ['Add a photo', 'Take photo', 'Done']) await reporter.tap(label);
    await reporter.field('Notes (optional)').fill('Breathing slowly');
    await reporter.tap('Send');
    await expect(reporter.text('Update waiting to go')).toBeVisible();
    await advanceMinutes(15);
    await reporter.goOnline();
    await expect(reporter.text('Update sent')).toBeVisible();
    await expect(reporter.text('Photo 2')).toBeHidden();
  });

  await test.step('minute 45: a message reaches the card on Start', async () => {
    await reporter.tap('Done');
    await advanceMinutes(15);
    await expect(latestUpdate).toContainText('Weaker');
    await responder.tap('Message reporter');
    await responder.field('Message').fill('The vet is an hour away');
    await responder.tap('Send to the reporter');
    await expect(getHistoryList(responder)).toContainText('The vet is an hour away');
    await advanceMinutes(1);
    await reporter.tap(/^Your report: Live stranded The vet is an hour away/);
    await expect(teamMessage).toBeInViewport();
    await expectAccessible(reporter.page);
  });

  await test.step('minute 80: "Seems dead" takes 3 taps offline, and survives a restart', async () => {
    await reporter.goOffline();
    await advanceMinutes(34);
    await reporter.tap('Send an update');
    await reporter.choose('Seems dead');
    await reporter.tap('Send');
    await expect(getTimelineItems(reporter).last()).toContainText('Not sent yet');
    await reporter.page.reload();
    await advanceMinutes(9);
    await reporter.goOnline();
    await expect(reporter.text('Update sent')).toBeVisible();
    await advanceMinutes(1);
    await expect(latestUpdate).toContainText('Seems dead');
  });

  await expect(getTimelineItems(reporter)).toHaveText([
    /Received/,
    /Submitted/,
    /Acknowledged.*Please send one more photo/,
    /Weaker.*Received.*Breathing slowly/,
    /The vet is an hour away/,
    /Seems dead.*Received/,
  ]);
  // Only reviewers see the authors' names.
  const responderItems = await getTimelineItems(responder).allTextContents();
  await expect(getTimelineItems(reporter)).toHaveText(
    responderItems.map((text) => text.replace(/ · (Mei Chan|Rosa Lam)/, '')),
  );
  await expect(
    getHistoryList(responder).getByRole('button', { name: 'Photo 1 of 1', exact: true }),
  ).toBeEnabled();
  const updateTimes = await server.database.query(
    `select round(extract(epoch from entry.observed_at - report.received_at) / 300) * 5 as minute
     from report_entries entry join reports report on report.id = entry.report_id
     where entry.kind = 'update' order by entry.observed_at`,
  );
  expect(updateTimes.map(({ minute }) => Number(minute))).toEqual([15, 80]);
});
