import type { ReviewerReport, UpdateEntry } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections, listUpdates } from '@tidecall/core/reports/current-report';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { compareUrgency } from '@tidecall/core/reports/urgency';

/** Changes with the status and with each update, so that either raises the banner again. */
export function getAlertKey(report: ReviewerReport): string {
  return [report.id, applyCorrections(report).status, listUpdates(report).length].join(':');
}

/** The latest update or correction, unless a reviewer has changed the state since it arrived. */
export function findUnhandledUpdate(report: ReviewerReport): UpdateEntry | undefined {
  const update = listUpdates(report).at(-1);
  if (!update) return undefined;
  const isHandled = report.history.some(({ to, at }) => isAcknowledged(to) && at > update.at);
  return isHandled ? undefined : update;
}

/** The reports that can raise the banner, most urgent first. */
export function listBannerReports(
  unanswered: ReviewerReport[],
  recentlyUpdated: ReviewerReport[],
): ReviewerReport[] {
  const candidates = [...unanswered, ...recentlyUpdated.filter(findUnhandledUpdate)];
  // A report that was closed before a restore alerts nobody when its phone sends it again.
  return candidates
    .filter(({ lastKnownState }) => lastKnownState !== 'closed')
    .sort((first, second) => compareUrgency(applyCorrections(first), applyCorrections(second)));
}
