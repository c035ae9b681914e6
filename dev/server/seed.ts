import type { RunningServer } from '@tidecall/api/server/start-server';
import type { Registration, SignIn } from '@tidecall/core/accounts/schemas';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { sampleReports } from './sample-reports';
import { TEST_LOGINS } from './test-logins';

async function register(baseURL: string, registration: Registration) {
  const api = axios.create({ baseURL, adapter: 'fetch' });
  const { data } = await api.post<SignIn>('/auth/register', registration);
  api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
  return { api, id: data.user.id };
}

/** Gives an empty database the test logins and a few reports, through the real API. */
export async function seed({ url, context: { db } }: RunningServer) {
  if (await db.selectFrom('users').select('id').executeTakeFirst()) return;

  const reporter = await register(url, TEST_LOGINS.reporter);
  const reviewer = await register(url, TEST_LOGINS.reviewer);
  await db.updateTable('users').set({ role: 'reviewer' }).where('id', '=', reviewer.id).execute();

  for (const { submission, upload, answer } of await sampleReports()) {
    const path = `/reports/${submission.id}`;
    await reporter.api.post('/reports', submission);
    await reporter.api.post(`${path}/photos`, axios.toFormData(upload, new FormData()));
    if (answer) {
      await reviewer.api.post(`${path}/state`, {
        id: randomUUID(),
        from: 'submitted',
        to: 'acknowledged',
        note: answer,
      });
    }
  }
}
