import type { PlannedJob } from '../../../models/report/job';
import type { StoredReport } from '../../../models/report/stored-report';
import type { SyncResult } from '../../../models/report/sync-result';
import { failedWith, type ApiError } from '../../../services/api/api-error';
import type { TidecallApi } from '../../../services/api/tidecall-api';
import type { ServerClock } from '../../server-clock';
import type { PhotoUploader } from '../../uploads/photo-uploader';

export interface SendContext {
  api: TidecallApi;
  serverClock: ServerClock;
  uploader: PhotoUploader;
  signal: AbortSignal;
  /** `progress` is the fraction that the server has confirmed. */
  onProgress: (progress: number) => void;
}

/** Owns one kind of job. */
export interface JobHandler {
  /** The jobs of this kind that `report` needs now. */
  planJobs(report: StoredReport): Omit<PlannedJob, 'kind'>[];
  /** The files that must stay on the phone for this kind of job. */
  listFileNames(report: StoredReport): string[];
  /** Writes nothing. Throws `ApiError` if the job should be retried. */
  send(report: StoredReport, subject: string, context: SendContext): Promise<SyncResult>;
}

/** Whether the server has refused a request in a way that no retry would change. */
export function isRefusal(error: unknown): error is ApiError {
  return failedWith(error, 'validation_failed', 'too_large', 'not_allowed');
}

/** Only `report_deleted` deletes the phone's copy: a server restored from a backup says `not_found`. */
export async function fetchReport(
  api: TidecallApi,
  id: string,
  signal?: AbortSignal,
): Promise<SyncResult> {
  try {
    return { action: 'store_copy', copy: await api.getReport(id, signal) };
  } catch (error) {
    if (failedWith(error, 'report_deleted')) return { action: 'delete_report' };
    if (failedWith(error, 'not_found')) return { action: 'resend_report' };
    throw error;
  }
}
