import { Writable } from 'node:stream';
import { setImmediate as nextTick } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLogger, createLossyDestination } from './logger';

test('a write error, as on a full disk, is not thrown', async () => {
  const stream = new Writable({ write: (_line, _encoding, done) => done(new Error('ENOSPC')) });
  const logger = createLogger(createLossyDestination(stream));
  logger.info('first');
  await nextTick();
  expect(() => logger.info('second')).not.toThrow();
});

test('a stalled reader costs a bounded amount of memory', () => {
  const stream = new Writable({ write: () => undefined });
  const logger = createLogger(createLossyDestination(stream));
  for (let count = 0; count < 100; count++) logger.info('x'.repeat(100_000));
  expect(stream.writableLength).toBeLessThan(5_000_000);
});
