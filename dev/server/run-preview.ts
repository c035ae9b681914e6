import { exitWith, OperatorError } from '@tidecall/api/server/operator-error';
import { STORAGE_KEY_HEADER } from '@tidecall/core/uploads';
import cors from 'cors';
import getPort from 'get-port';
import { startDevBackend } from './dev-backend';
import { runExpo } from './expo';
import { printWelcome, runUntilStopped } from './terminal';

async function main() {
  const port = Number(process.env.PREVIEW_PORT ?? 8081);
  if ((await getPort({ host: 'localhost', port })) !== port) {
    throw new OperatorError(`Port ${port} is in use. Set PREVIEW_PORT to a free one.`);
  }
  const backend = await startDevBackend({
    middleware: [
      cors({
        origin: new RegExp(`^http://(([\\w-]+\\.)?localhost|127\\.0\\.0\\.1):${port}$`),
        exposedHeaders: ['Date', 'Location', 'Retry-After', 'Upload-Offset', STORAGE_KEY_HEADER],
      }),
    ],
  });
  const apiUrl = `http://127.0.0.1:${backend.port}`;
  const expo = runExpo('dev', ['start', '--web', '--localhost', '--port', String(port)], {
    // Headless keeps Expo from downloading a debugger and announcing itself on the network.
    env: { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', ['pipe', 'inherit'], 'inherit'],
    buffer: false,
    reject: false,
  });
  expo.stdout?.on('data', (output) => {
    if (!String(output).includes('Waiting on')) return;
    printWelcome({
      Preview: `http://localhost:${port}`,
      'Second phone': `http://reviewer.localhost:${port}`,
      API: `${apiUrl} (reference at /docs)`,
      'Caught mail': backend.inboxUrl,
    });
  });
  await runUntilStopped(expo, backend);
}

await main().catch(exitWith);
