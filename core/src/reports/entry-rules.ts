import type { FieldProblems } from '../errors';
import type { Report, ReportPhoto } from './answer-schemas';
import { applyCorrections, isPhotoViewable, listAllPhotos, listUpdates } from './current-report';
import type { EntryRequest, UpdateRequest } from './entry-schemas';
import { MAX_REPORT_AGE_MS, MAX_UPDATES } from './limits';
import { checkObservedAt } from './observed-at';
import { isIncident } from './vocabulary';

export type UpdatePlan = { ok: true; update: UpdateRequest } | { ok: false; fields: FieldProblems };

function planCorrection(report: Report, update: UpdateRequest, now: Date): UpdatePlan {
  const { correctedFields } = update;
  if (!correctedFields) return { ok: true, update };

  const { status } = { ...applyCorrections(report), ...correctedFields };
  if (isIncident(status) && correctedFields.contactPhone === '') {
    return { ok: false, fields: { correctedFields: 'required' } };
  }
  if (correctedFields.observedAt === undefined) return { ok: true, update };

  // The age limit counts from the report's arrival, since the correction may have waited for weeks.
  const maxAgeMs = MAX_REPORT_AGE_MS + now.getTime() - Date.parse(report.receivedAt);
  const time = checkObservedAt(correctedFields.observedAt, now, maxAgeMs);
  if (!time.ok) return { ok: false, fields: { correctedFields: time.reason } };
  const { observedAt } = time;
  return { ok: true, update: { ...update, correctedFields: { ...correctedFields, observedAt } } };
}

/**
 * True if the species must be checked against the group. Other updates skip that check, because a
 * report that 1.0.0 stored may fail it.
 */
export function correctsAnimal(update: Pick<UpdateRequest, 'correctedFields'>): boolean {
  const { group, speciesId } = update.correctedFields ?? {};
  return group !== undefined || speciesId !== undefined;
}

/** True if a restore has lost the update before `entry`, which the phone must send again first. */
export function isOutOfOrder(entries: readonly { id: string }[], entry: EntryRequest): boolean {
  const previousId = entry.kind === 'update' ? entry.previousUpdateId : undefined;
  return previousId !== undefined && !entries.some(({ id }) => id === previousId);
}

/** Checks a new update against `report`, and gives it with a slightly fast clock corrected. */
export function planUpdate(report: Report, update: UpdateRequest, now: Date): UpdatePlan {
  if (listUpdates(report).length >= MAX_UPDATES) {
    return { ok: false, fields: { id: 'too_many_updates' } };
  }
  const listedIds = new Set(listAllPhotos(report).map(({ id }) => id));
  if (update.photos.some(({ id }) => listedIds.has(id))) {
    return { ok: false, fields: { photos: 'duplicate_photo' } };
  }
  // No age limit: an update may have waited in the queue, or be sent again after a restore.
  const time = checkObservedAt(update.observedAt, now, Infinity);
  if (!time.ok) return { ok: false, fields: { observedAt: time.reason } };
  return planCorrection(report, { ...update, observedAt: time.observedAt }, now);
}

/** Which of `photos` an update takes off the report: those that it removes or replaces unsent. */
export function listUnlistedPhotoIds(
  photos: readonly ReportPhoto[],
  update: Pick<UpdateRequest, 'photos' | 'removedPhotoIds'>,
): string[] {
  const ids = [
    ...(update.removedPhotoIds ?? []),
    ...update.photos.map(({ replacesId }) => replacesId),
  ];
  return photos
    .filter((photo) => ids.includes(photo.id) && !isPhotoViewable(photo))
    .map(({ id }) => id);
}
