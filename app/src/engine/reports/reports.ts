import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { ReportForm } from '../../models/form/report-form';
import type { FormProblems } from '../../models/form/to-submission';
import { withDeletion, withSubmitted, withoutEdits } from '../../models/report/reporter-changes';
import {
  newReport,
  type LocalReport,
  type ReportIdentity,
  type StoredReport,
} from '../../models/report/stored-report';
import { getSenderId } from '../../models/session-state';
import type { Clock } from '../../services/clock/clock';
import type { SqlValue } from '../../services/database/database';
import type { Random } from '../../services/random/random';
import { createReportRefresh, type RefreshParts, type ReportRefresh } from './report-refresh';
import type { ReportListener } from './report-store';
import { VISIBLE, selectIds, selectReports } from './report-table';

export type SubmitResult =
  { ok: true; needsSignIn: boolean } | { ok: false; problems: FormProblems };

/**
 * The reports of whoever is signed in, and the ownerless ones made while signed out. Only the two
 * refreshes use the network. A write throws when the disk is full: see `isStorageFull`.
 */
export interface Reports extends ReportRefresh {
  /** Saves nothing. */
  newIdentity(): ReportIdentity;
  get(id: string): Promise<LocalReport | null>;
  /** Newest first. `after` is the last report of the page before. */
  list(page: {
    limit: number;
    after?: Pick<LocalReport, 'id' | 'createdAt'>;
  }): Promise<LocalReport[]>;
  /** The newest report that was never submitted, or that came back refused. */
  latestDraft(): Promise<LocalReport | null>;
  /** Sends nothing. On a submitted report it is an edit in progress. */
  saveDraft(identity: ReportIdentity, form: ReportForm): Promise<void>;
  /** Saves the form either way, and queues it if it is valid. A second tap changes nothing. */
  submit(identity: ReportIdentity, form: ReportForm): Promise<SubmitResult>;
  /** Puts the form back to what was last submitted. */
  discardEdits(id: string): Promise<void>;
  /** Reports submitted while signed out, which the person now signed in has not been asked about. */
  awaitingOwner(): Promise<LocalReport[]>;
  /** Sends ownerless reports as the person signed in. */
  adopt(ids: string[]): Promise<void>;
  decline(ids: string[]): Promise<void>;
  /** Gone from the phone at once. The server erases or anonymises it when it hears. */
  remove(id: string): Promise<void>;
  /** How many reports a reviewer has moved on since the reporter last looked. */
  countUnseen(): Promise<number>;
  markSeen(id: string): Promise<void>;
  subscribe(listener: ReportListener): () => void;
}

export function createReports(parts: RefreshParts & { clock: Clock; random: Random }): Reports {
  const { account, database, store, clock, random } = parts;
  const viewer = () => account.session.getState().user?.id ?? null;
  const sender = () => getSenderId(account.session.getState());
  const isVisible = ({ deleted, ownerId }: StoredReport, viewerId: string | null) =>
    !deleted && (ownerId === null || ownerId === viewerId);

  const newest = (condition: string, values: SqlValue[], limit = -1) =>
    selectReports(
      database,
      `${VISIBLE} AND ${condition} ORDER BY created_at DESC, id DESC LIMIT ?`,
      [viewer(), ...values, limit],
    );

  function amendVisible(ids: string[], edit: (report: StoredReport) => StoredReport | undefined) {
    const viewerId = viewer();
    return store.change(ids, (held) => (held && isVisible(held, viewerId) ? edit(held) : held));
  }

  /** Makes the report if need be. Leaves alone one that is deleted or is someone else's. */
  function write(
    identity: ReportIdentity,
    form: ReportForm,
    edit: (report: StoredReport) => StoredReport,
  ) {
    const viewerId = viewer();
    return store.change([identity.id], (held, id) => {
      if (held ? !isVisible(held, viewerId) : store.wasDeleted(id)) return held;
      return edit(held ?? newReport(identity, form, new Date(clock.now()).toISOString()));
    });
  }

  /** Typing in a draft makes it yours. A queued report takes a Submit or a yes, as it then goes. */
  const drafted = (report: StoredReport, form: ReportForm, senderId: string | null) => ({
    ...report,
    form,
    ownerId: report.ownerId ?? (report.outgoing ? null : senderId),
  });

  return {
    ...createReportRefresh(parts),
    newIdentity: () => ({ id: random.uuid(), refCode: makeRefCode(random.bytes) }),
    get: async (id) => (await newest('id = ?', [id]))[0] ?? null,
    list: ({ limit, after }) =>
      after
        ? newest('(created_at, id) < (?, ?)', [after.createdAt, after.id], limit)
        : newest('TRUE', [], limit),
    latestDraft: async () =>
      (await newest("received_at IS NULL AND backlog IS NOT 'record'", [], 1))[0] ?? null,

    saveDraft(identity, typed) {
      const [form, senderId] = [asStored(typed), sender()];
      return write(identity, form, (report) => drafted(report, form, senderId));
    },

    async submit(identity, typed) {
      const [form, senderId] = [asStored(typed), sender()];
      let result: SubmitResult | undefined;
      await write(identity, form, (report) => {
        const now = new Date(clock.now());
        const submitted = withSubmitted(report, form, { now, newId: random.uuid });
        result = submitted.ok ? { ok: true, needsSignIn: senderId === null } : submitted;
        if (!submitted.ok) return drafted(report, form, senderId);
        return { ...submitted.report, ownerId: report.ownerId ?? senderId };
      });
      if (!result) throw new Error('This report was deleted, or belongs to another account.');
      return result;
    },

    discardEdits: (id) => amendVisible([id], withoutEdits),

    async awaitingOwner() {
      const senderId = sender();
      if (!senderId) return [];
      const ownerless = await newest("backlog = 'record' AND owner_id IS NULL", []);
      return ownerless.filter(({ declinedBy }) => !declinedBy.includes(senderId));
    },
    adopt(ids) {
      const senderId = sender();
      return amendVisible(ids, (report) => ({ ...report, ownerId: report.ownerId ?? senderId }));
    },
    async decline(ids) {
      const senderId = sender();
      if (!senderId) return;
      await amendVisible(ids, (report) => ({
        ...report,
        declinedBy: [...report.declinedBy, senderId],
      }));
    },

    remove: (id) => amendVisible([id], withDeletion),
    countUnseen: async () =>
      (await selectIds(database, `unseen_change AND ${VISIBLE}`, [viewer()])).length,
    markSeen: (id) =>
      amendVisible([id], (report) => ({ ...report, unseenChange: false, unseenNotice: false })),

    subscribe(listener) {
      const stops = [store.subscribe(listener), account.session.subscribe(() => listener())];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** A copy as it will read back, which the form library can no longer change in place. */
const asStored = (form: ReportForm): ReportForm => JSON.parse(JSON.stringify(form));
