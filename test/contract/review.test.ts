import { EMPTY_FINDINGS } from '@tidecall/core/reports/findings';
import { MAX_NEARBY_REPORTS } from '@tidecall/core/reports/limits';
import { HOUR_MS } from '@tidecall/core/time';
import { describe, expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { buildValidationError } from './client';
import { describeContract } from './describe-contract';

const KM_IN_DEGREES = 1 / 111;

describeContract('review', (api) => {
  const createReport = async (body = incidentBody()) => (await api.reporter.submit(body)).body;
  const createReports = (count: number) =>
    Promise.all(Array.from({ length: count }, () => createReport()));
  const readReports = (...reports: { id: string }[]) => Promise.all(reports.map(api.reviewer.read));

  async function closeReport(report: { id: string }, findings: object = { outcome: 'released' }) {
    const { body } = await api.reviewer.setFindings(report, findings);
    return api.reviewer.move(report, body.state, 'closed', { note: 'Thank you' });
  }

  describe('findings', () => {
    test('a change is partial, null clears, and what was reported stays', async () => {
      const report = await createReport();
      const findings = {
        outcome: 'died',
        speciesId: 'chelonia-mydas',
        count: 2,
        condition: 'fresh',
        humanInteraction: 'fishing_gear',
        caseNumber: 'CM27-01',
      };
      await api.reviewer.setFindings(report, findings);
      expect((await api.reviewer.setFindings(report, { condition: null })).body).toMatchObject({
        speciesId: null,
        group: 'cetacean',
        count: 1,
        findings: { ...findings, condition: null },
      });
    });

    test('each change is logged once, with only what changed', async () => {
      const report = await createReport();
      for (const findings of [{ count: 2 }, { count: 2 }, { count: 2, outcome: 'referred' }]) {
        await api.reviewer.setFindings(report, findings);
      }
      const { entries } = await api.reviewer.read(report);
      expect(entries.map(({ findings }) => findings)).toEqual([
        { count: 2 },
        { outcome: 'referred' },
      ]);
    });

    test('a reporter sees none of them while the report is open', async () => {
      const report = await createReport();
      await api.reviewer.setFindings(report, { outcome: 'died', speciesId: 'chelonia-mydas' });
      expect(await api.reporter.read(report)).toEqual({ ...report, updatedAt: expect.any(String) });
    });

    test('a reporter sees only the outcome and the species once it is closed', async () => {
      const report = await createReport();
      await closeReport(report, {
        outcome: 'released',
        speciesId: 'chelonia-mydas',
        caseNumber: 'CM27-01',
      });
      const closed = await api.reporter.read(report);
      expect(closed).toMatchObject({ outcome: 'released', confirmedSpeciesId: 'chelonia-mydas' });
      expect(JSON.stringify(closed)).not.toContain('CM27-01');
    });

    test.each([
      [{ outcome: 3 }, { outcome: 'invalid' }],
      [{ count: 0 }, { count: 'count_out_of_range' }],
      [{ speciesId: 'sea-serpent' }, { speciesId: 'unknown_species' }],
    ])('%j is 422', async (findings, fields) => {
      const response = await api.reviewer.setFindings(await createReport(), findings);
      expect(response).toMatchObject(buildValidationError(fields));
    });
  });

  describe('links', () => {
    async function createLinkedPair() {
      const [lead, follower] = await createReports(2);
      await api.reviewer.setLead(follower, lead);
      return { lead, follower };
    }

    test('linking acknowledges both, and a repeat changes nothing', async () => {
      const { lead, follower } = await createLinkedPair();
      const linked = await readReports(lead, follower);
      expect(linked).toMatchObject([
        { state: 'acknowledged', leadId: null, linkedCount: 1 },
        {
          state: 'acknowledged',
          leadId: lead.id,
          linkedCount: 1,
          entries: [{ leadRefCode: lead.refCode }],
        },
      ]);
      expect((await api.reviewer.setLead(follower, lead)).body).toEqual(linked[1]);
    });

    test('linking to a linked report means its lead', async () => {
      const { lead, follower } = await createLinkedPair();
      expect((await api.reviewer.setLead(await createReport(), follower)).body.leadId).toBe(
        lead.id,
      );
    });

    test('a lead brings its followers along', async () => {
      const { lead, follower } = await createLinkedPair();
      const newLead = await createReport();
      await api.reviewer.setLead(lead, newLead);
      expect(await api.reviewer.read(follower)).toMatchObject({
        leadId: newLead.id,
        linkedCount: 2,
      });
    });

    test.each(['lead', 'follower'])(
      'closing the %s closes the other, without the note',
      async (role) => {
        const { [role]: addressed, ...others } = await createLinkedPair();
        await closeReport(addressed);
        expect(await api.reporter.read(Object.values(others)[0])).toMatchObject({
          state: 'closed',
          outcome: 'released',
          history: [{}, { skipped: false }, { skipped: true }, { to: 'closed', note: null }],
        });
      },
    );

    test("a follower shares its lead's findings until it is unlinked", async () => {
      const [firstLead, secondLead, follower] = await createReports(3);
      await api.reviewer.setFindings(follower, { count: 4 });
      await api.reviewer.setFindings(secondLead, { caseNumber: 'SC27-02' });
      await api.reviewer.setLead(follower, firstLead);
      const linked = (await api.reviewer.setLead(follower, secondLead)).body;
      const unlinked = (await api.reviewer.setLead(follower, null)).body;
      expect(linked.findings).toEqual({ ...EMPTY_FINDINGS, caseNumber: 'SC27-02' });
      expect(unlinked).toMatchObject({ leadId: null, findings: { ...EMPTY_FINDINGS, count: 4 } });
    });

    test('a reporter learns nothing of the other report', async () => {
      const { lead, follower } = await createLinkedPair();
      await api.reviewer.sendText(lead, 'message', 'For the first reporter');
      const seen = await api.reporter.read(follower);
      expect([Object.keys(seen), seen.entries]).toEqual([Object.keys(follower), []]);
      expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${lead.id}|${lead.refCode}`));
    });

    test('a carcass that is linked to a closed lead is closed', async () => {
      const lead = await createReport();
      await closeReport(lead);
      const { body } = await api.reviewer.setLead(
        await createReport(incidentBody({ status: 'dead' })),
        lead,
      );
      expect(body.history.filter(({ skipped }) => !skipped)).toMatchObject([
        { to: 'submitted' },
        { to: 'acknowledged' },
        { to: 'closed' },
      ]);
    });

    test('a closed report that is linked to an open lead stays closed', async () => {
      const [lead, follower] = await createReports(2);
      await closeReport(follower);
      expect((await api.reviewer.setLead(follower, lead)).body.state).toBe('closed');
    });

    test('a link to itself, a loop or an unknown lead is 422', async () => {
      const { lead, follower } = await createLinkedPair();
      expect([
        await api.reviewer.setLead(follower, follower),
        await api.reviewer.setLead(lead, follower),
        await api.reviewer.setLead(lead, sightingBody()),
      ]).toMatchObject(
        ['link_loop', 'link_loop', 'invalid'].map((leadId) => buildValidationError({ leadId })),
      );
    });

    test('no open live incident is linked to a closed lead, even as a follower', async () => {
      const [closedLead, live] = await createReports(2);
      const sighting = await createReport(sightingBody());
      await closeReport(closedLead);
      await api.reviewer.setLead(live, sighting);
      for (const report of [live, sighting]) {
        expect(await api.reviewer.setLead(report, closedLead)).toMatchObject(
          buildValidationError({ leadId: 'lead_closed' }),
        );
      }
    });

    test('of two opposite links at once, one is refused', async () => {
      const [first, second] = await createReports(2);
      const responses = await Promise.all([
        api.reviewer.setLead(first, second),
        api.reviewer.setLead(second, first),
      ]);
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    });
  });

  describe('nearby', () => {
    const listNearbyIds = async ({ id }: { id: string }) =>
      (await api.reviewer.get(`/reports/${id}/nearby`)).body.items.map((item) => item.id);

    /** Each test has a meridian of its own. */
    const createSighting = (lng: number, { km = 0, hours = 0, group = 'cetacean' } = {}) =>
      createReport(
        sightingBody({
          group,
          lng,
          lat: 22 + km * KM_IN_DEGREES,
          observedAt: new Date(Date.now() + (hours - 48) * HOUR_MS).toISOString(),
        }),
      );

    test('lists reports within 5 km and 24 hours that could be of the same group, closest first', async () => {
      const [subject, farther, closer] = await Promise.all(
        [
          {},
          { km: -4.9, hours: 23 },
          { km: 1, group: 'unknown' },
          { km: 5.1 },
          { hours: -25 },
          { group: 'turtle' },
        ].map((offset) => createSighting(115, offset)),
      );
      expect(await listNearbyIds(subject)).toEqual([closer.id, farther.id]);
    });

    test('lists linked reports first, however far they are', async () => {
      const [subject, lead, sibling, unlinked] = await Promise.all(
        [0, 20, 40, 1].map((km) => createSighting(116, { km })),
      );
      await api.reviewer.setLead(subject, lead);
      await api.reviewer.setLead(sibling, lead);
      expect(await listNearbyIds(subject)).toEqual([lead.id, sibling.id, unlinked.id]);
    });

    test('follows an animal that has moved, from either report', async () => {
      const [moved, other] = await Promise.all([0, 20].map((km) => createSighting(117, { km })));
      const { lat, lng, observedAt } = other;
      await api.reporter.sendUpdate(moved, { change: 'moved', lat, lng, observedAt });
      expect([await listNearbyIds(moved), await listNearbyIds(other)]).toEqual([
        [other.id],
        [moved.id],
      ]);
    });

    test('lists at most 50', async () => {
      const [subject] = await Promise.all(
        Array.from({ length: MAX_NEARBY_REPORTS + 2 }, () => createSighting(118)),
      );
      expect(await listNearbyIds(subject)).toHaveLength(MAX_NEARBY_REPORTS);
    });
  });
});
