import { access, constants, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { OperatorError } from '../operator-error';

/** A key is `<folder>/<name>`, and each report has a folder of its own. */
export interface PhotoStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Removes all else in the folder, half-written files too, and the folder if nothing is kept. */
  keepOnly(folder: string, keys: string[]): Promise<void>;
}

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export async function openPhotoDirectory(root: string): Promise<PhotoStore> {
  await mkdir(root, { recursive: true, mode: 0o700 })
    .then(() => access(root, constants.W_OK))
    .catch((error: Error) => {
      throw new OperatorError(`PHOTO_DIR must be a directory to write in: ${error.message}.`);
    });
  const remove = (path: string) => rm(join(root, path), { recursive: true, force: true });

  return {
    async put(key, jpeg) {
      await mkdir(dirname(join(root, key)), { recursive: true });
      await writeFileAtomic(join(root, key), jpeg);
    },
    get: (key) => readFile(join(root, key)).catch(ignoreMissing),
    async keepOnly(folder, keys) {
      if (keys.length === 0) return remove(folder);
      const names = (await readdir(join(root, folder)).catch(ignoreMissing)) ?? [];
      const strays = names.map((name) => `${folder}/${name}`).filter((key) => !keys.includes(key));
      await Promise.all(strays.map(remove));
    },
  };
}
