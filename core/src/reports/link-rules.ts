import { isAcknowledged, listStepsBetween, type PlannedStep } from './state-machine';
import { isLiveIncident, type State, type Status } from './vocabulary';

/** `status` is the one after the latest correction. */
interface Linkable {
  id: string;
  leadId: string | null;
  state: State;
  status: Status;
}

export type LinkPlan<Member> =
  | { ok: true; lead: Member; newFollowers: Member[] }
  | { ok: false; reason: 'invalid' | 'link_loop' | 'lead_closed' };

/**
 * What linking `report` to the report `targetId` does. Links are one level deep: a linked target
 * stands for its lead, and `report` brings its own followers. `members` holds both animals' reports.
 */
export function planLink<Member extends Linkable>(
  report: Member,
  targetId: string,
  members: readonly Member[],
): LinkPlan<Member> {
  const target = members.find(({ id }) => id === targetId);
  const lead = members.find(({ id }) => id === target?.leadId) ?? target;
  if (!lead) return { ok: false, reason: 'invalid' };
  if (targetId === report.id || lead.id === report.id) return { ok: false, reason: 'link_loop' };
  if (report.leadId === lead.id) return { ok: true, lead, newFollowers: [] };

  const newFollowers = [report, ...members.filter(({ leadId }) => leadId === report.id)];
  const hasOpenLiveIncident = newFollowers.some(
    ({ state, status }) => state !== 'closed' && isLiveIncident(status),
  );
  if (lead.state === 'closed' && hasOpenLiveIncident) return { ok: false, reason: 'lead_closed' };
  return { ok: true, lead, newFollowers };
}

/**
 * The steps that take a report in state `current` to its lead's state, and at least to
 * acknowledged. A response that the lead skipped is skipped too.
 */
export function planLinkSteps(
  current: State,
  lead: { state: State; history: readonly PlannedStep[] },
): PlannedStep[] {
  const target = isAcknowledged(lead.state) ? lead.state : 'acknowledged';
  const isResponseSkipped = lead.history.some(({ to, skipped }) => to === 'responded' && skipped);
  return listStepsBetween(current, target).map((step) => ({
    ...step,
    skipped: step.to === 'responded' && isResponseSkipped,
  }));
}
