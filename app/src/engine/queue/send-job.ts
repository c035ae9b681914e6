import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import { toFormProblems } from '../../models/form/to-submission';
import type { Job } from '../../models/report/job';
import {
  withEditTooLate,
  withPhotoFault,
  withRecordAnswered,
  withRecordRefused,
  withServerCopy,
  withStored,
} from '../../models/report/server-changes';
import type { PhotoFault, StoredReport } from '../../models/report/stored-report';
import { failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { Database } from '../../services/database/database';
import type { PhotoFiles } from '../../services/files/photo-files';
import { fetchServerCopy, withFetched } from '../reports/report-refresh';
import type { ReportStore } from '../reports/report-store';
import { readReport } from '../reports/report-table';

export interface SenderParts {
  api: TidecallApi;
  database: Database;
  files: PhotoFiles;
  store: ReportStore;
}

interface Attempt extends SenderParts {
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

/** How an answer changes the report as it stands by then, which may not be as it was sent. */
type Outcome = (report: StoredReport) => StoredReport | undefined;

/** Makes one request and stores what came of it. Throws when the request is worth repeating. */
export async function sendJob({ kind, reportId, subject }: Job, attempt: Attempt): Promise<void> {
  const { api, database, store, signal } = attempt;
  if (kind === 'delete') {
    await api.deleteReport(reportId, signal).catch((error: unknown) => {
      if (!failedWith(error, 'not_found', 'report_deleted')) throw error;
    });
    return store.change([reportId], () => undefined);
  }
  const report = await readReport(database, reportId);
  if (kind === 'record' && report?.outgoing) {
    await store.amend(reportId, await sendRecord(report.outgoing, attempt));
  } else if (kind !== 'record' && report) {
    await store.amend(reportId, await sendPhoto(report, { photoId: subject, kind }, attempt));
  }
}

async function sendRecord(sent: Submission, { api, signal }: Attempt): Promise<Outcome> {
  const knowing = (report: StoredReport, copy: Report | null) =>
    copy ? withServerCopy(report, copy) : report;
  try {
    const answer = await api.submitReport(sent, signal);
    return (report) => withRecordAnswered(report, sent, answer);
  } catch (error) {
    if (failedWith(error, 'report_deleted')) return () => undefined;
    if (failedWith(error, 'already_acknowledged')) {
      const copy = await api.getReport(sent.id, signal);
      return (report) => withEditTooLate(knowing(report, copy), sent);
    }
    if (!failedWith(error, 'validation_failed', 'too_large', 'not_allowed', 'not_found'))
      throw error;
    // An earlier revision may have arrived without its answer coming back.
    const copy = sent.revision > 1 ? await fetchServerCopy(api, sent.id, signal) : null;
    const problems = toFormProblems(error.fields);
    return (report) => withRecordRefused(knowing(report, copy), sent, problems);
  }
}

async function sendPhoto(
  { id: reportId, submittedPhotos, server: listing }: StoredReport,
  upload: { photoId: string; kind: PhotoKind },
  { api, files, signal, onProgress }: Attempt,
): Promise<Outcome> {
  const fault = (reason: PhotoFault['reason']) => (report: StoredReport) =>
    withPhotoFault(report, { ...upload, reason });

  const photo = submittedPhotos.find(({ id }) => id === upload.photoId);
  if (!photo) return (report) => report;
  const file = await files.uploadPart(
    upload.kind === 'full' ? photo.fileName : photo.previewFileName,
  );
  if (!file) return fault('missing');
  try {
    const { storageKey } = await api.uploadPhoto({ reportId, ...upload, file, onProgress }, signal);
    return (report) => {
      // Two edits could have dropped the photo and listed it again, empty. Then it goes once more.
      if (!report.server || report.server.revision > (listing?.revision ?? 0) + 1) return report;
      return { ...report, server: withStored(report.server, { ...upload, storageKey }) };
    };
  } catch (error) {
    if (failedWith(error, 'validation_failed', 'too_large', 'not_allowed')) return fault('refused');
    if (failedWith(error, 'report_deleted')) return () => undefined;
    if (!failedWith(error, 'photo_not_listed', 'not_found')) throw error;
    const copy = await fetchServerCopy(api, reportId, signal);
    return (report) => {
      const fetched = withFetched(report, copy);
      const isUnexplained = fetched && fetched.server?.revision === listing?.revision;
      return isUnexplained ? fault('refused')(fetched) : fetched;
    };
  }
}
