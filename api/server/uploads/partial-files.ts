import { appendFile, mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { ignoreMissing, type DiskQueue } from '../photos/disk-queue';

const WRITER_SUFFIX = '.writer';
const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const UPLOAD_ID_PATTERN = new RegExp(`^(${UUID})_(${UUID})_(\\d{1,15})$`);

/** An upload's id is made of these, so a repeated creation finds the same partial file. */
export interface UploadTarget {
  reportId: string;
  photoId: string;
  length: number;
}

export function formatUploadId({ reportId, photoId, length }: UploadTarget): string {
  return `${reportId}_${photoId}_${length}`;
}

export function parseUploadId(id: string): UploadTarget | undefined {
  const [, reportId, photoId, length] = UPLOAD_ID_PATTERN.exec(id) ?? [];
  return reportId && photoId ? { reportId, photoId, length: Number(length) } : undefined;
}

/**
 * The bytes of unfinished uploads, by upload id. A file beside each names its current writer. That
 * is a fencing token and not a lock, so a dead request or a frozen process never blocks a resume.
 */
export interface PartialFiles {
  listIds(): Promise<string[]>;
  /** Keeps the bytes of a file that exists. */
  create(id: string): Promise<void>;
  getStats(id: string): Promise<{ size: number; mtime: Date } | undefined>;
  setWriter(id: string, writerId: string): Promise<void>;
  /** Returns false, with nothing written, if `writerId` was displaced or the file was removed. */
  write(id: string, writerId: string, offset: number, bytes: Uint8Array): Promise<boolean>;
  read(id: string): Promise<Buffer | undefined>;
  remove(id: string): Promise<void>;
}

export function createPartialFiles(directory: string, runOnDisk: DiskQueue): PartialFiles {
  const getDataPath = (id: string) => join(directory, id);
  const getWriterPath = (id: string) => join(directory, id + WRITER_SUFFIX);

  return {
    async listIds() {
      const names = (await runOnDisk(() => readdir(directory).catch(ignoreMissing))) ?? [];
      return [...new Set(names.map((name) => basename(name, WRITER_SUFFIX)))];
    },
    create: (id) =>
      runOnDisk(async () => {
        await mkdir(directory, { recursive: true });
        await appendFile(getDataPath(id), '');
      }),
    getStats: (id) => runOnDisk(() => stat(getDataPath(id)).catch(ignoreMissing)),
    setWriter: (id, writerId) => runOnDisk(() => writeFile(getWriterPath(id), writerId)),
    write: (id, writerId, offset, bytes) =>
      runOnDisk(async () => {
        const currentWriterId = await readFile(getWriterPath(id), 'utf8').catch(ignoreMissing);
        if (currentWriterId !== writerId) return false;
        const file = await open(getDataPath(id), 'r+').catch(ignoreMissing);
        if (!file) return false;
        // By position, so that a write which races its displacement repeats bytes and leaves no gap.
        const { bytesWritten } = await file
          .write(bytes, 0, bytes.length, offset)
          .finally(() => file.close());
        if (bytesWritten < bytes.length) {
          throw new Error(`PHOTO_DIR took ${bytesWritten} of ${bytes.length} bytes`);
        }
        return true;
      }),
    read: (id) => runOnDisk(() => readFile(getDataPath(id)).catch(ignoreMissing)),
    remove: (id) =>
      runOnDisk(async () => {
        await rm(getDataPath(id), { force: true });
        await rm(getWriterPath(id), { force: true });
      }),
  };
}
