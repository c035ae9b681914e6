import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const SEGMENT_BYTES = 1400;
const TCP_IP_HEADER_BYTES = 40;

export interface LinkQuality {
  bitsPerSecond: number;
  roundTripMs: number;
}

/** One direction of the link. Its connections take turns, a segment at a time. */
function createWire(
  { bitsPerSecond, roundTripMs }: LinkQuality,
  onSegment: (byteCount: number) => void,
) {
  let freeAt = 0;
  return async function carry(from: Socket, to: Socket) {
    for await (const chunk of from.iterator({ destroyOnReturn: false })) {
      const readyAt = performance.now();
      for (let start = 0; start < chunk.length && !to.destroyed; start += SEGMENT_BYTES) {
        const segment = chunk.subarray(start, start + SEGMENT_BYTES);
        const byteCount = segment.length + TCP_IP_HEADER_BYTES;
        onSegment(byteCount);
        freeAt = Math.max(freeAt, readyAt) + ((byteCount * 8) / bitsPerSecond) * 1000;
        await sleep(Math.max(0, freeAt - performance.now()));
        setTimeout(() => to.write(segment), roundTripMs / 2);
      }
    }
    setTimeout(() => to.end(), roundTripMs / 2);
  };
}

/** A TCP relay to a server on loopback. A new connection costs a round trip, as a handshake does. */
export async function startThrottledLink(serverUrl: string, quality: LinkQuality) {
  let totalBytes = 0;
  const countBytes = (byteCount: number) => (totalBytes += byteCount);
  const [uplink, downlink] = [createWire(quality, countBytes), createWire(quality, countBytes)];
  const cuts = new Set<() => void>();

  const relay = createServer({ allowHalfOpen: true, noDelay: true }, (phone) => {
    const port = Number(new URL(serverUrl).port);
    const server = connect({ host: '127.0.0.1', port, allowHalfOpen: true, noDelay: true });
    function cut() {
      // A reset, because Node's HTTP/2 client reports no error when a connection merely closes.
      if (!phone.destroyed) phone.resetAndDestroy();
      server.destroy();
    }
    cuts.add(cut);
    phone.on('error', cut).on('close', () => cuts.delete(cut));
    server.on('error', cut);
    sleep(quality.roundTripMs)
      .then(() => Promise.all([uplink(phone, server), downlink(server, phone)]))
      .catch(cut);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const drop = () => cuts.forEach((cut) => cut());
  return {
    url: `${new URL(serverUrl).protocol}//127.0.0.1:${(relay.address() as AddressInfo).port}`,
    /** In both directions, with TCP and IP headers. */
    getTotalBytes: () => totalBytes,
    /** Breaks every connection, and loses what was on its way. */
    drop,
    close() {
      relay.close();
      drop();
    },
  };
}
