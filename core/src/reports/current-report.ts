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

/** An update that the server has stored, or one that is still on the phone. */
type PositionSource = Pick<
  UpdateEntry,
  'lat' | 'lng' | 'accuracyM' | 'observedAt' | 'correctedFields'
>;

function listUpdatePositions(updates: PositionSource[]): TrackPoint[] {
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

export function includesCoordinate(fieldNames: readonly string[]): boolean {
  return fieldNames.includes('lat') || fieldNames.includes('lng');
}

/** The updates that were stored after the last edit of the report's coordinates. */
export function listUpdatesSincePinEdit(report: WithEntries): UpdateEntry[] {
  const pinEdits = report.edits?.filter(({ changedFields }) => includesCoordinate(changedFields));
  return listUpdates(report).filter(({ at }) => !pinEdits?.some((edit) => edit.at > at));
}

/** The last position in `updates`. Undefined if there is none, or a later correction moves the pin. */
export function findUpdatedPosition(updates: PositionSource[]): TrackPoint | undefined {
  const correctionIndex = updates
    .map(({ correctedFields }) => includesCoordinate(Object.keys(correctedFields ?? {})))
    .lastIndexOf(true);
  return listUpdatePositions(updates.slice(Math.max(0, correctionIndex))).at(-1);
}

/** The position that the reporter gave last, in the report, an edit, a correction or an update. */
export function getLatestPosition(report: ReportFields & WithEntries): TrackPoint {
  return findUpdatedPosition(listUpdatesSincePinEdit(report)) ?? getReportedPosition(report);
}

/** The report's own photos, then those that its corrections added. */
export function listCorrectedPhotos(
  report: WithEntries & { photos: readonly ReportPhoto[] },
): ReportPhoto[] {
  const corrections = listUpdates(report).filter(({ change }) => change === 'correction');
  return listAllPhotos({ photos: report.photos, entries: corrections });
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
