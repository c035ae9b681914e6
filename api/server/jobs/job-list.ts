import { mailResetCodeJob } from '../accounts/reset-mail';
import { checkIncidentJob } from '../alerts/incident-changes';
import { remindJob } from '../alerts/reminders';
import { mailAlertJob, pushAlertJob } from '../alerts/send-alert';
import { tidyPhotosJob } from '../photos/tidy-photos';

/** Names are stored with waiting jobs, so a name must not change between releases. */
export const JOBS = [
  checkIncidentJob,
  remindJob,
  mailAlertJob,
  pushAlertJob,
  mailResetCodeJob,
  tidyPhotosJob,
];
