import { isUrgent } from '../../../models/report/current-record';
import { PRIORITY } from '../../../models/report/job';
import { buildUpdateRequest, findNextUpdate } from '../../../models/report/requests';
import { hasTimeChanged, needsClockSample } from '../../../models/report/time-correction';
import { failedWith } from '../../../services/api/api-error';
import { fetchReport, isRefusal, type JobHandler } from './handler';

export const updateHandler: JobHandler = {
  planJobs(report) {
    const update = findNextUpdate(report);
    if (!update) return [];
    const priority = isUrgent(report) ? PRIORITY.urgentRecord : PRIORITY.record;
    return [{ subject: update.id, priority }];
  },

  /** The draft's photos. Those of a queued update are in `localPhotos`. */
  listFileNames: ({ updateDraft }) =>
    (updateDraft?.photos ?? []).flatMap((photo) => [photo.fileName, photo.previewFileName]),

  async send(report, updateId, { api, serverClock, signal }) {
    // An update cannot be edited, so its time has to be right before it is sent.
    if (needsClockSample(report, serverClock.getSample()))
      await fetchReport(api, report.id, signal);
    const request = buildUpdateRequest(report, serverClock.getSample());
    if (request?.id !== updateId) return { action: 'none' };
    try {
      return { action: 'store_copy', copy: await api.addUpdate(report.id, request, signal) };
    } catch (error) {
      if (failedWith(error, 'report_deleted')) return { action: 'delete_report' };
      if (failedWith(error, 'not_found')) return fetchReport(api, report.id, signal);
      if (!isRefusal(error)) throw error;
      const rebuilt = buildUpdateRequest(report, serverClock.getSample());
      if (error.fields.observedAt && hasTimeChanged(request, rebuilt)) return { action: 'none' };
      return { action: 'refuse_update', updateId, problems: error.fields };
    }
  },
};
