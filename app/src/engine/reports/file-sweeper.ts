import type { Database } from '../../services/database/database';
import type { PhotoFiles } from '../../services/files/photo-files';
import { selectReferencedFileNames } from './report-table';

/** Removes photo files that no report refers to. A failure is left for the next launch's sweep. */
export interface FileSweeper {
  /** The device's files. One kept through here is safe from `sweep` before its draft is saved. */
  files: PhotoFiles;
  release(names: string[]): Promise<void>;
  /** Removes what earlier launches left: abandoned captures and photos taken off a report. */
  sweep(): Promise<void>;
  /** Also removes those kept in this launch. Call it only when no capture can be in progress. */
  purge(): Promise<void>;
}

export function createFileSweeper(database: Database, files: PhotoFiles): FileSweeper {
  const keptSinceLaunch = new Set<string>();

  async function removeUnreferenced(names: string[]) {
    if (names.length === 0) return;
    const referenced = await selectReferencedFileNames(database);
    for (const name of names) if (!referenced.has(name)) await files.remove(name);
  }

  return {
    files: {
      ...files,
      keep(temporaryUri, name) {
        keptSinceLaunch.add(name);
        return files.keep(temporaryUri, name);
      },
    },
    release: (names) => removeUnreferenced(names).catch(() => undefined),
    sweep: () =>
      files
        .list()
        .then((names) => removeUnreferenced(names.filter((name) => !keptSinceLaunch.has(name))))
        .catch(() => undefined),
    purge: async () => removeUnreferenced(await files.list()),
  };
}
