-- Up Migration

-- A worker with no fresh row here is dead, and its jobs are freed for the others.
create unlogged table worker_heartbeats (
  worker_id text primary key,
  at timestamptz not null
);
