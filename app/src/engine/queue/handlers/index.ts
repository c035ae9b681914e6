import { PRIORITY, type JobKind, type PlannedJob } from '../../../models/report/job';
import type { StoredReport } from '../../../models/report/stored-report';
import { failedWith } from '../../../services/api/api-error';
import type { JobHandler } from './handler';
import { recordHandler } from './record';
import { updateHandler } from './update';
import { fullPhotoHandler, previewHandler } from './upload';

const deleteHandler: JobHandler = {
  planJobs: ({ deleted }) => (deleted ? [{ subject: '', priority: PRIORITY.record }] : []),
  listFileNames: () => [],
  async send({ id }, _subject, { api, signal }) {
    await api.deleteReport(id, signal).catch((error: unknown) => {
      if (!failedWith(error, 'not_found', 'report_deleted')) throw error;
    });
    return { action: 'delete_report' };
  },
};

export const HANDLERS: Record<JobKind, JobHandler> = {
  record: recordHandler,
  update: updateHandler,
  delete: deleteHandler,
  preview: previewHandler,
  full: fullPhotoHandler,
};
const JOB_KINDS = Object.keys(HANDLERS) as JobKind[];

/** Every job that `report` needs now. One with no owner has none. */
export function planJobs(report: StoredReport): PlannedJob[] {
  if (report.ownerId === null) return [];
  return JOB_KINDS.flatMap((kind) =>
    HANDLERS[kind].planJobs(report).map((job) => ({ ...job, kind })),
  );
}

/** Every file that `report` keeps on the phone. */
export function listFileNames(report: StoredReport): string[] {
  return [...new Set(JOB_KINDS.flatMap((kind) => HANDLERS[kind].listFileNames(report)))];
}
