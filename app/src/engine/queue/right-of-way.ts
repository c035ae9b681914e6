import { SECOND_MS } from '@tidecall/core/time';
import { RANK, type Job } from '../../models/report/job';

const INCIDENT_RECORDS_ABREAST = 4;
const OTHERS_ABREAST = 2;

interface InFlight {
  job: Job;
  /** It has shown no progress for `patienceMs`, so it may be stuck. */
  isQuiet: boolean;
}

export const isUpload = ({ rank }: Job) => rank >= RANK.preview;

/** How long a job may show no progress before other reports go round it. */
export function patienceMs(job: Job): number {
  return (isUpload(job) ? 30 : 5) * SECOND_MS;
}

/**
 * A thin link is best spent on one thing at a time, so a job waits for those that are at least as
 * urgent. It never waits for a less urgent one, nor for another report's that has gone quiet.
 */
export function mayStart(job: Job, inFlight: InFlight[]): boolean {
  if (inFlight.some((other) => other.job.id === job.id)) return false;
  const ahead = inFlight.filter((other) => other.job.rank <= job.rank);
  if (ahead.some((other) => other.job.reportId === job.reportId)) return false;
  if (job.rank === RANK.incidentRecord) return ahead.length < INCIDENT_RECORDS_ABREAST;
  const abreast = ahead.filter((other) => other.job.rank === job.rank);
  return ahead.every(({ isQuiet }) => isQuiet) && abreast.length < OTHERS_ABREAST;
}
