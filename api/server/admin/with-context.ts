import type { ServerContext } from '../context';

/** Opens the database only once a command runs, so that `--help` needs no settings. */
export type WithContext = (
  work: (context: ServerContext, print: (text: string) => void) => Promise<void>,
) => Promise<void>;
