import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { listAlertProblems, type AlertProblem } from './health';

const CHECK_INTERVAL_MS = 2 * SECOND_MS;
const WARNING_INTERVAL_MS = 10 * MINUTE_MS;

export const NOBODY_REACHABLE =
  'No reviewer can be reached by mail or push, so incidents alert nobody. ' +
  'Add one with "npm run admin -- grant-reviewer <user id>".';

const WARNINGS: Record<AlertProblem, string> = {
  alert_late:
    'An alert has reached nobody for 60 seconds. Check the mail server and push gateways.',
  no_worker: 'No job worker is alive, so no alert is being sent.',
  no_reviewer: NOBODY_REACHABLE,
};

/** Logs each alert problem when it begins, and again while it lasts. Returns a function that stops. */
export function startAlertWarnings(context: ServerContext): () => Promise<void> {
  const { logger, push } = context;
  if (!push.ios) logger.warn('No push credentials for iOS (APNS_KEY_FILE). Mail still goes.');
  if (!push.android)
    logger.warn('No push credentials for Android (FCM_KEY_FILE). Mail still goes.');

  const warningTimes = new Map<AlertProblem, number>();
  return repeat(CHECK_INTERVAL_MS, logger, async () => {
    const problems = await listAlertProblems(context);
    for (const problem of warningTimes.keys()) {
      if (problems.includes(problem)) continue;
      warningTimes.delete(problem);
      logger.info({ problem }, 'An alert problem has ended');
    }
    for (const problem of problems) {
      const elapsedMs = performance.now() - (warningTimes.get(problem) ?? -Infinity);
      if (elapsedMs < WARNING_INTERVAL_MS) continue;
      warningTimes.set(problem, performance.now());
      logger.warn({ problem }, WARNINGS[problem]);
    }
  });
}
