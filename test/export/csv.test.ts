import { importContent } from '@tidecall/api/server/content/import-content';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { carryOver, NO_CONTENT } from '@tidecall/core/content/delta';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);
const [mei, rosa] = [await server.signUp('mei'), await server.signUp('rosa')];

const download = (query = '') => rosa.get(`/export/reports.csv?${query}`);

async function rowFor(changes: Partial<Submission>, query = '') {
  const { body } = await mei.post('/reports', incidentBody(changes));
  const file = (await download(`refCode=${body.refCode}&${query}`)).body;
  return parse<Record<string, string>>(file, { bom: true, columns: true })[0];
}

test('with no reports, the file is a BOM and the header', async () => {
  const { body, headers } = await download('state=closed');
  expect(body.toString()).toMatch(/^\uFEFFoccurrenceID,[\w,]+\n$/);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="?tidecall-reports-/);
});

test('a report becomes one unverified occurrence, with no contact details', async () => {
  const sent = incidentBody({ speciesId: 'sousa-chinensis', count: 3, lat: 22.25, lng: 113.87 });
  const row = await rowFor(sent);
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
  expect(await rowFor({ group: 'turtle', accuracyM: 0, lat: -33.5, lng: -71.75 })).toMatchObject({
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
  expect((await rowFor({ speciesId: 'kogia-sima' })).scientificName).toBe('Kogia sima');
});

test.each(['尾鰭有漁網 🐬', 'a "calf", too\nsecond line', 'one\r=two'])(
  'the note %j comes back whole',
  async (notes) => {
    expect((await rowFor({ notes })).occurrenceRemarks).toBe(notes);
  },
);

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '＝1+1', '\t=1+1'])(
  'the note %j is no formula',
  async (notes) => {
    expect((await rowFor({ notes })).occurrenceRemarks).toBe(`'${notes.trim()}`);
  },
);

test.each(['UTC', 'Asia/Hong_Kong', 'America/Los_Angeles'])(
  'on a server in %s, 00:30 in Hong Kong keeps its date in the filter, the file and the alert',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const day = hongKongClock(Date.now() - DAY_MS).date;
    const observedAt = `${day}T00:30:00+08:00`;
    const row = await rowFor({ observedAt }, `from=${day}&to=${day}`);
    expect(row.eventDate).toBe(observedAt);
    const alert = await server.mail.waitFor(({ subject }) => subject.includes(row.catalogNumber));
    expect(alert.text).toContain(`${day} 00:30`);
  },
);
