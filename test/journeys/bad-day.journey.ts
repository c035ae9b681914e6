import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { seed } from '../../dev/server/seed';
import { TEST_LOGINS } from '../../dev/server/test-logins';
import { makeJpeg } from '../support/samples';
import { expectAccessible } from './support/access';
import { getHistoryList, getReportCard } from './support/filed-reports';
import { expect, test } from './support/journey';
import type { Phone } from './support/phone';

const getCards = ({ page }: Phone) => page.getByRole('button', { name: /\d\d:\d\d · \w{8}/ });
const tickBox = ({ page }: Phone, name: string) => page.getByRole('checkbox', { name }).click();

async function confirmSheet(phone: Phone, label = 'Confirm') {
  await phone.tap(label);
  // Closing 100 sightings takes 300 requests.
  await expect(phone.page.getByRole('dialog')).toBeHidden({ timeout: 60_000 });
}

async function closeAs(phone: Phone, outcome: string) {
  await phone.tap('Close as…');
  await phone.choose(outcome);
  await confirmSheet(phone);
}

async function downloadExport(phone: Phone) {
  await phone.tap('Export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  const file = await readFile(await download.path());
  return parse<Record<string, string>>(file, { bom: true, columns: true });
}

test('a coordinator works through the bad day to a true export', async ({ server, openPhone }) => {
  test.slow();
  const { nettedTurtle, whaleReports, plasticBag } = await seed(server, () => makeJpeg());
  const [whale, ...otherWhaleReports] = whaleReports;
  const { email: authId, password } = TEST_LOGINS.reviewer;
  const phone = await openPhone({
    signedInAs: { authId, password },
    timezoneId: 'America/Los_Angeles',
  });

  await test.step('the live turtle comes first, though 14 reports are newer', async () => {
    const banner = phone.page.getByRole('alert', { name: 'New incident' });
    await expect(banner).toContainText(/\+15 more.*Entangled or hooked: Green turtle/);
    await phone.openTab('Review');
    await expect(getCards(phone).first()).toContainText(
      /Green turtle.*front flippers.*Waiting 3 h/,
    );
    await expectAccessible(phone.page);
    await getCards(phone).first().click();
    await expect(phone.text('Green turtle · In net or rope')).toBeVisible();
    await phone.tap('Acknowledge');
    await confirmSheet(phone);
    await closeAs(phone, 'Released');
    await phone.tap('Back');
  });

  await test.step('ten reports of one whale become one case', async () => {
    await phone.field('Look up a reference code').fill(`Reference: ${whale.refCode}.`);
    await getReportCard(phone, whale).click();
    await phone.tap('Show all 9');
    for (const { refCode } of otherWhaleReports) await tickBox(phone, refCode);
    await phone.tap('Link 9 to this report');
    await expect(phone.text('10 reports')).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Clear');
    await phone.choose('Under way');
    await expect(getCards(phone)).toHaveText([/^Injured/, /^Dead.*Rosa Lam.*10 reports/]);

    await phone.tap('Show the map');
    await phone.tap(/^2 reports here.*Most urgent: Injured/);
    await phone.tap(/^Dead, A whale/);
    await phone.tap('Add findings');
    await phone.tap('Confirmed species: Not confirmed');
    await phone.choose(/^Bryde/);
    await phone.field('Confirmed count').fill('1');
    await confirmSheet(phone, 'Save');
    await closeAs(phone, 'Carcass collected');
    await expectAccessible(phone.page);
    await phone.tap('Back');
    await phone.tap('Show the list');
  });

  await test.step('the plastic bag is closed with no pretended response', async () => {
    await phone.choose('To answer');
    await phone.tap('Filter');
    await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    await tickBox(phone, 'Choose days');
    await phone.field('First day').fill(hongKongClock(Date.now() - DAY_MS).date);
    await tickBox(phone, 'Dead');
    await phone.tap('Species: Any species');
    await phone.choose('Chinese white dolphin');
    await phone.tap('Show reports');
    await expect(getCards(phone)).toHaveText([new RegExp(plasticBag.refCode)]);
    await getCards(phone).click();
    await closeAs(phone, 'False alarm');
    await expect(getHistoryList(phone)).not.toContainText(/Acknowledged|Responded/);
    await phone.tap('Back');
  });

  await test.step('200 sightings are accepted in 7 taps', async () => {
    await phone.tap('Check sightings');
    for (let pageIndex = 0; pageIndex < 2; pageIndex += 1) {
      await expect(phone.text(/^0 selected/)).toBeVisible();
      await phone.tap('Select all');
      await phone.tap('Accept');
      await confirmSheet(phone);
    }
    await expect(phone.text('No sighting to check')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('the summary counts the whale once', async () => {
    await phone.tap('Summary');
    const [whaleYear, currentYear] = [whale.observedAt, Date.now()].map((instant) =>
      hongKongClock(instant).date.slice(0, 4),
    );
    if (whaleYear !== currentYear) await phone.tap('Previous year');
    const whaleCard = phone.page.getByRole('heading', { name: /^Bryde/ }).locator('../..');
    await expect(whaleCard).toContainText(/Incident reports: 1$/);
    await phone.tap('Back');
  });

  await test.step('the export has one whale and no plastic bag', async () => {
    await phone.choose('All');
    const rows = await downloadExport(phone);
    const findRow = ({ refCode }) => rows.find(({ catalogNumber }) => catalogNumber === refCode);
    const getOutcome = (row) => JSON.parse(row.dynamicProperties).outcome;

    expect(findRow(plasticBag)).toBeUndefined();
    expect(JSON.parse(findRow(nettedTurtle).dynamicProperties)).toMatchObject({
      outcome: 'released',
      gear: 'net',
    });
    expect(rows.filter(({ organismID }) => organismID === findRow(whale).organismID)).toEqual(
      whaleReports.map(() =>
        expect.objectContaining({ scientificName: 'Balaenoptera edeni', individualCount: '1' }),
      ),
    );
    expect(findRow(whale).occurrenceRemarks).toMatch(/^A whale floating belly up\D*$/);
    expect(rows.filter((row) => getOutcome(row) === 'sighting_accepted')).toHaveLength(201);
  });
});
