import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6 } from 'node:net';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

// A new connection costs a phone at sea several slow round trips.
const KEEP_ALIVE_MS = 10 * MINUTE_MS;
// An upload is cut when it stalls, not because it is slow.
const STALL_MS = 2 * MINUTE_MS;
const SLOWEST_REQUEST_MS = HOUR_MS;
const CLOSING_GRACE_MS = 25 * SECOND_MS;
const CLOSING_SWEEP_MS = 20;

async function closeGently(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  const sweep = setInterval(() => server.closeIdleConnections(), CLOSING_SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function listen(
  app: RequestListener,
  { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>,
) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: SLOWEST_REQUEST_MS },
    app,
  ).setTimeout(STALL_MS);
  await once(server.listen(PORT, HOST), 'listening').catch((error: Error) => {
    throw new OperatorError(`The server can't ${error.message}.\nSet HOST or PORT to another.`);
  });
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : PORT;
  return {
    url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    close: () => closeGently(server),
  };
}
