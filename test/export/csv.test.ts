import { importContent } from '@tidecall/api/server/content/import-content';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { carryOver, NO_CONTENT } from '@tidecall/core/content/delta';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { DAY_MS, MINUTE_MS, hongKongClock } from '@tidecall/core/time';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../contract/client';
import { incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);
const [mei, rosa] = [await server.signUp('mei'), await server.signUp('rosa')];

const download = (query = '') => rosa.get(`/export/reports.csv?${query}`);

const [reporter, reviewer] = [mei, rosa].map((user) => clientOf(server.url, user.accessToken));

const submitIncident = async (changes: Partial<Submission> = {}) =>
  (await reporter.submit(incidentBody(changes))).body;

async function readRow({ refCode }, query = '') {
  const file = (await download(`refCode=${refCode}&${query}`)).body;
  return parse<Record<string, string>>(file, { bom: true, columns: true })[0];
}

async function exportWithFindings(changes: Partial<Submission>, findings: object, query = '') {
  const report = await submitIncident(changes);
  expect((await reviewer.setFindings(report, findings)).status).toBe(200);
  return readRow(report, query);
}

async function exportIncident(changes: Partial<Submission>, query = '') {
  return readRow(await submitIncident(changes), query);
}

test('with no reports, the file is a BOM and the header', async () => {
  const { body, headers } = await download('state=closed');
  expect(body.toString()).toMatch(/^\uFEFFoccurrenceID,[\w,]+\n$/);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="?tidecall-reports-/);
});

test('a report becomes one unverified occurrence, with no contact details', async () => {
  const sent = incidentBody({ speciesId: 'sousa-chinensis', count: 3, lat: 22.25, lng: 113.87 });
  const row = await exportIncident(sent);
  expect(row).toMatchObject({
    occurrenceID: sent.id,
    catalogNumber: sent.refCode,
    basisOfRecord: 'HumanObservation',
    occurrenceStatus: 'present',
    eventType: 'entangled',
    decimalLatitude: '22.25',
    decimalLongitude: '113.87',
    geodeticDatum: 'EPSG:4326',
    coordinateUncertaintyInMeters: '12',
    countryCode: 'HK',
    scientificName: 'Sousa chinensis',
    scientificNameID: 'urn:lsid:marinespecies.org:taxname:220226',
    taxonRank: 'species',
    identificationVerificationStatus: 'unverified',
    individualCount: '3',
    vitality: 'alive',
    dynamicProperties: '{"state":"queued","photos":0}',
  });
  for (const detail of [mei.id, mei.email, sent.contactName, '91234567']) {
    expect(JSON.stringify(row)).not.toContain(detail);
  }
});

test('what is unknown stays empty, and negative coordinates stay numbers', async () => {
  expect(
    await exportIncident({ group: 'turtle', accuracyM: 0, lat: -33.5, lng: -71.75 }),
  ).toMatchObject({
    scientificName: 'Chelonioidea',
    scientificNameID: '',
    coordinateUncertaintyInMeters: '',
    countryCode: '',
    decimalLatitude: '-33.5',
    decimalLongitude: '-71.75',
  });
});

test('a species that has left the guide keeps its name', async () => {
  const removal = { ...NO_CONTENT, removed: ['kogia-sima'] };
  await importContent(server.context, carryOver(removal, BUNDLED_CONTENT));
  expect((await exportIncident({ speciesId: 'kogia-sima' })).scientificName).toBe('Kogia sima');
});

test.each(['尾鰭有漁網 🐬', 'a "calf", too\nsecond line', 'one\r=two'])(
  'the note %j comes back whole',
  async (notes) => {
    expect((await exportIncident({ notes })).occurrenceRemarks).toBe(notes);
  },
);

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '＝1+1', '\t=1+1'])(
  'the note %j is no formula',
  async (notes) => {
    expect((await exportIncident({ notes })).occurrenceRemarks).toBe(`'${notes.trim()}`);
  },
);

test.each(['UTC', 'Asia/Hong_Kong', 'America/Los_Angeles'])(
  'on a server in %s, 00:30 in Hong Kong keeps its date in the filter, the file and the alert',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const day = hongKongClock(Date.now() - DAY_MS).date;
    const observedAt = `${day}T00:30:00+08:00`;
    const row = await exportIncident({ observedAt }, `from=${day}&to=${day}`);
    expect(row.eventDate).toBe(observedAt);
    const alert = await server.mail.waitFor(({ subject }) => subject.includes(row.catalogNumber));
    expect(alert.text).toContain(`${day} 00:30`);
  },
);

