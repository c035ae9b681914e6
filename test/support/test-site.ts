import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from './test-database';
import { startTestMailbox } from './test-mailbox';
import { until } from './until';

export type TestSite = Awaited<ReturnType<typeof createTestSite>>;

/** All that a server needs around it: a database, a photo directory and a mail server. */
export async function createTestSite({ isMigrated = true } = {}) {
  const database = await createTestDatabase({ isMigrated });
  const photoDir = await mkdtemp(join(tmpdir(), 'tidecall-photos-'));
  const mail = await startTestMailbox();

  return {
    database,
    photoDir,
    mail,
    environment: {
      DATABASE_URL: database.url,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      PHOTO_DIR: photoDir,
      SMTP_URL: mail.url,
      MAIL_FROM: 'Tidecall <alerts@example.org>',
      HOST: '127.0.0.1',
      PORT: '0',
    },
    /** The storage key of every file in the photo directory. */
    photoFiles: async () =>
      (await readdir(photoDir, { recursive: true })).filter((path) => path.includes('/')).sort(),
    /** Waits until no job is running or due. Those set for later, retries too, stay. */
    jobsSettled: () =>
      until('no job is due', async () => {
        const due = await database.query(
          `select from graphile_worker.jobs
           where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`,
        );
        return due.length === 0;
      }),
    /** Brings waiting jobs and the ends of rate windows that much nearer. */
    async hurry(ms: number) {
      await database.query('update rate_limits set expire = expire - $1', [ms]);
      await database.query(
        `select graphile_worker.reschedule_jobs(
           array[id], run_at => run_at - $1 * interval '1 millisecond'
         ) from graphile_worker.jobs`,
        [ms],
      );
      await database.query(`notify "jobs:insert", '{"count":100}'`);
    },
    /** Skips the wait until the workers of a killed process are presumed dead. */
    expireHeartbeats: () =>
      database.query(
        `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute';
         delete from worker_heartbeats`,
      ),
    async close() {
      await Promise.all([mail.stop(), database.drop(), rm(photoDir, { recursive: true })]);
    },
  };
}
