import type { ResultPromise } from 'execa';
import type { DevBackend } from './dev-backend';
import { TEST_LOGINS } from './test-logins';

export function printWelcome(addresses: Record<string, string>) {
  const logins = Object.entries(TEST_LOGINS).map(([role, { email, password }]) => [
    `Test ${role}`,
    `${email} / ${password}`,
  ]);
  const lines = [...Object.entries(addresses), ...logins].map(
    ([name = '', value]) => `  ${name.padEnd(15)}${value}`,
  );
  console.log(['', 'Tidecall is running. Ctrl-C ends it.', '', ...lines, ''].join('\n'));
}

/** Ends Expo on a signal, and the backend once Expo has ended. */
export async function runUntilStopped(expo: ResultPromise, backend: DevBackend): Promise<never> {
  let asked = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      asked = true;
      expo.kill();
    });
  }
  const { exitCode = 1 } = await expo;
  await backend.close();
  process.exit(asked ? 0 : exitCode);
}
