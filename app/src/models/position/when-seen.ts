import type { ReportForm } from '../form/report-form';

/** The time of the first photo that has one, else of the report's beginning. */
function suggestedTime({ photos, pinEvidence }: ReportForm): number {
  const undated = pinEvidence.photos.filter(({ isUndated }) => isUndated);
  const first = photos.find(
    (photo) => !undated.some(({ fileName }) => fileName === photo.fileName),
  );
  return first ? Date.parse(first.takenAt) : pinEvidence.begunAt;
}

/** "When seen" follows a change of photos, unless the reporter has corrected it. */
export function whenSeenAfter(before: ReportForm, after: ReportForm): string {
  const isCorrected = Date.parse(before.observedAt) !== suggestedTime(before);
  return isCorrected ? before.observedAt : new Date(suggestedTime(after)).toISOString();
}
