import { redactText } from '@tidecall/api/server/redaction/redact-text';
import type { Profile } from '@tidecall/core/accounts/schemas';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { listUpdates } from '@tidecall/core/reports/current-report';
import { deletionOutcome } from '@tidecall/core/reports/state-machine';
import type { ReportRow, ReportStore } from './report-store';

const listCorrections = (report: Report) =>
  listUpdates(report).flatMap(({ correctedFields }) => correctedFields ?? []);

function unlinkAuthor({ report, authorIdByEntryId }: ReportRow, userId: string) {
  for (const change of report.history) if (change.byUserId === userId) change.byUserId = null;
  for (const { id } of report.entries)
    if (authorIdByEntryId[id] === userId) authorIdByEntryId[id] = null;
}

function anonymiseReport(row: ReportRow, owner: Profile) {
  const { report } = row;
  const fieldSets = [report, ...listCorrections(report)];
  const details = {
    names: [owner.displayName, ...fieldSets.flatMap(({ contactName }) => contactName ?? [])],
    phones: [owner.phone, ...fieldSets.flatMap(({ contactPhone }) => contactPhone ?? [])],
  };
  for (const fields of fieldSets) {
    delete fields.contactName;
    delete fields.contactPhone;
    fields.notes &&= redactText(fields.notes, details);
  }
  for (const change of report.history) change.note &&= redactText(change.note, details);
  for (const entry of report.entries)
    if ('text' in entry) entry.text &&= redactText(entry.text, details);
  Object.assign(report, { userId: null, contactName: '', contactPhone: '' });
  row.formerUserId = owner.id;
  unlinkAuthor(row, owner.id);
}

export function deleteReportRow(store: ReportStore, row: ReportRow, owner: Profile) {
  const { id, state } = row.report;
  store.markUpdated(row);
  if (deletionOutcome(state) === 'anonymised') return anonymiseReport(row, owner);
  store.rows.delete(id);
  store.tombstones.set(id, { formerUserId: owner.id });
  store.alertIfChanged(row);
}

export function deleteReportsOfUser(store: ReportStore, user: Profile) {
  for (const tombstone of store.tombstones.values()) {
    if (tombstone.formerUserId === user.id) tombstone.formerUserId = null;
  }
  for (const row of store.listRows()) {
    const { report } = row;
    const isOwn = report.userId === user.id || row.formerUserId === user.id;
    for (const change of report.history)
      if (isOwn || change.byUserId === user.id) change.note = null;
    for (const entry of report.entries) {
      const isPersonal = isOwn || row.authorIdByEntryId[entry.id] === user.id;
      if (isPersonal && (entry.kind === 'update' || entry.kind === 'message')) entry.text = null;
    }
    unlinkAuthor(row, user.id);
    if (!isOwn) continue;

    deleteReportRow(store, row, user);
    report.notes = '';
    for (const fields of listCorrections(report)) delete fields.notes;
    for (const parent of [report, ...listUpdates(report)]) parent.photos = [];
    Object.assign(row, { uploads: [], formerUserId: null });
  }
}
