import type { FieldProblems } from '@tidecall/core/errors';
import { MAX_UPDATES } from '@tidecall/core/reports/limits';
import * as v from 'valibot';
import type { ReportForm } from '../../models/form/report-form';
import { reportFormSchema } from '../../models/form/report-form-schema';
import type { FormProblems } from '../../models/form/to-submission';
import { toUpdateRequest, type UpdateDraft } from '../../models/form/update-form';
import { getCurrentRecord } from '../../models/report/current-record';
import { mergeForms } from '../../models/report/merge';
import { deleteReport, discardEdits, submitForm } from '../../models/report/reporter-changes';
import {
  createReport,
  type ClockReading,
  type LocalReport,
  type ReportIdentity,
  type StoredReport,
} from '../../models/report/stored-report';
import { addClockReadings } from '../../models/report/time-correction';
import { findLocalUpdatedPosition } from '../../models/report/updated-position';
import { discardUpdate, listAcceptedUpdates, queueUpdate } from '../../models/report/updates';
import { getSenderId } from '../../models/session-state';
import type { Random } from '../../services/random/random';
import { createReportIdentity } from './report-identity';
import type { ReportOwnership } from './report-ownership';
import {
  createReportRefresh,
  type RefreshDependencies,
  type ReportRefresh,
} from './report-refresh';
import type { ReportListener } from './report-store';
import {
  selectUnseenIds,
  selectVisibleReport,
  selectVisibleReports,
  type ReportListQuery,
} from './report-table';

export type SubmitResult =
  { ok: true; needsSignIn: boolean } | { ok: false; problems: FormProblems };

export type SendUpdateResult = { ok: true } | { ok: false; problems: FieldProblems };

/**
 * The reports of whoever is signed in, and the ownerless ones made while signed out. Only the
 * methods of `ReportRefresh` use the network. A write throws on a full disk: see `isStorageFull`.
 */
export interface Reports extends ReportRefresh {
  /** Saves nothing. */
  newIdentity(): ReportIdentity;
  get(id: string): Promise<LocalReport | null>;
  /** Newest first. */
  list(query: ReportListQuery): Promise<LocalReport[]>;
  /**
   * Sends nothing. `previousForm` is the form as the caller last loaded or saved it: only the
   * changes since are applied, so an open form does not undo what has arrived from another phone.
   */
  saveDraft(identity: ReportIdentity, form: ReportForm, previousForm?: ReportForm): Promise<void>;
  /** Saves as `saveDraft` does, and queues the form if it is valid. A repeat changes nothing. */
  submit(
    identity: ReportIdentity,
    form: ReportForm,
    previousForm?: ReportForm,
  ): Promise<SubmitResult>;
  discardEdits(id: string): Promise<void>;
  saveUpdateDraft(id: string, draft: UpdateDraft | null): Promise<void>;
  /** Queues `draft` and clears the stored one. A repeat of `draft.id` changes nothing. */
  sendUpdate(id: string, draft: UpdateDraft): Promise<SendUpdateResult>;
  /** Drops an update that the server refused. */
  discardUpdate(id: string, updateId: string): Promise<void>;
  /** Reports submitted while signed out, which the signed-in user has not declined. */
  listAwaitingOwner(): Promise<LocalReport[]>;
  /** Sends ownerless reports as the signed-in user. */
  adopt(ids: string[]): Promise<void>;
  decline(ids: string[]): Promise<void>;
  /** Hides the report at once. The server erases or anonymises it when the job arrives. */
  remove(id: string): Promise<void>;
  /** How many reports have a state change or a message that the reporter has not seen. */
  countUnseen(): Promise<number>;
  markSeen(id: string): Promise<void>;
  subscribe(listener: ReportListener): () => void;
}

/** A copy as it will read back, which the caller can no longer change in place. */
const cloneForm = (form: ReportForm) => v.parse(reportFormSchema, JSON.parse(JSON.stringify(form)));

function hasUpdate({ pendingUpdates, server }: StoredReport, updateId: string): boolean {
  const updates = [...(server?.entries ?? []), ...pendingUpdates.map(({ request }) => request)];
  return updates.some(({ id }) => id === updateId);
}

interface Dependencies extends RefreshDependencies {
  ownership: ReportOwnership;
  random: Random;
}

