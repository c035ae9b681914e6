import type { Coordinates } from '../position/coordinates';
import { metresBetween } from '../position/distance';
import type { Report } from './answer-schemas';
import { applyCorrections, getLatestPosition, listUpdates } from './current-report';
import { MAX_NEARBY_REPORTS, NEARBY_DISTANCE_M, NEARBY_INTERVAL_MS } from './limits';
import { ANIMAL_GROUPS, type AnimalGroup } from './vocabulary';

type Observation<Time = string> = Coordinates & { observedAt: Time };

/** The groups under which an animal of `group` could also have been reported. */
export function listCompatibleGroups(group: AnimalGroup): readonly AnimalGroup[] {
  return group === 'unknown' ? ANIMAL_GROUPS : [group, 'unknown'];
}

/** Where and when the animal was first seen and, if an update has a position, last seen. */
export function listSearchCentres(report: Report): Observation[] {
  const hasMoved = listUpdates(report).some(({ lat }) => lat !== null);
  return [applyCorrections(report), ...(hasMoved ? [getLatestPosition(report)] : [])];
}

/** The ids of the reports that have a position near one of `centres`, closest in place and time first. */
export function rankNearbyReports(
  centres: readonly Observation[],
  positions: readonly (Observation<Date> & { reportId: string })[],
): string[] {
  const matches = centres.flatMap((centre) =>
    positions.flatMap((position) => {
      const intervalMs = Math.abs(position.observedAt.getTime() - Date.parse(centre.observedAt));
      const intervalRatio = intervalMs / NEARBY_INTERVAL_MS;
      const distanceRatio = metresBetween(centre, position) / NEARBY_DISTANCE_M;
      if (intervalRatio > 1 || distanceRatio > 1) return [];
      return { reportId: position.reportId, separation: intervalRatio + distanceRatio };
    }),
  );
  matches.sort((first, second) => first.separation - second.separation);
  return [...new Set(matches.map(({ reportId }) => reportId))];
}

/**
 * At most MAX_NEARBY_REPORTS ids: `linkedIds` (the lead, then by arrival), then `rankedIds`. Links that
 * would fill the list yield up to half of it, and keep their first id and the newest ones.
 */
export function selectNearbyIds(
  reportId: string,
  linkedIds: readonly string[],
  rankedIds: readonly string[],
): string[] {
  const linked = linkedIds.filter((id) => id !== reportId);
  const unlinked = rankedIds.filter((id) => id !== reportId && !linkedIds.includes(id));
  if (linked.length < MAX_NEARBY_REPORTS)
    return [...linked, ...unlinked].slice(0, MAX_NEARBY_REPORTS);

  const closest = unlinked.slice(0, MAX_NEARBY_REPORTS / 2);
  const newestCount = MAX_NEARBY_REPORTS - closest.length - 1;
  return [...linked.slice(0, 1), ...linked.slice(-newestCount), ...closest];
}
