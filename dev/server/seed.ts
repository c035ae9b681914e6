import { readServedContent } from '@tidecall/api/server/content/editions';
import { importContent } from '@tidecall/api/server/content/import-content';
import type { RunningServer } from '@tidecall/api/server/start-server';
import type { Registration, SignIn } from '@tidecall/core/accounts/schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { OTHER_REPORTER, buildBadDay, buildOwnReports, buildSightings } from './sample-reports';
import { TEST_LOGINS } from './test-logins';

const SAMPLE_OPERATOR = {
  name: { en: 'Sample operator', 'zh-Hant': '示例營運者', 'zh-Hans': '示例运营方' },
  email: 'sample-operator@example.org',
};

async function register(baseURL: string, registration: Registration) {
  const api = axios.create({ baseURL, adapter: 'fetch' });
  const { data } = await api.post<SignIn>('/auth/register', registration);
  api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
  return { api, id: data.user.id };
}

type PhotoRenderer = (submission: Submission) => Promise<Buffer>;

async function sendReport(api: AxiosInstance, submission: Submission, renderPhoto: PhotoRenderer) {
  await api.post('/reports', submission);
  for (const { id } of submission.photos) {
    const jpeg = await renderPhoto(submission);
    const file = new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
    await api.post(
      `/reports/${submission.id}/photos`,
      axios.toFormData({ id, file }, new FormData()),
    );
  }
}

/** Gives an empty database the test logins and the samples, and returns the bad day's reports. */
export async function seed(
  { url, context }: Pick<RunningServer, 'url' | 'context'>,
  renderPhoto: PhotoRenderer,
) {
  const { db } = context;
  if (await db.selectFrom('users').select('id').executeTakeFirst()) return undefined;

  await importContent(context, { ...(await readServedContent(db)), operator: SAMPLE_OPERATOR });

  const [reporter, reviewer, otherReporter] = await Promise.all([
    register(url, TEST_LOGINS.reporter),
    register(url, TEST_LOGINS.reviewer),
    register(url, { ...OTHER_REPORTER, password: randomUUID(), language: 'en' }),
  ]);
  // Before the reports, whose alerts would otherwise reach nobody and fail /health/alerts.
  await db.updateTable('users').set({ role: 'reviewer' }).where('id', '=', reviewer.id).execute();

  const ownReports = buildOwnReports();
  const badDay = buildBadDay();
  for (const submission of Object.values(ownReports))
    await sendReport(reporter.api, submission, renderPhoto);
  for (const submission of [...buildSightings(), ...Object.values(badDay).flat()])
    await sendReport(otherReporter.api, submission, renderPhoto);

  // Backdated, so that each report has waited since it was seen.
  await db
    .updateTable('reports')
    .set(({ ref }) => ({ receivedAt: ref('observedAt') }))
    .execute();
  await db
    .updateTable('stateChanges')
    .from('reports')
    .whereRef('reports.id', '=', 'stateChanges.reportId')
    .set(({ ref }) => ({ at: ref('reports.observedAt') }))
    .execute();

  const moveReport = ({ id }: Submission, to: string, note?: string) =>
    reviewer.api.post(`/reports/${id}/state`, { id: randomUUID(), from: 'submitted', to, note });
  const { acceptedSighting, injuredTurtle } = ownReports;
  await moveReport(
    injuredTurtle,
    'acknowledged',
    'A boat is on its way. Please keep the turtle in sight.',
  );
  await reviewer.api.put(`/reports/${acceptedSighting.id}/findings`, {
    outcome: 'sighting_accepted',
    speciesId: acceptedSighting.speciesId,
  });
  await moveReport(acceptedSighting, 'closed');
  return badDay;
}
