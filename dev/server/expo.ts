import { execa, type Options } from 'execa';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs Expo's command line in a project's folder, with no telemetry, account or download. */
export function runExpo(project: string, args: string[], options: Options = {}) {
  return execa('expo', args, {
    ...options,
    cwd: path.resolve(ROOT, project),
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