export function createReports(dependencies: Dependencies): Reports {
  const { account, database, ownership, random, serverClock, store } = dependencies;
  const getViewerId = () => account.session.getState().user?.id ?? null;
  const getCurrentSenderId = () => getSenderId(account.session.getState());
  const isVisible = ({ deleted, ownerId }: StoredReport, viewerId: string | null) =>
    !deleted && (ownerId === null || ownerId === viewerId);

  /** Applies `edit` to each visible report. `initialReport` stands in for one not yet stored. */
  function editReports(
    ids: string[],
    edit: (report: StoredReport, reading: ClockReading) => StoredReport,
    initialReport?: StoredReport,
  ) {
    const viewerId = getViewerId();
    const reading = serverClock.takeReading();
    return store.change(ids, (stored, id) => {
      const report = stored ?? (store.wasDeleted(id) ? undefined : initialReport);
      if (!report || !isVisible(report, viewerId)) return { action: 'none' };
      const edited = edit(report, reading);
      return { action: 'save', report: addClockReadings(stored, edited, reading) };
    });
  }

  function saveForm(
    [identity, typedForm, previousForm]: Parameters<Reports['saveDraft']>,
    edit: (report: StoredReport, reading: ClockReading) => StoredReport,
  ) {
    const [edited, base] = [cloneForm(typedForm), previousForm && cloneForm(previousForm)];
    const viewerId = getViewerId();
    const createdAt = new Date(serverClock.getTime()).toISOString();
    ownership.markEdited(identity.id);
    return editReports(
      [identity.id],
      (report, reading) => {
        const form = base ? mergeForms({ base, edited, target: report.form }) : edited;
        // Editing a draft adopts it. A queued report would then be sent, so it needs a Submit.
        const ownerId = report.ownerId ?? (report.pending ? null : viewerId);
        return edit({ ...report, form, ownerId }, reading);
      },
      createReport(identity, edited, createdAt),
    );
  }

  function requireResult<Result>(result: Result | undefined, id: string): Result {
    if (!result) throw new Error(`Report ${id} is deleted, or belongs to another account`);
    return result;
  }

  return {
    ...createReportRefresh(dependencies),
    newIdentity: () => createReportIdentity(random),
    get: (id) => selectVisibleReport(database, getViewerId(), id),
    list: (query) => selectVisibleReports(database, getViewerId(), query),

    saveDraft: (...formArguments) => saveForm(formArguments, (report) => report),

    async submit(identity, form, previousForm) {
      const viewerId = getViewerId();
      const needsSignIn = getCurrentSenderId() === null;
      let result: SubmitResult | undefined;
      await saveForm([identity, form, previousForm], (report, reading) => {
        const outcome = submitForm(report, reading, random.uuid);
        result = outcome.ok ? { ok: true, needsSignIn } : outcome;
        if (needsSignIn && !report.baseForm) ownership.markProvisional(report.id);
        return outcome.ok ? { ...outcome.report, ownerId: report.ownerId ?? viewerId } : report;
      });
      return requireResult(result, identity.id);
    },

    discardEdits: (id) => editReports([id], discardEdits),

    // A late autosave must not bring back a draft that has been sent.
    saveUpdateDraft: (id, updateDraft) =>
      editReports([id], (report) =>
        updateDraft && hasUpdate(report, updateDraft.id) ? report : { ...report, updateDraft },
      ),

    async sendUpdate(id, draft) {
      let result: SendUpdateResult | undefined;
      await editReports([id], (report, reading) => {
        result = { ok: true };
        if (hasUpdate(report, draft.id)) return report;
        const now = new Date(reading.deviceTime);
        const reportPosition = findLocalUpdatedPosition(report) ?? getCurrentRecord(report);
        const parsed = toUpdateRequest(draft, { now, reportPosition });
        const isFull = listAcceptedUpdates(report).length >= MAX_UPDATES;
        if (parsed.ok && !isFull) return queueUpdate(report, parsed.request, draft.photos);
        result = parsed.ok ? { ok: false, problems: { id: 'too_many_updates' } } : parsed;
        return { ...report, updateDraft: draft };
      });
      return requireResult(result, id);
    },

    discardUpdate: (id, updateId) => editReports([id], (report) => discardUpdate(report, updateId)),

    async listAwaitingOwner() {
      const senderId = getCurrentSenderId();
      if (!senderId) return [];
      const ownerless = await selectVisibleReports(database, null, { filter: 'queued' });
      return ownerless.filter(({ declinedBy }) => !declinedBy.includes(senderId));
    },
    adopt(ids) {
      const senderId = getCurrentSenderId();
      return editReports(ids, (report) => ({ ...report, ownerId: report.ownerId ?? senderId }));
    },
    async decline(ids) {
      const senderId = getCurrentSenderId();
      if (!senderId) return;
      await editReports(ids, (report) => ({
        ...report,
        declinedBy: [...report.declinedBy, senderId],
      }));
    },

    remove(id) {
      const viewerId = getViewerId();
      return store.change([id], (report) =>
        report && isVisible(report, viewerId) ? deleteReport(report) : { action: 'none' },
      );
    },
    countUnseen: async () => (await selectUnseenIds(database, getViewerId())).length,
    markSeen: (id) =>
      editReports([id], (report) => ({ ...report, unseenChange: false, unseenNotice: false })),

    subscribe(listener) {
      const unsubscribers = [
        store.subscribe(listener),
        account.session.subscribe(() => listener()),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
