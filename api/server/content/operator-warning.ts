import { HOUR_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { readOperator } from './editions';

export const NO_OPERATOR_WARNING =
  'The content names no operator, so Profile, the privacy notice and password reset give nobody ' +
  'to contact. Set "operator" with "npm run admin -- import-content" (see docs/content.md).';

/** Logs a warning at start-up and hourly while there is no operator. Returns a function that stops. */
export function startOperatorWarning({ db, logger }: ServerContext): () => Promise<void> {
  return repeat(HOUR_MS, logger, async () => {
    if (!(await readOperator(db))) logger.warn(NO_OPERATOR_WARNING);
  });
}
