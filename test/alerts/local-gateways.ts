import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { createApnsGateway } from '@tidecall/api/server/push/apns';
import { createFcmGateway } from '@tidecall/api/server/push/fcm';
import jwt from 'jsonwebtoken';
import { generate } from 'selfsigned';
import { startSilentRelay } from '../support/silent-relay';

interface Answer {
  status: number;
  body?: object | string;
  headers?: Record<string, string>;
}

const PEM = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
} as const;

async function listen(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Records each push, and gives the queued `answers` before it goes back to 200. */
function recorder() {
  const received: { path: string; headers: any; body: any }[] = [];
  const answers: Answer[] = [];
  async function record(request: any, response: any) {
    received.push({ path: request.url, headers: request.headers, body: await json(request) });
    reply(response, answers.shift() ?? { status: 200 });
  }
  return { received, answers, record };
}

function reply(response: any, { status, body, headers }: Answer) {
  const isJson = typeof body === 'object';
  response.writeHead(status, {
    'content-type': isJson ? 'application/json' : 'text/html',
    ...headers,
  });
  response.end(isJson ? JSON.stringify(body) : body);
}

/** The real APNs client, aimed at an HTTP/2 server on loopback. */
export async function startLocalApns(providerOptions = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM });
  const tls = await generate([{ name: 'commonName', value: 'localhost' }], { algorithm: 'sha256' });
  const { received, answers, record } = recorder();
  const server = createSecureServer({ key: tls.private, cert: tls.cert }, record);
  const relay = await startSilentRelay({ host: '127.0.0.1', port: await listen(server) });
  const { port, silenceConnections } = relay;
  const gateway = createApnsGateway('org.example.tidecall', {
    token: { key: privateKey, keyId: 'KEY', teamId: 'TEAM' },
    address: `127.0.0.1:${port}`,
    port,
    ca: [tls.cert],
    ...providerOptions,
  });
  async function close() {
    await gateway.close?.();
    relay.close();
    server.close();
  }
  return { gateway, received, answers, publicKey, silenceConnections, close };
}

/** The real FCM client, with its token exchange and its messages both sent to loopback. */
export async function startLocalFcm() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM });
  const { received, answers, record } = recorder();
  const server = createServer(async (request, response) => {
    if (request.url !== '/token') return record(request, response);
    const assertion = new URLSearchParams(await text(request)).get('assertion')!;
    const { scope } = jwt.verify(assertion, publicKey) as { scope: string };
    reply(response, { status: 200, body: { access_token: scope, expires_in: 3600 } });
  });
  const port = await listen(server);
  const gateway = createFcmGateway(
    { project_id: 'tidecall-test', client_email: 'push@example.org', private_key: privateKey },
    (url, { method, headers, body, signal } = {}) =>
      fetch(`http://127.0.0.1:${port}${new URL(String(url)).pathname}`, {
        method,
        headers,
        body,
        signal,
      }),
  );
  return { gateway, received, answers, close: () => server.close().closeAllConnections() };
}
