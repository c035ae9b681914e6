// Runs every suite. The preview, which only the journeys need, is exported while the others run.
import { execa } from 'execa';
import { buildPreview } from './support/preview-build';

async function runScript(name: string) {
  const { failed } = await execa('npm', ['run', name], { stdio: 'inherit', reject: false });
  if (failed) process.exitCode = 1;
}

await Promise.all([
  buildPreview(),
  runScript('test:node').then(() => runScript('test:components')),
]);
await runScript('test:journeys');
