-- Up Migration

drop function store_new_report;

alter table known_species add "group" text, add presence text;
update known_species
set "group" = latest.species ->> 'group', presence = latest.species ->> 'presence'
from (
  select distinct on (species ->> 'id') species
  from content_editions, jsonb_array_elements(content -> 'species') as species
  order by species ->> 'id', cursor = (select cursor from content_state) desc
) as latest
where id = latest.species ->> 'id';

-- The reporter's fields hold their values after the latest correction, so that every filter, alert
-- and export follows it.
alter table reports
  add submission_id uuid,
  add species_hint text,
  add gear text,
  add time_estimated boolean not null default false,
  -- The submitted value of each field that a correction has changed.
  add submitted_fields jsonb not null default '{}',
  add needs_response boolean not null default false,
  -- What the phone claimed when it sent the report again after a restore.
  add last_known_state text,
  -- Who deleted an anonymised record. Never published: account deletion uses it.
  add former_user_id uuid references users on delete set null,
  add lead_id uuid references reports check (lead_id <> id),
  -- A linked report holds a copy of its lead's findings, and its own in findings_before_link.
  add findings jsonb not null default '{}',
  add findings_before_link jsonb,
  -- The group of the species in findings.
  add confirmed_group text,
  add outcome text generated always as (findings ->> 'outcome') stored,
  add effective_species_id text
    generated always as (coalesce(findings ->> 'speciesId', species_id)) stored,
  add effective_group text not null generated always as (coalesce(confirmed_group, "group")) stored;

update reports set needs_response = true
where status <> 'sighting'
  or ("group" = 'turtle' and setting = 'shore')
  or species_id in (select id from known_species where presence = 'rare');

create index reports_by_group on reports (
  effective_group, needs_response, state, status, received_at, seq, observed_at, id
);
create index reports_by_species on reports (
  effective_species_id, effective_group, needs_response, state, status, received_at, seq,
  observed_at, id
) where effective_species_id is not null;
create index reports_by_observation on reports (observed_at, lat, lng, effective_group, id);
create index reports_by_lead on reports (lead_id) where lead_id is not null;
create index reports_by_former_user on reports (former_user_id) where former_user_id is not null;

-- Edits before acknowledgement. Only the names of the fields are kept, so nothing here is personal.
create table report_edits (
  report_id uuid not null references reports on delete cascade,
  revision integer not null,
  submission_id uuid,
  changed_fields text[] not null,
  previous_status text not null,
  at timestamptz(3) not null,
  primary key (report_id, revision)
);

create table report_entries (
  report_id uuid not null references reports on delete cascade,
  id uuid not null,
  seq bigint generated always as identity,
  kind text not null,
  by_user_id uuid references users on delete set null,
  at timestamptz(3) not null,
  text text,
  -- For kind 'update'.
  observed_at timestamptz(3),
  change text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  corrected_fields jsonb,
  -- For kind 'findings'.
  findings jsonb,
  -- For kind 'link'.
  lead_ref_code text,
  primary key (report_id, id),
  check ((kind = 'update') = (observed_at is not null and change is not null)),
  check ((kind = 'findings') = (findings is not null))
);
create index report_entries_by_user on report_entries (by_user_id);
create index report_entries_by_observation on report_entries (observed_at, lat, lng, report_id)
  where lat is not null;
create index report_updates_by_arrival on report_entries (at, report_id) where kind = 'update';

alter table report_photos
  -- Null for a photo of the report itself.
  add entry_id uuid,
  add time_estimated boolean not null default false,
  add replaces_id uuid,
  add foreign key (report_id, entry_id) references report_entries on delete cascade;

alter table state_changes add skipped boolean not null default false;

-- 1.0.0 recorded the reviewer as the submitter of a report acknowledged before its last photo.
update state_changes set by_user_id = reports.user_id
from reports
where reports.id = report_id and "to" = 'submitted' and by_user_id is distinct from reports.user_id;

-- Whose report was erased. Null if 1.0.0 erased it, or once that account is deleted.
alter table deleted_reports add former_user_id uuid references users on delete set null;
create index deleted_reports_by_former_user on deleted_reports (former_user_id);

-- The sessions of deleted accounts, so that their other phones can be told. A row names nobody.
create table deleted_sessions (
  id uuid primary key,
  expires_at timestamptz(3) not null
);
