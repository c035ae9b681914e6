-- Up Migration

-- The latest alert about each incident. It outlives a deleted report until that is withdrawn.
create table alerts (
  report_id uuid primary key,
  -- New with each alert, so that a job for an earlier one finds nothing to send.
  id uuid not null unique,
  kind text not null,
  summary jsonb not null
);

-- Who has heard of an incident, and so must hear if it is withdrawn.
create table alert_deliveries (
  report_id uuid not null references alerts on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- 'mail', or the fingerprint of a push token.
  channel text not null,
  -- The last alert that went.
  alert_id uuid not null,
  primary key (report_id, user_id, channel)
);
create index alert_deliveries_by_user on alert_deliveries (user_id);
