import { listUpdates } from '@tidecall/core/reports/current-report';
import type { UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import { MAX_UPDATES } from '@tidecall/core/reports/limits';
import type { DraftPhoto } from '../form/report-form';
import { getSubmittedRecord } from './current-record';
import { getStoredLevel, pruneLocalPhotos, toDraftPhoto, toListedPhoto } from './local-photos';
import { diffFields, findByFileName } from './merge';
import {
  isClosed,
  isQueued,
  listQueuedUpdates,
  type PendingUpdate,
  type StoredReport,
} from './stored-report';

/** The updates that the server has or will get, in order. */
export function listAcceptedUpdates(report: StoredReport) {
  return [...(report.server ? listUpdates(report.server) : []), ...listQueuedUpdates(report)];
}

export function omitCorrections(updates: PendingUpdate[]): PendingUpdate[] {
  return updates.filter(({ request }) => request.change !== 'correction');
}

/** True from Submit until the report is closed or has `MAX_UPDATES`. */
export function canSendUpdate(report: StoredReport): boolean {
  const isSubmitted = report.server !== null || isQueued(report);
  return isSubmitted && !isClosed(report) && listAcceptedUpdates(report).length < MAX_UPDATES;
}

/** `files` gives the file names of the photos that `request` lists. */
export function queueUpdate(
  report: StoredReport,
  request: UpdateRequest,
  files: DraftPhoto[],
): StoredReport {
  const photos = request.photos.map((photo) => toDraftPhoto(photo, files));
  return {
    ...report,
    updateDraft: null,
    pendingUpdates: [...report.pendingUpdates, { request, refusal: null }],
    localPhotos: [...report.localPhotos, ...photos],
  };
}

/** Drops an update that the server refused. Any other may already have arrived. */
export function discardUpdate(report: StoredReport, updateId: string): StoredReport {
  const pendingUpdates = report.pendingUpdates.filter(
    ({ request, refusal }) => request.id !== updateId || !refusal,
  );
  return { ...report, pendingUpdates };
}

/** Replaces `report.pending`, which the server no longer accepts as an edit, with a correction. */
export function convertToCorrection(report: StoredReport): StoredReport {
  const { pending, pendingUpdates, withdrawnPhotoIds } = report;
  const withoutPending = { ...report, pending: null };
  const [base, edited] = [getSubmittedRecord(withoutPending), getSubmittedRecord(report)];
  if (!pending || !base || !edited) return report;

  // The team keeps a photo that it has in full, so a re-stamped copy would be a duplicate.
  const photos = edited.photos.map((photo) => {
    const original = findByFileName(base.photos, photo.fileName);
    return original && getStoredLevel(report, original.id) === 'full' ? original : photo;
  });
  const subtractById = (from: DraftPhoto[], others: DraftPhoto[]) =>
    from.filter(({ id }) => !others.some((other) => other.id === id));
  const addedPhotos = subtractById(photos, base.photos);
  const removedIds = subtractById(base.photos, photos).map(({ id }) => id);
  const correctedFields = diffFields(base, edited);
  const changeCount = addedPhotos.length + removedIds.length + Object.keys(correctedFields).length;
  if (changeCount === 0) return pruneLocalPhotos(withoutPending);

  const request: UpdateRequest = {
    id: pending.submissionId,
    kind: 'update',
    change: 'correction',
    observedAt: pending.submittedAt,
    text: null,
    lat: null,
    lng: null,
    accuracyM: null,
    photos: addedPhotos.map(toListedPhoto),
    correctedFields,
  };
  const index = pendingUpdates.filter(({ request: { id } }) =>
    pending.precedingUpdateIds.includes(id),
  ).length;
  return pruneLocalPhotos({
    ...withoutPending,
    pendingUpdates: [
      ...pendingUpdates.slice(0, index),
      { request, refusal: null },
      ...pendingUpdates.slice(index),
    ],
    correctionIds: [...report.correctionIds, request.id],
    withdrawnPhotoIds: [...withdrawnPhotoIds, ...removedIds],
  });
}
