import type { ReportFields } from '@tidecall/core/reports/report-fields';
import { deletionOutcome } from '@tidecall/core/reports/state-machine';
import { readProfile, type User } from '../accounts/profile';
import { enqueueAlertCheck } from '../alerts/alert-check';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { cleanUpPhotos, schedulePhotoCleanup } from '../photos/photo-cleanup';
import { findOwnReport } from './read-report';
import { redactText, type PersonalDetails } from './redact-text';
import { eraseEntryTexts, listEntryTexts, updateEntry } from './sql/entries';
import { eraseStateNotes, updateStateChange } from './sql/history';
import { deletePhotosOfReports } from './sql/photos';
import {
  deleteReports,
  insertEarlyTombstone,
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

function anonymiseFields(fields: Partial<ReportFields>, details: PersonalDetails) {
  const { contactName, contactPhone, notes, ...otherFields } = fields;
  return notes === undefined ? otherFields : { ...otherFields, notes: redactText(notes, details) };
}

/** Removes the contact fields and the visible link to `owner`, and redacts every text. */
async function anonymiseReport(trx: Database, report: StoredReport, owner: Person, at: Date) {
  const { id: reportId, contactName, contactPhone, submittedFields } = report;
  const corrections = report.entries.map((entry) =>
    entry.kind === 'update' ? entry.correctedFields : null,
  );
  const details = collectPersonalDetails(owner, [
    { contactName, contactPhone },
    submittedFields,
    ...corrections,
  ]);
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
