import { randomUUID } from 'node:crypto';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { afterAll, onTestFinished, vi } from 'vitest';
import { clientOf } from '../contract/client';
import { incidentBody } from '../support/samples';
import type { CaughtMail } from '../support/test-mailbox';
import { startTestServer } from '../support/test-server';

/** Returns each alert of a combined mail as a mail of its own. */
function splitMail(mail: CaughtMail): CaughtMail[] {
  const [, ...sections] = mail.text.split(/\n\n\n\d+\. /);
  if (sections.length === 0) return [mail];
  return sections.map((text) => ({ ...mail, subject: `[combined] ${text.split('\n')[0]}`, text }));
}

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

  const addEntry = (author: typeof mei, report: Submission, entry: object) =>
    settled(author.post(`/reports/${report.id}/entries`, { id: randomUUID(), ...entry }));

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
    sendUpdate: (report: Submission, fields: object) =>
      addEntry(mei, report, { kind: 'update', observedAt: new Date().toISOString(), ...fields }),
    addReviewerEntry: (report: Submission, kind: 'message' | 'note', text: string) =>
      addEntry(rosa, report, { kind, text }),
    async closeReport(report: Submission) {
      await rosa.put(`/reports/${report.id}/findings`, { outcome: 'not_found' });
      await settled(clientOf(server.url, rosa.accessToken).move(report, 'queued', 'closed'));
    },
    linkReports: (report: Submission, lead: Submission) =>
      settled(rosa.put(`/reports/${report.id}/lead`, { leadId: lead.id })),
    letMinutesPass: (minutes: number) => settled(server.hurry(minutes * 60_000)),
    mailsAbout: ({ refCode }: Submission, { email } = rosa) =>
      server.mail.received
        .flatMap(splitMail)
        .filter(({ to, text }) => to === email && text.includes(refCode)),
    /** Blocks every outgoing mail until `release`, as a mail server that hangs would. */
    blockMail() {
      const { send } = server.context.mailer;
      let unblock!: () => void;
      const unblocked = new Promise<void>((resolve) => (unblock = resolve));
      const sendSpy = vi.spyOn(server.context.mailer, 'send');
      sendSpy.mockImplementation((mail) => unblocked.then(() => send(mail)));
      onTestFinished(unblock);
      return {
        countBlocked: () => sendSpy.mock.calls.length,
        release() {
          sendSpy.mockRestore();
          unblock();
          return server.jobsSettled();
        },
      };
    },
  };
}

/** "Update · Dead", from a whole subject line. */
export const headlineOf = ({ subject }: { subject: string }) => /\] (.*?):/.exec(subject)?.[1];
