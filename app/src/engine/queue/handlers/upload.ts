import { listAllPhotos } from '@tidecall/core/reports/current-report';
import { improvesOn } from '@tidecall/core/reports/revision-rules';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import type { DraftPhoto } from '../../../models/form/report-form';
import { isUrgent } from '../../../models/report/current-record';
import { PRIORITY } from '../../../models/report/job';
import { findLatestCopy, findLocalPhoto } from '../../../models/report/local-photos';
import { getQueuedSubmission, type StoredReport } from '../../../models/report/stored-report';
import { failedWith } from '../../../services/api/api-error';
import { fetchReport, isRefusal, type JobHandler } from './handler';

export function getFileName(photo: DraftPhoto, kind: PhotoKind): string {
  return kind === 'full' ? photo.fileName : photo.previewFileName;
}

/** Whether a queued edit removes or re-stamps `photo`. */
function isSuperseded(report: StoredReport, { id, fileName }: DraftPhoto): boolean {
  const pending = getQueuedSubmission(report);
  if (!pending) return false;
  const isRestamped = findLatestCopy(report.localPhotos, fileName)?.id !== id;
  return isRestamped || pending.removedFileNames.includes(fileName);
}

/** The ids of the photos that the server lists and lacks as `kind`, and that this phone can send. */
function listUploadablePhotoIds(report: StoredReport, kind: PhotoKind): string[] {
  const { photoFaults, server } = report;
  return (server ? listAllPhotos(server) : []).flatMap(({ id, stored }) => {
    const photo = findLocalPhoto(report, id);
    const hasFault = photoFaults.some((fault) => fault.photoId === id && fault.kind === kind);
    return photo && improvesOn(stored, kind) && !hasFault && !isSuperseded(report, photo) ? id : [];
  });
}

function createUploadHandler(
  kind: PhotoKind,
  priorities: { urgent: number; ordinary: number },
): JobHandler {
  return {
    planJobs: (report) =>
      listUploadablePhotoIds(report, kind).map((subject) => ({
        subject,
        priority: isUrgent(report) ? priorities.urgent : priorities.ordinary,
      })),

    listFileNames: ({ localPhotos, releasedFileNames }) =>
      localPhotos
        .map((photo) => getFileName(photo, kind))
        .filter((fileName) => !releasedFileNames.includes(fileName)),

    async send(report, photoId, { api, onProgress, signal, uploader }) {
      const photo = findLocalPhoto(report, photoId);
      const isUploadable = listUploadablePhotoIds(report, kind).includes(photoId);
      if (!photo || !isUploadable) return { action: 'none' };
      const upload = { reportId: report.id, photoId, kind, fileName: getFileName(photo, kind) };
      try {
        const stored = await uploader.upload({ ...upload, signal, onProgress });
        if (!stored) return { action: 'fail_photo', fault: { photoId, kind, reason: 'missing' } };
        return { action: 'store_photo', photoId, kind, storageKey: stored.storageKey };
      } catch (error) {
        if (failedWith(error, 'report_deleted')) return { action: 'delete_report' };
        if (failedWith(error, 'photo_not_listed', 'not_found')) {
          return fetchReport(api, report.id, signal);
        }
        if (!isRefusal(error)) throw error;
        return { action: 'fail_photo', fault: { photoId, kind, reason: 'refused' } };
      }
    },
  };
}

export const previewHandler = createUploadHandler('preview', {
  urgent: PRIORITY.urgentPreview,
  ordinary: PRIORITY.preview,
});

export const fullPhotoHandler = createUploadHandler('full', {
  urgent: PRIORITY.urgentPhoto,
  ordinary: PRIORITY.photo,
});
