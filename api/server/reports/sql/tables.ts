import type {
  EntryKind,
  ReportEdit,
  ReportPhoto,
  StateChange,
} from '@tidecall/core/reports/answer-schemas';
import type { Findings, Outcome } from '@tidecall/core/reports/findings';
import type { ReportFields } from '@tidecall/core/reports/report-fields';
import type { AnimalGroup, State, UpdateChange } from '@tidecall/core/reports/vocabulary';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from '../../db/tables';

/** The columns of `ReportFields` hold their values after the latest correction. */
interface ReportsTable extends Omit<ReportFields, 'observedAt'> {
  id: string;
  seq: GeneratedAlways<string>;
  refCode: string;
  userId: string | null;
  /** Who deleted an anonymised record. */
  formerUserId: string | null;
  revision: number;
  submissionId: string | null;
  observedAt: Instant;
  observedAtAsSent: Instant;
  /** The submitted value of each field that a correction has changed. */
  submittedFields: Partial<ReportFields>;
  needsResponse: boolean;
  state: State;
  lastKnownState: State | null;
  leadId: string | null;
  /** A linked report holds a copy of its lead's. */
  findings: Generated<Partial<Findings>>;
  findingsBeforeLink: Partial<Findings> | null;
  confirmedGroup: AnimalGroup | null;
  outcome: GeneratedAlways<Outcome | null>;
  /** The finding, else as reported. */
  effectiveSpeciesId: GeneratedAlways<string | null>;
  effectiveGroup: GeneratedAlways<AnimalGroup>;
  receivedAt: Instant;
  updatedAt: Instant;
}

interface ReportPhotosTable extends Omit<ReportPhoto, 'takenAt'> {
  /** Null for a photo of the report itself. */
  entryId: string | null;
  position: number;
  takenAt: Instant;
}

interface StateChangesTable extends Omit<StateChange, 'byName' | 'at'> {
  seq: GeneratedAlways<string>;
  at: Instant;
}

interface ReportEditsTable extends Omit<ReportEdit, 'at'> {
  reportId: string;
  at: Instant;
}

interface ReportEntriesTable {
  reportId: string;
  id: string;
  seq: GeneratedAlways<string>;
  kind: EntryKind;
  byUserId: string | null;
  at: Instant;
  text: string | null;
  observedAt: Instant | null;
  change: UpdateChange | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  correctedFields: Partial<ReportFields> | null;
  findings: Partial<Findings> | null;
  leadRefCode: string | null;
}

export interface ReportTables {
  reports: ReportsTable;
  reportPhotos: ReportPhotosTable;
  stateChanges: StateChangesTable;
  reportEdits: ReportEditsTable;
  reportEntries: ReportEntriesTable;
  deletedReports: { reportId: string; userId: string | null; formerUserId: string | null };
}
