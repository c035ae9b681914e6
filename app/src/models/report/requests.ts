import { listAllPhotos, listUpdates } from '@tidecall/core/reports/current-report';
import type { UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import type { ListedPhoto, Submission } from '@tidecall/core/reports/request-schemas';
import type { DraftPhoto } from '../form/report-form';
import { getSubmittedRecord } from './current-record';
import { findLocalPhoto, toListedPhoto } from './local-photos';
import {
  getQueuedSubmission,
  isQueued,
  listQueuedUpdates,
  type PendingSubmission,
  type StoredReport,
} from './stored-report';
import { createTimeCorrector, type ClockSample } from './time-correction';

/** Sets `replacesId` if the server lists the same file under another id. */
function toSubmittedPhoto(report: StoredReport, photo: DraftPhoto): ListedPhoto {
  const replaced = report.server?.photos.find(
    ({ id }) => id !== photo.id && findLocalPhoto(report, id)?.fileName === photo.fileName,
  );
  return { ...toListedPhoto(photo), replacesId: replaced?.id };
}

/**
 * A resend keeps its revision, so that another phone can tell whether it knows a later one. With an
 * edit it takes the next, which an unconfirmed earlier version of that edit may already have had.
 */
function getResendRevision({ lostCopy }: PendingSubmission): number {
  if (!lostCopy) return 0;
  return lostCopy.isEdited ? lostCopy.revision + 1 : lostCopy.revision;
}

/** The body of `POST /reports`: the queued changes on top of the server's latest revision. */
export function buildSubmission(
  report: StoredReport,
  clockSample: ClockSample | null,
): Submission | null {
  const [pending, submitted] = [getQueuedSubmission(report), getSubmittedRecord(report)];
  if (!pending || !submitted) return null;
  const { changedFields, lostCopy, submissionId } = pending;
  const record = createTimeCorrector(report, clockSample).correctRecord(submitted);
  const unknownValues = Object.entries((lostCopy ?? report.server)?.unknownValues ?? {});
  const baseRevision = report.server?.revision ?? 0;
  return {
    ...record,
    ...Object.fromEntries(unknownValues.filter(([name]) => !(name in changedFields))),
    id: report.id,
    refCode: report.refCode,
    submissionId,
    baseRevision,
    revision: Math.max(baseRevision + 1, getResendRevision(pending)),
    lastKnownState: lostCopy?.state,
    photos: record.photos.map((photo) => toSubmittedPhoto(report, photo)),
  };
}

/** The one update that may be sent now: updates go in order, after the record and its edits. */
export function findNextUpdate(report: StoredReport): UpdateRequest | undefined {
  return report.server && !isQueued(report) ? listQueuedUpdates(report)[0] : undefined;
}

/** The body of `POST /reports/{id}/entries` for the next update. */
export function buildUpdateRequest(
  report: StoredReport,
  clockSample: ClockSample | null,
): UpdateRequest | null {
  const { server } = report;
  const update = findNextUpdate(report);
  if (!update || !server) return null;
  const isWithdrawn = ({ id }: { id: string }) => report.withdrawnPhotoIds.includes(id);
  const { correctFields, correctPhoto, correctTime } = createTimeCorrector(report, clockSample);
  return {
    ...update,
    observedAt: correctTime(update.observedAt).time,
    correctedFields: update.correctedFields && correctFields(update.correctedFields),
    photos: update.photos.filter((photo) => !isWithdrawn(photo)).map(correctPhoto),
    removedPhotoIds: listAllPhotos(server)
      .filter((photo) => isWithdrawn(photo) && photo.stored === 'none')
      .slice(0, MAX_PHOTOS)
      .map(({ id }) => id),
    previousUpdateId: listUpdates(server).at(-1)?.id,
  };
}
