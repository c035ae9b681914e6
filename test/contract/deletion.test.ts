import { beforeAll, describe, expect, test } from 'vitest';
import { incidentBody, listedPhoto, sightingBody } from '../support/samples';
import { clientOf, refusal, type Client } from './client';
import { describeContract } from './describe-contract';

const GONE = refusal(410, 'report_deleted');

describeContract('deletion', (api) => {
  const lookUp = async ({ id }: { id: string }) =>
    (await api.reviewer.get(`/reports/${id}`)).status;

  /** An acknowledged report with the reporter's details in every kind of text. */
  async function createDiscussedReport(reporter: Client) {
    const report = incidentBody({ notes: 'Ask for Mei Chan at Tai O' });
    const photo = listedPhoto();
    await reporter.submit(report);
    await api.reviewer.move(report, 'queued', 'acknowledged', { note: 'Calling 9123 4567' });
    await reporter.sendUpdate(report, {
      text: 'Write to mei@example.org',
      photos: [photo],
      correctedFields: {
        count: 2,
        contactName: '陳美玲',
        contactPhone: '+85268421357',
        notes: '陳美玲在碼頭',
      },
    });
    await reporter.upload(report, photo);
    await api.reviewer.sendText(report, 'message', 'Thank you, Mei Chan');
    await api.reviewer.sendText(report, 'note', '陳美玲 waits, on 6842 1357');
    await api.reviewer.setFindings(report, { caseNumber: 'SC27-01' });
    return { ...report, photoPath: `/reports/${report.id}/photos/${photo.id}` };
  }

  describe.each(['erased', 'anonymised'])('a report that was %s', (outcome) => {
    const report = sightingBody();
    beforeAll(async () => {
      await api.reporter.submit(report);
      if (outcome === 'anonymised') await api.reviewer.move(report, 'submitted', 'acknowledged');
      await api.reporter.remove(report);
    });

    test('is 410 to its reporter, and 404 to another', async () => {
      expect(await api.reporter.get(`/reports/${report.id}`)).toMatchObject(GONE);
      expect((await api.stranger.get(`/reports/${report.id}`)).status).toBe(404);
    });

    test('takes no update or message', async () => {
      expect(await api.reporter.sendUpdate(report)).toMatchObject(GONE);
      expect(await api.reviewer.sendText(report, 'message', 'Are you there?')).toMatchObject(GONE);
    });

    test('counts as deleted for a write by any account', async () => {
      expect(await api.stranger.submit(report)).toMatchObject(GONE);
      expect((await api.stranger.remove(report)).status).toBe(204);
    });
  });

  test('anonymising redacts every text, and removes the contact from corrections', async () => {
    const report = await createDiscussedReport(api.reporter);
    await api.reporter.remove(report);
    const kept = await api.reviewer.read(report);
    expect(kept).toMatchObject({
      notes: 'Ask for […] at Tai O',
      contactName: '',
      contactPhone: '',
      history: [{}, { note: 'Calling […]' }],
      entries: [
        { text: 'Write to […]', byName: null, photos: [{ stored: 'full' }] },
        { text: 'Thank you, […]' },
        { text: '[…] waits, on […]' },
        { kind: 'findings' },
      ],
    });
    expect(kept.entries[0].correctedFields).toEqual({ count: 2, notes: '[…]在碼頭' });
    expect((await api.reviewer.get(report.photoPath)).status).toBe(200);
  });

  test.each([
    ['a report', false],
    ['a report that was deleted earlier', true],
  ])(
    'deleting an account erases the photos and personal texts of %s',
    async (_, isDeletedEarlier) => {
      const leaver = await api.signUp();
      const report = await createDiscussedReport(leaver);
      if (isDeletedEarlier) await leaver.remove(report);
      await leaver.delete('/me');

      const kept = await api.reviewer.read(report);
      expect(kept).toMatchObject({
        notes: '',
        contactName: '',
        contactPhone: '',
        findings: { caseNumber: 'SC27-01' },
        history: [{ byUserId: null }, { note: null }],
        entries: [
          { text: null, byName: null, photos: [] },
          { text: null },
          { text: '[…] waits, on […]' },
          { kind: 'findings' },
        ],
      });
      expect(kept.entries[0].correctedFields).toEqual({ count: 2 });
      expect((await api.reviewer.get(report.photoPath)).status).toBe(404);
    },
  );

  test("a reviewer's deleted account takes their messages and leaves their team notes", async () => {
    const leaver = await api.signUp();
    await api.grantReviewer(leaver.id);
    const { body: report } = await api.reporter.submit(sightingBody());
    await leaver.move(report, 'submitted', 'acknowledged', { note: 'On my way' });
    await leaver.sendText(report, 'message', 'Ten minutes');
    await leaver.sendText(report, 'note', 'Boat booked');
    await leaver.delete('/me');
    expect(await api.reviewer.read(report)).toMatchObject({
      history: [{}, { note: null, byName: null }],
      entries: [{ text: null }, { text: 'Boat booked', byName: null }],
    });
  });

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

  test('a refresh tells a deleted account from a session that was ended', async () => {
    const leaver = await api.signUp();
    const credentials = { login: leaver.email, password: leaver.password };
    const { body: signedOut } = await api.nobody.post('/auth/login', credentials);
    await api.nobody.post('/auth/logout', signedOut);
    await leaver.delete('/me');
    const refresh = ({ refreshToken }) => api.nobody.post('/auth/refresh', { refreshToken });
    expect(await refresh(leaver)).toMatchObject(refusal(401, 'account_deleted'));
    expect(await refresh(signedOut)).toMatchObject(refusal(401, 'not_signed_in'));
  });

  test('a session that a password reset ended is told of a later deletion', async () => {
    const { email: login, refreshToken } = await api.signUp();
    const refresh = () => api.nobody.post('/auth/refresh', { refreshToken });
    await api.nobody.post('/auth/forgot-password', { login });
    const reset = { login, code: await api.resetCodeOf(login), password: 'a new password' };
    const { body: signIn } = await api.nobody.post('/auth/reset-password', reset);
    expect(await refresh()).toMatchObject(refusal(401, 'not_signed_in'));

    await clientOf(api.url, signIn.accessToken).delete('/me');
    expect(await refresh()).toMatchObject(refusal(401, 'account_deleted'));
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
