import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['server/main.ts', 'server/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // `core` is TypeScript source, so it goes into the bundle. Node loads the rest itself.
  external: Object.keys(dependencies).filter((name) => name !== '@tidecall/core'),
  logLevel: 'info',
});
