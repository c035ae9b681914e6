import type { User } from '../accounts/profile';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { redactText, type PersonalDetails } from './redact-text';

export function collectPersonalDetails(
  user: Pick<User, 'displayName' | 'phone'>,
  reports: { contactName: string; contactPhone: string }[],
): PersonalDetails {
  return {
    names: [...new Set([user.displayName, ...reports.map(({ contactName }) => contactName)])],
    phones: [...new Set([user.phone, ...reports.map(({ contactPhone }) => contactPhone)])],
  };
}

/** Redacts `details` from the history notes on `reportIds`, and from any written by `authorIds`. */
export async function redactHistoryNotes(
  trx: Database,
  details: PersonalDetails,
  { reportIds, authorIds = [] }: { reportIds: string[]; authorIds?: string[] },
): Promise<void> {
  const changes = await trx
    .selectFrom('stateChanges')
    .select(['reportId', 'id', 'note'])
    .where((eb) => eb('reportId', '=', anyOf(reportIds)).or('byUserId', '=', anyOf(authorIds)))
    .forUpdate()
    .execute();
  for (const { note, ...key } of changes) {
    const redactedNote = note && redactText(note, details);
    if (redactedNote === note) continue;
    await trx
      .updateTable('stateChanges')
      .set({ note: redactedNote })
      .where((eb) => eb.and(key))
      .execute();
  }
}
