import type { ReportEdit } from './answer-schemas';
import { checkObservedAt } from './observed-at';
import {
  REPORT_FIELD_NAMES,
  listChangedFields,
  pickReportFields,
  type ReportFieldName,
  type ReportFields,
} from './report-fields';
import type { Submission } from './request-schemas';
import { isAcknowledged } from './state-machine';
import { STORED_LEVELS, type PhotoKind, type State, type StoredLevel } from './vocabulary';

export interface StoredRevision {
  revision: number;
  submissionId: string | null;
  state: State;
  observedAt: string;
  /** Before a fast clock was corrected, so that an edit can tell whether the time changed. */
  observedAtAsSent: string;
}

export type SubmissionPlan =
  | { action: 'create' | 'revise'; revision: number; observedAt: string }
  | { action: 'repeat' }
  | { action: 'too_late' }
  | { action: 'bad_time'; reason: 'in_future' | 'too_old' };

type SentRevision = Pick<Submission, 'revision' | 'submissionId' | 'baseRevision' | 'observedAt'>;

/** False for a repeat, and for an edit that was made from any revision but the stored one. */
function supersedes(sent: SentRevision, stored: StoredRevision): boolean {
  if (sent.submissionId !== undefined && sent.submissionId === stored.submissionId) return false;
  if (sent.baseRevision === undefined) return sent.revision > stored.revision;
  return sent.baseRevision === stored.revision;
}

/** What `POST /reports` does, given the owner's stored report of that id, if there is one. */
export function planSubmission(
  stored: StoredRevision | undefined,
  sent: SentRevision,
  now: Date,
): SubmissionPlan {
  const revision = Math.max(sent.revision, (stored?.revision ?? 0) + 1);
  if (stored) {
    if (!supersedes(sent, stored)) return { action: 'repeat' };
    if (isAcknowledged(stored.state)) return { action: 'too_late' };
    if ([stored.observedAt, stored.observedAtAsSent].includes(sent.observedAt)) {
      return { action: 'revise', revision, observedAt: stored.observedAt };
    }
  }
  const time = checkObservedAt(sent.observedAt, now);
  if (!time.ok) return { action: 'bad_time', reason: time.reason };
  return { action: stored ? 'revise' : 'create', revision, observedAt: time.observedAt };
}

/** Each field that the 1.0.0 app cannot send, with the fields that it qualifies. */
const QUALIFIED_FIELDS: Partial<Record<ReportFieldName, ReportFieldName[]>> = {
  gear: ['status', 'group'],
  speciesHint: ['group', 'speciesId'],
  timeEstimated: ['observedAt'],
};

/** `sent` with the stored value of each such field that is not in `sentNames` and still applies. */
export function keepOmittedFields(
  stored: ReportFields,
  sent: Submission,
  sentNames: string[],
): Submission {
  const isUnchanged = (name: ReportFieldName) => sent[name] === stored[name];
  const keptNames = REPORT_FIELD_NAMES.filter(
    (name) => !sentNames.includes(name) && QUALIFIED_FIELDS[name]?.every(isUnchanged),
  );
  return { ...sent, ...pickReportFields(stored, keptNames) };
}

type EditableReport = ReportFields & { photos: readonly { id: string }[] };

/** The `changedFields` of an edit. */
export function listEditedFields(
  before: EditableReport,
  after: EditableReport,
): ReportEdit['changedFields'] {
  const joinPhotoIds = ({ photos }: EditableReport) => photos.map(({ id }) => id).join();
  const changedFields = listChangedFields(before, after);
  return joinPhotoIds(before) === joinPhotoIds(after)
    ? changedFields
    : [...changedFields, 'photos'];
}

/** False for a repeat, and for a preview that arrives after the full photo. */
export function improvesOn(stored: StoredLevel, upload: PhotoKind): boolean {
  return STORED_LEVELS.indexOf(upload) > STORED_LEVELS.indexOf(stored);
}

/** Asked after a record, an edit or a photo is stored. A state never moves back. */
export function becomesSubmitted(
  state: State,
  photos: readonly { stored: StoredLevel }[],
): boolean {
  return state === 'queued' && photos.every(({ stored }) => stored === 'full');
}
