import { finiteNumber } from '@tidecall/core/base-schemas';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { createTransport } from 'nodemailer';
import * as v from 'valibot';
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

/** The concurrency of each lane that sends mail. The pool holds their sum, so neither waits. */
export const MAIL_CONNECTIONS = { alerts: 5, accounts: 2 };

/** The mailbox is unknown or disabled, so a retry cannot succeed. */
export class NoSuchMailbox extends Error {}

export function ignoreMissingMailbox(error: unknown): void {
  if (!(error instanceof NoSuchMailbox)) throw error;
}

/** Any other 5xx reply. A retry succeeds only after someone has corrected a configuration. */
export class MailRejected extends Error {}

// Only these enhanced status codes blame the recipient. A bare 550 can be a relay that is set up wrongly.
const BAD_RECIPIENT = /^5\d\d[ -]5\.(1\.([123]|10)|2\.1)\b/;

const smtpFailure = v.fallback(
  v.partial(v.object({ code: v.string(), responseCode: finiteNumber, response: v.string() })),
  {},
);

/** Leaves out the server's own text, which quotes the address: a job's error is logged and stored. */
function translateSmtpError(error: unknown): Error {
  const { code, responseCode, response = '' } = v.parse(smtpFailure, error);
  if (BAD_RECIPIENT.test(response)) return new NoSuchMailbox('no such mailbox');
  const message = `The mail was not sent: ${code} ${responseCode ?? ''}`;
  return responseCode && responseCode >= 500 ? new MailRejected(message) : new Error(message);
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    maxConnections: MAIL_CONNECTIONS.alerts + MAIL_CONNECTIONS.accounts,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    // A server may keep a mail and be slow to confirm it. Each retry would then be another copy.
    socketTimeout: 2 * MINUTE_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ from: MAIL_FROM, ...mail });
      } catch (error) {
        throw translateSmtpError(error);
      }
    },
    close: () => transport.close(),
  };
}
