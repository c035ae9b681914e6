import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { refusal } from './client';
import { describeContract } from './describe-contract';

const statesIn = (report: any) => report.history.map((change: any) => change.to);

describeContract('POST /reports/{id}/state', (api) => {
  const stored = async (report: object) => (await api.reporter.submit(report)).body;

  test('a reviewer walks a report to closed, and the reporter sees the notes but no name', async () => {
    const report = await stored(sightingBody());
    await api.reviewer.move(report, 'submitted', 'acknowledged', { note: '船已出發' });
    await api.reviewer.move(report, 'acknowledged', 'responded');
    const { body } = await api.reviewer.move(report, 'responded', 'closed');
    expect(statesIn(body)).toEqual(['submitted', 'acknowledged', 'responded', 'closed']);
    const { id: byUserId, displayName: byName } = api.reviewer;
    expect(body.history[1]).toMatchObject({ byUserId, byName });
    const seen = await api.reporter.read(report);
    expect(seen.history[1]).toMatchObject({ note: '船已出發', byName: null });
  });

  test.each([
    ['while photos are on their way', false],
    ['when the last photo has just landed', true],
  ])('a queued report can be acknowledged %s', async (_, landed) => {
    const report = await stored(incidentBody());
    if (landed) await api.reporter.upload(report, report.photos[0]);
    const { body } = await api.reviewer.move(report, 'queued', 'acknowledged');
    expect([body.state, statesIn(body)]).toEqual(['acknowledged', ['submitted', 'acknowledged']]);
  });

  test('an early acknowledgement records the reporter as the submitter', async () => {
    const { body } = await api.reviewer.move(
      await stored(incidentBody()),
      'queued',
      'acknowledged',
    );
    expect(body.history).toMatchObject([
      { byUserId: api.reporter.id },
      { byUserId: api.reviewer.id },
    ]);
  });

  test('with an outcome, closing marks the steps that did not happen as skipped', async () => {
    const report = await stored(incidentBody());
    await api.reviewer.setFindings(report, { outcome: 'false_alarm' });
    const { body } = await api.reviewer.move(report, 'queued', 'closed', { note: 'A plastic bag' });
    expect(body.history).toMatchObject([
      { to: 'submitted', skipped: false, note: null },
      { to: 'acknowledged', skipped: true, note: null },
      { to: 'responded', skipped: true, note: null },
      { to: 'closed', skipped: false, note: 'A plastic bag' },
    ]);
  });

  test('a repeated change is 200 and writes one entry', async () => {
    const report = await stored(sightingBody());
    const id = randomUUID();
    const move = () => api.reviewer.move(report, 'submitted', 'acknowledged', { id });
    for (const { status, body } of await Promise.all([move(), move(), move()])) {
      expect([status, statesIn(body)]).toEqual([200, ['submitted', 'acknowledged']]);
    }
  });

  test('of two changes at once, the second is 409', async () => {
    const report = await stored(sightingBody());
    const move = () => api.reviewer.move(report, 'submitted', 'acknowledged');
    const answers = (await Promise.all([move(), move()])).sort((a, b) => a.status - b.status);
    expect(answers).toMatchObject([{ status: 200 }, refusal(409, 'state_out_of_date')]);
  });

  test('a skipped state is 422, a reporter 403 and an unknown report 404', async () => {
    const report = await stored(sightingBody());
    expect([
      await api.reviewer.move(report, 'submitted', 'closed'),
      await api.reporter.move(report, 'submitted', 'acknowledged'),
      await api.reviewer.move(sightingBody(), 'submitted', 'acknowledged'),
    ]).toMatchObject([
      refusal(422, 'validation_failed'),
      refusal(403, 'not_allowed'),
      refusal(404, 'not_found'),
    ]);
  });
});
