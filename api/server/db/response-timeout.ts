import type { Socket } from 'node:net';
import type { Pool } from 'pg';

/**
 * Destroys a connection of `pool` whose statement gets no response for `timeoutMs`, which fails the
 * statement. pg's own `query_timeout` leaves the socket open, and TCP takes minutes to give up.
 */
export function enforceResponseTimeout(pool: Pool, timeoutMs: number): void {
  const lastResponseTimes = new Map<Socket, number>();

  /** A failover silences every connection, but one that is idle or only listens would not notice. */
  function destroySilentSockets(timedOutSocket: Socket) {
    for (const [socket, lastResponseTime] of lastResponseTimes) {
      if (socket === timedOutSocket || performance.now() - lastResponseTime > timeoutMs / 2) {
        socket.destroy(new Error(`Connection terminated: no response in ${timeoutMs} ms`));
      }
    }
  }

  pool.on('connect', (client) => {
    const socket = client.connection.stream as Socket;
    let answeredByteCount = 0;
    function recordResponse() {
      answeredByteCount = socket.bytesWritten;
      lastResponseTimes.set(socket, performance.now());
    }

    recordResponse();
    client.on('drain', recordResponse);
    socket.on('close', () => lastResponseTimes.delete(socket));
    socket.setTimeout(timeoutMs).on('timeout', () => {
      if (socket.bytesWritten > answeredByteCount) destroySilentSockets(socket);
    });
  });
}
