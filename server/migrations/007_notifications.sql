-- One event has one id, shared by all the workers who are told of it.
create table notifications (
  id uuid not null,
  -- No foreign key: its check would lock and rewrite hundreds of workers' rows for each job posted.
  -- A row is only ever made from a worker's own, and the purge deletes it.
  worker_id uuid not null,
  seq bigint generated always as identity,
  type text not null,
  target_id uuid,
  params jsonb not null,
  read boolean not null,
  sms_due_at timestamptz,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (id, worker_id)
);
create index notifications_by_worker on notifications (worker_id, read, seq);
create index notifications_to_text on notifications (sms_due_at) where sms_due_at is not null;
create index notifications_by_expiry on notifications (expires_at);

-- Socket.IO's adapter passes packets too large for NOTIFY through this table, and clears it itself.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
