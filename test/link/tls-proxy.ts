import { once } from 'node:events';
import { request as sendRequest, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from '@tidecall/core/time';
import { getAdapter, type AxiosAdapter } from 'axios';
import { generate } from 'selfsigned';

export const PROTOCOLS = ['HTTP/1.1', 'HTTP/2'] as const;
export type Protocol = (typeof PROTOCOLS)[number];

/** Large enough that flow control never keeps a photo out of the send buffer: the worst case. */
const WINDOW_BYTES = 2 * 1024 * 1024;
const HOP_BY_HOP_HEADERS = ['connection', 'keep-alive', 'transfer-encoding'];

const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  keySize: 2048,
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

function pickForwardedHeaders(headers: IncomingHttpHeaders) {
  return Object.fromEntries(
    Object.entries(headers).filter(
      ([name]) => !name.startsWith(':') && !HOP_BY_HOP_HEADERS.includes(name),
    ),
  );
}

/** Terminates TLS for HTTP/1.1 and HTTP/2, and streams each request to `serverUrl`. */
export async function startTlsProxy(serverUrl: string) {
  const options = { key, cert, allowHTTP1: true, settings: { initialWindowSize: WINDOW_BYTES } };
  const proxy = createSecureServer(options, (request, response) => {
    const { method, url, headers } = request;
    const upstream = sendRequest(serverUrl + url, {
      method,
      headers: pickForwardedHeaders(headers),
    });
    upstream.on('error', () => response.destroy());
    upstream.on('response', (received) => {
      response.writeHead(received.statusCode!, pickForwardedHeaders(received.headers));
      received.pipe(response);
    });
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
  proxy.on('session', (session) => session.setLocalWindowSize(WINDOW_BYTES));
  proxy.on('secureConnection', (socket) => socket.setNoDelay());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `https://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => void proxy.close(),
  };
}

/** An `httpAdapter` that trusts the proxy, reuses connections, and never resumes a TLS session. */
export function createTlsAdapter(protocol: Protocol): AxiosAdapter {
  const connection =
    protocol === 'HTTP/2'
      ? { httpVersion: 2 as const, http2Options: { ca: cert, sessionTimeout: MINUTE_MS } }
      : { httpsAgent: new Agent({ ca: cert, keepAlive: true, maxCachedSessions: 0 }) };
  return (request) => getAdapter('http')({ ...request, ...connection, proxy: false });
}
