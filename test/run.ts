// Runs every suite, as concurrently as their needs allow.
import { execa } from 'execa';
import { buildPreview } from './support/preview-build';

// Compilers make much short-lived garbage, which V8's default 16 MB nursery collects too often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** A buffered script prints when it ends, so that two suites' output does not interleave. */
async function runScript(name: string, { isBuffered = false } = {}) {
  const { failed, all } = await execa('npm', ['run', name], {
    stdio: isBuffered ? 'pipe' : 'inherit',
    all: isBuffered,
    reject: false,
  });
  if (isBuffered) console.log(all);
  if (failed) process.exitCode = 1;
}

/** Both start servers, and together they would exceed PostgreSQL's default connection limit. */
async function runDatabaseSuites() {
  await Promise.all([runScript('test:node'), buildPreview()]);
  await runScript('test:journeys');
}

await Promise.all([runDatabaseSuites(), runScript('test:components', { isBuffered: true })]);
