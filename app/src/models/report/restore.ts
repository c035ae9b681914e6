import type { UpdateEntry } from '@tidecall/core/reports/answer-schemas';
import { listAllPhotos, listUpdates } from '@tidecall/core/reports/current-report';
import type { DraftPhoto } from '../form/report-form';
import { getSubmittedRecord } from './current-record';
import { findLocalPhoto, toListedPhoto } from './local-photos';
import { discardEdits, queueDifference, type ChangeContext } from './reporter-changes';
import {
  createPendingSubmission,
  getLastKnownState,
  type PendingSubmission,
  type PendingUpdate,
  type ServerCopy,
  type StoredReport,
} from './stored-report';
import { omitCorrections } from './updates';

// After a restore from a backup, the phone may hold the last copy. These queue it again.

/** `report.pendingUpdates` less those that `copy` has, after those that the server has lost. */
export function reconcileUpdates(report: StoredReport, copy: ServerCopy | null): PendingUpdate[] {
  const { correctionIds, pendingUpdates, server } = report;
  const listedPhotoIds = copy ? listAllPhotos(copy).map(({ id }) => id) : [];

  function toPendingUpdate({ at, byName, photos, ...fields }: UpdateEntry): PendingUpdate {
    const request = {
      ...fields,
      photos: photos.filter(({ id }) => !listedPhotoIds.includes(id)).map(toListedPhoto),
      lastKnownState: getLastKnownState(report),
    };
    return { request, refusal: null };
  }

  const isMissing = (updateId: string) => !copy?.entries.some(({ id }) => id === updateId);
  // Another phone may have sent its corrections again as part of the record.
  const lostUpdates = (server ? listUpdates(server) : []).filter(
    ({ id, change }) => isMissing(id) && (change !== 'correction' || correctionIds.includes(id)),
  );
  return [
    ...lostUpdates.map(toPendingUpdate),
    ...pendingUpdates.filter(({ request }) => isMissing(request.id)),
  ];
}

/** `report.localPhotos`, after each original that `copy` lists again in place of its re-stamp. */
export function reconcileLocalPhotos(report: StoredReport, copy: ServerCopy): DraftPhoto[] {
  const originals = (report.server?.photos ?? []).flatMap(({ id, replacesId }) => {
    const localPhoto = findLocalPhoto(report, id);
    const original = copy.photos.find((photo) => photo.id === replacesId);
    return localPhoto && original ? { ...localPhoto, ...toListedPhoto(original) } : [];
  });
  return [...originals, ...report.localPhotos];
}

/** Turns a refused edit back into an unsubmitted one, so that it does not block the record. */
function unsubmitRefusedEdit(report: StoredReport): StoredReport {
  return { ...discardEdits(report), form: report.form };
}

function createResubmission(
  { pending, server, wasClosed }: StoredReport,
  { createId, now }: ChangeContext,
): PendingSubmission {
  const lostCopy = server && {
    revision: server.revision,
    state: wasClosed ? 'closed' : server.state,
    unknownValues: server.unknownValues,
    isEdited: pending !== null,
  };
  return {
    ...(pending ?? createPendingSubmission(createId(), now.toISOString())),
    lostCopy: pending?.lostCopy ?? lostCopy,
  };
}

/** Queues all of a report that the server no longer has. Its corrections become part of the record. */
export function requeueReport(stored: StoredReport, context: ChangeContext): StoredReport {
  if (!stored.server) return stored;
  const report = unsubmitRefusedEdit(stored);
  return {
    ...report,
    server: null,
    pending: { ...createResubmission(report, context), initialRecord: getSubmittedRecord(report) },
    pendingUpdates: omitCorrections(reconcileUpdates(report, null)),
    photoFaults: [],
    photosStoredAt: null,
  };
}

/** Undoes another phone's lost re-stamps: this one has no file to put in the original's place. */
function keepOriginalPhotos(report: StoredReport, copy: ServerCopy): StoredReport {
  if (!report.server) return report;
  const photos = report.server.photos.map((photo) => {
    const original = copy.photos.find(({ id }) => id === photo.replacesId);
    return original && !findLocalPhoto(report, photo.id) ? original : photo;
  });
  return { ...report, server: { ...report.server, photos } };
}

/** Queues the edits that `copy`, an earlier revision than the phone knows, has lost. */
export function requeueRevisions(
  stored: StoredReport,
  copy: ServerCopy,
  context: ChangeContext,
): StoredReport {
  const report = unsubmitRefusedEdit(stored);
  const pendingUpdates = omitCorrections(reconcileUpdates(report, copy));
  const resubmission = { ...createResubmission(report, context), initialRecord: null };
  const target = keepOriginalPhotos(report, copy);
  return queueDifference({ ...report, server: copy, pendingUpdates }, target, resubmission);
}
