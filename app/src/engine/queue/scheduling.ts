import { SECOND_MS } from '@tidecall/core/time';
import { PRIORITY, isUpload, type Job } from '../../models/report/job';

const URGENT_RECORD_CONCURRENCY = 4;
const DEFAULT_CONCURRENCY = 2;

interface RunningJob {
  job: Job;
  isStalled: boolean;
}

/** How long a job may show no progress before it counts as stalled, and others pass it. */
export function getStallTimeoutMs(job: Job): number {
  return (isUpload(job) ? 15 : 5) * SECOND_MS;
}

/**
 * A slow link is best used for one request at a time, so a job waits for those that are at least as
 * urgent, unless they have stalled. It always waits for a record of its own report.
 */
export function canStartJob(job: Job, runningJobs: RunningJob[]): boolean {
  if (runningJobs.some((other) => other.job.id === job.id)) return false;
  const ahead = runningJobs.filter((other) => other.job.priority <= job.priority);
  if (ahead.some((other) => other.job.reportId === job.reportId && !isUpload(other.job))) {
    return false;
  }
  if (job.priority === PRIORITY.urgentRecord) return ahead.length < URGENT_RECORD_CONCURRENCY;
  const peerCount = ahead.filter((other) => other.job.priority === job.priority).length;
  return ahead.every(({ isStalled }) => isStalled) && peerCount < DEFAULT_CONCURRENCY;
}
