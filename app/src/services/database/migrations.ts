/** A migration's number is its place in this list, from 1. Once released, it never changes. */
export const MIGRATIONS = [
  `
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
  `,
];
