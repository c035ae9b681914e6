import {
  findUpdatedPosition,
  includesCoordinate,
  listUpdatesSincePinEdit,
  type TrackPoint,
} from '@tidecall/core/reports/current-report';
import { getQueuedSubmission, listQueuedUpdates, type StoredReport } from './stored-report';

/**
 * The update's position that the team sees, or will see once the queue is empty. Undefined if the
 * record's own position is the latest.
 */
export function findLocalUpdatedPosition(report: StoredReport): TrackPoint | undefined {
  const { server } = report;
  const queuedFields = getQueuedSubmission(report)?.changedFields ?? {};
  const hasQueuedPinEdit = includesCoordinate(Object.keys(queuedFields));
  const sentUpdates = server && !hasQueuedPinEdit ? listUpdatesSincePinEdit(server) : [];
  return findUpdatedPosition([...sentUpdates, ...listQueuedUpdates(report)]);
}
