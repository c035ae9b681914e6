import { open, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { apiClient } from '../support/api-client';
import type { Person } from '../support/cast';
import type { TestSite } from '../support/test-site';

/** More than libuv has threads. */
const READS_PER_SERVER = 8;
const READ_START_DELAY_MS = 500;

/**
 * Blocks the disk threads of each server in the kernel, as a hung mount does, but with no privilege:
 * one photo becomes a FIFO, and `reviewer` requests it. Returns a function that ends the fault.
 */
export async function hangDisk(site: TestSite, serverUrls: string[], reviewer: Person) {
  const [photo] = await site.database.query(
    `select report_id, id, storage_key from report_photos where stored = 'full' limit 1`,
  );
  const path = join(site.photoDir, photo.storage_key);
  const backupPath = join(site.photoDir, 'original.jpg');
  await rename(path, backupPath);
  await execa('mkfifo', [path]);
  const reads = serverUrls.flatMap((url) =>
    Array.from({ length: READS_PER_SERVER }, () =>
      apiClient(url, reviewer.accessToken).get(`/reports/${photo.report_id}/photos/${photo.id}`),
    ),
  );
  const readsSettled = Promise.allSettled(reads);
  await sleep(READ_START_DELAY_MS);

  return async function restoreDisk() {
    const fifo = await open(path, 'r+');
    await rename(backupPath, path);
    await fifo.close();
    await readsSettled;
  };
}
