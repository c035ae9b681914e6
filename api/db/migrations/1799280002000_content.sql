-- Up Migration

-- Every content ever bundled or served, so that a phone holding one is sent only the difference.
create table content_editions (
  cursor text primary key,
  content jsonb not null
);

-- One row. Whoever changes the content locks it first.
create table content_state (
  only_row boolean primary key default true check (only_row),
  -- The edition being served. Null until the first start.
  cursor text references content_editions,
  -- Records that the operator added, changed or removed. No upgrade touches them.
  operator_ids text[] not null default '{}'
);
insert into content_state default values;

-- A report may name a species that has left the guide since the phone last refreshed.
create table known_species (id text primary key);
