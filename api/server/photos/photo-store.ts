import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rm,
  rmdir,
  stat,
  statfs,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@tidecall/core/time';
import writeFileAtomic from 'write-file-atomic';
import { MAX_PHOTO_BYTES } from '../limits/sizes';
import { OperatorError } from '../operator-error';
import { createPartialFiles, type PartialFiles } from '../uploads/partial-files';
import { createDiskQueue, ignoreMissing } from './disk-queue';

const DISK_TIMEOUT_MS = 10 * SECOND_MS;
const STARTUP_WAIT_MS = SECOND_MS;
/** The largest upload, and its stamped copy. */
const MIN_FREE_BYTES = 2 * MAX_PHOTO_BYTES;

/** A key is `<reportId>/<name>`. Every method rejects with a 503 if the disk fails or hangs. */
export interface PhotoStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  has(key: string): Promise<boolean>;
  /** Half-written files too. */
  listKeys(reportId: string): Promise<string[]>;
  remove(key: string): Promise<void>;
  removeDirectoryIfEmpty(reportId: string): Promise<void>;
  /** Rejects if the disk is full or read-only. */
  assertWritable(): Promise<void>;
  partialFiles: PartialFiles;
}

/** Throws only if `root` can never be a directory. Incidents must flow while the disk is faulty. */
async function validateRoot(root: string): Promise<void> {
  const creation = mkdir(root, { recursive: true, mode: 0o700 }).then(
    () => undefined,
    (error: NodeJS.ErrnoException) => error,
  );
  const error = await Promise.race([creation, delay(STARTUP_WAIT_MS, undefined, { ref: false })]);
  if (error?.code === 'EEXIST' || error?.code === 'ENOTDIR') {
    throw new OperatorError(`PHOTO_DIR must be a directory: ${error.message}.`);
  }
}

export async function openPhotoDirectory(
  root: string,
  { timeoutMs = DISK_TIMEOUT_MS, minFreeBytes = MIN_FREE_BYTES } = {},
): Promise<PhotoStore> {
  await validateRoot(root);
  const runOnDisk = createDiskQueue(timeoutMs);

  return {
    put: (key, jpeg) =>
      runOnDisk(async () => {
        await mkdir(dirname(join(root, key)), { recursive: true });
        await writeFileAtomic(join(root, key), jpeg);
      }),
    get: (key) => runOnDisk(() => readFile(join(root, key)).catch(ignoreMissing)),
    async has(key) {
      const stats = await runOnDisk(() => stat(join(root, key)).catch(ignoreMissing));
      return stats !== undefined && stats.size > 0;
    },
    async listKeys(reportId) {
      const names = await runOnDisk(() => readdir(join(root, reportId)).catch(ignoreMissing));
      return (names ?? []).map((name) => `${reportId}/${name}`);
    },
    remove: (key) => runOnDisk(() => rm(join(root, key), { recursive: true, force: true })),
    removeDirectoryIfEmpty: (reportId) =>
      runOnDisk(() =>
        rmdir(join(root, reportId)).catch((error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOTEMPTY') ignoreMissing(error);
        }),
      ),
    assertWritable: () =>
      runOnDisk(async () => {
        await mkdir(root, { recursive: true, mode: 0o700 });
        await access(root, constants.W_OK);
        const { bavail, bsize } = await statfs(root);
        const freeBytes = bavail * bsize;
        if (freeBytes < minFreeBytes) {
          throw new Error(`PHOTO_DIR has ${freeBytes} bytes free, and needs ${minFreeBytes}`);
        }
      }),
    partialFiles: createPartialFiles(join(root, 'uploads'), runOnDisk),
  };
}
