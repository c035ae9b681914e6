import type { Sql } from './database';
import { migrateReportsToPatches } from './migrate-reports-to-patches';

const CREATE_TABLES = `
  CREATE TABLE preferences (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE content_cache (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);

  -- json is the whole report. The other columns are derived from it, for searching.
  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    created_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    incident INTEGER NOT NULL,
    backlog TEXT,
    photos_left INTEGER NOT NULL,
    received_at TEXT,
    unseen_change INTEGER NOT NULL,
    file_names TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX reports_by_age ON reports (created_at, id, owner_id) WHERE NOT deleted;
  CREATE INDEX reports_in_backlog ON reports (backlog, owner_id, incident, photos_left)
    WHERE backlog IS NOT NULL;
  CREATE INDEX reports_by_arrival ON reports (received_at, owner_id, id);
  CREATE INDEX reports_with_news ON reports (owner_id) WHERE unseen_change;

  -- One row for each request that is owed to the server.
  CREATE TABLE jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    report_id TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
    owner_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    subject TEXT NOT NULL,
    rank INTEGER NOT NULL,
    failures INTEGER NOT NULL DEFAULT 0,
    trouble TEXT,
    failed_at INTEGER NOT NULL DEFAULT 0,
    due_at INTEGER NOT NULL DEFAULT 0,
    not_before INTEGER NOT NULL DEFAULT 0,
    UNIQUE (report_id, kind, subject)
  );
  CREATE INDEX jobs_in_order ON jobs (owner_id, rank, id);
  CREATE INDEX jobs_waiting ON jobs (owner_id, due_at) WHERE trouble IS NOT NULL;
  `;

const ADD_UPDATES_AND_PATCHES = `
  ALTER TABLE reports ADD COLUMN is_open INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN unfinished INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN updates_left INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN photos_stored_at INTEGER;
  CREATE INDEX reports_open ON reports (created_at, id) WHERE is_open;
  CREATE INDEX reports_unfinished ON reports (created_at, id) WHERE unfinished;
  CREATE INDEX reports_by_photo_age ON reports (owner_id, photos_stored_at)
    WHERE photos_stored_at IS NOT NULL;

  -- These two are not derived from json: they change with each request.
  ALTER TABLE reports ADD COLUMN may_have_arrived INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN checked_at INTEGER;
  UPDATE reports SET may_have_arrived = 1 WHERE backlog = 'record' AND owner_id IS NOT NULL;

  DROP INDEX reports_in_backlog;
  CREATE INDEX reports_in_backlog
    ON reports (backlog, owner_id, incident, photos_left, updates_left, may_have_arrived)
    WHERE backlog IS NOT NULL;

  ALTER TABLE jobs RENAME COLUMN rank TO priority;
  ALTER TABLE jobs RENAME COLUMN trouble TO retry_reason;
  ALTER TABLE jobs ADD COLUMN scheduled_at INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE jobs ADD COLUMN best_progress REAL NOT NULL DEFAULT 0;
  UPDATE jobs SET scheduled_at = due_at;

  UPDATE preferences SET key = 'queue.remindedReportIds' WHERE key = 'outbox.remindedOf';
  UPDATE preferences SET key = 'reports.fullyFetchedFor' WHERE key = 'reports.restoredFor';
  UPDATE preferences SET json = json_remove(
    json_set(json,
      '$.pendingDeletions', json -> '$.deletionsOwed',
      '$.current.credentialId', json ->> '$.current.keyId'),
    '$.deletionsOwed', '$.current.keyId')
  WHERE key = 'account';
  `;

interface Migration {
  script: string;
  /** Runs after `script`, for changes to JSON that SQL would make unreadable. */
  migrateRows?: (sql: Sql) => Promise<void>;
}

/** A migration's number is its index plus 1. Once released, it never changes. */
export const MIGRATIONS: Migration[] = [
  { script: CREATE_TABLES },
  { script: ADD_UPDATES_AND_PATCHES, migrateRows: migrateReportsToPatches },
];
