import express from 'express';
import { once } from 'node:events';
import { request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** Serves an exported preview, with `/api` passed on to the server for as long as `link.up`. */
export async function servePreview(folder: string, apiUrl?: string) {
  const link = { up: true };
  const site = express()
    .use('/api', (incoming, outgoing) => {
      if (!link.up || !apiUrl) return void incoming.socket.destroy();
      const { method, headers } = incoming;
      const onward = request(apiUrl + incoming.url, { method, headers, agent: false }, (answer) => {
        pipeline(answer, outgoing.writeHead(answer.statusCode ?? 502, answer.headers), () => {});
      });
      incoming.pipe(onward).on('error', () => outgoing.destroy());
      outgoing.on('close', () => onward.destroy());
    })
    .use(express.static(folder, { dotfiles: 'allow' }))
    .use((_, response) => response.sendFile('index.html', { root: folder }))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');
  return {
    url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    link,
    close: () => site.close().closeAllConnections(),
  };
}
