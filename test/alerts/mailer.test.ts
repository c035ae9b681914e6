import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createMailer, NoSuchMailbox } from '@tidecall/api/server/mail/mailer';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

test.each([
  [550, '5.1.1 <rosa@example.org> does not exist', true],
  [550, '5.7.1 Relaying to <rosa@example.org> denied', false],
  [553, '5.1.8 The sender has no domain', false],
  [450, '4.1.1 Try <rosa@example.org> later', false],
])('"%i %s" ends the tries: %s', async (responseCode, words, isFinal) => {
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
  expect(error instanceof NoSuchMailbox).toBe(isFinal);
  expect(error.message).not.toContain('rosa');
});
