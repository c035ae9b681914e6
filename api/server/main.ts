import { once } from 'node:events';
import { exitWith } from './operator-error';
import { FONTCONFIG_FILE } from './paths';
import { realParts } from './real-parts';
import { readSettings } from './settings';
import { startServer } from './start-server';

const EXIT_TIMEOUT_MS = 3000;

async function main() {
  // Libraries write to stderr too. On a full disk, its unhandled error would end the process.
  process.stderr.on('error', () => undefined);
  // Overrides the host's fontconfig, whose hinting settings would change the rendered stamp.
  process.env.FONTCONFIG_FILE = FONTCONFIG_FILE;
  const settings = readSettings(process.env);
  const parts = await realParts(settings);
  const server = await startServer(settings, parts);
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  parts.logger.info({ url: server.url }, 'Listening');

  await stopAsked;
  parts.logger.info('Finishing the requests in flight');
  await server.close();
  // A thread that is stuck on a hung disk keeps the process alive, and blocks `process.exit` too.
  setTimeout(() => process.kill(process.pid, 'SIGKILL'), EXIT_TIMEOUT_MS).unref();
}

await main().catch(exitWith);
