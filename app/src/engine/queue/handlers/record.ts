import { isUrgent } from '../../../models/report/current-record';
import { PRIORITY } from '../../../models/report/job';
import { subtractPhotos } from '../../../models/report/merge';
import { buildSubmission } from '../../../models/report/requests';
import { getQueuedSubmission } from '../../../models/report/stored-report';
import { hasTimeChanged, needsClockSample } from '../../../models/report/time-correction';
import { ApiError, failedWith } from '../../../services/api/api-error';
import { fetchReport, isRefusal, type JobHandler } from './handler';

export const recordHandler: JobHandler = {
  planJobs(report) {
    const pending = getQueuedSubmission(report);
    if (!pending) return [];
    const priority = isUrgent(report) ? PRIORITY.urgentRecord : PRIORITY.record;
    return [{ subject: pending.submissionId, priority }];
  },

  /** The form's photos that have not been submitted. */
  listFileNames: ({ form, localPhotos }) =>
    subtractPhotos(form.photos, localPhotos).flatMap((photo) => [
      photo.fileName,
      photo.previewFileName,
    ]),

  async send(report, submissionId, { api, serverClock, signal }) {
    const submission = buildSubmission(report, serverClock.getSample());
    if (submission?.submissionId !== submissionId) return { action: 'none' };
    let isStored = false;
    try {
      const copy = await api.submitReport(submission, signal);
      // A response that waited while the app was suspended does not give the server's time.
      if (!needsClockSample(report, serverClock.getSample())) return { action: 'store_copy', copy };
      isStored = true;
      return await fetchReport(api, report.id, signal);
    } catch (error) {
      if (isStored && error instanceof ApiError) {
        throw new ApiError(error.code, { ...error, mayHaveArrived: true });
      }
      if (failedWith(error, 'report_deleted')) return { action: 'delete_report' };
      // The acknowledged copy turns this edit into a correction.
      if (failedWith(error, 'already_acknowledged')) return fetchReport(api, report.id, signal);
      if (!isRefusal(error) && !failedWith(error, 'not_found')) throw error;
      // The refusal's Date header may have shown that the phone's clock is wrong.
      const rebuilt = buildSubmission(report, serverClock.getSample());
      if (error.fields.observedAt && hasTimeChanged(submission, rebuilt)) return { action: 'none' };

      // An earlier submission may have arrived without its response coming back.
      const copy = await api.getReport(report.id, signal).catch((fetchError: unknown) => {
        if (isRefusal(fetchError) || failedWith(fetchError, 'not_found')) return null;
        throw fetchError;
      });
      return { action: 'refuse_record', submissionId, problems: error.fields, copy };
    }
  },
};
