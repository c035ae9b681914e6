import { reportPageSchema } from '@tidecall/core/reports/answer-schemas';
import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import * as v from 'valibot';
import { beforeAll, describe, expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { refusal, type Client } from './client';
import { describeContract } from './describe-contract';

const day = hongKongClock(Date.now() - 2 * DAY_MS).date;
const dayBefore = hongKongClock(Date.parse(day) - DAY_MS).date;

describeContract('GET /reports', (api) => {
  const dead = incidentBody({ status: 'dead' });
  const afterMidnight = sightingBody({ observedAt: `${day}T00:30:00+08:00` });
  const beforeMidnight = incidentBody({ observedAt: `${dayBefore}T23:30:00+08:00` });

  beforeAll(async () => {
    await api.reporter.submit(dead);
    await api.stranger.submit(afterMidnight);
    await api.reporter.submit(beforeMidnight);
  });

  const idsOf = (reports: { id: string }[]) => reports.map(({ id }) => id);
  const page = async (who: Client, query: string) =>
    v.parse(reportPageSchema, (await who.get(`/reports?${query}`)).body);

  test.each([
    ['no filter', '', [beforeMidnight, afterMidnight, dead]],
    ['blank filters', 'state=&status=&from=&cursor=', [beforeMidnight, afterMidnight, dead]],
    ['a state', 'state=queued', [beforeMidnight, dead]],
    ['two statuses', 'status=dead,sighting', [afterMidnight, dead]],
    ['a first day', `from=${day}`, [afterMidnight, dead]],
    ['a last day', `to=${dayBefore}`, [beforeMidnight]],
    ['a code as typed', `refCode=${dead.refCode.toLowerCase()}`, [dead]],
    ['two filters', 'state=submitted&status=dead', []],
  ])('with %s, a reviewer gets the matches, last to arrive first', async (_, query, expected) => {
    expect(idsOf((await page(api.reviewer, query)).items)).toEqual(idsOf(expected));
  });

  test('a reporter lists their own reports and no others', async () => {
    expect(idsOf((await page(api.reporter, 'mine=1')).items)).toEqual([beforeMidnight.id, dead.id]);
    expect(await api.reporter.get('/reports')).toMatchObject(refusal(403, 'not_allowed'));
  });

  test('the cursor leads to the next page, and is null on the last', async () => {
    const { nextCursor } = await page(api.reviewer, 'limit=2');
    const last = await page(api.reviewer, `limit=1&cursor=${nextCursor}`);
    expect(last).toMatchObject({ items: [{ id: dead.id }], nextCursor: null });
  });

  test.each(['limit=101', 'cursor=nonsense', 'state=lost', 'from=soon'])(
    '%s is 422',
    async (query) => {
      expect(await api.reviewer.get(`/reports?${query}`)).toMatchObject(
        refusal(422, 'validation_failed', { [query.split('=')[0]]: 'invalid' }),
      );
    },
  );

  test('the export takes the same filters', async () => {
    const { headers, body } = await api.reviewer.get('/export/reports.csv?status=dead');
    expect(headers.get('content-type')).toContain('text/csv');
    expect(body.toString().trimEnd().split('\n')).toEqual([
      expect.stringContaining('occurrenceID'),
      expect.stringContaining(dead.id),
    ]);
  });

  describe('with corrections, findings and urgent sightings', () => {
    const whale = sightingBody({ speciesHint: 'whale' });
    const takenLive = incidentBody();
    const rare = sightingBody({ speciesId: 'physeter-macrocephalus' });
    const correctedToLive = sightingBody();
    const foundToBeTurtle = sightingBody({ speciesId: 'sousa-chinensis' });

    beforeAll(async () => {
      for (const report of [whale, takenLive, rare, correctedToLive, foundToBeTurtle]) {
        await api.reporter.submit(report);
      }
      await api.reviewer.move(takenLive, 'queued', 'acknowledged');
      await api.reporter.sendUpdate(correctedToLive, {
        correctedFields: { status: 'injured', group: 'turtle' },
      });
      await api.reviewer.setFindings(foundToBeTurtle, { speciesId: 'chelonia-mydas' });
    });

    test.each([
      ['status=injured', [correctedToLive]],
      ['group=turtle', [foundToBeTurtle, correctedToLive]],
      ['group=unknown', []],
      ['speciesId=chelonia-mydas', [foundToBeTurtle]],
      ['speciesId=sousa-chinensis', []],
      ['speciesId=physeter-macrocephalus&group=cetacean,unknown', [rare]],
      [`updatesSince=${day}T00:00:00Z`, [correctedToLive]],
      ['updatesSince=2100-01-01T00:00:00Z', []],
      ['needsResponse=0', [foundToBeTurtle, afterMidnight]],
      ['needsResponse=1&status=sighting', [rare, whale]],
    ])('%s follows them', async (query, expected) => {
      expect(idsOf((await page(api.reviewer, query)).items)).toEqual(idsOf(expected));
    });

    test("a reporter's own filter does not reveal the findings", async () => {
      expect((await page(api.reporter, 'mine=1&speciesId=chelonia-mydas')).items).toEqual([]);
      expect(idsOf((await page(api.reporter, 'mine=1&group=turtle')).items)).toEqual([
        correctedToLive.id,
      ]);
    });

    test.each([1, 4])(
      'urgency puts live animals first, then the longest wait, in pages of %i',
      async (limit) => {
        const ids = [];
        let cursor = '';
        do {
          const { items, nextCursor } = await page(
            api.reviewer,
            `needsResponse=1&order=urgency&limit=${limit}&cursor=${cursor}`,
          );
          ids.push(...idsOf(items));
          cursor = nextCursor;
        } while (cursor);
        expect(ids).toEqual(idsOf([beforeMidnight, correctedToLive, takenLive, dead, whale, rare]));
      },
    );
  });
});
