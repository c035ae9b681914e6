-- Up Migration

-- Reports that have changed, and have yet to be compared with their row in alerts.
create table alert_checks (
  id bigint generated always as identity primary key,
  report_id uuid not null,
  queued_at timestamptz not null default now()
);

alter table alerts
  -- How many of the reporter's updates have been announced.
  add column update_count integer not null default 0,
  -- Set from an announcement until it reaches its first reviewer.
  add column undelivered_since timestamptz;
create index alerts_undelivered on alerts (undelivered_since) where undelivered_since is not null;

-- Neither table below references users: checking the key would make every alert wait while a
-- reviewer's row is locked. Deleting an account deletes its rows explicitly.
alter table alert_deliveries
  drop constraint alert_deliveries_user_id_fkey,
  drop column alert_id,
  -- How many of the reporter's updates this channel has been sent.
  add column update_count integer not null default 0;

-- The outbox: what each channel of each reviewer has yet to be sent.
create table pending_alerts (
  id bigint generated always as identity primary key,
  user_id uuid not null,
  channel text not null,
  report_id uuid not null,
  kind text not null,
  -- Set on a withdrawal, whose report may no longer exist.
  withdrawn_summary jsonb,
  queued_at timestamptz not null default now()
);
create index pending_alerts_by_recipient on pending_alerts (user_id, channel);

-- The latest message or state note of each report that its reporter has been notified of.
create table reporter_notifications (
  report_id uuid primary key references reports on delete cascade,
  message_at timestamptz(3) not null
);
insert into reporter_notifications
select report_id, max(at) from state_changes where note is not null group by report_id;
