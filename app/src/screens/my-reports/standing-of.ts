import type { Standing } from '../../features/report-view/state-badge';
import type { LocalReport } from '../../models/report/stored-report';
import { deliveryOf, stateOf } from '../../models/report/sync-status';
import type { SessionState } from '../../models/session-state';

/** The state, except that a report which the server lacks says why. */
export function standingOf(report: LocalReport, session: SessionState): Standing {
  const { stage } = deliveryOf(report, session);
  return stage === 'received' || stage === 'acknowledged' ? stateOf(report) : stage;
}
