-- Up Migration

-- An account has several codes, so that one stays valid until the mail with the next is accepted.
alter table reset_codes
  drop constraint reset_codes_pkey,
  add column id integer generated always as identity primary key,
  add unique (user_id, code_hash);

-- A former e-mail address, kept only until it has been told that the login changed.
create table login_change_notices (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  email text not null,
  language text not null
);
create index login_change_notices_by_user on login_change_notices (user_id);
