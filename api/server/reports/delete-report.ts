import type { ReportFields } from '@tidecall/core/reports/report-fields';
import { deletionOutcome } from '@tidecall/core/reports/state-machine';
import { readProfile, type User } from '../accounts/profile';
import { enqueueAlertCheck } from '../alerts/alert-check';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { cleanUpPhotos, schedulePhotoCleanup } from '../photos/photo-cleanup';
import { redactPerson, redactText, type PersonalDetails } from '../redaction/redact-text';
import { findOwnReport } from './read-report';
import { eraseEntryTexts, listEntryTexts, updateEntry } from './sql/entries';
import { eraseStateNotes, updateStateChange } from './sql/history';
import { deletePhotosOfReports } from './sql/photos';
import {
  deleteReports,
  insertEarlyTombstone,
  listLinkedReportIdsOfUser,
  lockLinkedReports,
  lockReportsOfUser,
  removeSubmittedFields,
  updateReports,
  type StoredReport,
} from './sql/reports';

type Person = Pick<User, 'id' | 'displayName' | 'phone'>;

const ERASED_FIELDS = { contactName: '', contactPhone: '', notes: '' };

/** Every name and number that `person` gave: in the profile, a report or a correction. */
function collectPersonalDetails(
  person: Person,
  fieldSets: (Partial<ReportFields> | null)[],
): PersonalDetails {
  const collect = (name: 'contactName' | 'contactPhone', profileValue: string) => [
    ...new Set([profileValue, ...fieldSets.flatMap((fields) => fields?.[name] || [])]),
  ];
  return {
    names: collect('contactName', person.displayName),
    phones: collect('contactPhone', person.phone),
  };
}

/** The current, the submitted and each corrected version of a report's fields. */
function listFieldSets({ contactName, contactPhone, submittedFields, entries }: StoredReport) {
  const corrections = entries.map((entry) =>
    entry.kind === 'update' ? entry.correctedFields : null,
  );
  return [{ contactName, contactPhone }, submittedFields, ...corrections];
}

function anonymiseFields(fields: Partial<ReportFields>, details: PersonalDetails) {
  const { contactName, contactPhone, notes, ...otherFields } = fields;
  return notes === undefined ? otherFields : { ...otherFields, notes: redactText(notes, details) };
}

/** Removes the contact fields and the visible link to `owner`, and redacts every text. */
async function anonymiseReport(trx: Database, report: StoredReport, owner: Person, at: Date) {
  const { id: reportId, submittedFields } = report;
  const details = collectPersonalDetails(owner, listFieldSets(report));
  const redact = (text: string | null) => text && redactText(text, details);
  const unlinkOwner = (userId: string | null) => (userId === owner.id ? null : userId);

  // The tables are written in the same order as in deleteReportsOfUser, to avoid a deadlock.
  for (const entry of report.entries) {
    const correctedFields = entry.kind === 'update' ? entry.correctedFields : null;
    const values = {
      byUserId: unlinkOwner(entry.byUserId),
      text: 'text' in entry ? redact(entry.text) : null,
      correctedFields: correctedFields && anonymiseFields(correctedFields, details),
    };
    await updateEntry(trx, { reportId, id: entry.id }, values);
  }
  for (const { id, byUserId, note } of report.history) {
    const values = { byUserId: unlinkOwner(byUserId), note: redact(note) };
    await updateStateChange(trx, { reportId, id }, values);
  }
  await updateReports(trx, [reportId], {
    ...ERASED_FIELDS,
    notes: redactText(report.notes, details),
    submittedFields: anonymiseFields(submittedFields, details),
    userId: null,
    formerUserId: owner.id,
    updatedAt: at,
  });
}

