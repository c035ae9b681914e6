import { DAY_MS, MINUTE_MS, hongKongClock, startOfHongKongDay } from '@tidecall/core/time';
import { readFile } from 'node:fs/promises';
import { incidentBody, sightingBody } from '../support/samples';
import { expectAccessible } from './support/access';
import { acknowledgeReport, getReportCard, sendReport } from './support/filed-reports';
import { expect, test } from './support/journey';

const DAY = hongKongClock(Date.now() - 3 * DAY_MS).date;

function buildObservedAt(minutesIntoDay: number) {
  return new Date(startOfHongKongDay(DAY).getTime() + minutesIntoDay * MINUTE_MS).toISOString();
}

/** Sends one incident and three sightings, and opens Review in a time zone far from Hong Kong. */
async function openReview(server, openPhone) {
  const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
  const reports = {
    dayBefore: await sendReport(mei, sightingBody({ observedAt: buildObservedAt(-30) })),
    submitted: await sendReport(mei, sightingBody({ observedAt: buildObservedAt(30) })),
    acknowledged: await sendReport(mei, sightingBody({ observedAt: buildObservedAt(40) })),
    incident: await sendReport(
      mei,
      incidentBody({ observedAt: buildObservedAt(50), notes: '尾鰭有漁網' }),
    ),
  };
  await acknowledgeReport(rosa, reports.acknowledged);
  const phone = await openPhone({ signedInAs: rosa, timezoneId: 'America/Los_Angeles' });
  await phone.openTab('Review');

  async function expectOnlyCard(expectedReport) {
    await expect(getReportCard(phone, expectedReport)).toBeVisible();
    for (const report of Object.values(reports)) {
      if (report !== expectedReport) await expect(getReportCard(phone, report)).toBeHidden();
    }
  }
  return { phone, reports, expectOnlyCard };
}

test('Review opens on unanswered incidents', async ({ server, openPhone }) => {
  const { phone, reports, expectOnlyCard } = await openReview(server, openPhone);
  await expectOnlyCard(reports.incident);
  await expectAccessible(phone.page);
});

test('Review looks up a reference code as typed', async ({ server, openPhone }) => {
  const { phone, reports, expectOnlyCard } = await openReview(server, openPhone);
  const typedCode = reports.dayBefore.refCode.toLowerCase().replace(/..../, '$& - ');
  await phone.field('Look up a reference code').fill(typedCode);
  await expectOnlyCard(reports.dayBefore);
});

test('Review filters by state, status and Hong Kong day', async ({ server, openPhone }) => {
  const { phone, reports, expectOnlyCard } = await openReview(server, openPhone);
  await phone.tap('Filter');
  await phone.tap('Clear');
  await phone.page.getByRole('checkbox', { name: 'Submitted' }).click();
  await phone.page.getByRole('checkbox', { name: 'Free-swimming sighting' }).click();
  await phone.field('First day').fill('3/4/2026');
  await phone.field('Last day').fill(DAY.replaceAll('-', '/'));
  await phone.tap('Show reports');
  await expect(phone.text('Either number could be the month')).toBeVisible();
  await phone.field('First day').fill(DAY);
  await phone.tap('Show reports');
  await expectOnlyCard(reports.submitted);
  await expect(getReportCard(phone, reports.submitted)).toContainText('00:30');
});

test('Review exports the listed reports', async ({ server, openPhone }) => {
  const { phone } = await openReview(server, openPhone);
  await phone.tap('Export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  expect(header).toContain('decimalLatitude');
  expect(rows).toEqual([expect.stringContaining('尾鰭有漁網')]);
});

test('a marker on the Review map opens its report', async ({ server, openPhone }) => {
  const { phone, reports } = await openReview(server, openPhone);
  await phone.tap('Show the map');
  await phone.tap(/^Entangled or hooked, /);
  await expect(phone.text(`Report ${reports.incident.refCode}`)).toBeVisible();
});
