import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createMailer, MailRejected, NoSuchMailbox } from '@tidecall/api/server/mail/mailer';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

test.each([
  [550, '5.1.1 <rosa@example.org> does not exist', NoSuchMailbox],
  [550, '5.1.10 RESOLVER.ADR.RecipientNotFound', NoSuchMailbox],
  [550, '5.2.1 <rosa@example.org> is disabled', NoSuchMailbox],
  [550, '5.7.1 Relaying to <rosa@example.org> denied', MailRejected],
  [553, '5.1.8 The sender has no domain', MailRejected],
  [554, 'The sender is not verified', MailRejected],
  [450, '4.1.1 Try <rosa@example.org> later', Error],
])('"%i %s" is thrown as %o', async (responseCode, words, expectedClass) => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(words), { responseCode })),
  }).listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
  const mailer = createMailer({ SMTP_URL, MAIL_FROM: 'alerts@example.org' } as any);
  onTestFinished(() => void [mailer.close(), smtp.close()]);

  const mail = { to: 'rosa@example.org', subject: 'Test', text: 'Test' };
  const error = await mailer.send(mail).catch((thrown) => thrown);
  expect(error.constructor).toBe(expectedClass);
  expect(error.message).not.toContain('rosa');
});
