import { MINUTE_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { isAnyoneReachable, readReviewers } from './recipients';

const WARNING_INTERVAL_MS = 10 * MINUTE_MS;

export const NOBODY_REACHABLE =
  'No reviewer can be reached by mail or push, so incidents alert nobody. ' +
  'Add one with "npm run admin -- grant-reviewer <user id>".';

/** Logs what keeps alerts from arriving. The function it returns stops the checks. */
export function warnOfAlertGaps(context: ServerContext): () => Promise<void> {
  const { logger, push } = context;
  if (!push.ios) logger.warn('No push credentials for iOS (APNS_KEY_FILE). Mail still goes.');
  if (!push.android)
    logger.warn('No push credentials for Android (FCM_KEY_FILE). Mail still goes.');
  return repeat(WARNING_INTERVAL_MS, logger, async () => {
    if (!isAnyoneReachable(await readReviewers(context))) logger.warn(NOBODY_REACHABLE);
  });
}
