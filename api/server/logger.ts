import { pino, type DestinationStream, type Logger } from 'pino';

/** Only these parts of an error are logged: the rest can hold a row's values or a request's body. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    { timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
