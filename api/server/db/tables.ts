import type { Profile, PushDevice } from '@tidecall/core/accounts/schemas';
import type { Content, Species } from '@tidecall/core/content/schemas';
import type { ColumnType, Generated, Insertable } from 'kysely';
import type { AlertTables } from '../alerts/tables';
import type { ReportTables } from '../reports/sql/tables';

export type Instant = ColumnType<Date, Date | string, Date | string>;

interface UsersTable extends Omit<Profile, 'authId' | 'role' | 'createdAt'> {
  login: string | null;
  passwordHash: string;
  role: Generated<Profile['role']>;
  createdAt: Instant;
}

/** The tables of db/migrations, with their names in camel case. */
export interface Tables extends AlertTables, ReportTables {
  users: UsersTable;
  sessions: { id: string; userId: string; generation: Generated<number>; expiresAt: Instant };
  deletedSessions: { id: string; userId: string | null; expiresAt: Instant };
  devices: PushDevice & { userId: string; sessionId: string };
  resetCodes: {
    id: Generated<number>;
    userId: string;
    codeHash: string;
    triesLeft: number;
    expiresAt: Instant;
  };
  loginChangeNotices: { id: string; userId: string; email: string; language: Profile['language'] };
  contentEditions: { cursor: string; content: ColumnType<Content, string, never> };
  contentState: { cursor: string | null; operatorIds: string[] };
  knownSpecies: Pick<Species, 'id' | 'group'> & {
    presence: NonNullable<Species['presence']> | null;
  };
}

/** A row to insert that names every column, so that a forgotten one is not stored as its default. */
export type CompleteRow<Table extends keyof Tables> = Required<Insertable<Tables[Table]>>;
