import { exitWith } from '@tidecall/api/server/operator-error';
import { createRequire } from 'node:module';
import { startDevBackend } from './dev-backend';
import { runExpo } from './expo';
import { printWelcome, runUntilStopped } from './terminal';

// lan-network exports only a CommonJS entry.
const { lanNetwork }: typeof import('lan-network') = createRequire(import.meta.url)('lan-network');

async function main() {
  const backend = await startDevBackend({ host: '0.0.0.0' });
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
  const apiUrl = `http://${host}:${backend.port}`;
  printWelcome({ API: apiUrl, 'Caught mail': backend.inboxUrl });
  const expo = runExpo('app', ['start', '--lan'], {
    env: { TIDECALL_BUILD: 'development', TIDECALL_API_URL: apiUrl },
    stdio: 'inherit',
    reject: false,
  });
  await runUntilStopped(expo, backend);
}

await main().catch(exitWith);
