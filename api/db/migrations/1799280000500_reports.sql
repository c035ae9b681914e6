-- Up Migration

create table reports (
  id uuid primary key,
  -- Orders reports that arrive in the same millisecond.
  seq bigint generated always as identity,
  ref_code text not null unique,
  -- Null on an anonymised record.
  user_id uuid references users,
  revision integer not null,
  status text not null,
  "group" text not null,
  species_id text,
  count integer not null,
  setting text not null,
  activity text not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision,
  location_estimated boolean not null,
  observed_at timestamptz(3) not null,
  -- Before a fast clock was corrected.
  observed_at_as_sent timestamptz(3) not null,
  notes text not null,
  contact_name text not null,
  contact_phone text not null,
  state text not null,
  received_at timestamptz(3) not null,
  updated_at timestamptz(3) not null
);
create index reports_by_user on reports (user_id, received_at, seq);
create index reports_for_review on reports (state, status, received_at, seq, observed_at, id);
-- The least and greatest delay turn a filter on observed_at into a range of received_at.
create index reports_by_delay on reports ((received_at - observed_at));

create table report_photos (
  report_id uuid not null references reports on delete cascade,
  id uuid not null,
  position integer not null,
  stored text not null default 'none',
  storage_key text,
  taken_at timestamptz(3) not null,
  lat double precision,
  lng double precision,
  location_estimated boolean not null,
  width integer not null,
  height integer not null,
  primary key (report_id, id)
);

create table state_changes (
  report_id uuid not null references reports on delete cascade,
  id uuid not null,
  seq bigint generated always as identity,
  "from" text not null,
  "to" text not null,
  by_user_id uuid references users on delete set null,
  note text,
  at timestamptz(3) not null,
  primary key (report_id, id)
);
create index state_changes_by_user on state_changes (by_user_id);

-- Stops a late retry from bringing a report back.
create table deleted_reports (
  report_id uuid not null,
  -- Set when the delete came before its record, so that it binds that account alone.
  user_id uuid references users on delete cascade,
  unique (report_id, user_id)
);
create index deleted_reports_by_user on deleted_reports (user_id);

-- The advisory lock that a write to a report holds. It works before the row exists.
create function report_lock(report_id uuid) returns bigint language sql immutable
return hashtextextended(report_id::text, 0);

-- Stores a first-time report, given in its wire form. Returns false, having written nothing, if its
-- id is known or was deleted, its code is taken or its sender is gone. It also does so rather than
-- wait for a lock, since other people's reports share its statement.
create function store_new_report(report jsonb, observed_at_as_sent timestamptz)
returns boolean language plpgsql as $$
declare
  new_id uuid := report ->> 'id';
  sender uuid := report ->> 'userId';
begin
  perform from users where id = sender for key share skip locked;
  if not found then return false; end if;
  if not pg_try_advisory_xact_lock(report_lock(new_id)) then return false; end if;

  insert into reports (
    id, user_id, observed_at_as_sent, ref_code, revision, status, "group", species_id, count,
    setting, activity, lat, lng, accuracy_m, location_estimated, observed_at, notes,
    contact_name, contact_phone, state, received_at, updated_at
  )
  select new_id, sender, store_new_report.observed_at_as_sent, sent.*
  from jsonb_to_record(report) as sent (
    "refCode" text, revision integer, status text, "group" text, "speciesId" text, count integer,
    setting text, activity text, lat float8, lng float8, "accuracyM" float8,
    "locationEstimated" boolean, "observedAt" timestamptz, notes text, "contactName" text,
    "contactPhone" text, state text, "receivedAt" timestamptz, "updatedAt" timestamptz
  )
  where not exists (
    select from deleted_reports where report_id = new_id and coalesce(user_id, sender) = sender
  )
  on conflict do nothing;
  if not found then return false; end if;

  insert into report_photos (
    report_id, id, taken_at, lat, lng, location_estimated, width, height, position
  )
  select new_id, sent.*
  from rows from (
    jsonb_to_recordset(report -> 'photos') as (
      id uuid, "takenAt" timestamptz, lat float8, lng float8, "locationEstimated" boolean,
      width integer, height integer
    )
  ) with ordinality as sent;

  insert into state_changes (report_id, id, "from", "to", by_user_id, at)
  select new_id, sent.*
  from jsonb_to_recordset(report -> 'history') as sent (
    id uuid, "from" text, "to" text, "byUserId" uuid, at timestamptz
  );
  return true;
end;
$$;
