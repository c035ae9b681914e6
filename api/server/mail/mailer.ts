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

const smtpFailure = z.object({ code: z.string(), responseCode: z.number() }).partial().catch({});

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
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
        const { code, responseCode } = smtpFailure.parse(error);
        throw new Error(`The mail was not sent: ${code} ${responseCode ?? ''}`);
      }
    },
    close: () => transport.close(),
  };
}
