import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { getReportCard } from './support/filed-reports';
import { fileReport } from './support/flow';
import { expect, test } from './support/journey';
import type { Phone } from './support/phone';
import { waitForSubmittedReport } from './support/submitted-report';

/** Submits a dead-animal report on a phone with no link, and returns its card in My Reports. */
async function queueReport(phone: Phone) {
  const refCode = await fileReport(phone, 'dead');
  await phone.tap('Done');
  await phone.text('1 report not sent · no signal').click();
  const card = getReportCard(phone, { refCode });
  await expect(card).toContainText('Queued');
  return card;
}

test('Check 6: a report queued in airplane mode is submitted on reconnection', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  await phone.goOffline();
  const card = await queueReport(phone);

  await phone.goOnline();
  await expect(card).toContainText('Submitted');
  await expect(card).toContainText((await waitForSubmittedReport(mei)).refCode);
});

test('Check 6: a queued report survives a reload', async ({ server, openPhone }) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await phone.goOffline();
  const card = await queueReport(phone);

  await phone.page.reload();
  await expect(card).toContainText('Queued');
  await phone.goOnline();
  await expect(card).toContainText('Submitted');
});

test('Check 6: the probe ends a 10-minute backoff with the connectivity flag unchanged', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  const { clock } = phone.page;
  await clock.install();
  await phone.page.reload();
  phone.cutLink();
  await fileReport(phone, 'dead');
  await expect(phone.text(/Next try in (30|2\d)\ss/)).toBeVisible();
  await clock.fastForward(30 * SECOND_MS);
  await expect(phone.text('Next try in 2 min')).toBeVisible();
  await clock.fastForward(2 * MINUTE_MS);
  await expect(phone.text('Next try in 10 min')).toBeVisible();

  phone.restoreLink();
  await clock.fastForward(30 * SECOND_MS);
  await expect(phone.text('Submitted. No responder has confirmed yet')).toBeVisible();
});
