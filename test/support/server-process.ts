import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { until } from './until';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const SOURCE_NODE_ARGUMENTS = ['--import', 'tsx', 'api/server/main.ts'];

/** Runs the real entry as a child process. `nodeArguments` may name a built one. */
export function spawnServer(
  environment: Record<string, string>,
  nodeArguments = SOURCE_NODE_ARGUMENTS,
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const killWithUs = () => child.kill('SIGKILL');
  process.once('exit', killWithUs);
  const exited = once(child, 'close').then(([code]): number | null => {
    process.off('exit', killWithUs);
    return code;
  });

  return {
    child,
    /** The exit code, or null after a kill. */
    exited,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** The same, once it listens. Give it the `environment` of a test site. */
export async function startServerProcess(...options: Parameters<typeof spawnServer>) {
  const server = spawnServer(...options);
  const url = await until('the server listens', () => {
    if (server.child.exitCode !== null) throw new Error(`The server ended:\n${server.output()}`);
    return /"url":"(http[^"]+)"/.exec(server.output())?.[1];
  });
  return { ...server, url };
}

/** Runs `npm run build`, and gives the `nodeArguments` of what `npm start` runs. */
export async function buildServer(): Promise<string[]> {
  await execa('npm', ['run', 'build'], { cwd: ROOT });
  return ['api/dist/main.js'];
}
