import { mailResetCodeJob } from '../accounts/reset-mail';
import { checkReportJob, checkReportsJob } from '../alerts/alert-check';
import { LEGACY_JOBS } from '../alerts/legacy-jobs';
import { remindJob } from '../alerts/reminders';
import { reporterPushJob } from '../alerts/reporter-push';
import { SEND_JOBS } from '../alerts/send-alerts';
import { photoCleanupJob } from '../photos/photo-cleanup';

/** Names are stored with waiting jobs, so a name must not change between releases. */
export const JOBS = [
  checkReportJob,
  checkReportsJob,
  remindJob,
  ...SEND_JOBS,
  ...LEGACY_JOBS,
  reporterPushJob,
  mailResetCodeJob,
  photoCleanupJob,
];
