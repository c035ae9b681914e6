import { mailLoginChangeJob } from '../accounts/login-change-mail';
import { mailResetCodeJob } from '../accounts/reset-mail';
import { checkReportsJob } from '../alerts/alert-check';
import { LEGACY_JOBS } from '../alerts/legacy-jobs';
import { remindJob } from '../alerts/reminders';
import { REPORTER_PUSH_JOBS } from '../alerts/reporter-push';
import { SEND_JOBS } from '../alerts/send-alerts';
import { photoCleanupJob } from '../photos/photo-cleanup';

/** Names are stored with waiting jobs, so a name must not change between releases. */
export const JOBS = [
  checkReportsJob,
  remindJob,
  ...SEND_JOBS,
  ...LEGACY_JOBS,
  ...REPORTER_PUSH_JOBS,
  mailResetCodeJob,
  mailLoginChangeJob,
  photoCleanupJob,
];
