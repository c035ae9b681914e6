import type { Submission } from '@tidecall/core/reports/request-schemas';
import { afterAll } from 'vitest';
import { clientOf } from '../contract/client';
import { incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';

/** A server for one test file, with a reporter and two reviewers. */
export async function startAlertScene(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(server.close);
  const [mei, rosa, wen] = [
    await server.signUp('mei'),
    await server.signUp('rosa'),
    await server.signUp('wen'),
  ];

  /** Each step ends once its alerts have been tried. */
  async function settled(action: Promise<unknown>) {
    await action;
    await server.jobsSettled();
  }

  async function submit(report: Submission) {
    await settled(mei.post('/reports', report));
    return report;
  }

  return {
    server,
    mei,
    rosa,
    wen,
    report: (changes?: Partial<Submission>) => submit(incidentBody(changes)),
    revise: (report: Submission, changes: Partial<Submission>) =>
      submit({ ...report, ...changes, revision: report.revision + 1 }),
    remove: (report: Submission) => settled(mei.delete(`/reports/${report.id}`)),
    acknowledge: (report: Submission) =>
      settled(clientOf(server.url, rosa.accessToken).move(report, 'queued', 'acknowledged')),
    letMinutesPass: (minutes: number) => settled(server.hurry(minutes * 60_000)),
    mailsAbout: ({ refCode }: Submission, { email } = rosa) =>
      server.mail.received.filter(({ to, subject }) => to === email && subject.includes(refCode)),
  };
}

/** "Update · Dead", from a whole subject line. */
export const headlineOf = ({ subject }: { subject: string }) => /\] (.*?):/.exec(subject)?.[1];
