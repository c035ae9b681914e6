-- Up Migration

create table users (
  id uuid primary key,
  -- The e-mail, or else the phone number. Null once an operator has freed it.
  login text unique,
  password_hash text not null,
  display_name text not null,
  phone text not null,
  email text,
  language text not null,
  role text not null default 'reporter' check (role in ('reporter', 'reviewer')),
  created_at timestamptz(3) not null
);
create index users_reviewers on users (id) where role = 'reviewer';

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- The oldest refresh token that still works: the last one that was used.
  generation integer not null default 0,
  expires_at timestamptz(3) not null
);
create index sessions_by_user on sessions (user_id);

create table devices (
  token text primary key,
  platform text not null,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null references sessions on delete cascade
);
create index devices_by_user on devices (user_id);
create index devices_by_session on devices (session_id);

create table reset_codes (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz(3) not null
);

-- The layout is rate-limiter-flexible's. Unlogged: a count is not worth a wait for the disk.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
