import { expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { refusal } from './client';
import { describeContract } from './describe-contract';

const GONE = refusal(410, 'report_deleted');

describeContract('deletion', (api) => {
  const lookUp = async ({ id }: { id: string }) =>
    (await api.reviewer.get(`/reports/${id}`)).status;

  test('a deleted report is erased, and no late retry brings it back', async () => {
    const report = incidentBody();
    await api.reporter.submit(report);
    expect((await api.reporter.remove(report)).status).toBe(204);
    expect((await api.reporter.remove(report)).status).toBe(204);
    expect(await api.reporter.submit({ ...report, revision: 2 })).toMatchObject(GONE);
    expect(await api.reporter.upload(report, report.photos[0])).toMatchObject(GONE);
    expect(await lookUp(report)).toBe(404);
  });

  test("a delete that arrives before its record stops that owner's record only", async () => {
    const report = sightingBody();
    expect((await api.reporter.remove(report)).status).toBe(204);
    expect(await api.reporter.submit(report)).toMatchObject(GONE);
    expect((await api.stranger.submit(report)).status).toBe(201);
  });

  test('an acknowledged report is kept, without its contact or its link to the account', async () => {
    const report = incidentBody();
    await api.reporter.submit(report);
    await api.reporter.upload(report, report.photos[0]);
    await api.reviewer.move(report, 'submitted', 'acknowledged');
    expect((await api.reporter.remove(report)).status).toBe(204);
    expect((await api.reporter.remove(report)).status).toBe(204);

    const kept = await api.reviewer.read(report);
    expect(kept).toMatchObject({
      userId: null,
      contactName: '',
      contactPhone: '',
      lat: report.lat,
    });
    expect(JSON.stringify(kept)).not.toContain(api.reporter.id);
    expect((await api.reporter.get(`/reports/${report.id}`)).status).toBe(404);
    expect(await api.reporter.submit(report)).toMatchObject(GONE);
  });

  test('a delete that races an acknowledgement either erases or anonymises', async () => {
    const report = sightingBody();
    await api.reporter.submit(report);
    const [moved, removed] = await Promise.all([
      api.reviewer.move(report, 'submitted', 'acknowledged'),
      api.reporter.remove(report),
    ]);
    expect(removed.status).toBe(204);
    expect(await api.reviewer.get(`/reports/${report.id}`)).toMatchObject(
      moved.status === 200 ? { body: { userId: null, contactPhone: '' } } : { status: 404 },
    );
  });

  test('deleting an account keeps only its acknowledged reports, without notes or photos', async () => {
    const leaver = await api.signUp();
    const [waiting, acknowledged] = [sightingBody(), incidentBody()];
    await Promise.all([waiting, acknowledged].map(leaver.submit));
    await api.reviewer.move(acknowledged, 'queued', 'acknowledged');

    expect((await leaver.send('DELETE', '/me')).status).toBe(204);
    expect((await leaver.get('/me')).status).toBe(401);
    expect(await lookUp(waiting)).toBe(404);
    const anonymous = { userId: null, contactName: '', contactPhone: '', notes: '', photos: [] };
    expect(await api.reviewer.read(acknowledged)).toMatchObject(anonymous);
  });

  test('a write that races DELETE /me is erased too, or gets 401', async () => {
    const leaver = await api.signUp();
    const reports = [1, 2, 3, 4, 5, 6].map(() => sightingBody());
    const before = reports.slice(0, 3).map(leaver.submit);
    const deletion = leaver.send('DELETE', '/me');
    const writes = await Promise.all([...before, ...reports.slice(3).map(leaver.submit)]);

    expect((await deletion).status).toBe(204);
    for (const { status } of writes) expect([201, 401]).toContain(status);
    for (const report of reports) expect(await lookUp(report)).toBe(404);
  });
});
