import { SECOND_MS } from '@tidecall/core/time';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export const MAIL_CONNECTIONS = 5;

/** Trying again will not help. */
export class NoSuchMailbox extends Error {}

// Only these enhanced status codes blame the recipient. A bare 550 can be a relay that is set up wrongly.
const BAD_RECIPIENT = /^5\d\d[ -]5\.1\.[123]\b/;

const smtpFailure = z
  .object({ code: z.string(), responseCode: z.number(), response: z.string() })
  .partial()
  .catch({});

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    socketTimeout: 20 * SECOND_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ from: MAIL_FROM, ...mail });
      } catch (error) {
        // A mail server's own words quote the address, and a job's error is logged and stored.
        const { code, responseCode, response = '' } = smtpFailure.parse(error);
        if (BAD_RECIPIENT.test(response)) throw new NoSuchMailbox('no such mailbox');
        throw new Error(`The mail was not sent: ${code} ${responseCode ?? ''}`);
      }
    },
    close: () => transport.close(),
  };
}
