import type { UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import type { Job } from '../../models/report/job';
import { findLocalPhoto } from '../../models/report/local-photos';
import { buildSubmission, buildUpdateRequest } from '../../models/report/requests';
import type { StoredReport } from '../../models/report/stored-report';
import type { ClockSample } from '../../models/report/time-correction';
import type { Database } from '../../services/database/database';
import { readReport, setMayHaveArrived } from '../reports/report-table';
import { getFileName } from './handlers/upload';
import { selectJobs } from './job-table';

/** A job, described so that the system can send it while the app is suspended. */
export type PendingRequest =
  | { kind: 'record'; reportId: string; body: Submission }
  | { kind: 'update'; reportId: string; body: UpdateRequest }
  | { kind: 'delete'; reportId: string }
  | { kind: PhotoKind; reportId: string; photoId: string; fileName: string };

function describeJob(
  { kind, reportId, subject }: Job,
  report: StoredReport,
  clockSample: ClockSample | null,
): PendingRequest | null {
  switch (kind) {
    case 'record': {
      const body = buildSubmission(report, clockSample);
      return body && { kind, reportId, body };
    }
    case 'update': {
      const body = buildUpdateRequest(report, clockSample);
      return body && { kind, reportId, body };
    }
    case 'delete':
      return { kind, reportId };
    case 'preview':
    case 'full': {
      const photo = findLocalPhoto(report, subject);
      return photo
        ? { kind, reportId, photoId: subject, fileName: getFileName(photo, kind) }
        : null;
    }
  }
}

/** The owner's jobs in the order of sending. Each record is marked as one that may have arrived. */
export function listPendingRequests(
  database: Database,
  ownerId: string | null,
  clockSample: ClockSample | null,
): Promise<PendingRequest[]> {
  return database.transaction(async (sql) => {
    const requests: PendingRequest[] = [];
    for (const job of await selectJobs(sql, ownerId)) {
      const report = await readReport(sql, job.reportId);
      const request = report && describeJob(job, report, clockSample);
      if (request) requests.push(request);
      if (job.kind === 'record') await setMayHaveArrived(sql, job.reportId, true);
    }
    return requests;
  });
}
