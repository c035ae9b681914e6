import type { ServerContext } from '../context';
import { openPool } from '../db/database';
import { MAIL_CONNECTIONS } from '../mail/mailer';
import type { LaneName } from './job';
import { JOBS } from './job-list';
import { startLane } from './lane';
import { repeat } from './repeat';
import { UPKEEP_INTERVAL_MS, freeJobsOfDeadWorkers, shortenRetryWaits } from './upkeep';

const POOL_SIZE = 6;
const LANES: { name: LaneName; concurrency: number }[] = [
  { name: 'main', concurrency: 2 },
  { name: 'mail', concurrency: MAIL_CONNECTIONS },
  { name: 'push', concurrency: 16 },
];

export function startWorker(context: ServerContext): { stop(): Promise<void> } {
  const { db, logger, settings } = context;
  const pool = openPool(settings.DATABASE_URL, POOL_SIZE, logger);
  const lanes = LANES.map(({ name, concurrency }) => {
    const jobs = JOBS.filter(({ lane }) => lane === name);
    return startLane(context, pool, jobs, concurrency);
  });

  const sendingJobs = JOBS.filter(({ lane }) => lane !== 'main').map(({ name }) => name);
  const stopUpkeep = repeat(UPKEEP_INTERVAL_MS, logger, async () => {
    await freeJobsOfDeadWorkers(
      db,
      lanes.map((lane) => lane.workerId()),
    );
    await shortenRetryWaits(db, sendingJobs);
  });

  return {
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      await stopUpkeep();
      await pool.end();
    },
  };
}
