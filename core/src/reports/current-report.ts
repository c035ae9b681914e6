import type { Coordinates } from '../position/coordinates';
import type { Entry, ReportEdit, ReportPhoto, UpdateEntry } from './answer-schemas';
import type { ReportFields } from './report-fields';

interface WithEntries {
  entries: readonly Entry[];
  edits?: readonly ReportEdit[];
}

export function listUpdates({ entries }: WithEntries): UpdateEntry[] {
  return entries.filter((entry) => entry.kind === 'update');
}

/** The last update about the animal or the reporter. A correction is not one. */
export function findLatestUpdate(report: WithEntries): UpdateEntry | undefined {
  return listUpdates(report)
    .filter(({ change }) => change !== 'correction')
    .at(-1);
}

/** An edit can follow a correction only on a report that was sent again after a restore. */
function omitEditedFields(
  { at, correctedFields }: UpdateEntry,
  edits: readonly ReportEdit[] = [],
): Partial<ReportFields> {
  const editedNames: string[] = edits
    .filter((edit) => edit.at > at)
    .flatMap(({ changedFields }) => changedFields);
  return Object.fromEntries(
    Object.entries(correctedFields ?? {}).filter(([name]) => !editedNames.includes(name)),
  );
}

/** `report` with its corrections applied in order. Applying them twice gives the same result. */
export function applyCorrections<Subject extends ReportFields & WithEntries>(
  report: Subject,
): Subject {
  return listUpdates(report).reduce(
    (corrected, update) => ({ ...corrected, ...omitEditedFields(update, report.edits) }),
    report,
  );
}

export interface TrackPoint extends Coordinates {
  accuracyM: number | null;
  locationEstimated: boolean;
  observedAt: string;
}

function getReportedPosition(report: ReportFields & WithEntries): TrackPoint {
  const { lat, lng, accuracyM, locationEstimated, observedAt } = applyCorrections(report);
  return { lat, lng, accuracyM, locationEstimated, observedAt };
}

function listUpdatePositions(updates: UpdateEntry[]): TrackPoint[] {
  return updates.flatMap(({ lat, lng, accuracyM, observedAt }) =>
    lat === null || lng === null
      ? []
      : { lat, lng, accuracyM, locationEstimated: false, observedAt },
  );
}

/** The report's corrected position, then that of each update which has one. */
export function listTrackPoints(report: ReportFields & WithEntries): TrackPoint[] {
  return [getReportedPosition(report), ...listUpdatePositions(listUpdates(report))];
}

/** The position that the reporter gave last, in the report, a correction or an update. */
export function getLatestPosition(report: ReportFields & WithEntries): TrackPoint {
  const reported = getReportedPosition(report);
  return listUpdates(report).reduce((latest, update) => {
    const { lat, lng } = update.correctedFields ?? {};
    const correctsPosition = lat !== undefined || lng !== undefined;
    return listUpdatePositions([update])[0] ?? (correctsPosition ? reported : latest);
  }, reported);
}

/** The report's own photos, then those of its updates. */
export function listAllPhotos(
  report: WithEntries & { photos: readonly ReportPhoto[] },
): ReportPhoto[] {
  return [...report.photos, ...listUpdates(report).flatMap(({ photos }) => photos)];
}

/** Whether `GET /reports/{id}/photos/{photoId}` has a file to serve for `photo`. */
export function isPhotoViewable(photo: Pick<ReportPhoto, 'stored'>): boolean {
  return photo.stored !== 'none';
}