test('the columns of release 1.0.0 keep their order, and new ones follow', async () => {
  const [header] = parse((await download()).body, { bom: true });
  expect(header.join(' ')).toBe(
    'occurrenceID catalogNumber basisOfRecord occurrenceStatus eventDate eventType ' +
      'decimalLatitude decimalLongitude geodeticDatum coordinateUncertaintyInMeters ' +
      'georeferenceRemarks countryCode habitat scientificName scientificNameID taxonRank kingdom ' +
      'vernacularName identificationVerificationStatus individualCount vitality eventRemarks ' +
      'occurrenceRemarks dynamicProperties informationWithheld modified ' +
      'organismID verbatimIdentification locality',
  );
});

test('the taxon and the count follow the findings, beside what was reported', async () => {
  const row = await exportWithFindings(
    { speciesId: 'sousa-chinensis', count: 3 },
    { speciesId: 'neophocaena-phocaenoides', count: 1 },
    'speciesId=neophocaena-phocaenoides',
  );
  expect(row).toMatchObject({
    scientificName: 'Neophocaena phocaenoides',
    identificationVerificationStatus: 'verified',
    verbatimIdentification: 'Sousa chinensis',
    individualCount: '1',
  });
});

test('dynamicProperties holds the outcome, condition, human interaction and gear', async () => {
  const findings = { outcome: 'released', condition: 'alive', humanInteraction: 'fishing_gear' };
  const row = await exportWithFindings({ group: 'turtle', gear: 'net' }, findings);
  expect(JSON.parse(row.dynamicProperties)).toMatchObject({ ...findings, gear: 'net' });
});

test.each([
  ['injured', { condition: 'advanced' }, 'dead'],
  ['injured', { outcome: 'carcass_left', condition: 'unknown' }, 'dead'],
  ['injured', { outcome: 'died' }, 'alive'],
  ['dead', { outcome: 'died' }, 'dead'],
  ['dead', { outcome: 'released' }, 'alive'],
  ['dead', { outcome: 'not_found' }, 'dead'],
])('an animal reported as %s with the findings %j was %s', async (status, findings, expected) => {
  expect((await exportWithFindings({ status }, findings)).vitality).toBe(expected);
});

test('a healthy animal that was reported as injured is a sighting', async () => {
  const row = await exportWithFindings({ status: 'injured' }, { outcome: 'sighting_accepted' });
  expect(row.eventType).toBe('sighting');
});

test.each(['false_alarm', 'other_animal'])('the outcome %s has no row', async (outcome) => {
  expect(await exportWithFindings({}, { outcome })).toBeUndefined();
});

test('linked reports, and no others, share organismID', async () => {
  const reports = [await submitIncident(), await submitIncident(), await submitIncident()];
  const [lead, linked, other] = reports;
  await reviewer.setLead(linked, lead);
  const rows = await Promise.all(reports.map((report) => readRow(report)));
  expect(rows.map(({ organismID }) => organismID)).toEqual([lead.id, lead.id, other.id]);
});

test('a row follows the latest correction', async () => {
  const report = await submitIncident();
  await reviewer.move(report, 'queued', 'acknowledged');
  await reporter.sendUpdate(report, { change: 'correction', correctedFields: { count: 4 } });
  expect((await readRow(report)).individualCount).toBe('4');
});

test('locality is the position in words', async () => {
  expect((await exportIncident({ lat: 22.229, lng: 114.2507 })).locality).toContain('Shek O');
});

test("notes lose phone numbers, e-mail addresses and the reporter's names", async () => {
  const notes = 'Mei Chan (Ah Mei), mei@example.org, 6123 4567。在Mei Foo，2.4 m';
  const row = await exportIncident({ notes, contactName: 'Ah Mei' });
  expect(row.occurrenceRemarks).toBe('[…] ([…]), […], […]。在Mei Foo，2.4 m');
});

test.each<[string, (report) => Promise<unknown>]>([
  ['findings', (report) => reviewer.setFindings(report, { count: 2 })],
  ['an update', (report) => reporter.sendUpdate(report)],
  ['a preview', (report) => reporter.upload(report, report.photos[0], 'preview')],
  ['a link', async (report) => reviewer.setLead(report, await submitIncident())],
])('modified follows %s', async (_, changeReport) => {
  const report = await submitIncident();
  const { modified } = await readRow(report);
  await server.advanceClock(MINUTE_MS);
  await changeReport(report);
  expect(Date.parse((await readRow(report)).modified)).toBeGreaterThan(Date.parse(modified));
});
