import type { SessionState } from '../../features/account/account-state';
import { deliveryOf, stateOf } from '../../features/outbox/delivery';
import type { LocalReport } from '../../features/outbox/local-report';
import type { Standing } from '../../features/report-view/state-badge';

/** The state, except that a report which the server lacks says why. */
export function standingOf(report: LocalReport, session: SessionState): Standing {
  const { stage } = deliveryOf(report, session);
  return stage === 'received' || stage === 'acknowledged' ? stateOf(report) : stage;
}
