import type { Profile, PushDevice } from '@tidecall/core/accounts/schemas';
import type { Content } from '@tidecall/core/content/schemas';
import type { Report, ReportPhoto, StateChange } from '@tidecall/core/reports/answer-schemas';
import type { StoredLevel } from '@tidecall/core/reports/vocabulary';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { AlertTables } from '../alerts/tables';

type Instant = ColumnType<Date, Date | string, Date | string>;

interface UsersTable extends Omit<Profile, 'authId' | 'role' | 'createdAt'> {
  login: string | null;
  passwordHash: string;
  role: Generated<Profile['role']>;
  createdAt: Instant;
}

type ReportInstant = 'observedAt' | 'observedAtAsSent' | 'receivedAt' | 'updatedAt';
interface ReportsTable
  extends
    Omit<Report, ReportInstant | 'createdAt' | 'photos' | 'history'>,
    Record<ReportInstant, Instant> {
  seq: GeneratedAlways<string>;
}

interface ReportPhotosTable extends Omit<ReportPhoto, 'stored' | 'takenAt'> {
  position: number;
  stored: Generated<StoredLevel>;
  takenAt: Instant;
}

interface StateChangesTable extends Omit<StateChange, 'byName' | 'at'> {
  seq: GeneratedAlways<string>;
  at: Instant;
}

/** The tables of db/migrations, with their names in camel case. */
export interface Tables extends AlertTables {
  users: UsersTable;
  sessions: { id: string; userId: string; generation: Generated<number>; expiresAt: Instant };
  devices: PushDevice & { userId: string; sessionId: string };
  resetCodes: { userId: string; codeHash: string; triesLeft: number; expiresAt: Instant };
  reports: ReportsTable;
  reportPhotos: ReportPhotosTable;
  stateChanges: StateChangesTable;
  contentEditions: { cursor: string; content: ColumnType<Content, string, never> };
  contentState: { cursor: string | null; operatorIds: string[] };
  knownSpecies: { id: string };
  deletedReports: { reportId: string; userId: string | null };
}
