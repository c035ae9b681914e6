-- Up Migration

create table suppressed_alerts (report_id uuid primary key references reports on delete cascade);