/** Erases the report, or anonymises it once it is acknowledged. */
export async function deleteReport(context: ServerContext, userId: string, reportId: string) {
  await redactLinkedTeamNotes(context, userId, reportId);
  const hasPhotos = await asUser(context.db, userId, async (trx) => {
    await lockReport(trx, reportId);
    const report = await findOwnReport(trx, userId, reportId);
    if (report === 'deleted') return false;
    if (!report) {
      await insertEarlyTombstone(trx, reportId, userId);
      return false;
    }

    if (deletionOutcome(report.state) === 'anonymised') {
      await anonymiseReport(trx, report, await readProfile(trx, userId), context.clock());
    } else {
      await deleteReports(trx, [reportId], userId);
      await enqueueAlertCheck(trx, [reportId]);
    }
    if (report.photos.length > 0) await schedulePhotoCleanup(trx, [reportId]);
    return report.photos.length > 0;
  });
  if (hasPhotos) await cleanUpPhotos(context, [reportId]);
}

/**
 * Removes the names, numbers and address of `userId` from the team notes of every report that is
 * linked to `onlyReportId`, or else to any of theirs, since a case's notes are written on its lead.
 * It has its own transaction: locking other people's reports after `lockUser` could deadlock.
 */
export function redactLinkedTeamNotes(
  { db, clock }: ServerContext,
  userId: string,
  onlyReportId?: string,
): Promise<void> {
  return asUser(db, userId, async (trx) => {
    const ownIds = await listLinkedReportIdsOfUser(trx, userId, onlyReportId);
    if (ownIds.length === 0) return;

    const reports = await lockLinkedReports(trx, ownIds);
    const person = await readProfile(trx, userId);
    const ownReports = reports.filter(({ id }) => ownIds.includes(id));
    const details = collectPersonalDetails(person, ownReports.flatMap(listFieldSets));
    for (const { id: reportId, entries } of reports) {
      for (const entry of entries) {
        if (entry.kind !== 'note' || entry.text === null) continue;
        const text = redactPerson(entry.text, details, person.email);
        if (text === entry.text) continue;
        await updateEntry(trx, { reportId, id: entry.id }, { text });
        await updateReports(trx, [reportId], { updatedAt: clock() });
      }
    }
  });
}

/**
 * For account deletion, with the row of `person` locked. Erases their unacknowledged reports. From
 * the rest, those anonymised earlier included, it erases the photos and every text by or to them,
 * and redacts the team notes. Their messages and state notes on other reports go too.
 * Returns the ids to pass to `cleanUpPhotos` after the commit.
 */
export async function deleteReportsOfUser(
  trx: Database,
  person: Person,
  at: Date,
): Promise<string[]> {
  const reports = await lockReportsOfUser(trx, person.id);
  const listIds = (outcome: ReturnType<typeof deletionOutcome>) =>
    reports.filter(({ state }) => deletionOutcome(state) === outcome).map(({ id }) => id);
  const [erasedIds, keptIds] = [listIds('erased'), listIds('anonymised')];

  const idsWithPhotos = await deletePhotosOfReports(trx, [...erasedIds, ...keptIds]);
  await deleteReports(trx, erasedIds, null);

  const entries = await listEntryTexts(trx, keptIds);
  const details = collectPersonalDetails(person, [
    ...reports,
    ...reports.map(({ submittedFields }) => submittedFields),
    ...entries.map(({ correctedFields }) => correctedFields),
  ]);
  for (const { reportId, id, kind, text } of entries) {
    if (kind !== 'note' || text === null) continue;
    const redactedText = redactText(text, details);
    if (redactedText !== text) await updateEntry(trx, { reportId, id }, { text: redactedText });
  }

  const erasedFieldNames = Object.keys(ERASED_FIELDS);
  const changedIds = [
    ...(await eraseEntryTexts(trx, keptIds, person.id, erasedFieldNames)),
    ...(await eraseStateNotes(trx, keptIds, person.id)),
  ];
  await updateReports(trx, changedIds, { updatedAt: at });
  await removeSubmittedFields(trx, keptIds, erasedFieldNames);
  await updateReports(trx, keptIds, {
    ...ERASED_FIELDS,
    userId: null,
    formerUserId: null,
    updatedAt: at,
  });

  await schedulePhotoCleanup(trx, idsWithPhotos);
  await enqueueAlertCheck(trx, erasedIds);
  return idsWithPhotos;
}
