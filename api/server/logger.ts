import type { Writable } from 'node:stream';
import { pino, type DestinationStream, type Logger } from 'pino';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** Only these parts of an error are logged: the rest can hold a row's values or a request's body. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

/**
 * Drops the lines that `stream` cannot take, as when its disk is full or its reader has stalled.
 * pino's default destination throws on the first and blocks the process on the second.
 */
export function createLossyDestination(stream: Writable): DestinationStream {
  stream.on('error', () => undefined);
  return {
    write(line) {
      if (stream.writableLength < MAX_BUFFERED_BYTES) stream.write(line);
    },
  };
}

const standardOutput = createLossyDestination(process.stdout);

export function createLogger(destination = standardOutput): Logger {
  return pino(
    { timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
