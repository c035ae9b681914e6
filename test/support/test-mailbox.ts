import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { until } from './until';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** `performance.now()` when the server confirmed it. */
  at: number;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startTestMailbox() {
  const received: CaughtMail[] = [];
  const refused = new Set<string>();
  let server: SMTPServer | undefined;
  let port = 0;
  let confirmationDelayMs = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(refused.has(address) ? new Error(`No mailbox ${address}`) : undefined),
      onData(stream, { envelope }, done) {
        simpleParser(stream, { skipTextToHtml: true }).then(async ({ subject = '', text = '' }) => {
          if (confirmationDelayMs > 0) await sleep(confirmationDelayMs);
          const at = performance.now();
          received.push(
            ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, at })),
          );
          done();
        }, done);
      },
    });
    // A sender that is killed resets its connection.
    server.on('error', () => undefined);
    const socket = server.listen(port, '127.0.0.1');
    await once(socket, 'listening');
    port = (socket.address() as { port: number }).port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    /** Addresses in this set get a 550. */
    refused,
    setConfirmationDelay: (delayMs: number) => void (confirmationDelayMs = delayMs),
    /** The first matching mail, whether it has already arrived or not. */
    waitFor: (matches: (mail: CaughtMail) => boolean, timeoutMs?: number) =>
      until('a matching mail arrives', () => received.find(matches), timeoutMs),
    /** Starts again on the same port. */
    start,
    async stop() {
      const running = server;
      server = undefined;
      if (running) await new Promise<void>((resolve) => running.close(() => resolve()));
    },
  };
}
