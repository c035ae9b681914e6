import type { ServerContext } from '../context';
import { createDatabase, openPool } from '../db/database';
import { MAIL_CONNECTIONS } from '../mail/mailer';
import type { LaneName } from './job';
import { JOBS } from './job-list';
import { startLane } from './lane';
import { repeat } from './repeat';
import {
  UPKEEP_INTERVAL_MS,
  capRetryDelays,
  recordHeartbeats,
  unlockJobsOfDeadWorkers,
} from './upkeep';

const LANES: Record<LaneName, { concurrency: number; carriesAlerts: boolean }> = {
  main: { concurrency: 2, carriesAlerts: true },
  mail: { concurrency: MAIL_CONNECTIONS.alerts, carriesAlerts: true },
  push: { concurrency: 16, carriesAlerts: true },
  accounts: { concurrency: MAIL_CONNECTIONS.accounts, carriesAlerts: false },
  photos: { concurrency: 1, carriesAlerts: false },
};
/** Each lane keeps one connection for LISTEN, and they share two to fetch and complete jobs. */
const QUEUE_POOL_SIZE = Object.keys(LANES).length + 2;
const ALERT_POOL_SIZE = 3;

export async function startWorker(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const { logger, settings } = context;
  const queuePool = openPool(settings, QUEUE_POOL_SIZE, logger);
  // Alerts have their own connections, so no number of slow requests can delay one.
  const db = createDatabase(openPool(settings, ALERT_POOL_SIZE, logger));
  const lanes = Object.entries(LANES).map(([name, { concurrency, carriesAlerts }]) =>
    startLane({
      context: carriesAlerts ? { ...context, db } : context,
      pool: queuePool,
      jobs: JOBS.filter(({ lane }) => lane === name),
      concurrency,
    }),
  );

  const getWorkerIds = () => lanes.flatMap((lane) => lane.getWorkerIds());
  const alertJobNames = JOBS.filter(({ lane }) => LANES[lane].carriesAlerts).map(
    ({ name }) => name,
  );
  // The health check must find a heartbeat as soon as the server listens.
  await recordHeartbeats(db, getWorkerIds());
  const stopUpkeep = repeat(UPKEEP_INTERVAL_MS, logger, async () => {
    await recordHeartbeats(db, getWorkerIds());
    await unlockJobsOfDeadWorkers(db);
    await capRetryDelays(db, alertJobNames);
  });

  return {
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      await stopUpkeep();
      await Promise.all([queuePool.end(), db.destroy()]);
    },
  };
}
