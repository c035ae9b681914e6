import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { Client } from 'pg';

/** A TCP relay on loopback to `target`. */
export async function startSilentRelay(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  const silencedSockets = new WeakSet<Socket>();
  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().on('error', () => undefined);
    source.on('data', (chunk) => silencedSockets.has(source) || destination.write(chunk));
    source.on('end', () => silencedSockets.has(source) || destination.end());
    source.on('close', () => {
      sockets.delete(source);
      if (!silencedSockets.has(source)) destination.destroySoon();
    });
  }
  const server = createServer({ allowHalfOpen: true }, (client) => {
    const upstream = connect({ ...target, allowHalfOpen: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** As in a failover: open connections pass nothing more, not even a close. New ones work. */
    silenceConnections: () => sockets.forEach((socket) => silencedSockets.add(socket)),
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** The same in front of `databaseUrl`. Connect to its `url`. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port, user = '', password, database } = new Client(databaseUrl);
  const relay = await startSilentRelay(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...relay, url: `postgres://${credentials}@127.0.0.1:${relay.port}/${database}` };
}
