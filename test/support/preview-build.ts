import path from 'node:path';
import { ROOT, runExpo } from '../../dev/server/expo';

/** Exports the browser preview and gives its folder. `PREVIEW_BUILD` names an export to reuse. */
export async function buildPreview(): Promise<string> {
  if (!process.env.PREVIEW_BUILD) {
    await runExpo('dev', ['export', '--platform', 'web']);
    process.env.PREVIEW_BUILD = path.join(ROOT, 'dev/dist');
  }
  return process.env.PREVIEW_BUILD;
}
