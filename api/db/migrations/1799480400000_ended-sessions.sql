-- Up Migration

-- A password reset deletes sessions while their account remains. Null means that it is deleted too.
alter table deleted_sessions add column user_id uuid references users on delete set null;
create index deleted_sessions_by_user on deleted_sessions (user_id);
