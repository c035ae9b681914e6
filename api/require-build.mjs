// Preloaded by `npm start` and `npm run admin`, whose entry points exist only after a build.
import { existsSync } from 'node:fs';

if (!existsSync(process.argv[1])) {
  console.error('The server has not been built. Run "npm run build" first.');
  process.exit(1);
}
