import { hongKongClock } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { buildValidationError } from './client';
import { describeContract } from './describe-contract';

// Each test uses a species of its own, since they share one server.
describeContract('the summary', (api) => {
  const observedAt = new Date().toISOString();
  const submit = async (buildBody, speciesId: string) =>
    (await api.reporter.submit(buildBody({ speciesId, observedAt }))).body;
  async function readRows(speciesId: string, query = '') {
    const { body } = await api.reviewer.get(`/summary?${query}`);
    return body.rows.filter((row) => row.speciesId === speciesId);
  }

  test('a row counts the sightings and incidents of one species in one month', async () => {
    const speciesId = 'sousa-chinensis';
    for (const buildBody of [sightingBody, sightingBody, incidentBody]) {
      await submit(buildBody, speciesId);
    }
    const month = hongKongClock(observedAt).date.slice(0, 7);
    expect(await readRows(speciesId)).toEqual([
      { month, group: 'cetacean', speciesId, sightings: 2, incidents: 1 },
    ]);
  });

  test('linked reports count once, as an incident if one of them is', async () => {
    const lead = await submit(sightingBody, 'kogia-sima');
    await api.reviewer.setLead(await submit(incidentBody, 'kogia-sima'), lead);
    expect(await readRows('kogia-sima')).toMatchObject([{ sightings: 0, incidents: 1 }]);
  });

  test('a report counts under the species that was found', async () => {
    const report = await submit(incidentBody, 'grampus-griseus');
    await api.reviewer.setFindings(report, { speciesId: 'chelonia-mydas' });
    expect(await readRows('grampus-griseus')).toEqual([]);
    expect(await readRows('chelonia-mydas')).toMatchObject([{ group: 'turtle', incidents: 1 }]);
  });

  test('a healthy animal reported as in trouble counts as a sighting', async () => {
    const report = await submit(incidentBody, 'kogia-breviceps');
    await api.reviewer.setFindings(report, { outcome: 'sighting_accepted' });
    expect(await readRows('kogia-breviceps')).toMatchObject([{ sightings: 1, incidents: 0 }]);
  });

  test('a false alarm is not counted', async () => {
    const report = await submit(incidentBody, 'delphinus-delphis');
    await api.reviewer.setFindings(report, { outcome: 'false_alarm' });
    expect(await readRows('delphinus-delphis')).toEqual([]);
  });

  test('from and to are inclusive Hong Kong days', async () => {
    await submit(sightingBody, 'tursiops-aduncus');
    const { date } = hongKongClock(observedAt);
    expect(await readRows('tursiops-aduncus', `from=${date}&to=${date}`)).toHaveLength(1);
    expect(await readRows('tursiops-aduncus', 'to=2020-12-31')).toEqual([]);
  });

  test('a malformed day is refused', async () => {
    expect(await api.reviewer.get('/summary?from=soon')).toMatchObject(
      buildValidationError({ from: 'invalid' }),
    );
  });
});
