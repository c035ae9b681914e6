import type { Species } from '../content/schemas';
import type { ReviewerReport } from './answer-schemas';
import { isAcknowledged } from './state-machine';
import {
  isIncident,
  isLiveIncident,
  type AnimalGroup,
  type Setting,
  type SpeciesHint,
  type Status,
  type UpdateChange,
} from './vocabulary';

/** A report with its corrections applied, or a form that is still being filled in. */
export interface ResponseSubject {
  status: Status;
  group: AnimalGroup | null;
  setting: Setting | null;
  speciesHint: SpeciesHint | null;
  entries?: readonly { kind: string; change?: UpdateChange | null }[];
}

export type ResponseReason =
  'incident' | 'seems_dead' | SpeciesHint | 'rare_species' | 'turtle_ashore';

/** Why the team must respond; undefined for an ordinary sighting. `species` is the one reported. */
export function getResponseReason(
  report: ResponseSubject,
  species: Pick<Species, 'presence'> | undefined,
): ResponseReason | undefined {
  if (isIncident(report.status)) return 'incident';
  if (report.entries?.some(({ change }) => change === 'seems_dead')) return 'seems_dead';
  if (report.group === 'turtle' && report.setting === 'shore') return 'turtle_ashore';
  if (report.speciesHint) return report.speciesHint;
  return species?.presence === 'rare' ? 'rare_species' : undefined;
}

/** Whether a report alerts the team, shows under "To answer" and suggests the call. */
export function needsResponse(
  report: ResponseSubject,
  species: Pick<Species, 'presence'> | undefined,
): boolean {
  return getResponseReason(report, species) !== undefined;
}

type RankedReport = Pick<ReviewerReport, 'status' | 'state' | 'needsResponse'>;

/**
 * 0 is the most urgent. Live incidents come first, then whatever else needs a response, then the
 * rest. Within each, a report that nobody has acknowledged comes first.
 */
export function getUrgencyRank(report: RankedReport): number {
  const acknowledgedOffset = isAcknowledged(report.state) ? 1 : 0;
  if (isLiveIncident(report.status)) return acknowledgedOffset;
  return (report.needsResponse ? 2 : 4) + acknowledgedOffset;
}

/** The order of `GET /reports?order=urgency`: by rank, then the longest wait. Takes corrected reports. */
export function compareUrgency(
  first: RankedReport & { receivedAt: string },
  second: RankedReport & { receivedAt: string },
): number {
  return (
    getUrgencyRank(first) - getUrgencyRank(second) ||
    Date.parse(first.receivedAt) - Date.parse(second.receivedAt)
  );
}
