import { metresBetween } from '@tidecall/core/position/distance';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { getUrgencyRank } from '@tidecall/core/reports/urgency';
import { isIncident, isLiveIncident, type State } from '@tidecall/core/reports/vocabulary';
import type { ReportSnapshot, Summary, UpdateSummary } from './summary';

const REALERT_DISTANCE_M = 500;

export type AlertKind = 'new' | 'changed' | 'update' | 'reminder' | 'withdrawn';

/** The latest announcement about a report. */
export interface Announcement {
  /** `suppressed` marks a closed case that was sent again after a restore, and alerted nobody. */
  kind: AlertKind | 'suppressed';
  summary: Summary;
  updateCount: number;
}

/** What one recipient is told about one report. */
export interface DueAlert {
  kind: AlertKind;
  summary: Summary;
  /** Absent on a withdrawal. */
  state?: State;
  /** The reporter's updates that this recipient has not been sent, oldest first. */
  updates: UpdateSummary[];
}

export function isStanding(announcement: Announcement | undefined): boolean {
  return announcement !== undefined && !['withdrawn', 'suppressed'].includes(announcement.kind);
}

export function needsReminder({ state, summary }: ReportSnapshot): boolean {
  return !isAcknowledged(state) && isLiveIncident(summary.status);
}

function needsFirstAlert(
  { summary, state, updates }: ReportSnapshot,
  suppressed: Summary | undefined,
): boolean {
  if (!summary.needsResponse) return false;
  if (suppressed?.needsResponse) return suppressed.status !== summary.status;
  // A sighting stored by 1.0.0 may need a response and never have alerted. Accepting it is no news.
  const isReviewedSighting = !isIncident(summary.status) && isAcknowledged(state);
  return !isReviewedSighting || updates.length > 0;
}

/**
 * Returns the kind of alert that `current` calls for, if any. `current` is undefined once the report
 * is deleted. It is compared with `previous`, not its last revision, so small moves of the pin add up.
 */
export function planAnnouncement(
  previous: Announcement | undefined,
  current: ReportSnapshot | undefined,
): Exclude<AlertKind, 'reminder'> | undefined {
  if (!current) return previous && 'withdrawn';
  if (!previous || previous.kind === 'suppressed') {
    return needsFirstAlert(current, previous?.summary) ? 'new' : undefined;
  }

  const { summary } = current;
  const hasNewUpdates = current.updates.length > previous.updateCount;
  // After acknowledgement, only an update changes a report.
  if (isAcknowledged(current.state) && hasNewUpdates) return 'update';

  const neededResponse = isStanding(previous) && previous.summary.needsResponse;
  if (!neededResponse && summary.needsResponse) return 'new';
  if (neededResponse && !summary.needsResponse && !isAcknowledged(current.state))
    return 'withdrawn';
  if (hasNewUpdates) return 'update';
  if (!neededResponse) return undefined;
  const hasMoved = metresBetween(previous.summary, summary) > REALERT_DISTANCE_M;
  return hasMoved || previous.summary.status !== summary.status ? 'changed' : undefined;
}

/**
 * Merges the `pendingKinds` of one report into the one alert that is true now, if any is.
 * `deliveredUpdateCount` is undefined if no alert about the report has reached the recipient.
 */
export function mergePendingAlerts(
  pendingKinds: AlertKind[],
  current: ReportSnapshot,
  deliveredUpdateCount: number | undefined,
): DueAlert | undefined {
  const { summary, state } = current;
  const updates = current.updates.slice(deliveredUpdateCount);

  function selectKind(): AlertKind | undefined {
    const isFirstNews = deliveredUpdateCount === undefined;
    if (isFirstNews && summary.needsResponse && !isAcknowledged(state)) return 'new';
    if (updates.length > 0) return 'update';
    if (isFirstNews) return 'new';
    if (pendingKinds.includes('changed') || pendingKinds.includes('new')) return 'changed';
    return pendingKinds.includes('reminder') && needsReminder(current) ? 'reminder' : undefined;
  }
  const kind = selectKind();
  return kind && { kind, summary, state, updates };
}

/** False for a withdrawal, and for a closed report unless its reporter has sent an update. */
export function isActionable({ kind, state }: DueAlert): boolean {
  return kind !== 'withdrawn' && (state !== 'closed' || kind === 'update');
}

function getAlertRank(alert: DueAlert): number {
  const { summary, state } = alert;
  return state && isActionable(alert)
    ? getUrgencyRank({ ...summary, state })
    : Number.MAX_SAFE_INTEGER;
}

/** Puts live animals first, and last what needs no action. */
export function compareAlerts(first: DueAlert, second: DueAlert): number {
  return getAlertRank(first) - getAlertRank(second);
}
